import { startLine } from "@/e2e/support/preview";

const RECORDING_OPTIONS = { now: "2027-01-08T08:04:00", route: "halfDay" };

export const openTuesday = ({ app }) => app.getByRole("button", { name: /^Tuesday/ }).click();

async function recordMorning(preview) {
  await startLine(preview);
  await preview.advanceMinutes(232);
}

const pressStart = ({ pressControl }) => pressControl("recording.command.start");

export const SCENARIOS = [
  { name: "today" },
  { name: "today-empty", options: { history: "empty" } },
  { name: "today-location-off", options: { history: "empty", locationServices: false } },
  { name: "today-past-day", prepare: openTuesday },
  {
    name: "today-miles-12-hour",
    options: { settings: { units: "mi", clock: "h12" } },
    prepare: openTuesday,
  },
  { name: "today-empty-past-day", options: { history: "empty" }, prepare: openTuesday },
  { name: "today-waiting-for-fix", options: { history: "empty" }, prepare: startLine },
  { name: "today-second-line", prepare: startLine },
  { name: "today-recording", options: RECORDING_OPTIONS, prepare: recordMorning },
  {
    name: "today-at-station",
    options: RECORDING_OPTIONS,
    async prepare(preview) {
      await startLine(preview);
      await preview.advanceMinutes(40);
    },
  },
  {
    name: "today-paused",
    options: RECORDING_OPTIONS,
    async prepare(preview) {
      await startLine(preview);
      await preview.advanceMinutes(200);
      await preview.pressControl("recording.command.pause");
    },
  },
  {
    name: "today-after-midnight",
    options: { history: "empty", now: "2027-01-08T23:45:00" },
    async prepare(preview) {
      await startLine(preview);
      await preview.advanceMinutes(28);
      await preview.pressControl("recording.command.end");
    },
  },
  {
    name: "today-interrupted",
    options: RECORDING_OPTIONS,
    async prepare(preview) {
      await recordMorning(preview);
      await preview.page.evaluate(() => window.devSession.killAndRelaunch());
      await preview.findControl(preview.t("common.dismiss")).waitFor();
    },
  },
  {
    name: "today-disk-full-access-lost",
    options: RECORDING_OPTIONS,
    async prepare(preview) {
      await startLine(preview);
      await preview.page.evaluate(() => (window.devSession.device.hardware.isDiskFull = true));
      await preview.advanceMinutes(2);
      await preview.page.evaluate(
        () => (window.devSession.device.locationProvider.state.permission = "denied"),
      );
      await preview.findControl(preview.t("common.openSettings")).waitFor();
    },
  },
  ...["undetermined", "denied", "blocked", "approximate"].map((permission) => ({
    name: `start-permission-${permission}`,
    options: { history: "empty", permission },
    prepare: pressStart,
  })),
  { name: "calendar", prepare: ({ pressControl }) => pressControl("calendar.open") },
  {
    name: "calendar-year",
    async prepare({ pressControl, findControl }) {
      await pressControl("calendar.open");
      await findControl("January 2027").click();
    },
  },
];
