import type { RawFix } from "@/lib/domain/types";
import { createDetectorState, type DetectorState } from "@/lib/segmentation/detector-state";
import {
  filterFixes,
  type FilterResult,
  type FilterState,
  flushFilter,
  INITIAL_FILTER_STATE,
} from "@/lib/segmentation/fix-filter";
import {
  advanceDetector,
  listOpenSegments,
  pinOpenSegments,
} from "@/lib/segmentation/stay-detector";
import { MIN_STAY_DURATION_MS } from "@/lib/segmentation/thresholds";
import type { Segment, SegmentationUpdate, Segmenter, SpanEnd } from "@/lib/segmentation/types";

/** Immutable, and of a size that does not depend on the length of the span. */
export interface SegmenterState {
  filter: FilterState;
  /** Null until a fix is accepted. */
  detector: DetectorState | null;
  /** Timestamp of the last fix that an update reported as accepted. */
  reportedUntilMs: number;
}

export const INITIAL_SEGMENTER_STATE: SegmenterState = {
  filter: INITIAL_FILTER_STATE,
  detector: null,
  reportedUntilMs: -Infinity,
};

interface Transition {
  state: SegmenterState;
  acceptedFixes: RawFix[];
  /** The segments that ended on the way to `state`. */
  segments: Segment[];
}

function detectSegments(state: SegmenterState, filterResult: FilterResult): Transition {
  const { state: filter, acceptedFixes } = filterResult;
  if (acceptedFixes.length === 0)
    return { state: { ...state, filter }, acceptedFixes, segments: [] };
  const { state: detector, segments } = state.detector
    ? advanceDetector(state.detector, acceptedFixes)
    : advanceDetector(createDetectorState(acceptedFixes[0], 0), acceptedFixes.slice(1));
  return { state: { ...state, filter, detector }, acceptedFixes, segments };
}

/** Decides the held fixes once the span has ended, or once a stay at their position is due. */
function flushOverdueFixes(state: SegmenterState, { timeMs, isClosed }: SpanEnd): Transition {
  const { filter } = state;
  const isOverdue =
    isClosed || filter.heldFixes.some(({ t }) => timeMs - t >= MIN_STAY_DURATION_MS);
  return isOverdue
    ? detectSegments(state, flushFilter(filter))
    : { state, acceptedFixes: [], segments: [] };
}

/** The pure form of `Segmenter.addFixes`. */
export function advanceSegmenter(
  previousState: SegmenterState,
  fixes: readonly RawFix[],
  spanEnd: SpanEnd,
): { state: SegmenterState; update: SegmentationUpdate } {
  const final = detectSegments(previousState, filterFixes(previousState.filter, fixes));
  // `provisional.state` is discarded, so that `spanEnd` never influences a final segment.
  const provisional = flushOverdueFixes(final.state, spanEnd);
  const { detector } = provisional.state;
  const openSegments = detector ? listOpenSegments(detector, spanEnd) : [];
  const acceptedFixes = final.acceptedFixes
    .concat(provisional.acceptedFixes)
    .filter(({ t }) => t > previousState.reportedUntilMs);
  const reportedUntilMs = acceptedFixes.at(-1)?.t ?? previousState.reportedUntilMs;
  return {
    state: { ...final.state, reportedUntilMs },
    update: {
      acceptedFixes,
      finalSegments: final.segments,
      provisionalSegments: [...provisional.segments, ...openSegments],
    },
  };
}

/** Returns a state from which no later fix retracts the segments that are provisional at `spanEnd`. */
export function pinProvisionalSegments(
  previousState: SegmenterState,
  spanEnd: SpanEnd,
): { state: SegmenterState; finalSegments: Segment[] } {
  const { state, segments } = flushOverdueFixes(previousState, spanEnd);
  if (state.detector === null) return { state, finalSegments: segments };
  const pinned = pinOpenSegments(state.detector, spanEnd.timeMs);
  return {
    state: { ...state, detector: pinned.state },
    finalSegments: [...segments, ...pinned.segments],
  };
}

export function createSegmenter(): Segmenter {
  let state = INITIAL_SEGMENTER_STATE;
  return {
    addFixes(fixes, spanEnd) {
      const result = advanceSegmenter(state, fixes, spanEnd);
      state = result.state;
      return result.update;
    },
  };
}
