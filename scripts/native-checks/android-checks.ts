import fs from "node:fs";
import { isDeepStrictEqual } from "node:util";

import { AndroidConfig, XML } from "expo/config-plugins";

import { getAndroidStrings, LOCALE_TAGS } from "@/plugins/native-strings";
import {
  type CheckResults,
  readGeneratedFile,
  resolveAutolinking,
} from "@/scripts/native-checks/generated-project";

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const APP_DIRECTORY = "android/app/src/main";
const MODULE_DIRECTORY = "modules/metromio-system/android/src/main";
const LOCATION_MODULE_PATH =
  "node_modules/expo-location/android/src/main/java/expo/modules/location/LocationModule.kt";

/** Gradle adds the permissions in the libraries' own manifests later. */
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_LOCATION",
  "android.permission.INTERNET",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.VIBRATE",
];

function readResource(relativePath: string): string {
  return readGeneratedFile(`${APP_DIRECTORY}/res/${relativePath}`);
}

function checkPermissions({ manifest }: Manifest): CheckResults {
  const listNames = (isBlocked: boolean): string[] =>
    (manifest["uses-permission"] ?? [])
      .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
      .map(({ $ }) => $["android:name"]);
  const [requestedNames, blockedNames] = [listNames(false).sort(), listNames(true)];
  return {
    "only the expected permissions are requested": isDeepStrictEqual(
      requestedNames,
      EXPECTED_PERMISSIONS,
    ),
    "ACCESS_BACKGROUND_LOCATION is blocked": blockedNames.includes(
      "android.permission.ACCESS_BACKGROUND_LOCATION",
    ),
    "RECEIVE_BOOT_COMPLETED is not blocked": !blockedNames.includes(
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ),
  };
}

function checkLocalOnlyData(manifest: Manifest): CheckResults {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  const rules = readResource("xml/data_extraction_rules.xml");
  const isFlagOff = (name: string): boolean =>
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name) === "false";
  return {
    "backups are off": attributes["android:allowBackup"] === "false",
    "cloud backup and device transfer exclude the app's files":
      attributes["android:dataExtractionRules"] === "@xml/data_extraction_rules" &&
      /<cloud-backup>.*domain="file".*<device-transfer>.*domain="file"/s.test(rules),
    "Firebase does not start": isFlagOff("firebase_messaging_auto_init_enabled"),
    "update checks are off": isFlagOff("expo.modules.updates.ENABLED"),
  };
}

function checkSurfaces(manifest: Manifest): CheckResults {
  const {
    activity = [],
    receiver = [],
    service = [],
  } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  /** True if the class exists in the module, and its manifest element contains `expectedText`. */
  function isRegistered(className: string, expectedText: string): boolean {
    const element = [...activity, ...receiver, ...service].find(
      ({ $ }) => $["android:name"] === `app.metromio.system.${className}`,
    );
    return (
      fs.existsSync(`${MODULE_DIRECTORY}/java/app/metromio/system/${className}.kt`) &&
      JSON.stringify(element ?? null).includes(expectedText)
    );
  }

  return {
    "the widget is registered": isRegistered(
      "RecordingWidgetProvider",
      "@xml/metromio_widget_info",
    ),
    "the tile is registered": isRegistered("RecordingTileService", "BIND_QUICK_SETTINGS_TILE"),
    "the shortcut is registered":
      JSON.stringify(AndroidConfig.Manifest.getMainActivityOrThrow(manifest)).includes(
        "@xml/shortcuts",
      ) && readResource("xml/shortcuts.xml").includes("SurfaceTapActivity"),
    "the activity that starts a line is not exported": isRegistered(
      "SurfaceTapActivity",
      '"android:exported":"false"',
    ),
  };
}

function checkLinkedModules(): CheckResults {
  const { configuration, modules } = resolveAutolinking("android");
  const packageNames = modules.map(({ packageName }) => packageName);
  return {
    "the local module is linked": packageNames.includes("metromio-system"),
    "the iOS-only libraries are not linked":
      !packageNames.includes("expo-quick-actions") && !packageNames.includes("expo-widgets"),
    "the expo-location patch is applied": fs
      .readFileSync(LOCATION_MODULE_PATH, "utf8")
      .includes("&& !isTaskRegistered"),
    "expo-location builds from its patched source":
      configuration?.buildFromSource?.includes("expo-location") ?? false,
  };
}

export async function checkAndroidProject(): Promise<CheckResults> {
  const manifestText = readGeneratedFile(`${APP_DIRECTORY}/AndroidManifest.xml`);
  const manifest = (await XML.parseXMLAsync(manifestText)) as Manifest;
  return {
    ...checkPermissions(manifest),
    ...checkLocalOnlyData(manifest),
    ...checkSurfaces(manifest),
    ...checkLinkedModules(),
    "every language has its native strings": LOCALE_TAGS.every((tag) => {
      const strings = readResource(`values-b+${tag.replace("-", "+")}/strings.xml`);
      return (
        readResource("xml/locales_config.xml").includes(`"${tag}"`) &&
        Object.values(getAndroidStrings(tag)).every((text) => strings.includes(text))
      );
    }),
  };
}
