import type { Database } from "@/lib/database/database";
import { logError } from "@/lib/logging/log-error";
import { dismissInterruptedLine, findInterruptedLine } from "@/lib/recording/interrupted-line";
import type { AppThunk, StoreContext } from "@/lib/store/create-store";
import { invalidateHistory } from "@/lib/store/history-api";

/** A rewrite can make an old interrupted line the latest one, and Today would report it as news. */
async function dismissInterruptionNotice({ database, services }: StoreContext): Promise<void> {
  const line = await findInterruptedLine(database, services.keyValueStore);
  if (line) await dismissInterruptedLine(services.keyValueStore, line.id);
}

/**
 * Runs `changeRows`, which may delete any row, then reloads the screens.
 * Rejects while the recorder has a line in memory, because it would write that line's rows again.
 */
export function rewriteHistory(
  changeRows: (database: Database) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { activeLine, hasStorageError } = getState().recording;
    if (activeLine) throw new Error(`Line ${activeLine.id} is still active`);
    if (hasStorageError) throw new Error("The recorder has changes that it could not store");

    await changeRows(context.database);
    await dismissInterruptionNotice(context).catch(logError);
    dispatch(invalidateHistory());
  };
}
