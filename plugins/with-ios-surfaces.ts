import fs from "node:fs";
import path from "node:path";

import {
  type ConfigPlugin,
  IOSConfig,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} from "expo/config-plugins";

import { getWidgetDescription, IOS_SHORTCUT_TITLE_KEY, LOCALE_TAGS } from "./native-strings";
import { START_SHORTCUT_ID } from "../modules/metromio-system/identifiers";

/** The name that expo-widgets gives to the widget extension and its directory. */
const WIDGET_TARGET_NAME = "ExpoWidgetsTarget";
const STRING_CATALOG_NAME = "Localizable.xcstrings";

const withShortcut: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationShortcutItems = [
      {
        UIApplicationShortcutItemType: START_SHORTCUT_ID,
        UIApplicationShortcutItemTitle: IOS_SHORTCUT_TITLE_KEY,
        UIApplicationShortcutItemIconType: "UIApplicationShortcutIconTypePlay",
      },
    ];
    return mod;
  });

/** SwiftUI looks the English description up as a key. */
function buildStringCatalog(): object {
  const localizations = Object.fromEntries(
    LOCALE_TAGS.map((tag) => [
      tag,
      { stringUnit: { state: "translated", value: getWidgetDescription(tag) } },
    ]),
  );
  return {
    sourceLanguage: "en",
    version: "1.0",
    strings: { [getWidgetDescription("en")]: { extractionState: "manual", localizations } },
  };
}

/** Translates the widget's description in the gallery, which expo-widgets offers in one language only. */
const withWidgetStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    fs.writeFileSync(
      path.join(mod.modRequest.platformProjectRoot, WIDGET_TARGET_NAME, STRING_CATALOG_NAME),
      JSON.stringify(buildStringCatalog(), null, 2),
    );
    if (!project.hasFile(STRING_CATALOG_NAME)) {
      const [targetId] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetId);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: STRING_CATALOG_NAME,
        groupName: WIDGET_TARGET_NAME,
        isBuildFile: true,
        project,
        targetUuid: targetId,
      });
      // `hasFile` returns the file reference, whose type the xcode package does not know.
      project.hasFile(STRING_CATALOG_NAME).lastKnownFileType = "text.json.xcstrings";
    }
    return mod;
  });

const withIosSurfaces: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcut, withWidgetStrings]);

export default withIosSurfaces;
