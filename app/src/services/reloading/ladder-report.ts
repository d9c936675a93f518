import { COMPONENT_KINDS, type Handload } from "@cloverleaf/core/inventory";
import type { BoxLabel, LadderReport } from "@cloverleaf/core/reports";
import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { listLadderResults, listLadderStrings } from "./ladder-steps";

export const getHandloadComponents = (logbook: LogbookReader, handload: Handload): BoxLabel["components"] =>
  Object.fromEntries(COMPONENT_KINDS.map((kind) => [kind, logbook.getRow("components", handload[`${kind}Id`])]));

const listDistinct = <Value>(values: readonly (Value | null | undefined)[]): Value[] =>
  [...new Set(values)].filter((value) => value != null);

/** Once the ladder has strings, the report names the gun and components that were fired, not the current ones. */
export const getLadderReport = (logbook: LogbookReader, ladderTest: Row<"ladderTests">): LadderReport => {
  const recipe = logbook.getRow("recipes", ladderTest.recipeId);
  const shotStrings = listLadderStrings(logbook, ladderTest.id);
  const setups = shotStrings.length > 0 ? shotStrings : [ladderTest];
  return {
    ladderTest,
    load: recipe && { recipe, components: getHandloadComponents(logbook, shotStrings[0] ?? recipe) },
    gunNames: listDistinct(setups.map(({ gunId }) => logbook.getRow("guns", gunId)?.name)),
    distancesYd: listDistinct(setups.map(({ distanceYd }) => distanceYd)),
    dates: listDistinct(shotStrings.map(({ tripId }) => logbook.getRow("trips", tripId)?.date)).sort(),
    results: listLadderResults(logbook, ladderTest.id),
  };
};
