import { Migrator } from "kysely";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { createUser } from "../../accounts/users";
import { DEFAULT_CONFIG } from "../../config";
import {
  createChange,
  createChanges,
  createEdit,
  createPhotoChange,
  createTestDatabase,
  runStatement,
} from "../../test-support";
import { createApiClient, createImage, PASSWORD } from "../../test-support/api-client";
import { setUpServer } from "../../test-support/store-contract";
import { connectDatabase } from "./database";
import { initialSchema } from "./migrations/0001-initial-schema";
import { openPostgresStore } from "./postgres-store";

const context = setUpServer("PostgreSQL");

const createEmptyDatabase = async () => {
  const database = await createTestDatabase();
  context.addCleanup(database.drop);
  return database.url;
};

const openStore = async (databaseUrl) => {
  const store = await openPostgresStore(databaseUrl);
  context.addCleanup(store.close);
  return store;
};

const createBackup = () => execFileSync("pg_dump", ["--format=custom", context.databaseUrl]);

const serveBackup = async (backup) => {
  const restoredUrl = await createEmptyDatabase();
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", restoredUrl], { input: backup });
  return context.startServer({}, await openStore(restoredUrl));
};

test("a restore keeps rows, photos and tokens, and a client that is ahead of it is told to push again", async () => {
  const [member, mediaId, bytes] = [await context.createMember(), randomUUID(), await createImage()];
  const [photo, note] = [createPhotoChange(mediaId), createChange("notes", { title: "nul\0 \ud800 🎯" })];
  await member.pushChanges(photo, note);
  await member.uploadMedia(mediaId, bytes);
  const beforeBackup = await member.pullAll();
  const backup = createBackup();
  await member.pushChanges(createEdit(note, { title: "After the backup" }), createChange());
  const afterBackup = await member.pullAll();

  const restored = createApiClient(await serveBackup(backup), member.token);
  expect(await restored.pullAll()).toEqual(beforeBackup);
  await restored.downloadMedia(mediaId).expect(200, bytes);

  // Another device brings the sequence to the same value, so only the token reveals the restore.
  const foreignChanges = createChanges(2);
  await restored.sendPush(foreignChanges, beforeBackup.cursor).expect(200);
  await restored.sendPull(afterBackup.cursor).expect(409);
  await restored.sendPush([], afterBackup.cursor).expect(409);

  const results = await restored.pushChanges(...afterBackup.rows);
  expect(results.map((result) => result.status)).toEqual(["applied", "applied", "applied"]);
  expect(new Set((await restored.pullAll()).rows)).toEqual(new Set([...afterBackup.rows, ...foreignChanges]));
});

test("a restore that lacks only a photo's file is detected", async () => {
  const [member, mediaId] = [await context.createMember(), randomUUID()];
  await member.pushChanges(createPhotoChange(mediaId));
  const backup = createBackup();
  await member.uploadMedia(mediaId, await createImage()).expect(200);
  const { cursor } = await member.pullAll();
  await createApiClient(await serveBackup(backup), member.token)
    .sendPull(cursor)
    .expect(409);
});

test("an account that a restore lost gets its id again", async () => {
  const { email, userId } = await context.createMember();
  const emptyStore = await openStore(await createEmptyDatabase());
  expect((await createUser(emptyStore, email, PASSWORD)).id).toBe(userId);
});

test("a database whose encoding cannot hold every character is refused", async () => {
  const database = await createTestDatabase("ENCODING 'LATIN1' LOCALE 'C'");
  context.addCleanup(database.drop);
  await expect(openStore(database.url)).rejects.toHaveProperty("cause.message", expect.stringContaining("LATIN1"));
});

test("a push that another write overtakes is resolved again, against that write", async () => {
  const member = await context.createMember();
  const original = createChange();
  const overtaken = createEdit(original);
  const overtaking = createEdit(original, {}, { deviceId: "second-device", updatedAt: original.updatedAt + 9 });
  const beforeSave = jest.fn(async () => {}).mockImplementationOnce(() => member.pushChanges(overtaking));
  const interceptSave = (transaction) => ({
    ...transaction,
    saveWrite: (write) => beforeSave().then(() => transaction.saveWrite(write)),
  });
  const runTransaction = (userId, action, hints) =>
    context.store.runTransaction(userId, (transaction) => action(interceptSave(transaction)), hints);
  const delayedClient = createApiClient(await context.startServer({}, { runTransaction }), member.token);
  await member.pushChanges(original);
  expect(await delayedClient.pushChanges(overtaken)).toMatchObject([{ status: "conflict", losingRow: overtaken }]);
  expect((await member.pullAll()).rows).toEqual([overtaking]);
});

test("a dump holds neither a token nor a password", async () => {
  const member = await context.createMember();
  const dump = execFileSync("pg_dump", [context.databaseUrl], { encoding: "utf8" });
  expect([member.email, member.token, PASSWORD].filter((text) => dump.includes(text))).toEqual([member.email]);
});

test("stores that open an empty database together all succeed", async () => {
  const databaseUrl = await createEmptyDatabase();
  const stores = await Promise.all([1, 2, 3].map(() => openStore(databaseUrl)));
  expect(await Promise.all(stores.map((store) => store.listUsers()))).toEqual([[], [], []]);
});

test("a database of the initial schema keeps its sessions, which hold its deleted photos", async () => {
  const [databaseUrl, userId, mediaId] = [await createEmptyDatabase(), randomUUID(), randomUUID()];
  const database = connectDatabase(databaseUrl, DEFAULT_CONFIG.logger);
  const provider = { getMigrations: async () => ({ "0001-initial-schema": initialSchema }) };
  await new Migrator({ db: database, provider }).migrateToLatest().finally(() => database.destroy());
  await runStatement(
    databaseUrl,
    `INSERT INTO users VALUES ('${userId}', 'ann@example.com', '', false);
     INSERT INTO sessions VALUES ('token-hash', '${userId}');
     INSERT INTO media VALUES ('${userId}', '${mediaId}', now() - interval '2 days', 'image/jpeg', 'bytes')`,
  );
  const store = await openStore(databaseUrl);
  await store.purgeMedia(new Date(), new Date(0));
  expect(await store.findUserBySession("token-hash")).toMatchObject({ id: userId });
  expect(await store.readMediaBytes(userId, mediaId)).toEqual(Buffer.from("bytes"));
});

test("the database of a later release is refused", async () => {
  await runStatement(context.databaseUrl, "INSERT INTO kysely_migration VALUES ('9999-later', '2999-01-01')");
  await expect(openStore(context.databaseUrl)).rejects.toHaveProperty(
    "cause.message",
    expect.stringContaining("9999-later"),
  );
});
