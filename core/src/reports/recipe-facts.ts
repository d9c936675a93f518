import { COMPONENT_KINDS, STOCK_KIND_TEXTS, type ComponentKind } from "../inventory";
import type { Row } from "../schema";
import type { UnitFormatter } from "../units";
import { html, type Html } from "./html";

export type RecipeWithComponents = {
  recipe: Row<"recipes">;
  components: Partial<Record<ComponentKind, Row<"components">>>;
};

/** A label and its value. A fact with no value is left out. */
export type RecipeFact = readonly [string, string | false | null | undefined];

export const LOAD_DATA_NOTICE = "A personal record, not load data.";

export const listRecipeFacts = ({ recipe, components }: RecipeWithComponents, units: UnitFormatter): RecipeFact[] => [
  ...COMPONENT_KINDS.map((kind): RecipeFact => {
    const { name, lot } = components[kind] ?? {};
    return [STOCK_KIND_TEXTS[kind].label, lot ? `${name}, lot ${lot}` : name];
  }),
  ["Bullet weight", recipe.bulletGr != null && units.formatQuantity("weight", recipe.bulletGr)],
  ["Overall length", recipe.coalIn != null && units.formatQuantity("fineLength", recipe.coalIn)],
  ["Base to ogive", recipe.baseToOgiveIn != null && units.formatQuantity("fineLength", recipe.baseToOgiveIn)],
];

export const renderRecipeFacts = (facts: readonly RecipeFact[]): Html =>
  html`<dl style="display: grid; grid-template-columns: max-content 1fr; gap: 0 3mm; align-content: start; margin: 0">
    ${facts.map(
      ([label, value]) =>
        value &&
        html`<dt>${label}</dt>
          <dd style="margin: 0; font-weight: bold">${value}</dd>`,
    )}
  </dl>`;
