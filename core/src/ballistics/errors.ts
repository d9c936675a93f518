export type BallisticsFailure =
  /** `field` is missing, not finite or outside its limits. */
  | { code: "invalid-input"; field: string }
  /** No bore angle puts the bullet on the line of sight at the zero distance. */
  | { code: "zero-unreachable" }
  /** The bullet falls under the minimum downrange speed before the requested distance. */
  | { code: "distance-unreachable"; maxRangeYd: number }
  /** Drop at the truing distance barely depends on velocity. `minDistanceYd` is null when no longer distance serves. */
  | { code: "too-near-zero"; minDistanceYd: number | null }
  /** No plausible muzzle velocity gives the observed drop. */
  | { code: "no-velocity-match" };

/** A failure that a user's input can cause. Screens word `failure`; `message` is for programmers. */
export class BallisticsError extends Error {
  override readonly name = "BallisticsError";
  readonly failure: BallisticsFailure;

  constructor(failure: BallisticsFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

type BallisticsResult<Value> = { value: Value; failure: null } | { value: null; failure: BallisticsFailure };

/** Calls `compute` and returns its value or the failure of its `BallisticsError`. Other errors propagate. */
export const catchBallisticsFailure = <Value>(compute: () => Value): BallisticsResult<Value> => {
  try {
    return { value: compute(), failure: null };
  } catch (error) {
    if (error instanceof BallisticsError) return { value: null, failure: error.failure };
    throw error;
  }
};
