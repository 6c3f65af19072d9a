import { startLine } from "@/e2e/support/preview";

const LONG_NAME = "The International Institute of Cartography and Transit Maps";
const LONG_NOTE = "Delivered the proofs and went through the corrections page by page. ".repeat(7);

export const selectUnit = ({ pressControl }, unit) => pressControl(`period.unit.${unit}`, "radio");

async function openPreviousPeriod(preview, unit) {
  await selectUnit(preview, unit);
  await preview.pressControl(`calendar.previous.${unit}`);
}

/** Changes the sample history before the next report is opened. */
export const runSql = ({ page }, sql) =>
  page.evaluate((script) => window.devSession.device.sqlDatabase.executeScript(script), sql);

async function openMileageWithSuggestions(preview) {
  await runSql(preview, "UPDATE trips SET modeHint = 'vehicle' WHERE modeGuess = 'bike'");
  await preview.pressControl("mileage.title");
}

export const SCENARIOS = [
  { name: "stats-week", options: { path: "/stats" } },
  { name: "stats-empty", options: { path: "/stats", history: "empty" } },
  {
    name: "stats-selected-bar",
    options: { path: "/stats" },
    prepare: ({ app }) => app.getByRole("button", { name: /^Tue/ }).click(),
  },
  ...["month", "year"].flatMap((unit) =>
    ["stats", "work-hours"].map((report) => ({
      name: `${report}-${unit}`,
      options: { path: `/${report}` },
      prepare: (preview) => openPreviousPeriod(preview, unit),
    })),
  ),
  {
    name: "stats-load-error",
    options: { path: "/stats", history: "empty" },
    async prepare(preview) {
      await runSql(preview, "DROP VIEW visibleTrips");
      await selectUnit(preview, "year");
      await preview.findControl(preview.t("common.retry")).waitFor();
    },
  },
  { name: "mileage-week", options: { path: "/stats" }, prepare: openMileageWithSuggestions },
  { name: "mileage-empty", options: { path: "/mileage", history: "empty" } },
  {
    name: "mileage-no-rate",
    options: { path: "/mileage", settings: { mileageRate: null, rateUnit: "mi" } },
  },
  {
    name: "mileage-rate-error",
    options: { path: "/mileage" },
    prepare: ({ findControl }) => findControl("Rate", "textbox").fill("150"),
  },
  {
    name: "mileage-review",
    options: { path: "/stats" },
    async prepare(preview) {
      await openMileageWithSuggestions(preview);
      await preview.pressControl("mileage.filter.suggested");
    },
  },
  {
    name: "mileage-custom-period",
    options: { path: "/mileage" },
    async prepare(preview) {
      await selectUnit(preview, "custom");
      await preview.pressControl("calendar.range.firstDayKey");
    },
  },
  {
    name: "mileage-long-content",
    options: { path: "/mileage", settings: { mileageRate: "99.999", currencyLabel: "F CFA" } },
    async prepare(preview) {
      await runSql(
        preview,
        `UPDATE places SET name = '${LONG_NAME}'; UPDATE trips SET note = '${LONG_NOTE}'`,
      );
      await openPreviousPeriod(preview, "year");
    },
  },
  { name: "work-hours-week", options: { path: "/work-hours" } },
  {
    name: "work-hours-several-years",
    options: { path: "/work-hours" },
    async prepare(preview) {
      await selectUnit(preview, "year");
      for (let step = 0; step < 4; step += 1) await preview.pressControl("calendar.previous.year");
      await selectUnit(preview, "custom");
      await preview.pressControl("calendar.range.lastDayKey");
      await preview.findControl("December 2023").click();
      for (let step = 0; step < 3; step += 1) await preview.pressControl("calendar.next.year");
      await preview.app.getByRole("button", { name: /^Dec/ }).click();
      await preview.app.getByRole("button", { name: /31 December/ }).click();
    },
  },
  { name: "work-hours-empty", options: { path: "/work-hours", history: "empty" } },
  {
    name: "work-hours-in-progress",
    options: { now: "2027-01-08T08:04:00", route: "halfDay" },
    async prepare(preview) {
      await startLine(preview);
      await preview.advanceMinutes(60);
      await preview.pressControl("tabs.stats", "tab");
      await preview.pressControl("workHours.title");
    },
  },
];
