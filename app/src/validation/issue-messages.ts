import type { z } from "zod";

/** Replaced by the label of the field that shows the message. */
export const LABEL_TOKEN = "{label}";

/** Returns the user-facing text of a schema issue that has no message of its own. */
export const describeIssue = (issue: z.core.$ZodRawIssue): string => {
  if (issue.input == null || issue.input === "") return `${LABEL_TOKEN} is required.`;
  if (issue.code === "too_big" && issue.origin === "string") {
    return `${LABEL_TOKEN} can have at most ${issue.maximum} characters.`;
  }
  return `${LABEL_TOKEN} is not valid.`;
};
