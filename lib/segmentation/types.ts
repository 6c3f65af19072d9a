import type { Coordinate, RawFix, TripMetrics } from "@/lib/domain/types";

/** Trip N leads to stay N, and stay N to trip N + 1. A span that begins in a stay has no trip 0. */
export interface StaySegment extends Coordinate {
  kind: "stay";
  index: number;
  arrivedAt: number;
  /** Null while the stay is in progress. */
  leftAt: number | null;
}

export interface TripSegment {
  kind: "trip";
  index: number;
  metrics: TripMetrics;
}

export type Segment = StaySegment | TripSegment;

/** How far a span extends, which can be later than its last fix. */
export interface SpanEnd {
  timeMs: number;
  /** True when the span ended at `timeMs`; false when it is still being recorded. */
  isClosed: boolean;
}

export interface SegmentationUpdate {
  /** Fixes accepted since the previous update. */
  acceptedFixes: RawFix[];
  /** Segments that no later fix can change. Each is reported once. */
  finalSegments: Segment[];
  /** The segments after the last final one. They replace those of the previous update. */
  provisionalSegments: Segment[];
}

/** Splits one span, an uninterrupted part of a line, into stays and trips. */
export interface Segmenter {
  /** Final segments depend only on the sequence of fixes, not on batch sizes or `spanEnd`. */
  addFixes(fixes: readonly RawFix[], spanEnd: SpanEnd): SegmentationUpdate;
}
