/**
 * Distances and amounts are integers in hundredths, the precision at which they are shown.
 * So every row's distance times the rate gives its amount, and the rows add up to the totals.
 */
import type { Database } from "@/lib/database/database";
import {
  listMileageTrips,
  type MileageFilter,
  type MileageTrip,
  type PurposeGroup,
  summarizeDrives,
} from "@/lib/database/mileage-repository";
import { loadPlacesById } from "@/lib/database/place-repository";
import type { Place } from "@/lib/domain/types";
import { type AmountCalculator, createAmountCalculator } from "@/lib/reports/mileage-rate";
import { getPeriodRange } from "@/lib/reports/periods";
import type { SqlDatabase } from "@/lib/services/sql-database";
import type { Settings } from "@/lib/settings/settings-schema";
import type { DayKeyRange } from "@/lib/time/days";

export interface MileageRequest extends Pick<Settings, "mileageRate" | "rateUnit"> {
  period: DayKeyRange;
}

/** `filter` and `entryLimit` apply to the entries only. The totals always cover the whole period. */
export interface MileageLogRequest extends MileageRequest {
  filter: MileageFilter;
  entryLimit?: number;
}

export interface MileageEntry {
  trip: MileageTrip;
  origin: Place | null;
  destination: Place | null;
  /** Null without a rate. */
  amountHundredths: number | null;
}

export interface MileageTotal {
  tripCount: number;
  distanceHundredths: number;
  /** Null without a rate. */
  amountHundredths: number | null;
}

export type MileageTotals = Record<PurposeGroup, MileageTotal>;

export interface MileageLog {
  totals: MileageTotals;
  driveCount: number;
  suggestedDriveCount: number;
  /** Newest first. */
  entries: MileageEntry[];
}

export async function loadMileageEntries(
  connection: SqlDatabase,
  { period, mileageRate, rateUnit, filter, entryLimit }: MileageLogRequest,
): Promise<MileageEntry[]> {
  const range = getPeriodRange(period);
  const trips = await listMileageTrips(connection, { range, rateUnit }, filter, entryLimit);
  const placesById = await loadPlacesById(
    connection,
    trips.flatMap((trip) => [trip.originPlaceId, trip.destinationPlaceId]),
  );
  const computeAmount = createAmountCalculator(mileageRate);
  return trips.map((trip) => ({
    trip,
    origin: placesById.get(trip.originPlaceId) ?? null,
    destination: placesById.get(trip.destinationPlaceId) ?? null,
    amountHundredths: computeAmount && computeAmount(trip.distanceHundredths),
  }));
}

function sumDrives(
  distancesHundredths: readonly number[],
  computeAmount: AmountCalculator | null,
): MileageTotal {
  return {
    tripCount: distancesHundredths.length,
    distanceHundredths: distancesHundredths.reduce((sum, distance) => sum + distance, 0),
    amountHundredths:
      computeAmount &&
      distancesHundredths.reduce((sum, distance) => sum + computeAmount(distance), 0),
  };
}

export function loadMileageLog(
  database: Database,
  request: MileageLogRequest,
): Promise<MileageLog> {
  const { period, mileageRate, rateUnit } = request;
  const range = getPeriodRange(period);
  const computeAmount = createAmountCalculator(mileageRate);
  return database.runExclusively(async (connection) => {
    const { business, personal, unmarked, suggestedDriveCount } = await summarizeDrives(
      connection,
      {
        range,
        rateUnit,
      },
    );
    return {
      totals: {
        business: sumDrives(business, computeAmount),
        personal: sumDrives(personal, computeAmount),
        unmarked: sumDrives(unmarked, computeAmount),
      },
      driveCount: business.length + personal.length + unmarked.length,
      suggestedDriveCount,
      entries: await loadMileageEntries(connection, request),
    };
  });
}
