/**
 * The settings are not in SQLite, so a transaction cannot roll them back. The journal holds their
 * earlier values, and a transaction that changes them deletes it. A journal that remains must be applied.
 */
import type { SqlDatabase } from "@/lib/services/sql-database";
import type { Settings } from "@/lib/settings/settings-schema";

export async function writeSettingsJournal(
  database: SqlDatabase,
  settings: Settings,
): Promise<void> {
  await database.runStatement("INSERT OR REPLACE INTO settingsJournal (id, json) VALUES (1, ?)", [
    JSON.stringify(settings),
  ]);
}

export async function readSettingsJournal(database: SqlDatabase): Promise<Settings | null> {
  const rows = await database.queryRows<{ json: string }>("SELECT json FROM settingsJournal");
  return rows.length > 0 ? JSON.parse(rows[0].json) : null;
}

export async function deleteSettingsJournal(database: SqlDatabase): Promise<void> {
  await database.runStatement("DELETE FROM settingsJournal");
}
