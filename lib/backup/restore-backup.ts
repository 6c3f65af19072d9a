import type { BackupSettings } from "@/lib/backup/backup-format";
import { insertBatches } from "@/lib/backup/insert-batches";
import { type BackupSummary, readBackup } from "@/lib/backup/read-backup";
import { replaceAllRows, truncateWriteAheadLog } from "@/lib/database/history-tables";
import { findActiveLine } from "@/lib/database/line-repository";
import { deleteSettingsJournal, writeSettingsJournal } from "@/lib/database/settings-journal";
import { rewriteHistory } from "@/lib/deletion/rewrite-history";
import type { TaskMonitor } from "@/lib/files/task-monitor";
import { logError } from "@/lib/logging/log-error";
import { closeLineAtLastFix } from "@/lib/recording/interrupted-line";
import type { PickedFile } from "@/lib/services/file-service";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { rollBackUncommittedSettings } from "@/lib/settings/settings-rollback";
import type { AppThunk } from "@/lib/store/create-store";
import { changeSettings } from "@/lib/store/settings-slice";

type GuardedSetting = "lockOn" | "streetMapOn";

export interface BackupInspection extends BackupSummary {
  file: PickedFile;
  /** Settings that are on in the backup and will be off on this device. */
  withheldSettings: GuardedSetting[];
}

function listWithheldSettings(settings: BackupSettings): AppThunk<Promise<GuardedSetting[]>> {
  return async (_dispatch, getState, { services }) => {
    const withheldSettings: GuardedSetting[] = [];
    if (settings.lockOn && !(await services.authenticator.hasScreenLock()))
      withheldSettings.push("lockOn");
    if (settings.streetMapOn && !getState().settings.streetMapConsented)
      withheldSettings.push("streetMapOn");
    return withheldSettings;
  };
}

function restoreSettings(settings: BackupSettings): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const changes = { ...settings };
    for (const setting of await dispatch(listWithheldSettings(settings))) changes[setting] = false;
    // Turning the lock off needs a prompt, so a backup cannot do it.
    changes.lockOn ||= getState().settings.lockOn;
    await dispatch(changeSettings(changes));
  };
}

/** Validates all of `file` and describes it, without changing anything. */
export function inspectBackup(
  file: PickedFile,
  monitor: TaskMonitor = {},
): AppThunk<Promise<BackupInspection>> {
  return async (dispatch) => {
    const summary = await readBackup(file, monitor);
    const withheldSettings = await dispatch(listWithheldSettings(summary.settings));
    return { ...summary, file, withheldSettings };
  };
}

/** Replaces the history and the settings with those of a backup. If it rejects, both are unchanged. */
export function restoreBackup(
  { file, batches, settings }: BackupInspection,
  monitor: TaskMonitor = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    async function insertContents(transaction: SqlDatabase): Promise<void> {
      await insertBatches(transaction, file, batches, monitor);
      // A backup made during a recording holds an active line, which must not resume by itself.
      const activeLine = await findActiveLine(transaction);
      if (activeLine) await closeLineAtLastFix(transaction, activeLine);
      // The settings are not in SQLite. Written last, a failure here still rolls the history back.
      await dispatch(restoreSettings(settings));
      await deleteSettingsJournal(transaction);
    }

    await writeSettingsJournal(database, getState().settings);
    try {
      await dispatch(rewriteHistory(() => replaceAllRows(database, insertContents)));
    } finally {
      // First, because it frees the space of a restore that filled the disk.
      await truncateWriteAheadLog(database).catch(logError);
      await dispatch(rollBackUncommittedSettings()).catch(logError);
    }
  };
}
