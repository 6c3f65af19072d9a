import initSqlJs from "sql.js";

import { createFakeDevice } from "@/dev/fakes/fake-device";
import { generateFixes } from "@/dev/simulation/itinerary";
import { storeRecordedLine } from "@/dev/simulation/sample-history";
import { savePlace } from "@/lib/database/place-repository";
import { createUnnamedPlace } from "@/lib/domain/places";
import { applyOffset } from "@/lib/geo/distance";
import { createAppRuntime } from "@/lib/runtime/app-runtime";
import { writeStoredSettings } from "@/lib/settings/settings-storage";

const sqlJsPromise = initSqlJs();

/** Friday 8 January 2027, 09:00 local time. */
export const START_MS = new Date(2027, 0, 8, 9).getTime();
export const ORIGIN = { lat: 45.75, lon: 4.85 };

export const offsetFromOrigin = (eastM, northM = 0) => applyOffset(ORIGIN, { eastM, northM });
/** An itinerary leg in a straight line to a point given in meters from `ORIGIN`. */
export const travelTo = (mode, eastM, northM = 0) => ({
  mode,
  to: offsetFromOrigin(eastM, northM),
  isStraight: true,
});
export const stayFor = (stayMinutes) => ({ stayMinutes });

export async function createTestDevice(snapshot = {}) {
  return createFakeDevice(await sqlJsPromise, { nowMs: START_MS, ...snapshot });
}

/** The whole app without screens, on a fake phone. Read `runtime` from the fixture again after `relaunchApp`. */
export async function createRuntimeFixture({
  settings = {},
  nowMs = START_MS,
  prepareDevice,
} = {}) {
  const device = await createTestDevice({ nowMs });
  await writeStoredSettings(device.keyValueStore, settings);
  await prepareDevice?.(device);
  let position = ORIGIN;

  const fixture = {
    device,
    runtime: await createAppRuntime(device),
    queryRows: (sql, parameters) => fixture.runtime.database.queryRows(sql, parameters),
    countRows: async (table) =>
      (await fixture.queryRows(`SELECT count(*) AS count FROM ${table}`))[0].count,

    /** Returns the fixes of `legs`, continuing from the phone's position and time. */
    planFixes(...legs) {
      const fixes = generateFixes(
        { origin: position, legs },
        { startMs: device.clock.getNowMs() + 1000 },
      );
      position = legs.findLast((leg) => leg.to)?.to ?? position;
      return fixes;
    },

    /** Delivers each fix at its own time. */
    async playFixes(fixes) {
      for (const fix of fixes) {
        device.clock.setNowMs(fix.t);
        await device.locationProvider.emitFixes([fix]);
      }
    },

    playLegs: (...legs) => fixture.playFixes(fixture.planFixes(...legs)),

    /** Stores an ended line that leaves `ORIGIN` at `startTime`, a local ISO time or epoch milliseconds. */
    storeLine: (startTime, ...legs) =>
      storeRecordedLine(
        fixture.runtime.database,
        generateFixes(
          { origin: ORIGIN, legs },
          { startMs: new Date(startTime).getTime(), stationaryIntervalS: 60 },
        ),
      ),

    async storePlace(coordinate, fields = {}) {
      const place = { ...createUnnamedPlace(coordinate, nowMs), ...fields };
      await savePlace(fixture.runtime.database, place);
      return place;
    },

    async relaunchApp() {
      device.killProcess();
      fixture.runtime = await createAppRuntime(device);
    },
  };
  return fixture;
}
