import { createQuantityColumn, type CsvColumn } from "@cloverleaf/core/csv";
import type { Row } from "@cloverleaf/core/schema";
import { createUnit } from "@cloverleaf/core/units";
import { listCandidateSetups } from "../load-comparison";
import type { LogbookReader } from "../store";
import { getLoggedGroup, listPhotoGroups, listTripPhotos, type LoggedGroup } from "../targets";
import { listTripStrings } from "../trips";
import { createFieldColumns, type SheetContext } from "./field-columns";
import { createSheet, sortRows, type SheetFactory } from "./sheet";

type GroupSetup = Pick<Row<"shotStrings">, "gunId" | "ammoId" | "chargeGr">;
type TripGroup = LoggedGroup & GroupSetup & { tripId: string; groupNumber: number };

/** A group with no string has the gun and ammo that its candidate setups share, and the charge of its ladder step. */
const getGroupSetup = (logbook: LogbookReader, trip: Row<"trips">, group: LoggedGroup): GroupSetup => {
  const shotString = logbook.getRow("shotStrings", group.stringId);
  const photo = logbook.getRow("targetPhotos", group.photoId);
  if (shotString || !photo) return shotString ?? {};
  const step = logbook.listRows("ladderSteps").find(({ groupId }) => groupId === group.id);
  const [first, ...others] = listCandidateSetups(logbook, trip, photo, step);
  const getSharedId = (field: "gunId" | "ammoId"): string | null | undefined =>
    others.every((setup) => setup[field] === first?.[field]) ? first?.[field] : null;
  return { gunId: getSharedId("gunId"), ammoId: getSharedId("ammoId"), chargeGr: step?.chargeGr };
};

const listTripGroups = (logbook: LogbookReader, trip: Row<"trips">): TripGroup[] =>
  [
    ...listTripPhotos(logbook, trip.id).flatMap((photo) => listPhotoGroups(logbook, photo.id)),
    ...listTripStrings(logbook, trip.id).flatMap((shotString) => getLoggedGroup(logbook, shotString.id) ?? []),
  ].map((group, index) => {
    const { gunId, ammoId, chargeGr } = getGroupSetup(logbook, trip, group);
    return { ...group, gunId, ammoId, chargeGr, tripId: trip.id, groupNumber: index + 1 };
  });

const createSetupColumns = (context: SheetContext): CsvColumn<TripGroup>[] =>
  ["tripId", "groupNumber", "stringId", "distanceYd", "gunId", "ammoId", "chargeGr"].flatMap((field) =>
    createFieldColumns(context, field),
  );

const ID_COLUMNS: readonly CsvColumn<TripGroup>[] = [
  { header: "Group ID", getCell: (group) => group.id },
  { header: "String ID", getCell: (group) => group.stringId },
  { header: "Trip ID", getCell: (group) => group.tripId },
];

export const createGroupSheet: SheetFactory = (context) => {
  const { logbook, units } = context;
  const lengthUnit = units.getUnit("length");
  return createSheet(context, sortRows(logbook.listRows("trips"), "date"), (trip) => listTripGroups(logbook, trip), [
    ...createSetupColumns(context),
    { header: "Holes", getCell: (group) => group.holeCount },
    createQuantityColumn("Size", lengthUnit, (group: TripGroup) => group.sizeIn),
    createQuantityColumn("Size", createUnit("MOA", 1), (group: TripGroup) => group.sizeMoa),
    createQuantityColumn("Size", createUnit("MIL", 1), (group: TripGroup) => group.sizeMil),
    createQuantityColumn("Mean radius", lengthUnit, (group: TripGroup) => group.meanRadiusIn),
    createQuantityColumn("Offset right", lengthUnit, (group: TripGroup) => group.offsetXIn),
    createQuantityColumn("Offset up", lengthUnit, (group: TripGroup) => group.offsetYIn),
    { header: "Clicks up", getCell: (group) => group.clicksUp },
    { header: "Clicks right", getCell: (group) => group.clicksRight },
    ...ID_COLUMNS,
  ]);
};

export const createHoleSheet: SheetFactory = (context) => {
  const { logbook, units } = context;
  const listHoles = (trip: Row<"trips">): (TripGroup & { xIn: number; yIn: number })[] =>
    listTripGroups(logbook, trip).flatMap((group) => {
      const origin = group.aimPoint ?? group.centroid;
      return group.holes.map(({ x, y }) => ({ ...group, xIn: x - origin.x, yIn: y - origin.y }));
    });
  return createSheet(context, sortRows(logbook.listRows("trips"), "date"), listHoles, [
    ...createSetupColumns(context),
    createQuantityColumn("Right", units.getUnit("length"), (hole: { xIn: number }) => hole.xIn),
    createQuantityColumn("Up", units.getUnit("length"), (hole: { yIn: number }) => hole.yIn),
    { header: "Measured from", getCell: (hole) => (hole.aimPoint ? "aim point" : "group centre") },
    ...ID_COLUMNS,
  ]);
};
