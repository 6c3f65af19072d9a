export interface Authenticator {
  /** Resolves to true when the device has a PIN, pattern or password, with or without biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false when the user fails or cancels it. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
}
