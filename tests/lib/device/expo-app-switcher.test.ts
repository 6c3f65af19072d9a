import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { createExpoAppSwitcher } from "@/lib/device/expo-app-switcher";

jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test("hides the snapshot with the secure flag on Android and a full blur on iOS", async () => {
  await createExpoAppSwitcher().hideSnapshot();

  expect({
    secureFlagCalls: ScreenCapture.preventScreenCaptureAsync.mock.calls,
    blurCalls: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls,
  }).toEqual(
    Platform.select({
      android: { secureFlagCalls: [[]], blurCalls: [] },
      ios: { secureFlagCalls: [], blurCalls: [[1]] },
    }),
  );
});

test("shows the snapshot again with the platform's own call", async () => {
  await createExpoAppSwitcher().showSnapshot();

  expect(
    Platform.select({
      android: ScreenCapture.allowScreenCaptureAsync,
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
    }),
  ).toHaveBeenCalledTimes(1);
});
