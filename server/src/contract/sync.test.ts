import { createChange, createChanges, createDeletion, createEdit } from "../test-support";
import { describeEachStore } from "../test-support/store-contract";

describeEachStore(({ createMember }) => {
  test("a pull returns the latest version of each row changed since its cursor, tombstones included", async () => {
    const member = await createMember();
    const empty = await member.pullAll();
    const [first, second, third] = createChanges(3);
    await member.pushChanges(first, second, third);
    const initial = await member.pullAll(empty.cursor);
    expect(initial.rows).toEqual([first, second, third]);

    const edit = createEdit(first, { title: "Edited" });
    const [deletion, secondEdit] = [createDeletion(third), createEdit(edit, { title: "Again" })];
    await member.pushChanges(edit, deletion);
    await member.pushChanges(secondEdit);
    const incremental = await member.pullAll(initial.cursor);
    expect(incremental.rows).toEqual([deletion, secondEdit]);
    expect(await member.pullAll(incremental.cursor)).toEqual({ rows: [], cursor: incremental.cursor, pageCount: 1 });
  });

  test("a push does not advance the pull position past another device's rows", async () => {
    const member = await createMember();
    const { cursor } = await member.pullAll();
    const [foreignChange, ownChange] = createChanges(2);
    await member.pushChanges(foreignChange);
    const { body } = await member.sendPush([ownChange], cursor);
    expect((await member.pullAll(body.cursor)).rows).toEqual([foreignChange, ownChange]);
  });

  test("a push offers a pull cursor only when its results hold every row that the client lacks", async () => {
    const member = await createMember();
    const { pullCursor } = (await member.sendPush([createChange()])).body;
    const [foreignChange, ownChange] = createChanges(2);
    await member.pushChanges(foreignChange);
    expect((await member.sendPush([ownChange], pullCursor)).body).not.toHaveProperty("pullCursor");
    expect((await member.pullAll(pullCursor)).rows).toEqual([foreignChange, ownChange]);
  });

  test("an absent, empty or null cursor starts at the first row", async () => {
    const member = await createMember();
    const changes = createChanges(1);
    for (const cursor of [undefined, "", null]) {
      await member.sendRequest("post", "/sync").send({ cursor, changes }).expect(200);
    }
    for (const query of ["", "?since", "?since=", "?since=null"]) {
      expect((await member.sendRequest("get", `/sync${query}`)).body).toMatchObject({ rows: changes, hasMore: false });
    }
  });

  test.each([
    ["row count", () => createChanges(2_100)],
    [
      "size",
      () => Array.from({ length: 60 }, () => createChange("notes", { title: "Long", body: "x".repeat(20_000) })),
    ],
  ])("pages are limited by %s and together hold every row once", async (_limit, buildChanges) => {
    const member = await createMember();
    const changes = buildChanges();
    for (let index = 0; index < changes.length; index += 1_000)
      await member.pushChanges(...changes.slice(index, index + 1_000));
    const { body } = await member.sendPull();
    expect(body.remainingRowCount).toBe(changes.length - body.rows.length);
    expect(await member.pullAll()).toMatchObject({ rows: changes, pageCount: 2 });
  });

  test("an unknown or malformed cursor is refused by pull and push, and nothing is written", async () => {
    const member = await createMember();
    const stored = createChange();
    await member.pushChanges(stored);
    const { cursor } = await member.pullAll();
    for (const invalidCursor of [`${cursor}x`, "9.9.token", `5${cursor}`, "2026-01-01", "\0"]) {
      expect((await member.sendPull(invalidCursor).expect(409)).body.error.code).toBe("cursor_invalid");
      await member.sendPush([createChange()], invalidCursor).expect(409);
    }
    expect((await member.pullAll()).rows).toEqual([stored]);
  });

  test("text and unknown fields come back exactly as sent", async () => {
    const member = await createMember();
    const title = ' nul\0 lone\ud800 \udc00 🎯 \\u0000 "{a,b}" \'); DROP TABLE users; -- ';
    const laterFields = JSON.parse('{"later_field":{"nested_list":[1e21,null]},"__proto__":{"a":1}}');
    const change = { ...createChange("notes", { title, ...laterFields }), laterEnvelopeField: true };
    await member.pushChanges(change);
    const [{ currentRow }] = await member.pushChanges(change);
    expect(JSON.stringify([currentRow, ...(await member.pullAll()).rows])).toBe(JSON.stringify([change, change]));
  });

  test("ids that differ only in case name one row", async () => {
    const member = await createMember();
    const original = createChange();
    const rowId = original.rowId.toUpperCase();
    const edit = createEdit(original, { id: rowId }, { rowId });
    await member.pushChanges(original, edit, { ...original, id: original.id.toUpperCase() });
    expect((await member.pullAll()).rows).toEqual([edit]);
  });

  test("an invalid change is rejected with the current row, and the rest of its batch applies", async () => {
    const member = await createMember();
    const [first, last] = createChanges(2);
    const invalidEdit = createEdit(first, { title: "" });
    const results = await member.pushChanges(first, invalidEdit, null, { ...createChange(), table: "a\0" }, last);
    expect(results.map((result) => result.status)).toEqual(["applied", "rejected", "rejected", "rejected", "applied"]);
    expect(results[1]).toMatchObject({
      id: invalidEdit.id,
      currentRow: first,
      message: expect.stringMatching(/^title/),
    });
    expect((await member.pullAll()).rows).toEqual([first, last]);
  });

  test("small edits of many large rows are refused whole, and apply in halves", async () => {
    const member = await createMember();
    const rows = Array.from({ length: 40 }, () => createChange("notes", { title: "Large", body: "\0".repeat(20_000) }));
    const edits = rows.map((row) => createEdit(row, { body: "" }));
    for (const half of [rows.slice(0, 20), rows.slice(20)]) await member.pushChanges(...half);
    await member.sendPush(edits).expect(413);
    for (const half of [edits.slice(0, 20), edits.slice(20)]) await member.pushChanges(...half);
    expect((await member.pullAll()).rows).toEqual(edits);
  });

  test("a batch whose response would be too large is refused whole", async () => {
    const member = await createMember();
    const large = createChange("notes", { title: "Large", body: "\0".repeat(20_000) });
    await member.pushChanges(large);
    const staleEdits = Array.from({ length: 200 }, () =>
      createEdit(large, { body: "" }, { baseChangeId: null, updatedAt: 1 }),
    );
    await member.sendPush([createChange(), ...staleEdits]).expect(413);
    expect((await member.pullAll()).rows).toEqual([large]);
  });
});
