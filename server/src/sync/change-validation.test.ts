import { MAX_CHANGE_BYTES, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@cloverleaf/core/schema";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { createChange, createEdit } from "../test-support";
import { checkChange } from "./change-validation";

const note = createChange();

test.each([
  ["a missing field", createChange("guns", { name: "Rifle" }), /^type:/],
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
