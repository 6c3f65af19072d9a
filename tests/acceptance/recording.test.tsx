import { screen } from "@testing-library/react-native";

import { HOUR_MS } from "@/lib/time/durations";
import { pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

async function startRecording(options) {
  const fixture = await createRuntimeFixture(options);
  await renderApp(fixture);
  await pressControl("Start line");
  return fixture;
}

test("check 1: a ten-minute walk appears as one line with a distance and the mode walk", async () => {
  const fixture = await startRecording();

  await runDeviceEvent(() => fixture.playLegs(travelTo("walk", 840)));
  await pressControl("End line");

  expect(screen.getAllByText("Line started")).toHaveLength(1);
  expect(screen.getByRole("button", { name: /^Walk, 8\d0\sm/ })).toBeOnTheScreen();
  expect(screen.getByText("Line ended")).toBeOnTheScreen();
});

test("check 2: Pause in the notification shows Paused and stores no fix until Resume", async () => {
  const fixture = await startRecording();
  const { pressAction } = fixture.device.notificationService;

  await runDeviceEvent(() => pressAction("pause"));
  await runDeviceEvent(() => fixture.playLegs(travelTo("walk", 200)));

  expect(screen.getByText("Paused")).toBeOnTheScreen();
  expect(await fixture.countRows("fixes")).toBe(0);

  await runDeviceEvent(() => pressAction("resume"));
  await runDeviceEvent(() => fixture.playLegs(travelTo("walk", 400)));

  expect(await fixture.countRows("fixes")).toBeGreaterThan(0);
});

test("check 3: six minutes within 30 m appear as a station with arrival and departure", async () => {
  const fixture = await startRecording();

  await runDeviceEvent(() =>
    fixture.playLegs(
      travelTo("walk", 290),
      stayFor(3),
      travelTo("walk", 305),
      stayFor(3),
      travelTo("walk", 700),
    ),
  );

  expect(
    screen.getByRole("button", { name: /^Unnamed place, 09:0[23]\s– 09:(09|10)/ }),
  ).toBeOnTheScreen();
});

test("check 10: a one-hour limit ends the line with reason time and a notification", async () => {
  const fixture = await createRuntimeFixture();
  await renderApp(fixture, "/settings");
  await pressControl(/^After a set time/);
  await pressControl("1 hour", "radio");
  await pressControl("Today", "tab");
  await pressControl("Start line");

  await runDeviceEvent(() => fixture.device.clock.advanceTime(HOUR_MS));

  expect(await fixture.queryRows("SELECT endReason FROM lines")).toEqual([{ endReason: "time" }]);
  expect(screen.getByText("Ended at the time limit")).toBeOnTheScreen();
  expect(fixture.device.notificationService.state.alerts).toMatchObject([
    { title: "Line ended", body: "It reached your time limit of 1\u00A0h." },
  ]);
});
