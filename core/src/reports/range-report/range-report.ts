import { formatClickCorrection, formatGroupOffset, formatGroupSize, overlayGroups } from "../../groups";
import { countRounds } from "../../statistics";
import { formatCalendarDate, formatWeather, joinMetadata, MISSING_VALUE_TEXT, type UnitFormatter } from "../../units";
import { renderDocument, renderTable } from "../document";
import { html, type Html } from "../html";
import type { RangeReport, ReportTarget } from "./report-data";
import { renderStringSection } from "./string-section";
import { renderTargetFigure } from "./target-figure";

/** The height of a figure lets two targets share a page. */
const REPORT_STYLE = html`<style>
  .fact {
    display: flex;
    margin: 0 0 0.8mm;
  }
  .fact b {
    flex: 0 0 28mm;
  }
  .notes {
    margin-top: 2mm;
    white-space: pre-wrap;
  }
  .shots table {
    margin-bottom: 2mm;
    table-layout: fixed;
  }
  .shots td,
  .shots th {
    padding: 0.6mm 1mm;
    white-space: nowrap;
  }
  .figure {
    display: flex;
    align-items: flex-start;
    gap: 3mm;
    margin-bottom: 2mm;
  }
  .figure svg {
    display: block;
    width: 100%;
    max-height: 96mm;
  }
  .figure text {
    font-weight: bold;
    text-anchor: middle;
    stroke: #fff;
    stroke-linejoin: round;
    paint-order: stroke;
  }
  .overview {
    flex: 1;
  }
  .close-ups {
    display: grid;
    flex: 0 0 92mm;
    gap: 2mm;
  }
  .groups {
    font-size: 9pt;
  }
  .groups td:first-child {
    overflow-wrap: anywhere;
    width: 20%;
  }
  .legend {
    margin-top: 1mm;
    font-size: 8pt;
  }
</style>`;

const GROUP_HEADINGS = ["Group", "Holes", "Distance", "Size", "Mean radius", "Offset", "Clicks"];

const renderTargetSection = (target: ReportTarget, targetIndex: number, units: UnitFormatter): Html => {
  const groups = target.groups.map((group, index) => ({
    ...group,
    name: joinMetadata([String(index + 1), group.stringName]),
  }));
  const overlay = overlayGroups(groups);
  if (overlay) groups.push({ ...groups[0]!, ...overlay, name: "All, overlaid" });
  const rows = groups.map((group) => [
    group.name,
    String(group.holeCount),
    units.formatQuantity("distance", group.distanceYd),
    formatGroupSize(group, units),
    units.formatQuantity("length", group.meanRadiusIn),
    (formatGroupOffset(group, units) ?? MISSING_VALUE_TEXT) + (group.isOffsetWithinScatter ? " *" : ""),
    formatClickCorrection(group) ?? MISSING_VALUE_TEXT,
  ]);
  const legend = joinMetadata([
    "Ring: hole",
    "Crosshair: aim point",
    "×: group centre",
    "Line: size, centre to centre",
    groups.some((group) => group.isOffsetWithinScatter) && "* Offset is within the group's own scatter",
  ]);
  return html`<section class="unbroken">
    <h2>Target ${targetIndex + 1}</h2>
    ${target.imageUri === null && html`<p>The photo is not on this phone yet, so only its marks are shown.</p>`}
    ${renderTargetFigure(target, `photo-${targetIndex}`, units)}
    ${
      rows.length === 0
        ? html`<p>Not measured.</p>`
        : html`<div class="groups">${renderTable(GROUP_HEADINGS, rows)}</div>
            <p class="legend">${legend}</p>`
    }
  </section>`;
};

const joinDistinct = (texts: readonly (string | false | undefined)[]): string =>
  [...new Set(texts)].filter(Boolean).join("; ");

/** Returns the self-contained HTML of a trip's report. */
export const renderRangeReport = (report: RangeReport, units: UnitFormatter): string => {
  const { trip, setups, shotStrings, targets } = report;
  const title = `Range report, ${formatCalendarDate(trip.date)}`;
  const roundCount = shotStrings.reduce(
    (total, shotString) => total + countRounds(shotString, { shotCount: shotString.shots.length }),
    0,
  );
  const facts = {
    Range: report.rangeName,
    Gun: joinDistinct(setups.map(({ gun, opticName }) => joinMetadata([gun?.name, gun?.caliber, opticName]))),
    Ammo: joinDistinct(setups.map(({ ammoName }) => ammoName)),
    Distance: joinDistinct(
      setups.map(({ distanceYd }) => distanceYd != null && units.formatQuantity("distance", distanceYd)),
    ),
    Weather: formatWeather(trip.weather, units),
    "Rounds fired": String(roundCount),
  };
  return renderDocument(
    title,
    html`${REPORT_STYLE}
      <h1>${title}</h1>
      ${Object.entries(facts).map(([label, text]) => text && html`<p class="fact"><b>${label}</b><span>${text}</span></p>`)}
      ${trip.notes && html`<p class="notes">${trip.notes}</p>`}
      ${shotStrings.map((shotString) => renderStringSection(shotString, units))}
      ${targets.map((target, index) => renderTargetSection(target, index, units))}`,
  );
};
