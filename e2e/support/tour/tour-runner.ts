import { expect, type Page } from "@playwright/test";
import { fillFields, getButton, pressButton, selectRadio, selectTab } from "../actions";

type Name = string | RegExp;
/** A bare name presses the first button that has it. */
export type TourAction =
  | Name
  | { tab: Name }
  | { radio: [groupName: Name, name: Name] }
  | { fields: Record<string, string> }
  | ((page: Page) => Promise<unknown>);

export type TourStep = {
  /** Starts with the route's name when the step opens a stack route. */
  name: string;
  /** The screen's heading, which shows that it opened. Defaults to that of the parent step. */
  title?: Name;
  open: TourAction[];
  /** Returns to the parent step. Defaults to Back for a step with a `title`, and to nothing otherwise. */
  close?: TourAction[];
  children?: TourStep[];
};

type ScreenInspector = (page: Page, stepName: string) => Promise<string[]>;

const performActions = async (page: Page, actions: readonly TourAction[]) => {
  for (const action of actions) {
    if (typeof action === "string") await pressButton(page, action);
    else if (typeof action === "function") await action(page);
    else if (action instanceof RegExp) await getButton(page, action).first().click();
    else if ("tab" in action) await selectTab(page, action.tab);
    else if ("radio" in action) await selectRadio(page, ...action.radio);
    else await fillFields(page, action.fields);
  }
};

/** Deferred content renders before the thread is idle, and lists and charts in the frame after their first layout. */
const waitForStableDocument = (page: Page) =>
  page.evaluate(async () => {
    let elementCount;
    do {
      elementCount = document.querySelectorAll("*").length;
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 }));
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    } while (elementCount !== document.querySelectorAll("*").length);
  });

/** Visits `steps` depth first and returns the problems found. A step that fails is a problem, and the tour goes on. */
export const runTour = async (
  page: Page,
  steps: readonly TourStep[],
  inspectScreen: ScreenInspector,
  parentActions: readonly TourAction[] = [],
): Promise<string[]> => {
  const problems: string[] = [];
  for (const { name, title, open, close = title ? ["Back"] : [], children = [] } of steps) {
    try {
      await performActions(page, open);
      if (title) await expect(page.getByRole("heading", { level: 1, name: title, exact: true })).toBeVisible();
      await waitForStableDocument(page);
      problems.push(...(await inspectScreen(page, name)).map((problem) => `${name}: ${problem}`));
      problems.push(...(await runTour(page, children, inspectScreen, [...parentActions, ...open])));
      await performActions(page, close);
    } catch (error) {
      problems.push(`${name}: ${String(error).split("\n").slice(0, 4).join(" ")}`);
      await page.reload();
      await performActions(page, parentActions);
    }
  }
  return problems;
};

export const listStepNames = (steps: readonly TourStep[]): string[] =>
  steps.flatMap(({ name, children = [] }) => [name, ...listStepNames(children)]);

export const createSubTabSteps = (parentName: string, tabs: string[]): TourStep[] =>
  tabs.map((tab) => ({ name: `${parentName} ${tab}`, open: [{ tab }] }));

export const createTabStep = (tab: string, children: TourStep[]): TourStep => ({
  name: `Home ${tab}`,
  title: tab,
  open: [{ tab }],
  close: [],
  children,
});
