import { COMPONENT_KINDS, STOCK_KIND_TEXTS, type Handload } from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import { getTimestampOnDate, type UnitFormatter } from "@cloverleaf/core/units";
import { getRecipeAmmoId } from "../reloading";
import type { LogbookReader } from "../store";
import { getOrInsert } from "../store/maps";
import { getPhotoSetup, getRecipeSnapshot } from "../trips";
import { listGearStrings } from "../round-counts";
import { createFiringTimeResolver, type UpkeepSpan } from "../upkeep";

type LoadSetup = Handload & Pick<Row<"shotStrings">, "gunId" | "ammoId">;

/** One ammo at one charge with one set of components. `groupIds` are its groups that belong to no string. */
export type FiredLoad = { id: string; name: string; shotStrings: Row<"shotStrings">[]; groupIds: string[] };

/** `ambiguousGroupCount` counts the groups with no string on trips where the gun was one of several setups. */
export type FiredLoads = { loads: FiredLoad[]; ambiguousGroupCount: number };

const getLoadId = ({ ammoId, chargeGr, powderId, primerId, brassId, bulletId }: LoadSetup): string =>
  [ammoId, chargeGr?.toFixed(2), powderId, primerId, brassId, bulletId].join();

/** Returns the setups that may have fired a group with no string: its ladder step's, else those of its trip. */
export const listCandidateSetups = (
  logbook: LogbookReader,
  trip: Row<"trips">,
  photo: Row<"targetPhotos">,
  step?: Row<"ladderSteps">,
): readonly LoadSetup[] => {
  const gear = getPhotoSetup(logbook, photo);
  const stepString = logbook.getRow("shotStrings", step?.stringId);
  if (stepString) return [stepString];
  const ladderTest = logbook.getRow("ladderTests", step?.ladderTestId);
  if (step && ladderTest) {
    const ammoId = getRecipeAmmoId(logbook, ladderTest.recipeId);
    return [
      { ...getRecipeSnapshot(logbook, ammoId), gunId: ladderTest.gunId ?? gear.gunId, ammoId, chargeGr: step.chargeGr },
    ];
  }
  const shotStrings = logbook.listChildRows("shotStrings", trip.id);
  return shotStrings.length > 0 ? shotStrings : [{ ...getRecipeSnapshot(logbook, gear.ammoId), ...gear }];
};

/** Names the ammo and charge, and each component in which the setups of that ammo differ. */
const getLoadName = (
  logbook: LogbookReader,
  setup: LoadSetup,
  setups: readonly LoadSetup[],
  units: UnitFormatter,
): string => {
  const variants = setups.filter(({ ammoId }) => ammoId === setup.ammoId);
  const differingKinds = COMPONENT_KINDS.filter((kind) =>
    variants.some((variant) => (variant[`${kind}Id`] ?? null) !== (setup[`${kind}Id`] ?? null)),
  );
  const ammo = logbook.getRow("ammo", setup.ammoId);
  return [
    ammo?.name ?? "Unknown ammo",
    ammo?.lot && `lot ${ammo.lot}`,
    setup.chargeGr != null && units.formatQuantity("weight", setup.chargeGr),
    ...differingKinds.flatMap((kind) => {
      const { name, lot } = logbook.getRow("components", setup[`${kind}Id`]) ?? {};
      return [name ?? `${STOCK_KIND_TEXTS[kind].label} not set`, lot && `lot ${lot}`];
    }),
  ]
    .filter(Boolean)
    .join(", ");
};

/** Returns the loads that `gunId` fired through `barrel`. A string with no ammo belongs to no load. */
export const listFiredLoads = (
  logbook: LogbookReader,
  gunId: string,
  barrel: UpkeepSpan<Row<"barrelChanges">>,
  units: UnitFormatter,
): FiredLoads => {
  const isInBarrel = (timestamp: number): boolean =>
    timestamp >= (barrel.event?.installedAt ?? -Infinity) && timestamp < (barrel.nextEvent?.installedAt ?? Infinity);
  const loadsById = new Map<string, Omit<FiredLoad, "name"> & { setup: LoadSetup }>();
  const getLoad = (setup: LoadSetup): Omit<FiredLoad, "name"> =>
    getOrInsert(loadsById, getLoadId(setup), (id) => ({ id, setup, shotStrings: [], groupIds: [] }));

  const getFiringTimestamp = createFiringTimeResolver(logbook);
  for (const shotString of listGearStrings(logbook, "gunId", gunId)) {
    if (shotString.ammoId && isInBarrel(getFiringTimestamp(shotString)))
      getLoad(shotString).shotStrings.push(shotString);
  }

  let ambiguousGroupCount = 0;
  const stepsByGroupId = new Map(logbook.listRows("ladderSteps").map((step) => [step.groupId, step]));
  for (const group of logbook.listRows("groups")) {
    if (logbook.getRow("shotStrings", group.stringId)) continue;
    const photo = logbook.getRow("targetPhotos", group.photoId);
    const trip = logbook.getRow("trips", photo?.tripId);
    if (!photo || !trip) continue;
    const candidates = listCandidateSetups(logbook, trip, photo, stepsByGroupId.get(group.id));
    const setup = candidates.find((candidate) => candidate.gunId === gunId && candidate.ammoId);
    if (!setup || !isInBarrel(getTimestampOnDate(trip.date, photo.takenAt))) continue;
    if (candidates.every((candidate) => candidate.gunId === gunId && getLoadId(candidate) === getLoadId(setup)))
      getLoad(setup).groupIds.push(group.id);
    else ambiguousGroupCount++;
  }

  const setups = Array.from(loadsById.values(), ({ setup }) => setup);
  const loads = Array.from(loadsById.values(), ({ setup, ...load }) => ({
    ...load,
    name: getLoadName(logbook, setup, setups, units),
  }));
  return { loads, ambiguousGroupCount };
};
