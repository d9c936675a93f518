import type { Change } from "@cloverleaf/core/schema";
import { isLive, type RowVersion } from "./row-version";

const compareIds = (left: Change, right: Change): number => (left.rowId < right.rowId ? -1 : 1);

const compareShots = (left: Change, right: Change): number =>
  (left.payload.firedAt as number) - (right.payload.firedAt as number) || compareIds(left, right);

/** Returns the live rows among `children`, in an order that is the same on every device. */
export const getSortedRows = (table: string, children: readonly RowVersion[]): Change["payload"][] =>
  children
    .filter(isLive)
    .sort(table === "shots" ? compareShots : compareIds)
    .map(({ payload }) => payload);
