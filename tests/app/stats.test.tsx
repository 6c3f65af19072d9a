import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "@/lib/time/durations";
import { pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createReportFixture } from "@/tests/support/report-fixture";
import { travelTo } from "@/tests/support/runtime-fixture";

async function renderStats(options) {
  const fixture = await createReportFixture(options);
  await fixture.insertTrip("2026-12-29T08:00", { distanceM: 25_000 });
  await fixture.insertTrip("2027-01-05T08:00", { distanceM: 18_000 });
  await fixture.insertTrip("2027-01-08T08:00", { distanceM: 2000, modeGuess: "walk" });
  await renderApp(fixture, "/stats");
  return fixture;
}

test("Previous shows the week before", async () => {
  await renderStats();

  await pressControl("Previous week");

  expect(screen.getByText("28 Dec 2026 – 3 Jan 2027")).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance, 25.0 km")).toBeOnTheScreen();
});

test("Next stops at the current week", async () => {
  await renderStats();
  await pressControl("Previous week");

  await pressControl("Next week");

  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
});

test("the current week follows the calendar while the screen is open", async () => {
  const fixture = await renderStats();

  await runDeviceEvent(() => fixture.device.clock.advanceTime(72 * HOUR_MS));

  expect(screen.getByText("11 Jan – 17 Jan")).toBeOnTheScreen();
});

test("the chip compares the week with the one before", async () => {
  await renderStats();

  expect(screen.getByText(/−20%. on last week to date/)).toBeOnTheScreen();
});

test("distances follow the display units", async () => {
  await renderStats({ settings: { units: "mi" } });

  expect(screen.getByLabelText("Distance, 12.4 mi")).toBeOnTheScreen();
});

test("the legend shows the modes of the selected bar", async () => {
  await renderStats();

  await pressControl(/^Fri 8 Jan/);

  expect(screen.getByLabelText("Vehicle, 0.0 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Walk, 2.0 km")).toBeOnTheScreen();
});

test("a day's bar shows its value and leads to that day", async () => {
  await renderStats();

  await pressControl(/^Tue 5 Jan/);
  await pressControl("Tue 5 Jan, Open this day, 18.0 km");

  expect(screen.getByRole("button", { name: /^Vehicle, 18\.0\skm/ })).toBeOnTheScreen();
});

test("a month's bar leads to that month", async () => {
  await renderStats();
  await pressControl("Year", "radio");
  await pressControl("Previous year");

  await pressControl(/^December 2026/);
  await pressControl(/Open this month/);

  expect(screen.getByRole("radio", { name: "Month" })).toBeChecked();
  expect(screen.getByText("December 2026")).toBeOnTheScreen();
});

test.each(["Mileage log", "Work hours"])("%s opens on the period of Stats", async (title) => {
  await renderStats();
  await pressControl("Month", "radio");
  await pressControl("Previous month");

  await pressControl(new RegExp(`^${title}`));

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.getByText("December 2026")).toBeOnTheScreen();
});

test("hiding a trip removes its distance at once", async () => {
  await renderStats();
  await pressControl("Today", "tab");
  await pressControl(/^Walk,/);

  await pressControl("Hide this trip");
  await pressControl("Back");
  await pressControl("Stats", "tab");

  expect(screen.getByLabelText("Distance, 18.0 km")).toBeOnTheScreen();
});

test("new fixes add to the distance at once", async () => {
  const fixture = await renderStats();
  await runDeviceEvent(() => fixture.runtime.recorder.startLine());

  await runDeviceEvent(() => fixture.playLegs(travelTo("vehicle", -3000)));

  expect(screen.getByLabelText(/^Distance, (22\.9|23\.0) km$/)).toBeOnTheScreen();
});

test("a period without lines says so", async () => {
  await renderApp(await createReportFixture(), "/stats");

  expect(screen.getByText("No lines in this period.")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  const fixture = await renderStats();
  const queryRows = jest.spyOn(fixture.device.sqlDatabase, "queryRows");
  queryRows.mockRejectedValue(new Error("disk I/O error"));
  await pressControl("Month", "radio");
  queryRows.mockRestore();

  await pressControl("Retry");

  expect(screen.getByLabelText("Distance, 20.0 km")).toBeOnTheScreen();
});
