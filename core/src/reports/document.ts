import { html, type Html } from "./html";

const BASE_STYLE = html`<style>
  @page {
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: #000;
    background: #fff;
    font:
      10pt/1.35 Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 0 0 2mm;
    font-size: 17pt;
  }
  h2 {
    margin: 6mm 0 2mm;
    border-bottom: 1.5pt solid #000;
    font-size: 12pt;
    break-after: avoid;
  }
  p {
    margin: 0 0 1.5mm;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    overflow-wrap: normal;
  }
  th,
  td {
    padding: 1mm 1.5mm;
    border-bottom: 0.5pt solid #888;
    text-align: right;
  }
  th {
    border-bottom: 1pt solid #000;
  }
  th:first-child,
  td:first-child {
    text-align: left;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
</style>`;

/** Returns a self-contained, black-on-white page. The class `unbroken` keeps an element on one sheet. */
export const renderDocument = (title: string, body: Html): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        ${BASE_STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;

export const renderTable = (
  headings: readonly (string | Html)[],
  rows: readonly (readonly (string | Html)[])[],
): Html =>
  html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
