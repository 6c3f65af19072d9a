import { isDeepStrictEqual } from "node:util";

import plist from "@expo/plist";

import { IOS_WIDGET_NAME, START_SHORTCUT_ID } from "@/modules/metromio-system/identifiers";
import { getIosStrings, getWidgetDescription, LOCALE_TAGS } from "@/plugins/native-strings";
import {
  type CheckResults,
  readGeneratedFile,
  resolveAutolinking,
} from "@/scripts/native-checks/generated-project";

const APP_GROUPS_ENTITLEMENT = "com.apple.security.application-groups";

function hasLocalizedStrings(localeTag: string): boolean {
  const strings = readGeneratedFile(`ios/Metromio/Supporting/${localeTag}.lproj/InfoPlist.strings`);
  const widgetStrings = readGeneratedFile("ios/ExpoWidgetsTarget/Localizable.xcstrings");
  return (
    // Expo does not escape a double quote, which would corrupt the file.
    Object.entries(getIosStrings(localeTag)).every(
      ([key, text]) => !text.includes('"') && strings.includes(`${key} = "${text}";`),
    ) && widgetStrings.includes(getWidgetDescription(localeTag))
  );
}

export function checkIosProject(): CheckResults {
  const info = plist.parse(readGeneratedFile("ios/Metromio/Info.plist"));
  const entitlements = plist.parse(readGeneratedFile("ios/Metromio/Metromio.entitlements"));
  const widgetEntitlements = plist.parse(
    readGeneratedFile("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements"),
  );
  const xcodeProject = readGeneratedFile("ios/Metromio.xcodeproj/project.pbxproj");
  const packageNames = resolveAutolinking("apple").modules.map(({ packageName }) => packageName);
  return {
    "location is requested only while in use": isDeepStrictEqual(
      Object.keys(info).filter((key) => key.startsWith("NSLocation")),
      ["NSLocationWhenInUseUsageDescription"],
    ),
    "location is the only background mode": isDeepStrictEqual(info.UIBackgroundModes, ["location"]),
    "the app group is the only entitlement": isDeepStrictEqual(Object.keys(entitlements), [
      APP_GROUPS_ENTITLEMENT,
    ]),
    "update checks are off":
      plist.parse(readGeneratedFile("ios/Metromio/Supporting/Expo.plist")).EXUpdatesEnabled ===
      false,
    "the widget is registered":
      xcodeProject.includes(`${IOS_WIDGET_NAME}.swift in Sources`) &&
      isDeepStrictEqual(widgetEntitlements, entitlements),
    "the shortcut is registered":
      info.UIApplicationShortcutItems?.[0].UIApplicationShortcutItemType === START_SHORTCUT_ID,
    "the local module, the widget and the shortcut are linked": [
      "metromio-system",
      "expo-quick-actions",
      "expo-widgets",
    ].every((name) => packageNames.includes(name)),
    "every language has its native strings":
      isDeepStrictEqual(info.CFBundleLocalizations, LOCALE_TAGS) &&
      xcodeProject.includes("Localizable.xcstrings in Resources") &&
      LOCALE_TAGS.every(hasLocalizedStrings),
  };
}
