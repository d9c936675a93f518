import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import { countTotalRounds } from "../../../services/round-counts";
import { GunThumbnail } from "../../upkeep/gun-photos/GunThumbnail";
import { listDueLabels } from "../../upkeep/upkeep-text";
import type { GearTable } from "../gear-editor/GearEditorScreen";
import { formatBallisticCoefficient, formatClickValue, getAmmoMetadata } from "../gear-text";
import type { GearKind } from "./GearList";

const defineKind = <Table extends GearTable>(kind: GearKind<Table>): GearKind<GearTable> => kind;

/** Keyed by tab label. */
export const GEAR_KINDS = {
  Guns: defineKind({
    table: "guns",
    noun: "gun",
    artworkName: "rifle",
    emptyMessage: "Add a gun to count its rounds and work out its holds.",
    describeRow: (gun, logbook) => {
      const dueLabels = listDueLabels(logbook, gun);
      return {
        artwork: <GunThumbnail gun={gun} />,
        metadata: [gun.caliber, logbook.getRow("optics", gun.opticId)?.name],
        quantity: joinMetadata([formatCount(countTotalRounds(logbook, "gunId", gun), "round"), ...dueLabels]),
        tag: dueLabels.length > 0 ? "Due" : undefined,
      };
    },
  }),
  Ammo: defineKind({
    table: "ammo",
    noun: "ammo",
    artworkName: "ammo",
    emptyMessage: "Pick a factory load with its published figures, or add your own.",
    describeRow: (ammo, _logbook, units) => ({
      artwork: null,
      metadata: getAmmoMetadata(ammo, units),
      quantity: joinMetadata([
        ammo.velocityFps != null && units.formatQuantity("velocity", ammo.velocityFps),
        formatBallisticCoefficient(ammo, units),
      ]),
    }),
  }),
  Optics: defineKind({
    table: "optics",
    noun: "optic",
    artworkName: "optic",
    emptyMessage: "An optic's click value turns holds and offsets into clicks.",
    describeRow: (optic, _logbook, units) => ({
      metadata: [optic.reticle],
      quantity: `${formatClickValue(optic, units)} a click`,
    }),
  }),
  Suppressors: defineKind({
    table: "suppressors",
    noun: "suppressor",
    artworkName: "suppressor",
    emptyMessage: "Add a suppressor to count the rounds fired through it.",
    describeRow: (suppressor, logbook) => ({
      metadata: [logbook.getRow("guns", suppressor.gunId)?.name, suppressor.notes],
      quantity: formatCount(countTotalRounds(logbook, "suppressorId", suppressor), "round"),
    }),
  }),
  Magazines: defineKind({
    table: "magazines",
    noun: "magazine",
    artworkName: "magazine",
    emptyMessage: "Note which magazines fit which gun, and how they feed.",
    describeRow: (magazine, logbook) => ({ metadata: [logbook.getRow("guns", magazine.gunId)?.name, magazine.notes] }),
  }),
  Ranges: defineKind({
    table: "ranges",
    noun: "range",
    artworkName: "range",
    emptyMessage: "Add the places where you shoot.",
    describeRow: (range, logbook) => ({
      metadata: [range.notes],
      quantity: formatCount(logbook.listRows("trips").filter((trip) => trip.rangeId === range.id).length, "trip"),
    }),
  }),
  Notes: defineKind({
    table: "notes",
    noun: "note",
    artworkName: "note",
    emptyMessage: "Keep torque values, packing lists and anything else here.",
    describeRow: (note) => ({ metadata: [note.body] }),
  }),
};

export type GearLabel = keyof typeof GEAR_KINDS;
