import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { MINUTE_MS } from "@/lib/time/durations";
import { writeBackupText } from "@/tests/support/data-fixture";
import { createLockFixture, createUnlockedFixture } from "@/tests/support/lock-fixture";
import { enterText, pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { ORIGIN } from "@/tests/support/runtime-fixture";

const LOCK_TEXTS = ["Metromio is locked", "Unlock with your fingerprint, face or screen lock."];

const listReadableTexts = () => screen.getAllByText(/./).map((element) => element.props.children);

async function renderUnlockedApp() {
  const fixture = await createUnlockedFixture();
  await renderApp(fixture);
  return fixture;
}

async function lockAndUnlock(fixture) {
  await runDeviceEvent(() => fixture.leaveAndReturn(MINUTE_MS));
  await runDeviceEvent(() => fixture.answerPrompt(true));
}

test("check 11: after a minute in the background, the content stays hidden until the prompt succeeds", async () => {
  const fixture = await createLockFixture({ lockOn: false });
  await renderApp(fixture, "/settings");
  await pressControl(/^App lock/, "switch");
  await runDeviceEvent(() => fixture.answerPrompt(true));

  await runDeviceEvent(() => fixture.leaveAndReturn(MINUTE_MS));
  expect(fixture.device.authenticator.state.openPrompt.message).toBe("Unlock Metromio");
  expect(listReadableTexts()).toEqual([...LOCK_TEXTS, "Unlock"]);

  await runDeviceEvent(() => fixture.answerPrompt(false));
  expect(listReadableTexts()).toEqual([...LOCK_TEXTS, "Retry"]);

  await pressControl("Retry");
  await runDeviceEvent(() => fixture.answerPrompt(true));
  expect(screen.getByRole("button", { name: "Start line" })).toBeVisible();
});

test("an open sheet is neither drawn nor readable behind the lock", async () => {
  const fixture = await renderUnlockedApp();
  await pressControl("Choose a day");

  await runDeviceEvent(() => fixture.leaveAndReturn(MINUTE_MS));

  expect(listReadableTexts()).toEqual([...LOCK_TEXTS, "Unlock"]);
  expect(screen.getByText("Back to today", { includeHiddenElements: true })).not.toBeVisible();
});

test("a control behind the lock takes no keyboard focus", async () => {
  await renderApp(await createLockFixture());

  const startButton = screen.getByLabelText("Start line", { includeHiddenElements: true });

  expect(startButton).toHaveProp("tabIndex", -1);
});

test("a link opens behind the lock", async () => {
  const fixture = await createLockFixture();
  const place = await fixture.storePlace(ORIGIN, { name: "Clinic" });

  await renderApp(fixture, `/place/${place.id}`);
  expect(screen.queryByDisplayValue("Clinic")).toBeNull();

  await runDeviceEvent(() => fixture.answerPrompt(true));
  expect(screen.getByDisplayValue("Clinic")).toBeVisible();
});

test("typed text survives the lock", async () => {
  const fixture = await createUnlockedFixture();
  const place = await fixture.storePlace(ORIGIN);
  await renderApp(fixture, `/place/${place.id}`);
  await enterText("Name", "Climbing gy");

  await lockAndUnlock(fixture);

  expect(screen.getByDisplayValue("Climbing gy")).toBeVisible();
});

test("a file chosen after a minute in the picker continues its flow once unlocked", async () => {
  const fixture = await createUnlockedFixture();
  const backup = { name: "backup", bytes: Buffer.from(await writeBackupText(fixture)) };
  fixture.device.fileService.state.chooseFiles = async () => {
    await fixture.leaveAndReturn(MINUTE_MS);
    return [backup];
  };
  await renderApp(fixture, "/data");

  await pressControl(/^Restore a backup,/);
  await runDeviceEvent(() => fixture.answerPrompt(true));

  expect(screen.getByText("Restore this backup?")).toBeOnTheScreen();
});

test("unlocking returns to a tab that has an open sheet", async () => {
  const fixture = await renderUnlockedApp();
  await pressControl("Settings", "tab");
  await pressControl(/^Add a reminder/);

  await lockAndUnlock(fixture);

  expect(screen).toHavePathname("/settings");
  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
});

test("Android Back leaves the locked app", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => undefined);
  const fixture = await renderUnlockedApp();
  await pressControl("Choose a day");
  await runDeviceEvent(() => fixture.leaveAndReturn(MINUTE_MS));

  const [, handleBack] = addBackListener.mock.lastCall;

  expect(handleBack()).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test("the app switcher hides the app only while the lock is on", async () => {
  const fixture = await renderUnlockedApp();
  const { state } = fixture.device.appSwitcher;
  expect(state.isSnapshotHidden).toBe(true);

  await pressControl("Settings", "tab");
  await pressControl(/^App lock/, "switch");
  await runDeviceEvent(() => fixture.answerPrompt(true));

  expect(state.isSnapshotHidden).toBe(false);
});

test("a removed screen lock is explained instead of locking the owner out", async () => {
  const fixture = await renderUnlockedApp();
  fixture.device.authenticator.state.hasScreenLock = false;

  await runDeviceEvent(() => fixture.leaveAndReturn(MINUTE_MS));
  expect(screen.getByText("App lock is now off")).toBeOnTheScreen();

  await pressControl("Got it");
  expect(screen.getByRole("button", { name: "Start line" })).toBeOnTheScreen();
});
