import { generateFixes } from "@/dev/simulation/itinerary";
import { applyOffset } from "@/lib/geo/distance";
import { createSegmenter } from "@/lib/segmentation/segmenter";
import { SECOND_MS } from "@/lib/time/durations";
import { offsetFromOrigin, ORIGIN } from "@/tests/support/runtime-fixture";

/** A phone's fix at `timeS`, `eastM` from the origin. */
export function createFix(timeS, eastM, fields = {}) {
  return {
    t: timeS * SECOND_MS,
    ...offsetFromOrigin(eastM),
    accuracyM: 10,
    speedMps: 0,
    altitudeM: null,
    ...fields,
  };
}

/** Noiseless fixes every 5 s along a line from time 0. Each phase is `[durationS, speedMps]`. */
export function createTrack(...phases) {
  const fixes = [createFix(0, 0)];
  let eastM = 0;
  for (const [durationS, speedMps] of phases) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 5) {
      eastM += 5 * speedMps;
      fixes.push(createFix(5 * fixes.length, eastM, { speedMps: Math.abs(speedMps) }));
    }
  }
  return fixes;
}

export function createItineraryFixes(legs, { origin = ORIGIN, ...options } = {}) {
  return generateFixes({ origin, legs }, { startMs: 0, ...options });
}

const isBetween = ({ t }, afterS, beforeS) => t > afterS * SECOND_MS && t < beforeS * SECOND_MS;

export function removeFixes(fixes, afterS, beforeS) {
  return fixes.filter((fix) => !isBetween(fix, afterS, beforeS));
}

export function displaceFixes(fixes, afterS, beforeS, northM) {
  return fixes.map((fix) =>
    isBetween(fix, afterS, beforeS) ? { ...fix, ...applyOffset(fix, { eastM: 0, northM }) } : fix,
  );
}

/** Returns `fixes` as most GPX files hold them. */
export function removeAccuracyAndSpeed(fixes) {
  return fixes.map((fix) => ({ ...fix, accuracyM: null, speedMps: null }));
}

/** Segments `fixes` in one batch, as a span that by default closes at its last fix. */
export function segmentFixes(fixes, spanEnd = { timeMs: fixes.at(-1).t, isClosed: true }) {
  const { acceptedFixes, finalSegments, provisionalSegments } = createSegmenter().addFixes(
    fixes,
    spanEnd,
  );
  const segments = [...finalSegments, ...provisionalSegments];
  return {
    acceptedFixes,
    segments,
    stays: segments.filter(({ kind }) => kind === "stay"),
    trips: segments.filter(({ kind }) => kind === "trip").map(({ metrics }) => metrics),
  };
}

export function listSegmentKinds(fixes, spanEnd?) {
  return segmentFixes(fixes, spanEnd).segments.map(({ kind }) => kind);
}
