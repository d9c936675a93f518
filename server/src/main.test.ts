import { randomUUID } from "node:crypto";
import { Client } from "pg";
import {
  createChange,
  createChanges,
  createDeletion,
  createEdit,
  createPhotoChange,
  runStatement,
  startServerProcess,
} from "./test-support";
import { createApiClient, createImage } from "./test-support/api-client";
import { setUpServer } from "./test-support/store-contract";
import { waitUntil } from "./test-support/wait-until";

const context = setUpServer("PostgreSQL");
const SERVER_CONNECTIONS =
  "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'cloverleaf'";

const startProcess = async () => {
  const server = await startServerProcess(context.databaseUrl);
  context.addCleanup(server.stop);
  return server;
};

/** Starts a push of two changes that blocks inside its transaction, after it has written its rows. */
const startBlockedPush = async (server) => {
  const member = await context.createMember(server.url);
  const mediaId = randomUUID();
  await member.uploadMedia(mediaId, await createImage()).expect(200);
  const lockHolder = new Client(context.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query("BEGIN; SELECT FROM media FOR UPDATE");
  const changes = [createChange(), createPhotoChange(mediaId)];
  const status = member.sendPush(changes).then(
    (response) => response.status,
    (error) => error.code,
  );
  await waitUntil(
    async () =>
      (await runStatement(context.databaseUrl, `SELECT ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`)).length > 0,
  );
  return {
    member,
    changes,
    status,
    releaseLock: () => lockHolder.end(),
    observer: createApiClient(context.url, member.token),
  };
};

test("SIGKILL during a push leaves none of it, and a repeat applies all of it", async () => {
  const server = await startProcess();
  const { changes, status, releaseLock, observer } = await startBlockedPush(server);
  await server.stop("SIGKILL");
  await releaseLock();
  expect(await status).toBe("ECONNRESET");
  expect((await observer.pullAll()).rows).toEqual([]);
  await observer.pushChanges(...changes);
  expect((await observer.pullAll()).rows).toEqual(changes);
});

test("SIGTERM lets a running push finish, then exits with code 0", async () => {
  const server = await startProcess();
  const { changes, status, releaseLock, observer } = await startBlockedPush(server);
  const exitCode = server.stop();
  await waitUntil(() => server.logLines.some((line) => line.includes("stopping")));
  await releaseLock();
  expect([await status, await exitCode]).toEqual([200, 0]);
  expect((await observer.pullAll()).rows).toEqual(changes);
});

test("the server survives the loss of its idle and active database connections", async () => {
  const { member, changes, status, releaseLock } = await startBlockedPush(await startProcess());
  await member.sendPull().expect(200);
  await runStatement(context.databaseUrl, `SELECT pg_terminate_backend(pid) ${SERVER_CONNECTIONS}`);
  expect(await status).toBe(500);
  await releaseLock();
  await waitUntil(async () => (await member.sendPush(changes)).status === 200);
  expect((await member.pullAll()).rows).toEqual(changes);
});

test("the server purges photos past their grace period", async () => {
  const [member, mediaId] = [await context.createMember(), randomUUID()];
  await member.uploadMedia(mediaId, await createImage()).expect(200);
  await member.pushChanges(createDeletion(createPhotoChange(mediaId)));
  await runStatement(context.databaseUrl, "UPDATE media SET released_at = released_at - interval '25 hours'");
  await member.pullAll((await member.pullAll()).cursor);
  expect(await context.store.findMediaInfo(member.userId, mediaId)).toBeDefined();
  await startProcess();
  await waitUntil(async () => !(await context.store.findMediaInfo(member.userId, mediaId)));
});

describe("two processes on one database", () => {
  let secondUrl, clients;
  beforeAll(async () => void (secondUrl = (await startProcess()).url));
  beforeEach(async () => {
    const member = await context.createMember();
    clients = [member, createApiClient(secondUrl, member.token)];
  });

  test("a client that pulls during concurrent and duplicated pushes receives every row once", async () => {
    const batches = Array.from({ length: 60 }, (_, index) => createChanges(index % 4 === 0 ? 50 : 1));
    const batchIterator = batches.values();
    const pushBatches = async () => {
      for (const batch of batchIterator) await Promise.all(clients.map((client) => client.pushChanges(...batch)));
    };
    let isPushing = true;
    const pushes = Promise.all([1, 2, 3].map(pushBatches)).finally(() => (isPushing = false));
    const pulledIds = [];
    for (let cursor = "", pullIndex = 0, isLastPull = false; !isLastPull; pullIndex++) {
      isLastPull = !isPushing;
      const result = await clients[pullIndex % 2].pullAll(cursor);
      cursor = result.cursor;
      pulledIds.push(...result.rows.map((row) => row.id));
    }
    await pushes;
    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map((change) => change.id)
        .sort(),
    );
  });

  test("of concurrent edits to one row, the latest wins and every other is reported as a loser", async () => {
    const original = createChange();
    await clients[0].pushChanges(original);
    const edits = [3, 6, 1, 5, 2, 4].map((offsetMs) =>
      createEdit(original, {}, { deviceId: `device-${offsetMs}`, updatedAt: original.updatedAt + offsetMs }),
    );
    const results = (await Promise.all(edits.map((edit, index) => clients[index % 2].pushChanges(edit)))).flat();
    expect((await clients[1].pullAll()).rows).toEqual([edits[1]]);
    expect(results.flatMap((result) => result.losingRow?.deviceId ?? []).sort()).toEqual(
      [1, 2, 3, 4, 5].map((offsetMs) => `device-${offsetMs}`),
    );
  });
});
