import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { AppSwitcher } from "@/lib/services/app-switcher";

const MAX_BLUR_INTENSITY = 1;

export function createExpoAppSwitcher(): AppSwitcher {
  if (Platform.OS === "android") {
    return {
      hideSnapshot: () => ScreenCapture.preventScreenCaptureAsync(),
      showSnapshot: () => ScreenCapture.allowScreenCaptureAsync(),
    };
  }
  return {
    hideSnapshot: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showSnapshot: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  };
}
