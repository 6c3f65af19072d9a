import { defaultDatabaseDirectory } from "expo-sqlite";
import { Platform } from "react-native";

import { type IosSystemModule, requireSystemModule } from "@/modules/metromio-system";

/** An iCloud backup is an upload. On Android, the manifest excludes all of the app's files. */
export async function excludeDatabaseFromBackups(): Promise<void> {
  if (Platform.OS === "ios")
    await requireSystemModule<IosSystemModule>().excludeFromBackup(defaultDatabaseDirectory);
}
