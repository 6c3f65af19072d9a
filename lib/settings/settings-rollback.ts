import { deleteSettingsJournal, readSettingsJournal } from "@/lib/database/settings-journal";
import type { AppThunk } from "@/lib/store/create-store";
import { changeSettings } from "@/lib/store/settings-slice";

/** Undoes the settings of a restore that failed, or was killed, before its commit. */
export function rollBackUncommittedSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const previousSettings = await readSettingsJournal(database);
    if (previousSettings === null) return;
    await dispatch(changeSettings(previousSettings));
    await deleteSettingsJournal(database);
  };
}
