import type { RecordSubmission } from "../../../components";
import { countLoggedRounds } from "../../../services/round-counts";

type WithRoundCount = { roundCount?: number | null };
type StoredValues<Values> = Omit<Values, "roundCount"> & { initialRoundCount?: number };

/** Replaces the total that the form shows by the `initialRoundCount` that produces it. */
export const convertRoundCount = <Table extends "guns" | "suppressors", Values extends WithRoundCount>(
  submission: RecordSubmission<Table, Values>,
  field: "gunId" | "suppressorId",
): RecordSubmission<Table, StoredValues<Values>> => {
  const convertValues = ({ roundCount, ...fields }: WithRoundCount): StoredValues<Values> =>
    ({
      ...fields,
      ...(roundCount != null && {
        initialRoundCount: roundCount - countLoggedRounds(submission.logbook, field, submission.rowId),
      }),
      ...(roundCount === null && { initialRoundCount: 0 }),
    }) as StoredValues<Values>;
  return {
    ...submission,
    values: convertValues(submission.values),
    changedValues: convertValues(submission.changedValues),
  };
};
