import type { AppLifecycle } from "@/lib/services/app-lifecycle";
import type { AppStore } from "@/lib/store/create-store";
import { type HistoryChange, invalidateHistory } from "@/lib/store/history-api";

/** Returns a function that reloads the screens' queries. In the background it defers that, to save battery. */
export function createHistoryInvalidator(
  appLifecycle: AppLifecycle,
  store: AppStore,
): (change: HistoryChange) => void {
  let hasDeferredChange = false;

  appLifecycle.subscribeToState((state) => {
    if (state === "background" || !hasDeferredChange) return;
    hasDeferredChange = false;
    store.dispatch(invalidateHistory());
  });

  return (change) => {
    if (appLifecycle.getState() === "background") hasDeferredChange = true;
    else store.dispatch(invalidateHistory(change));
  };
}
