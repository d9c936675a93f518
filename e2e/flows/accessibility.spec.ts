import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { Page } from "@playwright/test";
import ts from "typescript";
import { FONT_FAMILY, GLYPH_WIDTH_RATIO } from "../../app/src/theme/theme";
import { expect, getButton, test } from "../support";
import {
  createSettingsStateSteps,
  EMPTY_TOUR,
  listAxeViolations,
  listStepNames,
  listTextOverflows,
  runTour,
  seedTourLogbook,
  startTour,
  TOUR_SECTIONS,
  TOUR_VARIANTS,
} from "../support/tour";

const inspectScreen = async (page: Page) => [...(await listAxeViolations(page)), ...(await listTextOverflows(page))];

const readSources = (relativeDirectory: string, fileNamePattern: RegExp) => {
  const directory = path.join(__dirname, "../..", relativeDirectory);
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileNamePattern.test(fileName) && !/\.test\.|test-support/.test(fileName))
    .map((fileName) => ({ fileName, text: readFileSync(path.join(directory, fileName), "utf8") }));
};

/** Returns the strings and JSX text under `node`, without comments and regular expressions. */
const collectLiteralText = (node: ts.Node): string => {
  let text = ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node) ? node.text : "";
  node.forEachChild((child) => void (text += collectLiteralText(child)));
  return text;
};

for (const [variantName, variant] of Object.entries(TOUR_VARIANTS)) {
  test.describe(`${variantName} screens pass axe and fit their text`, () => {
    for (const [sectionName, steps] of Object.entries(TOUR_SECTIONS)) {
      test(sectionName, async ({ page, server, account }) => {
        test.slow();
        await seedTourLogbook(server, account, variant.hasLongNames);
        await startTour(page, account, variant);
        expect(await runTour(page, steps, inspectScreen)).toEqual([]);
      });
    }

    test("archive, sync notice and lock", async ({ page, server, account }) => {
      await seedTourLogbook(server, account, variant.hasLongNames);
      await startTour(page, account, variant);
      expect(await runTour(page, createSettingsStateSteps(account), inspectScreen)).toEqual([]);
    });

    test("empty logbook", async ({ page, account }) => {
      test.slow();
      await startTour(page, account, variant);
      expect(await runTour(page, EMPTY_TOUR, inspectScreen)).toEqual([]);
    });
  });
}

test("the overflow check reports clipped, broken and cut-off text", async ({ page }) => {
  await page.setContent(`<div style="width: 30px; overflow: hidden">
    <p>ok</p><p>clipped</p><p style="overflow-wrap: anywhere">broken</p><input style="width: 9px" aria-label="BC" value="0.462">
  </div>`);
  expect(await listTextOverflows(page)).toEqual([
    '"clipped" overflows in "clipped"',
    '"broken" breaks across lines in "broken"',
    '"0.462" is cut off in the input "BC"',
  ]);
});

test("the tour has a step for every route", () => {
  const routeNames = readSources("app/src", /routes\.ts$/).flatMap(({ text }) => text.match(/\w+(?=: \(\) =>)/g));
  const visitedNames = listStepNames(Object.values(TOUR_SECTIONS).flat()).map((name) => name.split(" ")[0]);
  expect(routeNames).toContain("TripDetail");
  expect(routeNames.filter((name) => !visitedNames.includes(name))).toEqual([]);
});

test("VT323 has a glyph for every character of the app's text, catalogue and samples", async ({ page }) => {
  const text = ["app/src", "core/src", "server/src/demo"]
    .flatMap((directory) => readSources(directory, /\.(tsx?|json)$/))
    .filter((source) => /\P{ASCII}|\\u/u.test(source.text))
    .map((source) => collectLiteralText(ts.createSourceFile(source.fileName, source.text, ts.ScriptTarget.Latest)))
    .join("");
  // The font lacks sigma, which shows that the check detects a fallback.
  const characters = [...new Set(text.match(/[^\p{ASCII}\p{C}\p{M}]/gu)), "σ"];
  await page.goto("/");
  await expect(getButton(page, "Sign in")).toBeVisible();
  const missingCharacters = await page.evaluate(
    ({ candidates, fontFamily, expectedWidth }) => {
      const context = document.createElement("canvas").getContext("2d");
      context.font = `1000px ${fontFamily}, monospace`;
      return candidates.filter((character) => Math.abs(context.measureText(character).width - expectedWidth) > 1);
    },
    { candidates: characters, fontFamily: FONT_FAMILY, expectedWidth: 1000 * GLYPH_WIDTH_RATIO },
  );
  expect(characters).toContain("°");
  expect(missingCharacters).toEqual(["σ"]);
});
