/** Runs a write that its caller can do without, such as a repair during a read, so that a full device does not stop it. */
export const ignoreWriteFailure = (write: () => void): void => {
  try {
    write();
  } catch {
    // The next commit reports the failure.
  }
};
