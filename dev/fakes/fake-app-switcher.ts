import type { AppSwitcher } from "@/lib/services/app-switcher";

export interface FakeAppSwitcher extends AppSwitcher {
  state: { isSnapshotHidden: boolean };
}

export function createFakeAppSwitcher(): FakeAppSwitcher {
  const state = { isSnapshotHidden: false };
  return {
    state,
    async hideSnapshot() {
      state.isSnapshotHidden = true;
    },
    async showSnapshot() {
      state.isSnapshotHidden = false;
    },
  };
}
