import { MAX_CHANGE_BYTES, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@cloverleaf/core/schema";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { createChange, createEdit } from "../test-support";
import { checkChange } from "./change-validation";

const note = createChange();

test.each([
  ["a missing field", createChange("guns", { type: "rifle" }), /^name:/],
  ["a value out of range", createChange("ranges", { name: "Club", lat: 91 }), /^lat:/],
  ["a long field", createEdit(note, { body: "x".repeat(MAX_NOTES_LENGTH + 1) }), /^body:/],
  ["a large unknown field", createEdit(note, { extra: "x".repeat(MAX_CHANGE_BYTES) }), /larger than 128 KB/],
  ["deep nesting", createEdit(note, { extra: JSON.parse("[".repeat(9_000) + "]".repeat(9_000)) }), /nested/],
  ["another row's payload", createEdit(note, { id: randomUUID() }), /must equal rowId/],
  ["an unknown table", { ...note, table: "constructor" }, /may need an update/],
  ["a textual time", { ...note, updatedAt: "2026-01-01" }, /^updatedAt:/],
])("%s is rejected with its cause", (_name, change, expectedMessage) => {
  expect(checkChange(change)).toMatchObject({
    isValid: false,
    id: change.id,
    message: expect.stringMatching(expectedMessage),
  });
});

test.each([
  ["guns", { name: "Rifle", caliber: ".308", twistDir: "R", roundCount: 0, zeroYd: 100 }],
  ["ammo", { name: "Match", bc: 0.4, bcModel: "G1", velocityFps: 2_600 }],
  ["shotStrings", { tripId: note.rowId, state: "ended", startedAt: "2027-01-01T10:00:00.000Z" }],
  ["shots", { stringId: note.rowId, index: 1, source: "manual" }],
  ["targetPhotos", { tripId: note.rowId, fileRef: note.id, pxPerInch: 100 }],
  ["groups", { photoId: note.rowId, shotIds: [] }],
  ["ladderTests", { recipeId: note.rowId, stringIds: [] }],
])("a row of %s without the app's own fields is stored as sent", (table, fields) => {
  const change = createChange(table, fields);
  expect(checkChange(change)).toMatchObject({ isValid: true, row: { changeJson: JSON.stringify(change) } });
});

test("the longest note fits even when every character is escaped", () => {
  const fields = { title: "\0".repeat(MAX_NAME_LENGTH), body: "\0".repeat(MAX_NOTES_LENGTH) };
  expect(checkChange(createEdit(note, fields)).isValid).toBe(true);
});

test("any JSON value in any field is either rejected with a message or stored as sent", () => {
  const property = fc.property(fc.constantFrom(...Object.keys(note), "extra"), fc.jsonValue(), (field, value) => {
    const input = { ...note, [field]: value };
    const checked = checkChange(input);
    return checked.isValid ? checked.row.changeJson === JSON.stringify(input) : checked.message.length > 0;
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
