import { setImmediate as flushPromises } from "node:timers/promises";

import { changeSettings } from "@/lib/store/settings-slice";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

const SETTINGS = { reminders: [{ time: "07:45", days: [0, 6] }] };

async function createReminderFixture(prepareDevice) {
  const fixture = await createRuntimeFixture({ settings: SETTINGS, prepareDevice });
  await flushPromises();
  return { ...fixture, schedule: fixture.device.reminderScheduler.state };
}

async function returnToApp({ appLifecycle }) {
  appLifecycle.setState("background");
  appLifecycle.setState("active");
  await flushPromises();
}

test("schedules one weekly notification for each day at launch", async () => {
  const { schedule } = await createReminderFixture();

  expect(schedule.times).toEqual([
    { weekday: 0, hour: 7, minute: 45 },
    { weekday: 6, hour: 7, minute: 45 },
  ]);
});

test("replaces the schedule when the setting is replaced", async () => {
  const { runtime, schedule } = await createReminderFixture();

  await runtime.store.dispatch(changeSettings({ reminders: [{ time: "00:00", days: [3] }] }));
  await flushPromises();

  expect(schedule.times).toEqual([{ weekday: 3, hour: 0, minute: 0 }]);
});

test("reschedules in the new language", async () => {
  const { runtime, schedule } = await createReminderFixture();

  await runtime.store.dispatch(changeSettings({ language: "es" }));
  await flushPromises();

  expect(schedule.text).toMatchObject({ title: "¿Vas a salir?", channelName: "Recordatorios" });
});

test("reschedules after a time zone change", async () => {
  const { device, schedule } = await createReminderFixture();

  device.systemSettings.state.locale.timeZone = "Asia/Karachi";
  await returnToApp(device);

  expect(schedule.replacementCount).toBe(2);
});

test("reschedules after notifications were allowed in the system settings", async () => {
  const { device, schedule } = await createReminderFixture(
    ({ notificationService }) => (notificationService.state.permission = "blocked"),
  );

  device.notificationService.state.permission = "granted";
  await returnToApp(device);

  expect(schedule.replacementCount).toBe(2);
});

test("leaves the schedule alone when nothing changed", async () => {
  const { device, schedule } = await createReminderFixture();

  await returnToApp(device);

  expect(schedule.replacementCount).toBe(1);
});
