/** `message` is user-facing text. */
export class ArchiveError extends Error {
  override readonly name = "ArchiveError";
}

export const createDamageError = (cause: string): ArchiveError =>
  new ArchiveError(`This archive is damaged: ${cause}. Copy it or export it again.`);

export const createUnknownFormatError = (): ArchiveError =>
  new ArchiveError('This is not a Cloverleaf archive. Choose a zip file made with "Export archive".');

export const createLaterReleaseError = (): ArchiveError =>
  new ArchiveError("A newer version of Cloverleaf made this archive. Update the app, then import it.");

export const createLimitError = (limit: string): ArchiveError =>
  new ArchiveError(`This archive is too large: the limit is ${limit}.`);
