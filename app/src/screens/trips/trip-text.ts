import type { Row } from "@cloverleaf/core/schema";
import { formatCalendarDate, formatCount, joinMetadata, type UnitFormatter } from "@cloverleaf/core/units";
import type { CardContent } from "../../components";
import { countStringRounds } from "../../services/round-counts";
import type { LogbookReader } from "../../services/store";
import { getStringName, getTripState } from "../../services/trips";

export const describeTrip = (logbook: LogbookReader, trip: Row<"trips">, units: UnitFormatter): CardContent => {
  const shotStrings = logbook.listChildRows("shotStrings", trip.id);
  const setups = shotStrings.length > 0 ? shotStrings : [trip];
  const distancesYd = [...new Set(setups.flatMap((setup) => setup.distanceYd ?? []))].sort(
    (first, second) => first - second,
  );
  const gunNames = new Set(setups.map((setup) => logbook.getRow("guns", setup.gunId)?.name));
  const isRecording = shotStrings.some((shotString) => shotString.state === "recording");
  return {
    title: formatCalendarDate(trip.date),
    metadata: [
      logbook.getRow("ranges", trip.rangeId)?.name,
      distancesYd.length > 0 &&
        `${distancesYd.map((distanceYd) => units.formatValue("distance", distanceYd)).join("/")} ${units.getUnit("distance").symbol}`,
      ...gunNames,
    ],
    quantity: formatCount(shotStrings.length, "string"),
    tag: isRecording ? "Recording" : getTripState(trip, shotStrings.length) === "draft" ? "Draft" : undefined,
  };
};

export const getStringMetadata = (
  logbook: LogbookReader,
  shotString: Row<"shotStrings">,
  units: UnitFormatter,
): NonNullable<CardContent["metadata"]> => [
  logbook.getRow("guns", shotString.gunId)?.name,
  shotString.distanceYd != null && units.formatQuantity("distance", shotString.distanceYd),
  shotString.chargeGr != null && units.formatQuantity("weight", shotString.chargeGr),
  logbook.getRow("ammo", shotString.ammoId)?.name,
];

export const describeString = (
  logbook: LogbookReader,
  shotString: Row<"shotStrings">,
  units: UnitFormatter,
): CardContent => {
  const { avgFps, sdFps, esFps } = logbook.getShotSummary(shotString.id);
  return {
    title: joinMetadata([
      getStringName(logbook, shotString),
      formatCount(countStringRounds(logbook, shotString), "round"),
    ]),
    metadata: getStringMetadata(logbook, shotString, units),
    quantity: joinMetadata([
      avgFps !== null && units.formatQuantity("velocity", avgFps),
      sdFps !== null && `SD ${units.formatValue("velocitySpread", sdFps)}`,
      esFps !== null && `ES ${units.formatValue("velocity", esFps)}`,
    ]),
    tag: shotString.state === "recording" ? "Recording" : undefined,
  };
};

/** Describes a string outside its trip, so with the trip's date. */
export const describeDatedString = (
  logbook: LogbookReader,
  shotString: Row<"shotStrings">,
  units: UnitFormatter,
): CardContent => {
  const { metadata = [], ...content } = describeString(logbook, shotString, units);
  const trip = logbook.getRow("trips", shotString.tripId);
  return { ...content, metadata: [trip && formatCalendarDate(trip.date), ...metadata] };
};
