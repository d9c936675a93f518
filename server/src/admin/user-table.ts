import { BYTES_PER_MEBIBYTE } from "../config";
import type { UserSummary } from "../store/server-store";

const formatSize = (byteCount: number): string => `${(byteCount / BYTES_PER_MEBIBYTE).toFixed(1)} MB`;

export const formatUserTable = (users: readonly UserSummary[]): string => {
  if (users.length === 0) return "No accounts yet. Add one with: npm run admin -- create-user EMAIL";
  const emailWidth = Math.max("EMAIL".length, ...users.map((user) => user.email.length));
  const formatLine = (email: string, status: string, records: string, photos: string): string =>
    `${email.padEnd(emailWidth)}  ${status.padEnd(8)}${records.padStart(12)}${photos.padStart(12)}`;
  const lines = users.map(({ email, isDisabled, rowByteCount, mediaByteCount }) =>
    formatLine(email, isDisabled ? "disabled" : "active", formatSize(rowByteCount), formatSize(mediaByteCount)),
  );
  return [formatLine("EMAIL", "STATUS", "RECORDS", "PHOTOS"), ...lines].join("\n");
};
