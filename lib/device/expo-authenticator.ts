import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { Authenticator } from "@/lib/services/authenticator";

export function createExpoAuthenticator(): Authenticator {
  return {
    // `isEnrolledAsync` covers only biometrics, and would exclude a phone that has just a PIN.
    hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticateOwner: async (promptMessage) =>
      (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
  };
}
