import { saveLine } from "@/lib/database/line-repository";
import { upsertRow } from "@/lib/database/statements";
import { generateId } from "@/lib/domain/ids";
import { loadMileageLog } from "@/lib/reports/mileage-log";
import { getCalendarPeriod } from "@/lib/reports/periods";
import { loadStats } from "@/lib/reports/stats";
import { loadWorkHours } from "@/lib/reports/work-hours";
import { getDayKey } from "@/lib/time/days";
import { MINUTE_MS } from "@/lib/time/durations";
import { createRuntimeFixture, offsetFromOrigin, ORIGIN } from "@/tests/support/runtime-fixture";

const MONDAY = 1;

/** `time` is a local ISO time or epoch milliseconds. */
export const parseTime = (time) => new Date(time).getTime();
export const getPeriod = (unit, dayKey = "2027-01-08") => getCalendarPeriod(unit, dayKey, MONDAY);

/**
 * An app with the places `home`, `studio` (work) and `clinic`. It stores rows with exact values,
 * without segmentation. Each trip and stay gets a line of its own.
 */
export async function createReportFixture(options) {
  const fixture = await createRuntimeFixture(options);
  const { database } = fixture.runtime;
  const { getNowMs } = fixture.device.clock;
  await fixture.storePlace(ORIGIN, { id: "home", name: "Home", category: "home" });
  await fixture.storePlace(offsetFromOrigin(700), {
    id: "studio",
    name: "Studio",
    category: "work",
  });
  await fixture.storePlace(offsetFromOrigin(0, 700), { id: "clinic", name: "Clinic" });

  async function insertLine(startTime, endTime) {
    const id = generateId();
    await saveLine(database, {
      id,
      startedAt: parseTime(startTime),
      endedAt: endTime && parseTime(endTime),
      state: endTime ? "ended" : "recording",
      endReason: null,
      distanceM: 0,
    });
    return id;
  }

  async function insertTrip(startTime, { durationMinutes = 20, ...fields } = {}) {
    const startAt = parseTime(startTime);
    const endAt = startAt + durationMinutes * MINUTE_MS;
    await upsertRow(database, "trips", {
      id: generateId(),
      lineId: await insertLine(startAt, endAt),
      startAt,
      endAt,
      startLat: 10,
      startLon: 20,
      endLat: 10.1,
      endLon: 20.1,
      distanceM: 10_000,
      movingS: durationMinutes * 60,
      maxSpeedMps: 15,
      modeGuess: "vehicle",
      ...fields,
    });
  }

  async function insertStay(placeId, startTime, endTime, fields = {}) {
    await upsertRow(database, "stays", {
      id: generateId(),
      lineId: await insertLine(startTime, endTime),
      placeId,
      arrivedAt: parseTime(startTime),
      leftAt: endTime && parseTime(endTime),
      ...ORIGIN,
      ...fields,
    });
  }

  return {
    ...fixture,
    insertLine,
    insertTrip,
    insertStay,
    loadStats: (period = getPeriod("week")) =>
      loadStats(database, { period, todayKey: getDayKey(getNowMs()) }, getNowMs()),
    loadWorkHours: (period = getPeriod("week"), request = {}) =>
      loadWorkHours(
        database,
        { period, firstWeekday: MONDAY, weekLimit: Infinity, ...request },
        getNowMs(),
      ),
    loadMileageLog: (period = getPeriod("week"), request = {}) =>
      loadMileageLog(database, {
        period,
        mileageRate: "0.30",
        rateUnit: "km",
        filter: "all",
        ...request,
      }),
  };
}
