import { z } from "zod";
import type { TableName } from "./tables";

type Payload = Record<string, unknown>;

const isoTimeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const ROW_COMPLETIONS: Partial<Record<TableName, (row: Payload) => Payload>> = {
  guns: (row) => ({ ...row, type: row.type ?? "rifle" }),
  ammo: (row) => ({ ...row, type: row.type ?? "rifle" }),
  shotStrings: (row) => ({ ...row, startedAt: isoTimeSchema.safeParse(row.startedAt).data ?? row.startedAt }),
  shots: (row) => ({ stringId: null, velocityFps: null, ...row, firedAt: row.firedAt ?? row.updatedAt }),
  targetPhotos: (row) => ({ ...row, takenAt: row.takenAt ?? row.updatedAt }),
  groups: (row) => ({ ...row, index: row.index ?? 0 }),
  ladderTests: (row) => ({ ...row, name: row.name ?? "Ladder test" }),
};

/** Fills in the fields of `ROW_SCHEMAS` that the app always writes and that another client may omit. */
export const completeRow = (table: TableName, row: Payload): Payload => ROW_COMPLETIONS[table]?.(row) ?? row;
