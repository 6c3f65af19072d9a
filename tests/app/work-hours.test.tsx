import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { HOUR_MS } from "@/lib/time/durations";
import { pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createReportFixture } from "@/tests/support/report-fixture";
import { stayFor, travelTo } from "@/tests/support/runtime-fixture";

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

test("a night shift appears on both of its days", async () => {
  await fixture.insertStay("studio", "2027-01-05T22:00", "2027-01-06T06:30");

  await renderApp(fixture, "/work-hours");

  expect(screen.getByLabelText(/^Tue 5 Jan, .Studio. · 22:00 – 00:00, 2 h$/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Wed 6 Jan, .Studio. · 00:00 – 06:30, 6 h 30 min$/),
  ).toBeOnTheScreen();
});

test("a month shows the total of each week", async () => {
  await fixture.insertStay("studio", "2027-01-01T09:00", "2027-01-01T12:00");
  await fixture.insertStay("studio", "2027-01-04T09:00", "2027-01-04T17:00");
  await fixture.insertStay("studio", "2027-01-05T09:00", "2027-01-05T13:05");

  await renderApp(fixture, "/work-hours?unit=month");

  expect(screen.getByLabelText("1 Jan – 3 Jan, 3 h")).toBeOnTheScreen();
  expect(screen.getByLabelText("4 Jan – 10 Jan, 12 h 5 min")).toBeOnTheScreen();
});

test("a day's row leads to its timeline", async () => {
  await fixture.insertStay("studio", "2027-01-05T09:00", "2027-01-05T12:00");
  await renderApp(fixture, "/stats");
  await pressControl(/^Work hours/);

  await pressControl(/^Tue 5 Jan, .Studio/);

  expect(screen.getByRole("button", { name: /^Studio,.* 09:00 – 12:00/ })).toBeOnTheScreen();
});

test("a stay in progress keeps counting without a new fix", async () => {
  await fixture.runtime.recorder.startLine();
  await fixture.playLegs(travelTo("walk", 700), stayFor(15));
  await renderApp(fixture, "/work-hours");

  await runDeviceEvent(() => fixture.device.clock.advanceTime(2 * HOUR_MS));

  expect(screen.getByLabelText(/Since 09:0\d, 2 h 1\d min$/)).toBeOnTheScreen();
});

test("marking a place as Work adds its past stays at once", async () => {
  await fixture.insertStay("clinic", "2027-01-05T09:00", "2027-01-05T12:00");
  await renderApp(fixture, "/work-hours");
  await runDeviceEvent(() => router.push("/place/clinic"));

  await pressControl("Work", "radio");
  await pressControl("Save");

  expect(screen.getByLabelText("At work · 1 day, 3 h")).toBeOnTheScreen();
});

test("the empty state says how to mark a place as Work, and leads to the network", async () => {
  await renderApp(fixture, "/stats");
  await pressControl("Work hours");
  expect(screen.getByText(/set its category to Work/)).toBeOnTheScreen();

  await pressControl("Open Network");

  expect(screen.getByRole("heading", { name: "Network" })).toBeOnTheScreen();
});
