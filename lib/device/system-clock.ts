import { AppState } from "react-native";

import type { Clock } from "@/lib/services/clock";
import { SECOND_MS } from "@/lib/time/durations";

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    subscribeToTicks(listener) {
      // iOS keeps timers running while it records in the background, where a tick only costs battery.
      const timer = setInterval(() => {
        if (AppState.currentState !== "background") listener();
      }, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
