import type { Size } from "@/lib/geo/route-geometry";

const MAX_TICK_INTERVAL_COUNT = 3;
const TICK_STEP_MULTIPLES = [1, 2, 4, 5];
const BAR_WIDTH_PER_SLOT = 0.62;
const MAX_BAR_WIDTH = 32;
/** Keeps a walk visible beside a flight. */
const MIN_SEGMENT_HEIGHT = 2;
const SEGMENT_GAP = 1;

interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Returns round values from 0 to at least `maxValue`, no closer together than `minStep`. */
export function computeAxisTicks(maxValue: number, minStep: number): number[] {
  const exactStep = Math.max(minStep, maxValue / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step =
    magnitude * (TICK_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= exactStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/**
 * Returns the rectangles of one stacked bar, bottom first. Each of `fractions` is a share of the
 * plot's height, and `slotIndex` counts from the left.
 */
export function layOutBar(
  fractions: readonly number[],
  slotIndex: number,
  slotCount: number,
  plot: Size,
): Rectangle[] {
  const slotWidth = plot.width / slotCount;
  const width = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_PER_SLOT);
  const x = (slotIndex + 0.5) * slotWidth - width / 2;
  let y = plot.height;
  return fractions.map((fraction, index) => {
    const gap = index === 0 ? 0 : SEGMENT_GAP;
    const height = Math.max(MIN_SEGMENT_HEIGHT, fraction * plot.height - gap);
    y -= gap + height;
    return { x, y, width, height };
  });
}
