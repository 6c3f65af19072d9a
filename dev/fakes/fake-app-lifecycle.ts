import type { AppLifecycle, LifecycleState } from "@/lib/services/app-lifecycle";

import type { FakeProcess } from "@/dev/fakes/fake-process";

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(appProcess: FakeProcess): FakeAppLifecycle {
  const stateChannel = appProcess.createChannel<LifecycleState>();
  let currentState: LifecycleState = "active";
  return {
    getState: () => currentState,
    subscribeToState: stateChannel.subscribe,
    setState(state) {
      currentState = state;
      void stateChannel.emit(state);
    },
  };
}
