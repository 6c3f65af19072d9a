import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import { Platform } from "react-native";

import type { Authenticator } from "@/lib/services/authenticator";

export function createExpoAuthenticator(): Authenticator {
  return {
    // `isEnrolledAsync` covers only biometrics, and would exclude a phone that has just a PIN.
    hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticateOwner({ message, cancelLabel }) {
      // A prompt requested while its activity stops never settles, and would block all later ones.
      if (Platform.OS === "android") await cancelAuthenticate();
      const { success } = await authenticateAsync({
        promptMessage: message,
        cancelLabel,
        requireConfirmation: false,
      });
      return success;
    },
  };
}
