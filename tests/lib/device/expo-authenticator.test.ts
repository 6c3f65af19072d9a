import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

import { createExpoAuthenticator } from "@/lib/device/expo-authenticator";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(async () => ({ success: true })),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: "Déverrouiller Metromio", cancelLabel: "Annuler" };

test.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
])("security level %s gives hasScreenLock %s", async (level, expected) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel[level],
  );

  expect(await createExpoAuthenticator().hasScreenLock()).toBe(expected);
});

test("passes the translated labels and leaves the device credential allowed", async () => {
  await createExpoAuthenticator().authenticateOwner(PROMPT);

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: PROMPT.message,
    cancelLabel: PROMPT.cancelLabel,
    requireConfirmation: false,
  });
});

test("resolves to false when the user cancels", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValueOnce({
    success: false,
    error: "user_cancel",
  });

  expect(await createExpoAuthenticator().authenticateOwner(PROMPT)).toBe(false);
});

test("cancels an earlier prompt on Android only", async () => {
  await createExpoAuthenticator().authenticateOwner(PROMPT);

  expect(LocalAuthentication.cancelAuthenticate).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});
