import fs from "node:fs";
import path from "node:path";

import type { ExpoConfig } from "expo/config";

import { LANGUAGE_CODES, type LanguageCode } from "../lib/i18n/languages";
import type english from "../lib/i18n/locales/en.json";

// Text that the system shows without running the app. It follows the system's language for the app.

type Translation = typeof english;

/** The Info.plist holds this key, and the system looks it up in InfoPlist.strings. */
export const IOS_SHORTCUT_TITLE_KEY = "StartLineShortcutTitle";

function readTranslation(language: LanguageCode): Translation {
  const filePath = path.join(__dirname, "../lib/i18n/locales", `${language}.json`);
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

/** By the tags of the platforms, which identify Chinese by its script. */
const TRANSLATIONS = Object.fromEntries(
  LANGUAGE_CODES.map((code) => [code === "zh" ? "zh-Hans" : code, readTranslation(code)]),
);

export const LOCALE_TAGS = Object.keys(TRANSLATIONS);

export function getWidgetDescription(localeTag: string): string {
  return TRANSLATIONS[localeTag].surfaces.widgetDescription;
}

export function getPermissionPrompts(localeTag: string): Translation["permissionPrompts"] {
  return TRANSLATIONS[localeTag].permissionPrompts;
}

export function getAndroidStrings(localeTag: string): Record<string, string> {
  const { recording, surfaces } = TRANSLATIONS[localeTag];
  return {
    metromio_idle: surfaces.idle,
    metromio_start_line: recording.command.start,
    metromio_widget_description: surfaces.widgetDescription,
  };
}

export function getIosStrings(localeTag: string): Record<string, string> {
  const { permissionPrompts, recording } = TRANSLATIONS[localeTag];
  return {
    NSFaceIDUsageDescription: permissionPrompts.faceId,
    NSLocationWhenInUseUsageDescription: permissionPrompts.location,
    NSMotionUsageDescription: permissionPrompts.motion,
    [IOS_SHORTCUT_TITLE_KEY]: recording.command.start,
  };
}

export function buildLocalesConfig(): ExpoConfig["locales"] {
  return Object.fromEntries(
    LOCALE_TAGS.map((tag) => [tag, { android: getAndroidStrings(tag), ios: getIosStrings(tag) }]),
  );
}
