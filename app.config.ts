import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.metromio";
const BRAND_COLOR = "#00704F";

const config: ExpoConfig = {
  name: "Metromio",
  slug: "metromio",
  scheme: "metromio",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 112,
        backgroundColor: "#F3F6F4",
        dark: { backgroundColor: "#0E1412" },
      },
    ],
    [
      "expo-location",
      {
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR }],
  ],
};

export default config;
