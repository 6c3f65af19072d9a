import { segmentFixes } from "@/tests/lib/segmentation/support/segmentation-fixture";
import { simulateDay } from "@/tests/lib/segmentation/support/simulated-day";

/** Each day has five stays. */
const SEEDS = Array.from({ length: 20 }, (_, index) => 1000 + index);

function countMissedAndSpuriousStays(seed, receiverName) {
  const day = simulateDay(seed, receiverName);
  const { stays } = segmentFixes(day.fixes, { timeMs: day.endMs, isClosed: true });
  const matchedStays = day.stays.filter((expected) =>
    stays.some((stay) => stay.arrivedAt < expected.leftAt && stay.leftAt > expected.arrivedAt),
  );
  return day.stays.length + stays.length - 2 * matchedStays.length;
}

test.each([
  ["phone", 3],
  ["silentPhone", 3],
  ["denseLogger", 3],
  ["sparseLogger", 6],
])(
  "%s: at most %i of 100 simulated stays are missed or spurious",
  (receiverName, maxErrorCount) => {
    const errorCount = SEEDS.reduce(
      (sum, seed) => sum + countMissedAndSpuriousStays(seed, receiverName),
      0,
    );

    expect(errorCount).toBeLessThanOrEqual(maxErrorCount);
  },
);
