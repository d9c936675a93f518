import type { Change } from "@cloverleaf/core/schema";
import { randomUUID } from "node:crypto";

const START_TIME = Date.UTC(2026, 0, 1);

/** Returns the insertion of a new row. */
export const createChange = (
  table = "notes",
  fields: object = { title: "Zero" },
  deviceId = "first-device",
): Change => {
  const rowId = randomUUID();
  const payload = { ...fields, id: rowId, updatedAt: START_TIME };
  return { id: randomUUID(), deviceId, table, rowId, op: "insert", payload, updatedAt: START_TIME, baseChangeId: null };
};

export const createChanges = (changeCount: number) => Array.from({ length: changeCount }, () => createChange());

/** Returns an update of the version `base`, one millisecond later and from the same device by default. */
export const createEdit = (base: Change, fields: object = {}, overrides: Partial<Change> = {}): Change => {
  const updatedAt = overrides.updatedAt ?? base.updatedAt + 1;
  const payload = { ...base.payload, ...fields, updatedAt };
  return { ...base, id: randomUUID(), op: "update", payload, updatedAt, baseChangeId: base.id, ...overrides };
};

export const createDeletion = (base: Change) => createEdit(base, {}, { op: "delete" });

export const createPhotoChange = (fileRef: string, table = "targetPhotos") =>
  createChange(table, {
    fileRef,
    tripId: randomUUID(),
    gunId: randomUUID(),
    widthPx: 8,
    heightPx: 8,
    takenAt: START_TIME,
  });
