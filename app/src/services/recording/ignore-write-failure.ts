/** For state whose copy in memory serves this launch while the storage is full. */
export const ignoreWriteFailure = (write: () => void): void => {
  try {
    write();
  } catch {
    // The next commit reports the failure.
  }
};
