import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
} from "expo/config-plugins";

import { getAndroidStrings } from "./native-strings";
import { withAndroidXmlResource } from "./with-android-xml-resource";
import { START_SHORTCUT_ID } from "../modules/metromio-system/identifiers";

const MODULE_PACKAGE = "app.metromio.system";

const TAP_ACTIVITY = {
  $: {
    "android:name": `${MODULE_PACKAGE}.SurfaceTapActivity`,
    "android:exported": "false",
    "android:excludeFromRecents": "true",
    "android:noHistory": "true",
    // A static shortcut clears the task that it opens, which must not be the app's own.
    "android:taskAffinity": "",
    "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
  } as const,
};

const WIDGET_RECEIVER = {
  $: {
    "android:name": `${MODULE_PACKAGE}.RecordingWidgetProvider`,
    "android:exported": "false",
  } as const,
  "intent-filter": [buildIntentFilter("android.appwidget.action.APPWIDGET_UPDATE")],
  "meta-data": [buildResourceMetaData("android.appwidget.provider", "@xml/metromio_widget_info")],
};

const TILE_SERVICE = {
  $: {
    "android:name": `${MODULE_PACKAGE}.RecordingTileService`,
    "android:exported": "true",
    // Only the system holds this permission.
    "android:permission": "android.permission.BIND_QUICK_SETTINGS_TILE",
    "android:icon": "@drawable/notification_icon",
    "android:label": "@string/app_name",
  } as const,
  "intent-filter": [buildIntentFilter("android.service.quicksettings.action.QS_TILE")],
  "meta-data": [
    {
      $: {
        "android:name": "android.service.quicksettings.TOGGLEABLE_TILE",
        "android:value": "true",
      },
    },
  ],
};

function buildIntentFilter(action: string): AndroidConfig.Manifest.ManifestIntentFilter {
  return { action: [{ $: { "android:name": action } }] };
}

function buildResourceMetaData(
  name: string,
  resource: string,
): AndroidConfig.Manifest.ManifestMetaData {
  return { $: { "android:name": name, "android:resource": resource } };
}

/** Replaces an element of the same name, so that a repeated prebuild adds no duplicate. */
function upsertElement<Element extends { $: { "android:name": string } }>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const others = elements?.filter(({ $ }) => $["android:name"] !== element.$["android:name"]);
  return [...(others ?? []), element];
}

const withComponents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.activity = upsertElement(application.activity, TAP_ACTIVITY);
    application.receiver = upsertElement(application.receiver, WIDGET_RECEIVER);
    application.service = upsertElement(application.service, TILE_SERVICE);
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      "meta-data": [buildResourceMetaData("android.app.shortcuts", "@xml/shortcuts")],
    });
    return mod;
  });

/** Generated here, because `targetPackage` takes neither a resource nor a manifest placeholder. */
const withShortcut: ConfigPlugin = (config) =>
  withAndroidXmlResource(config, {
    name: "shortcuts",
    content: `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="${START_SHORTCUT_ID}"
    android:icon="@drawable/metromio_shortcut_start"
    android:shortcutShortLabel="@string/metromio_start_line">
    <intent
      android:action="start"
      android:targetPackage="${config.android?.package}"
      android:targetClass="${TAP_ACTIVITY.$["android:name"]}" />
  </shortcut>
</shortcuts>`,
  });

/** Release lint rejects a translated string that has no default in the same Gradle module. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(getAndroidStrings("en")).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** Registers the widget, the quick settings tile and the shortcut of modules/metromio-system. */
const withAndroidSurfaces: ConfigPlugin = (config) =>
  withPlugins(config, [withComponents, withShortcut, withDefaultStrings]);

export default withAndroidSurfaces;
