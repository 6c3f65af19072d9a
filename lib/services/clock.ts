import type { Unsubscribe } from "@/lib/services/subscription";

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` about once a second. Ticks are not guaranteed in the background. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}
