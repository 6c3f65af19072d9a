import type { TimeRange } from "@/lib/domain/types";

/** Time ranges that do not overlap each other. Ranges that only touch do not overlap. */
export interface RangeSet {
  overlapsRange(range: TimeRange): boolean;
  addRange(range: TimeRange): void;
}

export function createRangeSet(sortedRanges: readonly TimeRange[] = []): RangeSet {
  const ranges = [...sortedRanges];

  function countRangesStartingBefore(timeMs: number): number {
    let lowIndex = 0;
    let highIndex = ranges.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (ranges[middleIndex].startMs < timeMs) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  return {
    overlapsRange({ startMs, endMs }) {
      const rangeCount = countRangesStartingBefore(endMs);
      return rangeCount > 0 && ranges[rangeCount - 1].endMs > startMs;
    },
    addRange(range) {
      ranges.splice(countRangesStartingBefore(range.endMs), 0, range);
    },
  };
}
