/** Writes a handled error to the device log. Nothing is sent anywhere. */
export function logError(error: unknown): void {
  console.warn(error);
}
