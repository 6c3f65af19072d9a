import type { NotificationText } from "@/lib/services/notification-service";
import type { ReminderScheduler, WeeklyTime } from "@/lib/services/reminder-scheduler";

import type { FakeAppLifecycle } from "@/dev/fakes/fake-app-lifecycle";
import type { FakeProcess } from "@/dev/fakes/fake-process";

export interface FakeReminderScheduler extends ReminderScheduler {
  state: { times: WeeklyTime[]; text: NotificationText | null; replacementCount: number };
  /** Taps a delivered reminder, which brings the app to the foreground. */
  tapReminder(): Promise<void>;
}

export function createFakeReminderScheduler(
  appProcess: FakeProcess,
  appLifecycle: FakeAppLifecycle,
): FakeReminderScheduler {
  const tapChannel = appProcess.createChannel();
  const state: FakeReminderScheduler["state"] = { times: [], text: null, replacementCount: 0 };
  return {
    state,
    subscribeToTaps: tapChannel.subscribe,
    async replaceSchedule(times, text) {
      Object.assign(state, { times, text, replacementCount: state.replacementCount + 1 });
    },
    async tapReminder() {
      await tapChannel.emit();
      appLifecycle.setState("active");
    },
  };
}
