import type { Unsubscribe } from "@/lib/services/subscription";

export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
}
