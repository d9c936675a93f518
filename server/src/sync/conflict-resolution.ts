import { MAX_JSON_BODY_BYTES, type Change, type PushResult } from "@cloverleaf/core/schema";
import { ApiError } from "../api-error";
import type { ChangeReceipt, PushContext, RowKey, StoredRow } from "../store/server-store";
import type { CheckedChange, ValidChange } from "./change-validation";

/** Small changes to large rows would otherwise produce a response of hundreds of megabytes. */
const MAX_RESULTS_LENGTH = 4 * MAX_JSON_BODY_BYTES;

/** A `PushResult` whose rows are still JSON text. */
export type ChangeOutcome = Pick<PushResult, "id" | "status" | "message"> & {
  currentChangeJson: string | null;
  losingChangeJson: string | null;
};

export type BatchResolution = {
  outcomes: ChangeOutcome[];
  /** The final version of each row that the batch changes, with the stored version that it replaces. */
  replacements: { row: StoredRow; previousRow: StoredRow | undefined }[];
  newReceipts: ChangeReceipt[];
};

export const formatRowKey = ({ table, rowId }: RowKey): string => `${table}/${rowId}`;

const resolveChange = (
  { change, row }: ValidChange,
  storedRow: StoredRow | undefined,
): { isWinner: boolean; losingChangeJson: string | null } => {
  if (!storedRow) return { isWinner: true, losingChangeJson: null };
  const storedChange = JSON.parse(storedRow.changeJson) as Change;
  if (change.baseChangeId === storedChange.id) return { isWinner: true, losingChangeJson: null };
  const isWinner = change.updatedAt > storedChange.updatedAt;
  if (change.deviceId === storedChange.deviceId) return { isWinner, losingChangeJson: null };
  return { isWinner, losingChangeJson: (isWinner ? storedRow : row).changeJson };
};

const assertResultsFit = (outcomes: readonly ChangeOutcome[]): void => {
  const rowJsons = outcomes.flatMap((outcome) => [outcome.currentChangeJson, outcome.losingChangeJson]);
  if (rowJsons.reduce((length, json) => length + (json?.length ?? 0), 0) > MAX_RESULTS_LENGTH) {
    throw new ApiError("payload_too_large", "The response would be too large. Send fewer changes.");
  }
};

/** Resolves `changes` in order against `stored`, with the outcomes that one request for each change would have. */
export const resolveBatch = (
  changes: readonly CheckedChange[],
  stored: Pick<PushContext, "rows" | "receipts">,
): BatchResolution => {
  const storedRows = new Map(stored.rows.map((row) => [formatRowKey(row), row]));
  const receipts = new Map(stored.receipts.map((receipt) => [receipt.changeId, receipt]));
  const winningRows = new Map<string, StoredRow>();
  const newReceipts: ChangeReceipt[] = [];

  const findCurrentRow = (rowKey: RowKey): StoredRow | undefined => {
    const key = formatRowKey(rowKey);
    return winningRows.get(key) ?? storedRows.get(key);
  };

  const applyChange = (checked: ValidChange): ChangeReceipt => {
    const { isWinner, losingChangeJson } = resolveChange(checked, findCurrentRow(checked.row));
    if (isWinner) winningRows.set(formatRowKey(checked.row), checked.row);
    const receipt = { changeId: checked.changeId, losingChangeJson };
    receipts.set(receipt.changeId, receipt);
    newReceipts.push(receipt);
    return receipt;
  };

  const outcomes = changes.map((checked): ChangeOutcome => {
    if (!checked.isValid) {
      const { id, rowKey, message } = checked;
      const currentChangeJson = (rowKey && findCurrentRow(rowKey)?.changeJson) ?? null;
      return { id, status: "rejected", message, currentChangeJson, losingChangeJson: null };
    }
    const { losingChangeJson } = receipts.get(checked.changeId) ?? applyChange(checked);
    return {
      id: checked.change.id,
      status: losingChangeJson === null ? "applied" : "conflict",
      currentChangeJson: findCurrentRow(checked.row)?.changeJson ?? null,
      losingChangeJson,
    };
  });
  assertResultsFit(outcomes);

  const replacements = [...winningRows].map(([key, row]) => ({ row, previousRow: storedRows.get(key) }));
  return { outcomes, replacements, newReceipts };
};
