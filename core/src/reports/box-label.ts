import { formatCalendarDate, type UnitFormatter } from "../units";
import { renderDocument } from "./document";
import { html } from "./html";
import {
  listRecipeFacts,
  LOAD_DATA_NOTICE,
  renderRecipeFacts,
  type RecipeFact,
  type RecipeWithComponents,
} from "./recipe-facts";

export type BoxLabel = RecipeWithComponents & {
  /** `YYYY-MM-DD`. */
  loadedDate: string;
  roundCount?: number | null;
  copyCount: number;
};

const LABEL_STYLE = html`<style>
  .label {
    display: inline-block;
    width: 86mm;
    margin: 0 3mm 3mm 0;
    padding: 3mm;
    border: 0.75pt dashed #000;
    font-size: 9pt;
    vertical-align: top;
  }
  .label h1 {
    padding-bottom: 1mm;
    border-bottom: 1.5pt solid #000;
    font-size: 13pt;
    line-height: 1.15;
  }
  .label p {
    margin: 1.5mm 0 0;
    font-size: 7pt;
  }
</style>`;

/** Returns the facts of a label that come from the recipe. */
export const listBoxLabelFacts = (load: RecipeWithComponents, units: UnitFormatter): RecipeFact[] => {
  const { caliber, chargeGr, velocityFps } = load.recipe;
  return [
    ["Caliber", caliber],
    ["Charge", chargeGr != null && units.formatQuantity("weight", chargeGr)],
    ...listRecipeFacts(load, units),
    ["Velocity", velocityFps != null && units.formatQuantity("velocity", velocityFps)],
  ];
};

/** Returns a page of `copyCount` labels, each 86 mm wide. */
export const renderBoxLabel = (boxLabel: BoxLabel, units: UnitFormatter): string => {
  const { recipe, loadedDate, roundCount, copyCount } = boxLabel;
  const facts = renderRecipeFacts([
    ...listBoxLabelFacts(boxLabel, units),
    ["Rounds", roundCount?.toString()],
    ["Loaded", formatCalendarDate(loadedDate)],
  ]);
  const label = html`<section class="label unbroken">
    <h1>${recipe.name}</h1>
    ${facts}
    <p>${LOAD_DATA_NOTICE}</p>
  </section>`;
  return renderDocument(
    `${recipe.name} box label`,
    html`${LABEL_STYLE}${Array.from({ length: copyCount }, () => label)}`,
  );
};
