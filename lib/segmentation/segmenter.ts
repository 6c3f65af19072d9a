import type { Coordinate, RawFix } from "@/lib/domain/types";
import { computeDistanceM, interpolateCoordinate } from "@/lib/geo/distance";
import { isAcceptableFix } from "@/lib/segmentation/fix-filter";
import { MIN_STAY_DURATION_MS, STAY_RADIUS_M } from "@/lib/segmentation/thresholds";
import { computeTripMetrics } from "@/lib/segmentation/trip-metrics";
import type { Segment, Segmenter, SpanEnd } from "@/lib/segmentation/types";

/** Displacement below this is position noise, not travel. */
const NOISE_RADIUS_M = 35;

/** Consecutive fixes within `STAY_RADIUS_M` of their time-weighted center. */
interface Cluster {
  center: Coordinate;
  fixes: RawFix[];
}

function addClusterDuration(cluster: Cluster, untilMs: number): Coordinate {
  const lastFix = cluster.fixes[cluster.fixes.length - 1];
  if (untilMs <= lastFix.t) return cluster.center;
  return interpolateCoordinate(
    cluster.center,
    lastFix,
    (untilMs - lastFix.t) / (untilMs - cluster.fixes[0].t),
  );
}

export function createSegmenter(): Segmenter {
  let index = 0;
  let tripFixes: RawFix[] = [];
  let cluster: Cluster | null = null;

  function buildTrip(fixes: RawFix[]): Segment[] {
    const hasMoved = fixes.some((fix) => computeDistanceM(fixes[0], fix) > NOISE_RADIUS_M);
    return hasMoved ? [{ kind: "trip", index, metrics: computeTripMetrics(fixes) }] : [];
  }

  function buildTripAndStay(
    center: Coordinate,
    arrivedAt: number,
    leftAt: number | null,
  ): Segment[] {
    const trip = buildTrip(tripFixes.filter((fix) => fix.t <= arrivedAt));
    return [...trip, { kind: "stay", index, lat: center.lat, lon: center.lon, arrivedAt, leftAt }];
  }

  function addFix(fix: RawFix): Segment[] {
    let segments: Segment[] = [];
    if (cluster) {
      const center = addClusterDuration(cluster, fix.t);
      cluster.center = center;
      if (computeDistanceM(center, fix) > STAY_RADIUS_M) {
        const stationaryFixes = cluster.fixes.filter(
          (member) => computeDistanceM(center, member) <= NOISE_RADIUS_M,
        );
        const arrivedAt = stationaryFixes.at(0)?.t ?? fix.t;
        const leftAt = stationaryFixes.at(-1)?.t ?? fix.t;
        if (leftAt - arrivedAt >= MIN_STAY_DURATION_MS) {
          segments = buildTripAndStay(center, arrivedAt, leftAt);
          tripFixes = tripFixes.filter((member) => member.t >= leftAt);
          index += 1;
        }
        cluster = null;
      }
    }
    cluster ??= { center: fix, fixes: [] };
    cluster.fixes.push(fix);
    tripFixes.push(fix);
    return segments;
  }

  function listProvisionalSegments({ timeMs, isClosed }: SpanEnd): Segment[] {
    if (!cluster) return [];
    const center = addClusterDuration(cluster, timeMs);
    const arrivalFix = cluster.fixes.find((fix) => computeDistanceM(center, fix) <= NOISE_RADIUS_M);
    if (!arrivalFix || timeMs - arrivalFix.t < MIN_STAY_DURATION_MS) return buildTrip(tripFixes);
    return buildTripAndStay(cluster.center, arrivalFix.t, isClosed ? timeMs : null);
  }

  return {
    addFixes(fixes, spanEnd) {
      const acceptedFixes: RawFix[] = [];
      const finalSegments: Segment[] = [];
      for (const fix of fixes) {
        if (!isAcceptableFix(fix, tripFixes.at(-1) ?? null)) continue;
        acceptedFixes.push(fix);
        finalSegments.push(...addFix(fix));
      }
      return {
        acceptedFixes,
        finalSegments,
        provisionalSegments: listProvisionalSegments(spanEnd),
      };
    },
  };
}
