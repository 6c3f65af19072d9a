import type { Unsubscribe } from "@/lib/services/subscription";

type Listener<Event> = (event: Event) => void | Promise<void>;

export interface EventChannel<Event> {
  subscribe(listener: Listener<Event>): Unsubscribe;
  /** Calls every listener synchronously, and resolves when all of them have finished. */
  emit(event: Event): Promise<void>;
}

export function createEventChannel<Event = void>(): EventChannel<Event> {
  const listeners = new Set<Listener<Event>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
}
