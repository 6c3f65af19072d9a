import { dequal } from "dequal";

import { insertFixes } from "@/lib/database/fix-repository";
import { generateId } from "@/lib/domain/ids";
import type { RawFix } from "@/lib/domain/types";
import type { PlaceLink } from "@/lib/recording/place-snapping";
import {
  saveSegments,
  type SpanContext,
  wouldDiscardEdits,
} from "@/lib/recording/segment-persistence";
import {
  advanceSegmenter,
  INITIAL_SEGMENTER_STATE,
  pinProvisionalSegments,
  type SegmenterState,
} from "@/lib/segmentation/segmenter";
import type { Segment, SegmentationUpdate, SpanEnd } from "@/lib/segmentation/types";
import type { SqlDatabase } from "@/lib/services/sql-database";

/**
 * Segments one span and stores the result. Changes stay buffered until their transaction has
 * committed, so a failed write is repeated in full by the next one.
 */
export interface SpanWriter {
  addFixes(fixes: readonly RawFix[], spanEnd: SpanEnd): void;
  hasChanges(): boolean;
  /** Returns a function to call once `transaction` has committed. */
  writeChanges(transaction: SqlDatabase): Promise<() => void>;
  /** Returns the id for the first fix of the following span. */
  getNextFixId(): number;
  countSegments(): number;
}

/** The segmentation of a span, with the fixes and final segments since the last commit. */
interface Revision extends SegmentationUpdate {
  state: SegmenterState;
  spanEnd: SpanEnd;
  inputFixes: RawFix[];
}

const INITIAL_REVISION: Revision = {
  state: INITIAL_SEGMENTER_STATE,
  spanEnd: { timeMs: 0, isClosed: false },
  inputFixes: [],
  acceptedFixes: [],
  finalSegments: [],
  provisionalSegments: [],
};

function advanceRevision(revision: Revision, fixes: readonly RawFix[], spanEnd: SpanEnd): Revision {
  const { state, update } = advanceSegmenter(revision.state, fixes, spanEnd);
  return {
    state,
    spanEnd,
    inputFixes: revision.inputFixes.concat(fixes),
    acceptedFixes: revision.acceptedFixes.concat(update.acceptedFixes),
    finalSegments: revision.finalSegments.concat(update.finalSegments),
    provisionalSegments: update.provisionalSegments,
  };
}

/** Segments the fixes of `buffered` again, this time keeping the provisional segments of `stored`. */
function replayWithPinnedSegments(stored: Revision, buffered: Revision): Revision {
  const pinned = { ...stored, ...pinProvisionalSegments(stored.state, stored.spanEnd) };
  return advanceRevision(pinned, buffered.inputFixes, buffered.spanEnd);
}

function listSegments({ finalSegments, provisionalSegments }: Revision): Segment[] {
  return [...finalSegments, ...provisionalSegments];
}

export function createSpanWriter(lineId: string, firstFixId: number): SpanWriter {
  const spanId = generateId();
  let stored = INITIAL_REVISION;
  let buffered = INITIAL_REVISION;
  let storedFixCount = 0;
  let storedFinalSegmentCount = 0;
  let placeLinks = new Map<number, PlaceLink>();

  return {
    addFixes(fixes, spanEnd) {
      buffered = advanceRevision(buffered, fixes, spanEnd);
    },

    hasChanges: () =>
      buffered.acceptedFixes.length > 0 ||
      buffered.finalSegments.length > 0 ||
      buffered.spanEnd.isClosed !== stored.spanEnd.isClosed ||
      !dequal(buffered.provisionalSegments, stored.provisionalSegments),

    async writeChanges(transaction) {
      const context: SpanContext = {
        transaction,
        lineId,
        spanId,
        isClosed: buffered.spanEnd.isClosed,
        storedSegments: stored.provisionalSegments,
        placeLinks: new Map(placeLinks),
      };
      if (await wouldDiscardEdits(context, listSegments(buffered)))
        buffered = replayWithPinnedSegments(stored, buffered);
      await insertFixes(transaction, lineId, firstFixId + storedFixCount, buffered.acceptedFixes);
      await saveSegments(context, listSegments(buffered));

      return () => {
        storedFixCount += buffered.acceptedFixes.length;
        storedFinalSegmentCount += buffered.finalSegments.length;
        placeLinks = context.placeLinks;
        stored = { ...buffered, inputFixes: [], acceptedFixes: [], finalSegments: [] };
        buffered = stored;
      };
    },

    getNextFixId: () => firstFixId + storedFixCount + buffered.acceptedFixes.length,
    countSegments: () => storedFinalSegmentCount + listSegments(buffered).length,
  };
}
