import { generateId } from "@/lib/domain/ids";
import type { Coordinate, RawFix, TimeRange, TripMetrics } from "@/lib/domain/types";
import type { ImportSession } from "@/lib/import/import-session";
import type { PlaceLabel } from "@/lib/import/types";

/** Stages one line. Stays, trips and pauses must be added in time order, which links trips to stays. */
export interface LineBuilder {
  addFixes(fixes: readonly RawFix[]): void;
  /** As `addFixes`, for fixes that are staged points of the track. */
  addTrackFixes(trackId: number, fixes: readonly RawFix[]): void;
  /** Makes the staged path points of `range`, its end included, fixes of the line. */
  addPathFixes(range: TimeRange): void;
  addStay(range: TimeRange, center: Coordinate, label: PlaceLabel): void;
  addTrip(metrics: TripMetrics): void;
  addPause(range: TimeRange): void;
  finishLine(range: TimeRange): void;
}

export function createLineBuilder({ writer, lineRanges, summary }: ImportSession): LineBuilder {
  const lineId = generateId();
  let nextFixId = 0;
  let lastPathMs = 0;
  let distanceM = 0;
  let fromStayId: string | null = null;
  /** Held back until it is known whether a stay follows. */
  let pendingTrip: TripMetrics | null = null;

  /** Ends the pending trip at `stayId`, where the next trip then starts. */
  function markTripBoundary(stayId: string | null): void {
    if (pendingTrip) {
      const id = generateId();
      writer.addRow("trips", { id, lineId, fromStayId, toStayId: stayId, ...pendingTrip });
    }
    pendingTrip = null;
    fromStayId = stayId;
  }

  return {
    addFixes(fixes) {
      for (const fix of fixes) {
        writer.addRow("fixes", { lineId, id: nextFixId, ...fix });
        nextFixId += 1;
      }
    },

    addTrackFixes(trackId, fixes) {
      const times = fixes.map((fix) => fix.t);
      writer.addRow("acceptedTimes", { lineId, firstFixId: nextFixId, trackId, times });
      nextFixId += fixes.length;
    },

    addPathFixes({ startMs, endMs }) {
      // A point at the boundary of two ranges is stored once.
      const firstMs = Math.max(startMs, lastPathMs + 1);
      writer.addRow("pathRanges", { lineId, firstMs, lastMs: endMs });
      lastPathMs = endMs;
    },

    addStay({ startMs: arrivedAt, endMs: leftAt }, { lat, lon }, label) {
      const id = generateId();
      markTripBoundary(id);
      writer.addRow("stays", { id, lineId, arrivedAt, leftAt, lat, lon, ...label });
    },

    addTrip(metrics) {
      if (pendingTrip) markTripBoundary(null);
      pendingTrip = metrics;
      distanceM += metrics.distanceM;
    },

    addPause({ startMs, endMs }) {
      markTripBoundary(null);
      writer.addRow("pauses", { lineId, startAt: startMs, endAt: endMs });
    },

    finishLine({ startMs, endMs }) {
      markTripBoundary(null);
      writer.addRow("lines", {
        id: lineId,
        startedAt: startMs,
        endedAt: endMs,
        state: "ended",
        endReason: null,
        distanceM,
      });
      lineRanges.addRange({ startMs, endMs });
      summary.lineCount += 1;
      summary.addedRange = {
        startMs: Math.min(startMs, summary.addedRange?.startMs ?? startMs),
        endMs: Math.max(endMs, summary.addedRange?.endMs ?? endMs),
      };
    },
  };
}
