import { execFile } from "node:child_process";
import { getNodeArguments } from "./test-support";
import { sendLogin, signIn } from "./test-support/api-client";
import { setUpServer } from "./test-support/store-contract";

const context = setUpServer("PostgreSQL");

const runAdmin = (commandLine, input = "", databaseUrl = context.databaseUrl) =>
  new Promise((resolve) => {
    const nodeArguments = [...getNodeArguments("cli.ts"), ...commandLine.split(" ")];
    const env = { ...process.env, DATABASE_URL: databaseUrl };
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    ).stdin.end(input);
  });

test("an account is created, reset, disabled, listed, enabled and deleted", async () => {
  const email = "ann@example.com";
  expect(await runAdmin("create-user Ann@Example.com", " first password \r\n")).toEqual({
    exitCode: 0,
    output: `Created ${email}.\n`,
  });
  const firstSession = await signIn(context.url, email, " first password ");

  await runAdmin(`reset-password ${email}`, "second password");
  await firstSession.sendPull().expect(401);
  const secondSession = await signIn(context.url, email, "second password");

  await runAdmin(`disable-user ${email}`);
  await secondSession.sendPull().expect(401);
  expect((await runAdmin("list-users")).output).toMatch(/ann@example.com +disabled +0.0 MB +0.0 MB/);

  await runAdmin(`enable-user ${email}`);
  await sendLogin(context.url, email, "second password").expect(200);

  await runAdmin(`delete-user ${email}`);
  expect(await context.store.listUsers()).toEqual([]);
});

test.each([
  ["create-user ann", "long password", '"ann" is not an email address.'],
  ["create-user bob@example.com", "short", "The password must have 8 to 1024 characters."],
  ["disable-user bob@example.com", "", "bob@example.com has no account."],
])("%s fails with one line", async (commandLine, input, expectedMessage) => {
  expect(await runAdmin(commandLine, input)).toEqual({ exitCode: 1, output: `error: ${expectedMessage}\n` });
});

test("--help needs no database", async () => {
  expect(await runAdmin("reset-password --help", "", "")).toEqual({
    exitCode: 0,
    output: expect.stringMatching(/reset-password.*<email>.*standard input/s),
  });
});
