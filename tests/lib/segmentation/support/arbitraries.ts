import fc from "fast-check";

import { applyOffset } from "@/lib/geo/distance";
import { SECOND_MS } from "@/lib/time/durations";
import { ORIGIN, START_MS } from "@/tests/support/runtime-fixture";

/** Fixes at one interval and speed. `errorM` displaces them all, as drift or a spike does. */
const phaseArbitrary = fc.record({
  fixCount: fc.constantFrom(1, 2, 4, 12),
  intervalS: fc.constantFrom(5, 30, 60, 400, 0, -5),
  speedMps: fc.constantFrom(0, 0, 0.4, 1.4, 12, 320),
  bearing: fc.integer({ min: 0, max: 6 }),
  errorM: fc.constantFrom(0, 0, 0, 40, 180, 3000),
  accuracyM: fc.constantFrom(8, 8, 45, 200, null),
  hasSpeed: fc.boolean(),
});

function expandPhases(phases) {
  let position = ORIGIN;
  let t = START_MS;
  return phases.flatMap(({ fixCount, intervalS, speedMps, bearing, errorM, accuracyM, hasSpeed }) =>
    Array.from({ length: fixCount }, () => {
      const stepM = speedMps * intervalS;
      position = applyOffset(position, {
        eastM: stepM * Math.cos(bearing),
        northM: (stepM * Math.sin(bearing)) / 10,
      });
      t += intervalS * SECOND_MS;
      const coordinate = applyOffset(position, { eastM: 0, northM: errorM });
      return { t, ...coordinate, accuracyM, speedMps: hasSpeed ? speedMps : null, altitudeM: null };
    }),
  );
}

/** Any mix of rest, travel, gaps, drift, spikes, and repeated or out-of-order timestamps. */
export const fixesArbitrary = fc
  .array(phaseArbitrary, { minLength: 1, maxLength: 20, size: "max" })
  .map(expandPhases);
