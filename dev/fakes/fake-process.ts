import { createEventChannel, type EventChannel } from "@/lib/events/event-channel";

/** The app's process. Killing it drops every subscription, and leaves the device's own state as it is. */
export interface FakeProcess {
  createChannel<Event = void>(): EventChannel<Event>;
  kill(): void;
}

export function createFakeProcess(): FakeProcess {
  const killChannel = createEventChannel();
  return {
    createChannel<Event>(): EventChannel<Event> {
      let channel = createEventChannel<Event>();
      killChannel.subscribe(() => {
        channel = createEventChannel<Event>();
      });
      return {
        subscribe: (listener) => channel.subscribe(listener),
        emit: (event) => channel.emit(event),
      };
    },
    kill: () => void killChannel.emit(),
  };
}
