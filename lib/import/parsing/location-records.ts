/** Takeout's Records.json: years of raw positions, from every device of the account. */
import type { TimeRange } from "@/lib/domain/types";
import {
  buildFix,
  type ParsedNode,
  parseE7Coordinate,
  parseNumber,
  parseTime,
} from "@/lib/import/parsing/values";
import type { RecordSink } from "@/lib/import/types";
import { getDayKey, getDayRange } from "@/lib/time/days";

/** Returns a function that reads one location. Each device has one track for each calendar day. */
export function createLocationReader(): (location: ParsedNode, sink: RecordSink) => void {
  const trackIdsByKey = new Map<string, number>();
  let currentDay: TimeRange = { startMs: 0, endMs: 0 };

  function getTrackId(timeMs: number, deviceTag: number | null): number {
    if (timeMs < currentDay.startMs || timeMs >= currentDay.endMs)
      currentDay = getDayRange(getDayKey(timeMs));
    const trackKey = `${currentDay.startMs}/${deviceTag}`;
    const trackId = trackIdsByKey.get(trackKey) ?? trackIdsByKey.size + 1;
    trackIdsByKey.set(trackKey, trackId);
    return trackId;
  }

  return (location, sink) => {
    const fix = buildFix(
      parseTime(location?.timestamp ?? location?.timestampMs),
      parseE7Coordinate(location?.latitudeE7, location?.longitudeE7),
      { accuracy: location?.accuracy, speed: location?.velocity, altitude: location?.altitude },
    );
    const trackId = getTrackId(fix?.t ?? currentDay.startMs, parseNumber(location?.deviceTag));
    sink.addTrackPoint(fix, trackId, 0);
  };
}
