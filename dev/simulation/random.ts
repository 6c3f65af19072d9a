import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

const RESOLUTION = 2 ** 30;

/** Returns a number in [min, max). */
export type RandomSource = (min?: number, max?: number) => number;

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighboring seeds are correlated.
  generator.unsafeJump?.();
  return (min = 0, max = 1) =>
    min + ((max - min) * unsafeUniformIntDistribution(0, RESOLUTION - 1, generator)) / RESOLUTION;
}
