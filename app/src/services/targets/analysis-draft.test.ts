import { createTargetMapping } from "@cloverleaf/core/groups";
import fc from "fast-check";
import {
  addHole,
  applyLasso,
  applyProposedGroups,
  deleteHole,
  duplicateHole,
  getAnalyzedFields,
  linkGroupString,
  listPhotoGroups,
  loadDraft,
  measureDraft,
  mergeDetectedHoles,
  moveHole,
  moveReferenceMark,
  ungroupHoles,
} from ".";
import { createImagePoint, createSampleTarget } from "./test-support/sample-target";

/** Returns a lasso around the vertical band from `leftIn` to `rightIn`. */
const createLasso = (leftIn, rightIn) => [
  createImagePoint(leftIn, -9),
  createImagePoint(leftIn, 9),
  createImagePoint(rightIn, 9),
  createImagePoint(rightIn, -9),
];
const createRow = (...xValuesIn) => xValuesIn.map((xIn) => [xIn, 0]);

test("a remembered length gives no scale until a mark is placed", () => {
  const { store, photo } = createSampleTarget();
  const draft = loadDraft(store, { ...photo, scale: null }, { lengthIn: 8.5, sheetWidthIn: null, sheetHeightIn: null });
  expect(getAnalyzedFields(draft).scale).toBeNull();
  expect(getAnalyzedFields(moveReferenceMark(draft, 0, { x: 0.1, y: 0.5 })).scale).toMatchObject({
    start: { x: 0.1 },
    lengthIn: 8.5,
  });
});

test("saving keeps a camera hit's row and fields, and a hit that arrived during the edit", () => {
  const { store, photo, insertRow, updateRow, readDraft, commitDraft } = createSampleTarget();
  const addHit = (xIn) =>
    insertRow("impacts", { photoId: photo.id, source: "camera", detectedAt: 5, ...createImagePoint(xIn, 0) });
  const hit = addHit(1);
  const base = readDraft();
  const shotId = insertRow("shots", { stringId: null, firedAt: 4, velocityFps: 2700, source: "chrono" }).id;
  updateRow("impacts", hit, { shotId });
  const laterHit = addHit(2);

  let draft = moveHole(base, hit.id, createImagePoint(1, 1));
  draft = deleteHole(duplicateHole(draft, draft.holes[0]), draft.holes[0]);
  commitDraft(mergeDetectedHoles(photo, draft, [], 30), base);

  const rows = store.listChildRows("impacts", photo.id);
  expect(rows).toHaveLength(2);
  expect(rows).toContainEqual(laterHit);
  expect(rows.find(({ id }) => id === hit.id)).toMatchObject({
    ...createImagePoint(1, 1),
    source: "camera",
    shotId,
    detectedAt: 5,
  });
});

test("another detection replaces its own holes and keeps edited and repeated ones", () => {
  const { photo, readDraft } = createSampleTarget();
  const mergeRow = (draft, xValuesIn) =>
    mergeDetectedHoles(
      photo,
      draft,
      xValuesIn.map((xIn) => createImagePoint(xIn, 0)),
      30,
    );
  const first = mergeRow(readDraft(), [1, 2, 3]);
  const second = mergeRow(moveHole(first, first.holes[1].id, createImagePoint(2, 1)), [1.05, 4]);
  expect(second.holes).toMatchObject([
    first.holes[0],
    { id: first.holes[1].id, source: "manual" },
    createImagePoint(4, 0),
  ]);
});

test("clusters get their own groups and strings, and saving snapshots the click size", () => {
  const { store, photo, addString, readDraft, commitDraft } = createSampleTarget();
  const stringIds = [addString().id, addString().id];
  const draft = [-5, -5.2, -5.5, 5, 5.3, 5.4].reduce(
    (previous, xIn) => addHole(photo, previous, createImagePoint(xIn, 0)),
    readDraft(),
  );
  commitDraft(applyProposedGroups(store, photo, draft, createTargetMapping(photo).mapping));
  expect(readDraft().groups).toMatchObject(
    stringIds.map((stringId) => ({ stringId, clickValue: 0.25, clickUnit: "MOA" })),
  );
  expect(listPhotoGroups(store, photo.id).map((group) => group.sizeIn)).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(0.4),
  ]);
});

test.each([
  ["leaves out a flyer", 4.5, [4]],
  ["splits off the rest", 3.5, [3, 2]],
  ["splits off a minority", 2.5, [3, 2]],
])("a lasso %s and the larger part keeps the group", (_name, rightIn, holeCounts) => {
  const { store, photo, addGroup, readDraft } = createSampleTarget();
  const { id } = addGroup(createRow(1, 2, 3, 4, 5));
  const groups = measureDraft(store, photo, applyLasso(readDraft(), createLasso(0, rightIn)).draft);
  expect(groups.map((group) => group.holeCount)).toEqual(holeCounts);
  expect(groups[0].id).toBe(id);
  expect(applyLasso(readDraft(), createLasso(-3, -1))).toBeNull();
});

test("a string replaces the distance that an unmeasured photo kept from its trip, but not a typed one", () => {
  const sample = createSampleTarget({ distanceYd: 300 });
  const { store, addString, updateRow, readDraft, commitDraft } = sample;
  const photo = updateRow("targetPhotos", sample.photo, { distanceYd: 200 }).result;
  const { id: stringId } = addString({ distanceYd: 100 });
  const markedDraft = addHole(photo, readDraft(), createImagePoint(0, 0));
  const draft = applyProposedGroups(store, photo, markedDraft, createTargetMapping(photo).mapping);
  const linkString = (previous, id) =>
    linkGroupString(store, photo, previous, { id: draft.groups[0].id, stringId: id });
  const getDistanceYd = (linkedDraft) => measureDraft(store, photo, linkedDraft)[0].distanceYd;
  expect(getDistanceYd(linkString(draft, stringId))).toBe(100);
  expect(getDistanceYd(linkString(linkString(draft, stringId), null))).toBe(200);
  expect(getDistanceYd(linkString({ ...draft, distanceYd: 50 }, stringId))).toBe(50);
  commitDraft(draft);
  expect(getDistanceYd(linkString(readDraft(), stringId))).toBe(200);
});

test("a lassoed group takes the photo's sole string", () => {
  const { store, photo, addGroup, addString, readDraft } = createSampleTarget();
  const { id, stringId } = addGroup(createRow(1, 2), { stringId: addString({ distanceYd: 50 }).id });
  const { draft } = applyLasso(ungroupHoles(readDraft(), id), createLasso(0, 3));
  expect(measureDraft(store, photo, draft)).toMatchObject([{ stringId, distanceYd: 50 }]);
});

test("an emptied group gives the draft no distance that saving would remove", () => {
  const { store, photo, addGroup, addString, readDraft } = createSampleTarget();
  const { id } = addGroup(createRow(1, 2), { stringId: addString({ distanceYd: 50 }).id });
  addGroup(createRow(5, 6));
  expect(measureDraft(store, photo, ungroupHoles(readDraft(), id))).toMatchObject([{ distanceYd: 100 }]);
});

test("saving deletes an emptied group, and keeps its holes and a group that was already empty", () => {
  const { addGroup, readDraft, commitDraft } = createSampleTarget();
  const [emptyGroup, group] = [addGroup([]), addGroup(createRow(1, 2))];
  commitDraft(ungroupHoles(readDraft(), group.id));
  expect(readDraft()).toMatchObject({ groups: [{ id: emptyGroup.id }], holes: [{ groupId: null }, { groupId: null }] });
});

test("after any edits, the saved analysis measures as the draft did", () => {
  const editArbitrary = fc.record({ kind: fc.nat(4), xIn: fc.integer({ min: -8, max: 8 }), index: fc.nat(20) });
  const summarizeGroups = (groups) => groups.map(({ id, holeCount, sizeIn }) => [id, holeCount, sizeIn?.toFixed(6)]);
  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 15 }), (edits) => {
      const { store, photo, addGroup, readDraft, commitDraft } = createSampleTarget();
      addGroup(createRow(-3, 0, 4));
      const draft = edits.reduce((previous, { kind, xIn, index }) => {
        const [point, hole] = [createImagePoint(xIn, index / 4), previous.holes[index % previous.holes.length]];
        if (!hole || kind === 0) return addHole(photo, previous, point);
        if (kind === 1) return moveHole(previous, hole.id, point);
        if (kind === 2) return duplicateHole(previous, hole);
        if (kind === 3) return deleteHole(previous, hole);
        return applyLasso(previous, createLasso(xIn - 2.5, xIn + 2.5))?.draft ?? previous;
      }, readDraft());
      commitDraft(draft);
      expect(readDraft().holes).toHaveLength(draft.holes.length);
      expect(summarizeGroups(listPhotoGroups(store, photo.id))).toEqual(
        summarizeGroups(measureDraft(store, photo, draft)),
      );
    }),
    { seed: 4, numRuns: 60 },
  );
});
