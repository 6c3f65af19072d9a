import type { Database } from "@/lib/database/database";
import { savePlace } from "@/lib/database/place-repository";
import type { RawFix } from "@/lib/domain/types";
import { createLineWriter } from "@/lib/recording/line-writer";
import { addMinutes } from "date-fns/addMinutes";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import { generateFixes, type Itinerary } from "@/dev/simulation/itinerary";
import { createRandomSource, type RandomSource } from "@/dev/simulation/random";
import { type ItineraryName, SAMPLE_ITINERARIES } from "@/dev/simulation/sample-itineraries";
import { SAMPLE_PLACES } from "@/dev/simulation/sample-places";

const HISTORY_DAY_COUNT = 90;
const REST_DAY_PROBABILITY = 0.15;

/** Indexed by weekday, Sunday first. */
const WEEKLY_ROUTINE: ItineraryName[] = [
  "morningRun",
  "commute",
  "clientVisit",
  "workAndGym",
  "commute",
  "workAndGym",
  "errands",
];
const EXCEPTIONS_BY_DAYS_AGO: Partial<Record<number, ItineraryName>> = {
  0: "halfDay",
  16: "returnFlight",
  17: "outboundFlight",
};

const SAMPLE_EDITS_SQL = `
  UPDATE trips SET purpose = 'business' WHERE 'print-shop' IN (startPlaceId, endPlaceId);
  UPDATE trips SET purpose = 'personal' WHERE endPlaceId = 'market';
  UPDATE stays SET note = 'Proofs signed off'
    WHERE arrivedAt = (SELECT max(arrivedAt) FROM stays WHERE placeId = 'print-shop');
`;

/** Stores `fixes` as one ended line, through the same segmentation as a recording. */
export async function storeRecordedLine(database: Database, fixes: RawFix[]): Promise<void> {
  const endMs = fixes[fixes.length - 1].t;
  const lineWriter = createLineWriter(fixes[0].t);
  lineWriter.addFixes(fixes, endMs);
  lineWriter.endLine(endMs, "user");
  await lineWriter.commitChanges(database);
}

function varyStayDurations({ origin, legs }: Itinerary, random: RandomSource): Itinerary {
  return {
    origin,
    legs: legs.map((leg) =>
      "stayMinutes" in leg ? { stayMinutes: leg.stayMinutes * random(0.85, 1.15) } : leg,
    ),
  };
}

/** Fills an empty database with three months of lines, up to `nowMs`. */
export async function storeSampleHistory(database: Database, nowMs: number): Promise<void> {
  const random = createRandomSource(HISTORY_DAY_COUNT);
  for (const place of Object.values(SAMPLE_PLACES)) await savePlace(database, place);
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const exception = EXCEPTIONS_BY_DAYS_AGO[daysAgo];
    if (daysAgo > 7 && !exception && random() < REST_DAY_PROBABILITY) continue;
    const day = startOfDay(subDays(nowMs, daysAgo));
    const itinerary = varyStayDurations(
      SAMPLE_ITINERARIES[exception ?? WEEKLY_ROUTINE[day.getDay()]],
      random,
    );
    const startMs = addMinutes(day, Math.round(random(470, 510))).getTime();
    const fixes = generateFixes(itinerary, {
      startMs,
      seed: daysAgo,
      movingIntervalS: 20,
      stationaryIntervalS: 600,
    });
    if (fixes[fixes.length - 1].t < nowMs) await storeRecordedLine(database, fixes);
  }
  await database.executeScript(SAMPLE_EDITS_SQL);
}
