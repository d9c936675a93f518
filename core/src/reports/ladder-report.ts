import {
  createLadderPlot,
  createLadderTable,
  INTERVAL_EXPLANATION,
  LADDER_METRICS,
  type ChargeResult,
} from "../ladder";
import type { Row } from "../schema";
import { formatCalendarDate, type UnitFormatter } from "../units";
import { renderDocument, renderTable } from "./document";
import { html, type Html } from "./html";
import { renderLadderChart } from "./ladder-chart";
import { listRecipeFacts, LOAD_DATA_NOTICE, renderRecipeFacts, type RecipeWithComponents } from "./recipe-facts";

export type LadderReport = {
  ladderTest: Pick<Row<"ladderTests">, "name" | "notes">;
  load: RecipeWithComponents | undefined;
  gunNames: readonly string[];
  distancesYd: readonly number[];
  /** `YYYY-MM-DD` dates of the trips. */
  dates: readonly string[];
  results: readonly ChargeResult[];
};

const PAGE_WIDTH = 700;

const REPORT_STYLE = html`<style>
  .half {
    display: inline-block;
    width: 49%;
    padding-right: 3mm;
    vertical-align: top;
  }
  svg {
    display: block;
    width: 100%;
  }
  small {
    font-size: 8pt;
    font-weight: normal;
  }
  .notes {
    white-space: pre-wrap;
  }
</style>`;

const renderCharts = (results: readonly ChargeResult[], units: UnitFormatter): Html[] =>
  LADDER_METRICS.flatMap((metric) => {
    const plot = createLadderPlot(results, metric, units);
    if (plot.estimates.length === 0) return [];
    return metric === "Velocity"
      ? html`<div class="unbroken">${renderLadderChart(plot, PAGE_WIDTH, 200, units)}</div>`
      : html`<div class="half unbroken">${renderLadderChart(plot, PAGE_WIDTH / 2, 140, units)}</div>`;
  });

export const renderLadderReport = (report: LadderReport, units: UnitFormatter): string => {
  const { ladderTest, load, results } = report;
  const { columns, rows } = createLadderTable(results, units);
  const charts = renderCharts(results, units);
  const renderCells = (index: number, text: string, detail: string | undefined): (string | Html)[] =>
    columns[index]?.detailTitle ? [text, html`<small>${detail}</small>`] : [text];
  const setup = renderRecipeFacts([
    ["Recipe", load?.recipe.name],
    ["Caliber", load?.recipe.caliber],
    ["Gun", report.gunNames.join(", ")],
    ["Distance", report.distancesYd.map((distanceYd) => units.formatQuantity("distance", distanceYd)).join(", ")],
    ["Fired", report.dates.map(formatCalendarDate).join(", ")],
  ]);
  return renderDocument(
    ladderTest.name,
    html`${REPORT_STYLE}
      <h1>${ladderTest.name}</h1>
      <div class="half">${setup}</div>
      <div class="half">${load && renderRecipeFacts(listRecipeFacts(load, units))}</div>
      <h2>Charges</h2>
      ${renderTable(
        columns.flatMap(({ title, unit, detailTitle }, index) => renderCells(index, `${title} (${unit})`, detailTitle)),
        rows.map(({ cells, details }) => cells.flatMap((cell, index) => renderCells(index, cell, details[index]))),
      )}
      <p><small>${charts.length > 0 && INTERVAL_EXPLANATION} ${LOAD_DATA_NOTICE}</small></p>
      ${charts}
      ${
        ladderTest.notes &&
        html`<div class="half">
          <h2>Notes</h2>
          <p class="notes">${ladderTest.notes}</p>
        </div>`
      }`,
  );
};
