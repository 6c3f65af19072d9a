import { screen } from "@testing-library/react-native";

import { MAX_REMINDER_COUNT } from "@/lib/settings/settings-schema";
import { pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

const MONDAY_MORNING = { time: "08:00", days: [1] };

async function renderSettings({ permission = "granted", ...settings } = {}) {
  const fixture = await createRuntimeFixture({
    settings: { reminders: [MONDAY_MORNING], ...settings },
    prepareDevice: ({ notificationService }) => (notificationService.state.permission = permission),
  });
  await renderApp(fixture, "/settings");
  return { ...fixture, schedule: fixture.device.reminderScheduler.state };
}

test("adds a reminder with a time and weekdays", async () => {
  const { schedule } = await renderSettings({ reminders: [] });

  await pressControl(/^Add a reminder/);
  await pressControl("17", "radio");
  await pressControl("30", "radio");
  await pressControl("Friday", "checkbox");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: /^17:30, Mon\s–\sThu$/ })).toBeOnTheScreen();
  expect(schedule.times).toEqual(
    [1, 2, 3, 4].map((weekday) => ({ weekday, hour: 17, minute: 30 })),
  );
});

test("edits a reminder to the minute", async () => {
  const { schedule } = await renderSettings();

  await pressControl(/^08:00/);
  await pressControl("One minute earlier");
  await pressControl("Save");

  expect(schedule.times).toEqual([{ weekday: 1, hour: 7, minute: 59 }]);
});

test.each([
  ["12", "AM", 0],
  ["12", "PM", 12],
  ["5", "PM", 17],
])("on the 12-hour clock, %s %s is hour %i", async (hourLabel, periodLabel, expectedHour) => {
  const { schedule } = await renderSettings({ clock: "h12" });

  await pressControl(/^8:00/);
  await pressControl(hourLabel, "radio");
  await pressControl(periodLabel, "radio");
  await pressControl("Save");

  expect(schedule.times).toEqual([{ weekday: 1, hour: expectedHour, minute: 0 }]);
});

test("a reminder without a day cannot be saved", async () => {
  await renderSettings();

  await pressControl(/^08:00/);
  await pressControl("Monday", "checkbox");

  expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("removing a reminder can be undone", async () => {
  const { schedule } = await renderSettings();

  await pressControl(/^08:00/);
  await pressControl("Remove");
  expect(schedule.times).toEqual([]);

  await pressControl("Undo");
  expect(schedule.times).toEqual([{ weekday: 1, hour: 8, minute: 0 }]);
});

test("an edit that failed on a full disk can be saved again", async () => {
  const { device, schedule } = await renderSettings();
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  await pressControl(/^08:00/);
  await pressControl("09", "radio");

  device.hardware.isDiskFull = true;
  await pressControl("Save");
  expect(screen.getByText(/^Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();

  device.hardware.isDiskFull = false;
  await pressControl("Save");
  expect(schedule.times).toEqual([{ weekday: 1, hour: 9, minute: 0 }]);
});

test("a full list explains how to add another", async () => {
  await renderSettings({
    reminders: Array.from({ length: MAX_REMINDER_COUNT }, (_, hour) => ({
      time: `0${hour}:00`,
      days: [1],
    })),
  });

  expect(screen.queryByText("Add a reminder")).toBeNull();
  expect(screen.getByText(/^The list is full/)).toBeOnTheScreen();
});

test("saving the first reminder asks for the notification permission", async () => {
  const { device } = await renderSettings({ reminders: [], permission: "undetermined" });

  await pressControl(/^Add a reminder/);
  await pressControl("Save");

  expect(device.notificationService.state.permission).toBe("granted");
});

test("with notifications denied, the screen says so and links to the system settings", async () => {
  const { device } = await renderSettings({ permission: "blocked" });
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();

  await pressControl("Open settings");

  expect(device.systemSettings.state.openedPage).toBe("app");
});

test("a tapped reminder opens Today and starts nothing", async () => {
  const { device, countRows } = await renderSettings();

  await runDeviceEvent(() => device.reminderScheduler.tapReminder());

  expect(screen).toHavePathname("/");
  expect(await countRows("lines")).toBe(0);
});
