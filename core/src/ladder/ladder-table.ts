import { convertToUnit, formatCount, type UnitFormatter } from "../units";
import { getGroupMeasure, listChargeTexts, type ChargeResult } from "./ladder-results";

type LadderTable = {
  columns: { title: string; unit: string; detailTitle?: string }[];
  /** `details` holds the sample size or interval of each cell. */
  rows: { cells: string[]; details: string[] }[];
};

export const createLadderTable = (results: readonly ChargeResult[], units: UnitFormatter): LadderTable => {
  const { formatValue } = units;
  const velocitySymbol = units.getUnit("velocity").symbol;
  const { unit: groupUnit, getValue: getGroupSize } = getGroupMeasure(results, units);
  const chargeTexts = listChargeTexts(results, units);
  return {
    columns: [
      { title: "Charge", unit: units.getUnit("weight").symbol, detailTitle: "Velocities" },
      { title: "Avg", unit: velocitySymbol, detailTitle: "95%" },
      { title: "SD", unit: velocitySymbol, detailTitle: "95%" },
      { title: "ES", unit: velocitySymbol },
      { title: "Group", unit: groupUnit.symbol, detailTitle: "Holes" },
    ],
    rows: results.map((result, index) => {
      const { shotCount, velocityCount, meanInterval, deviationInterval, group } = result;
      const groupSize = getGroupSize(result);
      return {
        cells: [
          chargeTexts[index]!,
          formatValue("velocity", result.avgFps),
          formatValue("velocitySpread", result.sdFps),
          formatValue("velocity", result.esFps),
          units.formatNumber(groupSize && convertToUnit(groupSize, groupUnit), groupUnit.fractionDigits),
        ],
        details: [
          shotCount > velocityCount ? `${velocityCount} of ${shotCount}` : formatCount(shotCount, "shot"),
          meanInterval ? `±${formatValue("velocity", meanInterval.upper - meanInterval.value)}` : "",
          deviationInterval
            ? `${formatValue("velocitySpread", deviationInterval.lower)}-${formatValue("velocitySpread", deviationInterval.upper)}`
            : "",
          "",
          group ? formatCount(group.holeCount, "hole") : "",
        ],
      };
    }),
  };
};
