import { changeSettings } from "@/lib/store/settings-slice";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

const getSettings = (fixture) => fixture.runtime.store.getState().settings;
const launchWithStoredText = (text) =>
  createRuntimeFixture({
    prepareDevice: (device) => device.keyValueStore.setItem("settings", text),
  });

test("the first launch follows the device's language, units and clock", async () => {
  const locale = { languageTags: ["de-DE", "ur-PK"], usesMiles: true, uses24HourClock: false };

  const fixture = await createRuntimeFixture({
    prepareDevice: (device) => Object.assign(device.systemSettings.state.locale, locale),
  });

  expect(getSettings(fixture)).toMatchObject({ language: "ur", units: "mi", clock: "h12" });
});

test("a change is kept after a restart", async () => {
  const fixture = await createRuntimeFixture();

  await fixture.runtime.store.dispatch(changeSettings({ theme: "dark" }));
  await fixture.relaunchApp();

  expect(getSettings(fixture).theme).toBe("dark");
});

test("an invalid field takes its default and leaves the others intact", async () => {
  const fixture = await createRuntimeFixture({ settings: { autoStopBattery: 90, units: "mi" } });

  expect(getSettings(fixture)).toMatchObject({ autoStopBattery: null, units: "mi" });
});

test("unreadable settings give the defaults", async () => {
  expect(getSettings(await launchWithStoredText('{"version":1,"sett'))).toMatchObject({
    units: "km",
    streetMapOn: false,
  });
});

test("a change that cannot be stored is reverted", async () => {
  const fixture = await createRuntimeFixture();
  fixture.device.hardware.isDiskFull = true;

  await expect(fixture.runtime.store.dispatch(changeSettings({ units: "mi" }))).rejects.toThrow(
    "full",
  );

  expect(getSettings(fixture).units).toBe("km");
});

test("version 1 settings open whole", async () => {
  const settings = {
    units: "mi",
    clock: "h12",
    theme: "dark",
    language: "hi",
    lockOn: true,
    autoStopHours: 12,
    autoStopBattery: 15,
    stopAtHome: true,
    streetMapOn: true,
    streetMapConsented: true,
    mileageRate: "0.725",
    rateUnit: "mi",
    currencyLabel: "$",
    reminders: [{ time: "08:15", days: [1, 5] }],
  };

  expect(
    getSettings(await launchWithStoredText(JSON.stringify({ version: 1, settings }))),
  ).toMatchObject(settings);
});
