import {
  buildAndroidActivity,
  buildAndroidPath,
  buildAndroidVisit,
} from "@/dev/simulation/import-samples";
import { generateFixes } from "@/dev/simulation/itinerary";
import { importFiles } from "@/lib/import/import-files";
import { createRuntimeFixture, offsetFromOrigin, ORIGIN } from "@/tests/support/runtime-fixture";

export const HOME = ORIGIN;
export const OFFICE = offsetFromOrigin(3000);

/** Returns a local time in March 2026, as epoch milliseconds. */
export const getMarchTime = (clockTime, day = 10) =>
  new Date(`2026-03-${day}T${clockTime}`).getTime();
export const getMarchRange = (startTime, endTime, day = 10) => ({
  startMs: getMarchTime(startTime, day),
  endMs: getMarchTime(endTime, day),
});

export const generateTrack = (startMs, legs, origin = ORIGIN) =>
  generateFixes({ origin, legs }, { startMs, stationaryIntervalS: 60 });

export const formatAndroidExport = (...semanticSegments) => JSON.stringify({ semanticSegments });

export const COMMUTE_SEGMENTS = [
  buildAndroidVisit(getMarchRange("06:00", "08:00"), HOME, "HOME"),
  buildAndroidPath(getMarchRange("08:00", "08:20"), HOME, OFFICE),
  buildAndroidActivity(getMarchRange("08:00", "08:20"), HOME, OFFICE, "IN_TRAM", 3400),
  buildAndroidVisit(getMarchRange("08:20", "17:00"), OFFICE, "INFERRED_WORK"),
];

/** Imports each text or byte array as a file. The files are named file-0, file-1 and so on. */
export async function importContents({ device, runtime }, contents, options = {}) {
  device.fileService.state.chooseFiles = async () =>
    contents.map((content, index) => ({ name: `file-${index}`, bytes: Buffer.from(content) }));
  const files = await device.fileService.pickFiles({ allowsMultiple: true });
  return importFiles(runtime.database, files, { nowMs: device.clock.getNowMs(), ...options });
}

/** Returns the fixture of a new app that has imported `contents`, with the import's `summary`. */
export async function importIntoEmptyApp(...contents) {
  const fixture = await createRuntimeFixture();
  return Object.assign(fixture, { summary: await importContents(fixture, contents) });
}
