import fc from "fast-check";

import { createSegmenter } from "@/lib/segmentation/segmenter";
import { fixesArbitrary } from "@/tests/lib/segmentation/support/arbitraries";
import { createFix, segmentFixes } from "@/tests/lib/segmentation/support/segmentation-fixture";
import { simulateDay } from "@/tests/lib/segmentation/support/simulated-day";
import { offsetFromOrigin } from "@/tests/support/runtime-fixture";

fc.configureGlobal({ seed: 1, numRuns: 200 });

const createClosedEnd = (fixes) => ({
  timeMs: Math.max(...fixes.map(({ t }) => t)),
  isClosed: true,
});

function getTimeRange(segment) {
  return segment.kind === "stay"
    ? [segment.arrivedAt, segment.leftAt]
    : [segment.metrics.startAt, segment.metrics.endAt];
}

/** Each batch is delivered just before the next one begins, so the segmenter also sees the silences. */
function segmentInBatches(fixes, batchSize) {
  const segmenter = createSegmenter();
  const segments = [];
  for (let index = 0; index < fixes.length; index += batchSize) {
    const { timeMs } = createClosedEnd(fixes.slice(0, index + batchSize + 1));
    const update = segmenter.addFixes(fixes.slice(index, index + batchSize), {
      timeMs,
      isClosed: false,
    });
    segments.push(...update.finalSegments);
  }
  return [...segments, ...segmenter.addFixes([], createClosedEnd(fixes)).provisionalSegments];
}

test("the batch size never changes the segments", () => {
  fc.assert(
    fc.property(fixesArbitrary, fc.integer({ min: 1, max: 9 }), (fixes, batchSize) => {
      expect(segmentInBatches(fixes, batchSize)).toEqual(
        segmentFixes(fixes, createClosedEnd(fixes)).segments,
      );
    }),
  );
});

test("each segment begins when one of the other kind ends", () => {
  fc.assert(
    fc.property(fixesArbitrary, (fixes) => {
      const { segments } = segmentFixes(fixes, createClosedEnd(fixes));

      segments.slice(1).forEach((segment, index) => {
        expect(segment.kind).not.toBe(segments[index].kind);
        expect(getTimeRange(segment)[0]).toBe(getTimeRange(segments[index])[1]);
      });
    }),
  );
});

test("every stay lasts at least 5 minutes", () => {
  fc.assert(
    fc.property(fixesArbitrary, (fixes) => {
      for (const { arrivedAt, leftAt } of segmentFixes(fixes, createClosedEnd(fixes)).stays)
        expect(leftAt - arrivedAt).toBeGreaterThanOrEqual(300_000);
    }),
  );
});

test("every trip has a duration and a distance", () => {
  fc.assert(
    fc.property(fixesArbitrary, (fixes) => {
      for (const { startAt, endAt, distanceM } of segmentFixes(fixes, createClosedEnd(fixes))
        .trips) {
        expect(endAt).toBeGreaterThan(startAt);
        expect(distanceM).toBeGreaterThan(0);
      }
    }),
  );
});

test("standing still adds no distance", () => {
  const errorArbitrary = fc.integer({ min: -21, max: 21 });
  const sampleArbitrary = fc.record({
    intervalS: fc.constantFrom(1, 5, 60, 900),
    eastM: errorArbitrary,
    northM: errorArbitrary,
    speedMps: fc.constantFrom(0, 0.3, null),
  });

  fc.assert(
    fc.property(
      fc.array(sampleArbitrary, { minLength: 1, maxLength: 200, size: "max" }),
      (samples) => {
        let timeS = 0;
        const fixes = samples.map(({ intervalS, eastM, northM, speedMps }) => {
          timeS += intervalS;
          return createFix(timeS, 0, { ...offsetFromOrigin(eastM, northM), speedMps });
        });

        expect(segmentFixes(fixes).trips).toEqual([]);
      },
    ),
  );
});

test("segmenting a recording's accepted fixes again gives the same result", () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom("phone", "silentPhone"), (seed, receiverName) => {
      const { fixes, endMs } = simulateDay(seed, receiverName);
      const spanEnd = { timeMs: endMs, isClosed: true };
      const recorded = segmentFixes(fixes, spanEnd);

      expect(segmentFixes(recorded.acceptedFixes, spanEnd)).toEqual(recorded);
    }),
    { numRuns: 20 },
  );
});
