import { get, set } from "idb-keyval";

import type { DeviceSnapshot, FakeDevice } from "@/dev/fakes/fake-device";

const STORAGE_KEY = "metromio-dev-device";
const SAVE_INTERVAL_MS = 1000;

/** A saved phone, or the history that a new one begins with. */
type SavedDevice = DeviceSnapshot | "sample" | "empty";

let saveTimer: ReturnType<typeof setInterval> | undefined;

export async function loadSavedDevice(): Promise<SavedDevice> {
  return (await get<SavedDevice>(STORAGE_KEY)) ?? "sample";
}

/** Saves the phone in IndexedDB after each change, so that a page reload acts as an app restart. */
export function startSavingDevice({ clock, keyValueStore, sqlDatabase }: FakeDevice): void {
  let savedRevision = "";
  saveTimer = setInterval(async () => {
    const revision = JSON.stringify([
      await sqlDatabase.queryRows("SELECT total_changes()"),
      [...keyValueStore.items],
    ]);
    if (revision === savedRevision) return;
    try {
      const snapshot = {
        nowMs: clock.getNowMs(),
        databaseBytes: sqlDatabase.exportSnapshot(),
        keyValueItems: keyValueStore.items,
      };
      await set(STORAGE_KEY, snapshot satisfies SavedDevice);
      savedRevision = revision;
    } catch {
      // A transaction is open; the next interval saves.
    }
  }, SAVE_INTERVAL_MS);
}

export async function resetDevice(history: "sample" | "empty"): Promise<void> {
  clearInterval(saveTimer);
  await set(STORAGE_KEY, history);
  window.location.assign(history === "empty" ? "/?permission=undetermined" : "/");
}
