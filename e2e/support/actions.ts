import { expect, type Locator, type Page } from "@playwright/test";
import type { Login } from "./account";

type Scope = Page | Locator;
type Name = string | RegExp;

export const getButton = (scope: Scope, name: Name) => scope.getByRole("button", { name, exact: true });
export const getField = (scope: Scope, name: Name) => scope.getByRole("textbox", { name, exact: true });
/** Screens lower in the stack stay in the document, so text is matched among visible elements. */
export const getText = (scope: Scope, text: Name) => scope.getByText(text).filter({ visible: true });

export const pressButton = (scope: Scope, name: Name) => getButton(scope, name).click();
export const pressDialogButton = (page: Page, name: Name) => pressButton(page.getByRole("alertdialog"), name);
export const selectTab = (page: Page, name: Name) => page.getByRole("tab", { name, exact: true }).click();
export const selectRadio = (page: Page, groupName: Name, name: Name) =>
  page.getByRole("radiogroup", { name: groupName, exact: true }).getByRole("radio", { name, exact: true }).click();

export const fillFields = async (page: Page, textsByLabel: Record<string, string>) => {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
};

/** Opens the picker named `label` and chooses the card whose text contains `optionText`. */
export const chooseOption = async (page: Page, label: string, optionText: Name) => {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole("dialog", { name: label, exact: true }).getByRole("button", { name: optionText }).click();
};

/** Scrolls down until the virtualized list renders `row`. */
export const scrollToRow = (page: Page, row: Locator, distancePx = 400) =>
  expect(async () => {
    await page.mouse.move(180, 400);
    await page.mouse.wheel(0, distancePx);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });

/** Asserts the text of a `KeyNumber` or `ValueRow`. */
export const expectValue = (scope: Scope, label: string, value: string) =>
  expect(scope.getByRole("group", { name: `${label}: ${value}`, exact: true })).toBeVisible();

export const waitForSync = (page: Page) => expect(getButton(page, /^Sync: online/)).toBeVisible();

export const submitLogin = async (page: Page, { serverUrl, email, password }: Login) => {
  await fillFields(page, { "Server address": serverUrl, Email: email, Password: password });
  await pressButton(page, "Sign in");
};

/** Opens the app at `path`, signs in and waits for the first pull. */
export const signIn = async (page: Page, login: Login, path = "/") => {
  await page.goto(path);
  await submitLogin(page, login);
  await waitForSync(page);
  await expect(getText(page, /^Loading/)).toHaveCount(0);
};
