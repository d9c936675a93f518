import fc from "fast-check";
import { createChange, createChanges, createEdit } from "../test-support";
import { describeEachStore } from "../test-support/store-contract";

describeEachStore(({ createMember }) => {
  test("an edit of the stored version applies whatever its clock says", async () => {
    const member = await createMember();
    const original = createChange();
    const edit = createEdit(original, {}, { deviceId: "second-device", updatedAt: 5 });
    await member.pushChanges(original);
    expect(await member.pushChanges(edit)).toEqual([{ id: edit.id, status: "applied", currentRow: edit }]);
  });

  test.each([
    { deviceId: "second-device", offsetMs: 1, isWinner: true, status: "conflict" },
    { deviceId: "second-device", offsetMs: 0, isWinner: false, status: "conflict" },
    { deviceId: "second-device", offsetMs: -1, isWinner: false, status: "conflict" },
    { deviceId: "first-device", offsetMs: 1, isWinner: true, status: "applied" },
    { deviceId: "first-device", offsetMs: -1, isWinner: false, status: "applied" },
  ])(
    "a concurrent edit from $deviceId at $offsetMs ms is $status",
    async ({ deviceId, offsetMs, isWinner, status }) => {
      const member = await createMember();
      const original = createChange();
      const stored = createEdit(original, { title: "Stored" });
      const incoming = createEdit(
        original,
        { title: "Incoming" },
        { deviceId, updatedAt: stored.updatedAt + offsetMs },
      );
      const [currentRow, loser] = isWinner ? [incoming, stored] : [stored, incoming];
      const losingRow = status === "conflict" ? loser : undefined;
      await member.pushChanges(original, stored);
      expect(await member.pushChanges(incoming)).toEqual([{ id: incoming.id, status, currentRow, losingRow }]);
      expect((await member.pullAll()).rows).toEqual([currentRow]);
    },
  );

  test("a repeat returns the first status and losing row with the current row, and writes nothing", async () => {
    const member = await createMember();
    const original = createChange();
    const winner = createEdit(original, {}, { deviceId: "second-device", baseChangeId: null });
    const latest = createEdit(winner);
    await member.pushChanges(original, winner, latest);
    const { cursor } = await member.pullAll();
    expect(await member.pushChanges(original, winner)).toEqual([
      { id: original.id, status: "applied", currentRow: latest },
      { id: winner.id, status: "conflict", currentRow: latest, losingRow: original },
    ]);
    expect(await member.pullAll(cursor)).toMatchObject({ rows: [], cursor });
  });

  test("with confirmsOverwrites, a batch that defeats a version newer than its cursor applies only when repeated", async () => {
    const [member, stored] = [await createMember(), createChange()];
    const changes = [createChange(), createEdit(stored, {}, { deviceId: "second-device", baseChangeId: null })];
    const sendPush = async (cursor) =>
      (await member.sendRequest("post", "/sync").send({ cursor, changes, confirmsOverwrites: true }).expect(200)).body;
    await member.pushChanges(stored);
    const response = await sendPush(null);
    expect(response).toEqual({ cursor: expect.any(String), results: [] });
    expect((await member.pullAll(response.cursor)).rows).toEqual([stored]);
    const { results } = await sendPush(response.cursor);
    expect(results).toMatchObject([{ status: "applied" }, { status: "conflict", losingRow: stored }]);
  });

  test("one batch has the results and the rows of one request for each change", async () => {
    const [batchMember, serialMember] = [await createMember(), await createMember()];
    const stepArbitrary = fc.record({
      baseIndex: fc.nat(),
      isRepeat: fc.boolean(),
      title: fc.string({ unit: fc.nat(0xffff).map(String.fromCharCode), maxLength: 4 }),
      overrides: fc.record({
        deviceId: fc.constantFrom("a", "b"),
        op: fc.constantFrom("update", "delete"),
        updatedAt: fc.nat(3),
      }),
    });
    const pullRowsById = async (member) => new Map((await member.pullAll()).rows.map((row) => [row.rowId, row]));
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
      const changes = createChanges(2);
      for (const { baseIndex, isRepeat, title, overrides } of steps) {
        const base = changes[baseIndex % changes.length];
        changes.push(isRepeat ? base : createEdit(base, { title }, overrides));
      }
      const serialResults = [];
      for (const change of changes) serialResults.push(...(await serialMember.pushChanges(change)));
      expect(await batchMember.pushChanges(...changes)).toEqual(serialResults);
      expect(await pullRowsById(batchMember)).toEqual(await pullRowsById(serialMember));
    });
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });
});
