import { AppState, type AppStateStatus } from "react-native";

import type { AppLifecycle, LifecycleState } from "@/lib/services/app-lifecycle";

function convertStatus(status: AppStateStatus): LifecycleState {
  return status === "active" || status === "background" ? status : "inactive";
}

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    getState: () => convertStatus(AppState.currentState),
    subscribeToState(listener) {
      const subscription = AppState.addEventListener("change", (status) =>
        listener(convertStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
