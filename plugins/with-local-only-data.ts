import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

import { withAndroidXmlResource } from "./with-android-xml-resource";

const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

/** expo-notifications links Firebase for remote push, which this app never uses. */
const DISABLED_FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  const sections = ["cloud-backup", "device-transfer"].flatMap((tag) => [
    `  <${tag}>`,
    ...exclusions,
    `  </${tag}>`,
  ]);
  return withAndroidXmlResource(config, {
    name: "data_extraction_rules",
    content: ["<data-extraction-rules>", ...sections, "</data-extraction-rules>"].join("\n"),
  });
};

const withLocalOnlyManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    for (const flag of DISABLED_FIREBASE_FLAGS)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, "false");
    Object.assign(application, {
      provider: [
        {
          $: {
            "android:name": "com.google.firebase.provider.FirebaseInitProvider",
            "android:authorities": "${applicationId}.firebaseinitprovider",
            "tools:node": "remove",
          },
        },
      ],
    });
    return mod;
  });

/** expo-notifications and expo-widgets both add the entitlement unconditionally. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** expo-task-manager adds the `fetch` mode, and expo-widgets declares Live Activities. */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ["location"];
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

/** Removes the system backups and the push services that the template and the libraries enable. */
const withLocalOnlyData: ConfigPlugin = (config) =>
  withPlugins(config, [
    withDataExtractionRules,
    withLocalOnlyManifest,
    withoutPushEntitlement,
    withoutUnusedCapabilities,
  ]);

export default withLocalOnlyData;
