import type { GunType, Row } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { CardContent } from "../../components";

export const GUN_TYPE_LABELS: Record<GunType, string> = { rifle: "Rifle", pistol: "Pistol", shotgun: "Shotgun" };

export const GUN_TYPE_OPTIONS = Object.entries(GUN_TYPE_LABELS).map(([value, label]) => ({
  value: value as GunType,
  label,
}));

export const formatClickValue = (optic: Row<"optics">, units: UnitFormatter): string =>
  `${units.formatTrimmedNumber(optic.clickValue, 4)} ${optic.clickUnit}`;

export const formatBallisticCoefficient = (
  { bc, bcModel }: Pick<Row<"ammo">, "bc" | "bcModel">,
  units: UnitFormatter,
): string | null => (bc == null ? null : `${units.formatNumber(bc, 3)} ${bcModel ?? ""}`.trim());

export const getAmmoMetadata = (ammo: Row<"ammo">, units: UnitFormatter): NonNullable<CardContent["metadata"]> => [
  ammo.recipeId && "Recipe",
  ammo.caliber,
  ammo.bulletGr != null && units.formatQuantity("weight", ammo.bulletGr),
  ammo.lot && `Lot ${ammo.lot}`,
];
