export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface Authenticator {
  /** Resolves to true when the device has a PIN, pattern or password, with or without biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Shows the system prompt, and cancels an earlier one. Resolves to false on failure or cancellation. */
  authenticateOwner(prompt: AuthenticationPrompt): Promise<boolean>;
}
