import { dequal } from "dequal";

import { insertFixes } from "@/lib/database/fix-repository";
import { generateId } from "@/lib/domain/ids";
import type { RawFix } from "@/lib/domain/types";
import { retractSegment, saveSegments } from "@/lib/recording/segment-persistence";
import { createSegmenter } from "@/lib/segmentation/segmenter";
import type { Segment, SpanEnd } from "@/lib/segmentation/types";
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

export function createSpanWriter(lineId: string, firstFixId: number): SpanWriter {
  const spanId = generateId();
  const segmenter = createSegmenter();
  let isClosed = false;
  let bufferedFixes: RawFix[] = [];
  let bufferedFinalSegments: Segment[] = [];
  let provisionalSegments: Segment[] = [];
  let finalSegmentCount = 0;
  let stored = {
    nextFixId: firstFixId,
    isClosed,
    provisionalSegments,
    stayPlaceIds: new Map<number, string>(),
  };

  return {
    addFixes(fixes, spanEnd) {
      const update = segmenter.addFixes(fixes, spanEnd);
      isClosed = spanEnd.isClosed;
      bufferedFixes = bufferedFixes.concat(update.acceptedFixes);
      bufferedFinalSegments = bufferedFinalSegments.concat(update.finalSegments);
      provisionalSegments = update.provisionalSegments;
      finalSegmentCount += update.finalSegments.length;
    },

    hasChanges: () =>
      bufferedFixes.length > 0 ||
      bufferedFinalSegments.length > 0 ||
      isClosed !== stored.isClosed ||
      !dequal(provisionalSegments, stored.provisionalSegments),

    async writeChanges(transaction) {
      const stayPlaceIds = new Map(stored.stayPlaceIds);
      const context = { transaction, lineId, spanId, isClosed, stayPlaceIds };
      const segments = [...bufferedFinalSegments, ...provisionalSegments];
      for (const previous of stored.provisionalSegments) {
        const isRetained = segments.some(
          ({ kind, index }) => kind === previous.kind && index === previous.index,
        );
        if (!isRetained) await retractSegment(context, previous);
      }
      await insertFixes(transaction, lineId, stored.nextFixId, bufferedFixes);
      await saveSegments(context, segments);

      return () => {
        stored = {
          nextFixId: stored.nextFixId + bufferedFixes.length,
          isClosed,
          provisionalSegments,
          stayPlaceIds,
        };
        bufferedFixes = [];
        bufferedFinalSegments = [];
      };
    },

    getNextFixId: () => stored.nextFixId + bufferedFixes.length,
    countSegments: () => finalSegmentCount + provisionalSegments.length,
  };
}
