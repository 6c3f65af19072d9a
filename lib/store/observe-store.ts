import { dequal } from "dequal";

import type { Unsubscribe } from "@/lib/services/subscription";
import type { AppStore, RootState } from "@/lib/store/create-store";

/** Calls `listener` now, and whenever the selected value changes by deep comparison. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  listener(currentValue);
  return store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (dequal(nextValue, currentValue)) return;
    currentValue = nextValue;
    listener(nextValue);
  });
}
