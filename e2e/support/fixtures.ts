import { createId } from "@cloverleaf/core/schema";
import { startHttpListener } from "@cloverleaf/server";
import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import express from "express";
import { WEB_BUILD_DIRECTORY } from "../../dev/src/expo-cli";
import { startDevelopmentServer, type DevelopmentServer } from "../../dev/src/server";
import { connectAccount, type TestAccount } from "./account";

type TestFixtures = {
  /** A new member with an empty logbook on `server`. */
  account: TestAccount;
  /** Opens a page in a separate browser context. */
  openSecondDevice(): Promise<Page>;
  pageErrors: string[];
};
type WorkerFixtures = { appUrl: string; server: DevelopmentServer };

const prepareContext = async (context: BrowserContext, demoServerUrl: string, pageErrors: string[]) => {
  context.on("weberror", (webError) => pageErrors.push(webError.error().stack ?? String(webError.error())));
  await context.addInitScript((url) => {
    window.cloverleafDev = { demoServerUrl: url, ...window.cloverleafDev };
  }, demoServerUrl);
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const listener = await startHttpListener(express().use(express.static(WEB_BUILD_DIRECTORY)), 0, "127.0.0.1");
      await use(`http://127.0.0.1:${listener.port}`);
      await listener.close(0);
    },
    { scope: "worker" },
  ],
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const server = await startDevelopmentServer({ port: 0 });
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  pageErrors: [
    async ({ context, server }, use) => {
      const pageErrors = [];
      await prepareContext(context, server.url, pageErrors);
      await use(pageErrors);
      expect(pageErrors, "uncaught errors in the app").toEqual([]);
    },
    { auto: true },
  ],
  account: async ({ server }, use) => {
    const login = { serverUrl: server.url, email: `${createId().slice(0, 8)}@example.com`, password: createId() };
    await server.createUser(login.email, login.password);
    await use(connectAccount(login));
  },
  openSecondDevice: async ({ browser, server, pageErrors }, use) => {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, server.url, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
