import { hasErrorCode, type ApiFailure } from "../api";

/** Returns user-facing text when repeating the same upload would fail again, or null for a transient `failure`. */
export const describeRefusal = (failure: ApiFailure): string | null => {
  if (failure.kind === "unreachable") return null;
  if (hasErrorCode(failure, "quota_exceeded")) {
    return "Your storage on the server is full. Delete other photos, or ask the server’s owner for more space.";
  }
  if (hasErrorCode(failure, "unsupported_media"))
    return "The server can’t read this photo. Delete it and add it again.";
  if (failure.status === 413) return "This photo is too large for the server. Ask its owner to raise the upload limit.";
  if (failure.status === 507) return "The server is out of space. Tell its owner.";
  return null;
};
