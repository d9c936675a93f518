export type Biometrics = {
  /** True when the phone has a face, a fingerprint or a passcode to check. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt, which also accepts the phone's passcode. False on failure or cancellation. */
  authenticateUser(promptMessage: string): Promise<boolean>;
};
