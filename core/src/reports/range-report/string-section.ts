import { formatGroupOffset, formatGroupSize } from "../../groups";
import { countRounds, summarizeShots } from "../../statistics";
import { formatCount, joinMetadata, type UnitFormatter } from "../../units";
import { renderTable } from "../document";
import { html, type Html } from "../html";
import type { ReportGroup, ReportString } from "./report-data";

/** Shots run across the page in short tables, so that a page can break between any two of them. */
const SHOTS_PER_TABLE = 10;

const renderShotTables = (shots: ReportString["shots"], avgFps: number | null, units: UnitFormatter): Html[] => {
  const formatDeviation = ({ velocityFps, isExcluded }: ReportString["shots"][number]): string => {
    if (isExcluded) return "excluded";
    if (velocityFps === null || avgFps === null) return "";
    return (velocityFps > avgFps ? "+" : "") + units.formatValue("velocitySpread", velocityFps - avgFps);
  };
  const shotNumbers = shots.map((_, index) => String(index + 1));
  const velocities = shots.map((shot) => units.formatValue("velocity", shot.velocityFps));
  const deviations = shots.map(formatDeviation);
  return Array.from({ length: Math.ceil(shots.length / SHOTS_PER_TABLE) }, (_, tableIndex) => {
    const createRow = (label: string, cells: readonly string[]): string[] => [
      label,
      ...Array.from({ length: SHOTS_PER_TABLE }, (_, index) => cells[tableIndex * SHOTS_PER_TABLE + index] ?? ""),
    ];
    const rows = [createRow(units.getUnit("velocity").symbol, velocities), createRow("vs avg", deviations)];
    return html`<div class="shots unbroken">${renderTable(createRow("Shot", shotNumbers), rows)}</div>`;
  });
};

const describeGroup = (group: ReportGroup, units: UnitFormatter): string =>
  joinMetadata([
    group.sizeIn === null ? "One hole" : `Group of ${group.holeCount}: ${formatGroupSize(group, units)}`,
    formatGroupOffset(group, units),
  ]);

export const renderStringSection = (shotString: ReportString, units: UnitFormatter): Html => {
  const { name, gunName, ammoName, chargeGr, distanceYd, shots, groups, notes } = shotString;
  const summary = summarizeShots(shots);
  const { avgFps, sdFps, esFps } = summary;
  const setupText = joinMetadata([
    formatCount(countRounds(shotString, summary), "round"),
    gunName,
    ammoName,
    chargeGr != null && `charge ${units.formatQuantity("weight", chargeGr)}`,
    distanceYd != null && units.formatQuantity("distance", distanceYd),
  ]);
  const statisticsText = joinMetadata([
    avgFps !== null && `Average ${units.formatQuantity("velocity", avgFps)}`,
    sdFps !== null && `SD ${units.formatValue("velocitySpread", sdFps)}`,
    esFps !== null && `ES ${units.formatValue("velocity", esFps)}`,
  ]);
  const [firstTable, ...otherTables] = renderShotTables(shots, avgFps, units);
  return html`<section>
    <div class="unbroken">
      <h2>${name}</h2>
      <p>${setupText}</p>
      ${statisticsText && html`<p><b>${statisticsText}</b></p>`}
      ${groups.map((group) => html`<p>${describeGroup(group, units)}</p>`)} ${firstTable}
    </div>
    ${otherTables} ${notes && html`<p class="notes">${notes}</p>`}
  </section>`;
};
