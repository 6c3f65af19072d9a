import { expect } from "@playwright/test";

import {
  buildAndroidActivity,
  buildAndroidVisit,
  formatGpxDocument,
  generateAndroidDays,
} from "@/dev/simulation/import-samples";
import { generateFixes } from "@/dev/simulation/itinerary";
import { SAMPLE_ITINERARIES } from "@/dev/simulation/sample-itineraries";

const options = { path: "/data", history: "empty" };

const HOME = { lat: 45.75, lon: 4.85 };
const PLATFORM = { lat: 45.755, lon: 4.853 };
const OFFICE = { lat: 45.79, lon: 4.91 };

const getRange = (start, end) => ({
  startMs: Date.parse(`2026-03-${start}Z`),
  endMs: Date.parse(`2026-03-${end}Z`),
});

const COMMUTE_JSON = JSON.stringify({
  semanticSegments: [
    buildAndroidVisit(getRange("09T19:10", "10T07:40"), HOME, "HOME"),
    buildAndroidActivity(getRange("10T07:40", "10T07:48"), HOME, PLATFORM, "WALKING", 620),
    buildAndroidActivity(getRange("10T07:48", "10T08:05"), PLATFORM, OFFICE, "IN_SUBWAY", 6300),
    buildAndroidVisit(getRange("10T08:05", "10T16:30"), OFFICE, "WORK"),
    buildAndroidVisit(getRange("10T12:00", "10T12:40"), OFFICE, "UNKNOWN", 1),
    buildAndroidActivity(getRange("10T16:30", "10T16:58"), OFFICE, HOME, "CYCLING", 7100),
    buildAndroidVisit(getRange("10T16:58", "10T20:00"), HOME, "HOME"),
    { visit: {} },
  ],
});

export const ERRANDS_GPX = formatGpxDocument([
  generateFixes(SAMPLE_ITINERARIES.errands, { startMs: Date.UTC(2026, 2, 14, 9) }),
]);

export function formatLongTimeline(dayCount) {
  const days = generateAndroidDays(Date.UTC(2020, 9, 1, 7));
  return JSON.stringify({
    semanticSegments: Array.from({ length: dayCount }, () => days.next().value).flat(),
  });
}

export async function chooseImportFile({ page, pressControl }, name, text) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl("import.title");
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}

async function completeImport(preview, name, text) {
  await chooseImportFile(preview, name, text);
  await expect(preview.findControl(preview.t("common.done"))).toBeVisible();
}

/** Leaves a write pending once the progress bar has passed half. */
async function suspendImportHalfway(preview) {
  await preview.page.evaluate(() => {
    const { sqlDatabase } = window.devSession.device;
    const { runStatement } = sqlDatabase;
    sqlDatabase.runStatement = (...parameters) =>
      document.querySelector("[role=dialog] [role=progressbar]")?.ariaValueNow > 50
        ? new Promise(() => undefined)
        : runStatement(...parameters);
  });
  await chooseImportFile(preview, "Timeline.json", formatLongTimeline(200));
  await expect(preview.app.getByRole("progressbar")).toHaveAttribute("aria-valuenow", /[5-9]\d/);
}

export const SCENARIOS = [
  { name: "import-progress", options, prepare: suspendImportHalfway },
  {
    name: "import-summary",
    options,
    prepare: (preview) => completeImport(preview, "Timeline.json", COMMUTE_JSON),
  },
  {
    name: "import-summary-gpx",
    options,
    prepare: (preview) =>
      completeImport(preview, "errands.gpx", ERRANDS_GPX.replace(/<time>.*?<\/time>/, "")),
  },
  {
    name: "import-nothing-new",
    options,
    async prepare(preview) {
      await completeImport(preview, "errands.gpx", ERRANDS_GPX);
      await preview.pressControl("common.done");
      await expect(preview.app.getByRole("dialog")).toBeHidden();
      await completeImport(preview, "errands.gpx", ERRANDS_GPX);
    },
  },
  {
    name: "import-refusal",
    options,
    async prepare(preview) {
      await chooseImportFile(
        preview,
        "2026-03-14_Planned_ride_along_the_Rhône_to_Vienne.gpx",
        "<gpx><rte/></gpx>",
      );
      await expect(preview.findControl(preview.t("import.chooseAgain"))).toBeVisible();
    },
  },
  {
    name: "import-storage-error",
    options,
    async prepare(preview) {
      await preview.page.evaluate(() => (window.devSession.device.hardware.isDiskFull = true));
      await chooseImportFile(preview, "Timeline.json", COMMUTE_JSON);
      await expect(preview.findControl(preview.t("import.chooseAgain"))).toBeVisible();
    },
  },
  {
    name: "import-day",
    options,
    async prepare(preview) {
      await completeImport(preview, "Timeline.json", COMMUTE_JSON);
      await preview.pressControl("import.summary.showLastDay");
      await expect(preview.findControl(preview.t("place.category.work"))).toBeVisible();
    },
  },
];
