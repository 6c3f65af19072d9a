import type { Database } from "@/lib/database/database";
import {
  deleteLinesStartingIn,
  deleteUnreferencedPlaces,
  listUnusedPlaceIds,
  resetPlaceCreationTimes,
} from "@/lib/database/deletion-repository";
import { compactDatabase, replaceAllRows } from "@/lib/database/history-tables";
import { deletePlaceIfUnused } from "@/lib/database/place-repository";
import { rewriteHistory } from "@/lib/deletion/rewrite-history";
import { splitLineAt } from "@/lib/deletion/split-line";
import type { TimeRange } from "@/lib/domain/types";
import type { TaskMonitor } from "@/lib/files/task-monitor";
import type { SqlDatabase } from "@/lib/services/sql-database";
import type { AppThunk } from "@/lib/store/create-store";
import { invalidateHistory } from "@/lib/store/history-api";

/** A deletion cannot be cancelled. It can be repeated after a failure. */
type DeletionMonitor = Pick<TaskMonitor, "onProgress">;

async function deleteRowsInRange(transaction: SqlDatabase, range: TimeRange): Promise<void> {
  await splitLineAt(transaction, range.startMs);
  await splitLineAt(transaction, range.endMs);
  await deleteLinesStartingIn(transaction, range);
  await deleteUnreferencedPlaces(transaction);
  // The few that remain are trip endpoints, which can fall to another place.
  for (const placeId of await listUnusedPlaceIds(transaction))
    await deletePlaceIfUnused(transaction, placeId);
  await resetPlaceCreationTimes(transaction, range);
}

/** Runs `deleteRows`, then removes what remains of those rows in cached files and in the database file. */
function eraseRows(
  deleteRows: (database: Database) => Promise<void>,
  monitor: DeletionMonitor,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const steps = [
      // First, because it frees space that the other steps need.
      () => services.fileService.clearTemporaryFiles(),
      () => dispatch(rewriteHistory(deleteRows)),
      () => compactDatabase(database),
    ];
    for (const [index, runStep] of steps.entries()) {
      await runStep();
      monitor.onProgress?.((index + 1) / steps.length);
    }
    // Compaction changed the size that the Data screen shows.
    dispatch(invalidateHistory());
  };
}

/** Deletes everything inside `range`, and trims the line, stay or trip that crosses each of its edges. */
export function deleteHistoryRange(
  range: TimeRange,
  monitor: DeletionMonitor = {},
): AppThunk<Promise<void>> {
  return eraseRows(
    (database) => database.runTransaction((transaction) => deleteRowsInRange(transaction, range)),
    monitor,
  );
}

/** Deletes every row and the cached map tiles. The settings stay. */
export function deleteAllHistory(monitor: DeletionMonitor = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tileSource.clearCache();
    await dispatch(eraseRows(replaceAllRows, monitor));
  };
}
