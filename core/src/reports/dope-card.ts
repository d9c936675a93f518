import { renderDocument, renderTable } from "./document";
import type { DopeTable } from "./dope-table";
import { html, type Html } from "./html";

export const DOPE_CARD_SIZES = ["page", "pocket"] as const;
type DopeCardSize = (typeof DOPE_CARD_SIZES)[number];

export type DopeCard = DopeTable & {
  title: string;
  /** The load and the conditions, printed on every card. */
  summaryLines: readonly string[];
  /** How to read the columns, printed on every card. */
  legend: string;
  /** Assumptions, printed once. */
  notes: readonly string[];
};

const MAX_POCKET_ROW_COUNT = 14;

const CARD_STYLE = html`<style>
  th,
  td {
    border: 0.5pt solid #000;
    white-space: nowrap;
  }
  td {
    font-weight: bold;
  }
  small {
    font-size: 0.75em;
    font-weight: normal;
  }
  th small {
    display: block;
  }
  td small {
    display: inline-block;
    min-width: 3.4em;
  }
  .page table {
    width: calc(100% - 1pt);
    margin: 3mm 0;
    font-size: 13pt;
  }
  .page th,
  .page td {
    padding: 1.5mm 2mm;
  }
  .pocket {
    display: inline-block;
    width: 88mm;
    margin: 0 2mm 3mm 0;
    padding: 2mm;
    border: 0.5pt dashed #000;
    vertical-align: top;
    font-size: 7pt;
    line-height: 1.2;
  }
  .pocket h1 {
    margin-bottom: 1mm;
    font-size: 9pt;
  }
  .pocket p {
    margin: 0;
  }
  .pocket table {
    margin: 1mm 0;
    font-size: 9.5pt;
    line-height: 1;
  }
  .pocket th {
    font-size: 8pt;
  }
  .pocket th,
  .pocket td {
    padding: 0.5mm 1mm;
  }
  .pocket td small {
    display: block;
  }
</style>`;

/** Splits `rows` evenly over the fewest pocket cards. */
const splitRows = (rows: DopeTable["rows"]): DopeTable["rows"][] => {
  const cardCount = Math.ceil(rows.length / MAX_POCKET_ROW_COUNT);
  const getStartIndex = (cardIndex: number): number => Math.ceil((cardIndex * rows.length) / cardCount);
  return Array.from({ length: cardCount }, (_value, index) =>
    rows.slice(getStartIndex(index), getStartIndex(index + 1)),
  );
};

const renderCard = (card: DopeCard, rows: DopeTable["rows"], size: DopeCardSize): Html =>
  html`<section class="${size === "pocket" ? "pocket unbroken" : "page"}">
    <h1>${card.title}</h1>
    ${card.summaryLines.map((line) => html`<p>${line}</p>`)}
    ${renderTable(
      card.columns.map(({ title, unit }) => html`${title} <small>${unit.replace(/\n(.+)/, " ($1)")}</small>`),
      rows.map(({ cells, details }) =>
        cells.map((cell, index) => (details[index] ? html`${cell} <small>(${details[index]})</small>` : cell)),
      ),
    )}
    <p>${card.legend}</p>
  </section>`;

/** Returns the printable document: one full-width table, or cards of 88 mm to cut out. */
export const renderDopeCard = (card: DopeCard, size: DopeCardSize): string =>
  renderDocument(
    `Dope card: ${card.title}`,
    html`${CARD_STYLE}
      ${(size === "pocket" ? splitRows(card.rows) : [card.rows]).map((rows) => renderCard(card, rows, size))}
      <p>${card.notes.join(" ")}</p>`,
  );
