// Expo transpiles only this file; tsx lets it import the other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { PALETTES } from "./constants/palettes";
import { IOS_WIDGET_NAME } from "./modules/metromio-system/identifiers";
import { version } from "./package.json";
import { BLOCKED_PERMISSIONS } from "./plugins/blocked-permissions";
import {
  buildLocalesConfig,
  getPermissionPrompts,
  getWidgetDescription,
  LOCALE_TAGS,
} from "./plugins/native-strings";

const APP_NAME = "Metromio";
const APPLICATION_ID = "app.metromio";
const permissionPrompts = getPermissionPrompts("en");

const config: ExpoConfig = {
  name: APP_NAME,
  slug: "metromio",
  scheme: "metromio",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: buildLocalesConfig(),
  updates: { enabled: false },
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      backgroundColor: PALETTES.light.brand,
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
    },
  },
  plugins: [
    // Mods run in reverse order, so these three edit the output of all the others.
    "./plugins/with-local-only-data.ts",
    "./plugins/with-android-surfaces.ts",
    "./plugins/with-ios-surfaces.ts",
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 112,
        backgroundColor: PALETTES.light.screenBackground,
        dark: { backgroundColor: PALETTES.dark.screenBackground },
      },
    ],
    [
      "expo-location",
      {
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationWhenInUsePermission: permissionPrompts.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but the App Store rejects a binary that links Core Motion without it.
        motionUsagePermission: permissionPrompts.motion,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: permissionPrompts.faceId }],
    // `supportsRTL` is omitted, because on iOS it overwrites the direction of the app's own language.
    ["expo-localization", { supportedLocales: LOCALE_TAGS }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: PALETTES.light.brand },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: IOS_WIDGET_NAME,
            displayName: APP_NAME,
            description: getWidgetDescription("en"),
            ios: { supportedFamilies: ["systemSmall"], contentMarginsDisabled: true },
          },
        ],
      },
    ],
  ],
};

export default config;
