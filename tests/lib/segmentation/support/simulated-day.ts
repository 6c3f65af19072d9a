import { generateFixes } from "@/dev/simulation/itinerary";
import { createRandomSource } from "@/dev/simulation/random";
import { applyOffset } from "@/lib/geo/distance";
import { advanceSampling, createSamplingState } from "@/lib/recording/sampling-policy";
import { MINUTE_MS, SECOND_MS } from "@/lib/time/durations";

const ORIGIN = { lat: 45.75, lon: 4.85 };
const TRIP_COUNT = 5;
const TRIP_DISTANCES_M = {
  walk: [250, 1500],
  run: [1000, 4000],
  bike: [1000, 6000],
  vehicle: [2000, 15_000],
};
const NOISE_CORRELATION_MS = 30 * SECOND_MS;
const MOVING_NOISE_M = 4;
const INDOOR_NOISE_M = 12;
const MEAN_SPIKE_INTERVAL_MS = 30 * MINUTE_MS;
const MEAN_DRIFT_INTERVAL_MS = 60 * MINUTE_MS;

const RECEIVERS = {
  phone: { intervalS: 5, isPhone: true, isSilentIndoors: false },
  silentPhone: { intervalS: 5, isPhone: true, isSilentIndoors: true },
  denseLogger: { intervalS: 1, isPhone: false, isSilentIndoors: false },
  sparseLogger: { intervalS: 60, isPhone: false, isSilentIndoors: false },
};

function createOffset(distanceM, bearing) {
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
}

/** Each trip has a turn with a halt of up to 3 minutes, and ends in a stay of 7 to 90 minutes. */
function generateTruth(random, intervalS) {
  const truth = { fixes: [], stays: [], trips: [] };
  let position = ORIGIN;
  let timeMs = 0;

  function addLeg(leg, isIndoors) {
    const options = {
      startMs: timeMs,
      seed: timeMs,
      movingIntervalS: intervalS,
      stationaryIntervalS: intervalS,
    };
    const fixes = generateFixes({ origin: position, legs: [leg] }, options);
    for (const fix of fixes.slice(timeMs === 0 ? 0 : 1)) truth.fixes.push({ ...fix, isIndoors });
    position = leg.to ?? position;
    timeMs = fixes.at(-1).t;
  }

  function addMove(mode, offset) {
    addLeg({ mode, to: applyOffset(position, offset), isStraight: true }, false);
  }

  for (let index = 0; index < TRIP_COUNT; index += 1) {
    const mode = Object.keys(TRIP_DISTANCES_M)[Math.floor(random(0, 4))];
    const distanceM = random(...TRIP_DISTANCES_M[mode]);
    const bearing = random(0, 2 * Math.PI);
    const startAt = timeMs;
    addMove(mode, createOffset(distanceM / 2, bearing));
    addLeg({ stayMinutes: random(0, 3) }, false);
    addMove(mode, createOffset(distanceM / 2, bearing + random(-1.5, 1.5)));
    const arrivedAt = timeMs;
    addLeg({ stayMinutes: 7 + 83 * random() ** 2 }, true);
    truth.trips.push({ startAt, endAt: arrivedAt, mode, distanceM });
    truth.stays.push({ arrivedAt, leftAt: timeMs, ...position });
  }
  return truth;
}

/** Position error is a random walk that is drawn back to the true position. */
function addNoise(fixes, random, intervalMs) {
  const correlation = Math.exp(-intervalMs / NOISE_CORRELATION_MS);
  let error = { eastM: 0, northM: 0 };
  return fixes.map((fix) => {
    const maxChangeM =
      (fix.isIndoors ? INDOOR_NOISE_M : MOVING_NOISE_M) * Math.sqrt(3 * (1 - correlation ** 2));
    error = {
      eastM: error.eastM * correlation + random(-maxChangeM, maxChangeM),
      northM: error.northM * correlation + random(-maxChangeM, maxChangeM),
    };
    return {
      ...fix,
      ...applyOffset(fix, error),
      speedMps: Math.max(0, fix.speedMps + random(-0.6, 0.6)),
    };
  });
}

function addDrift(fixes, random, intervalMs) {
  let drift = { endMs: 0, offset: null };
  return fixes.map((fix) => {
    if (!fix.isIndoors) return fix;
    if (random() < intervalMs / MEAN_DRIFT_INTERVAL_MS) {
      const offset = createOffset(random(100, 250), random(0, 2 * Math.PI));
      drift = { endMs: fix.t + random(1, 5) * MINUTE_MS, offset };
    }
    return fix.t < drift.endMs ? { ...fix, ...applyOffset(fix, drift.offset) } : fix;
  });
}

function addSpikes(fixes, random, intervalMs) {
  return fixes.map((fix) => {
    if (random() >= intervalMs / MEAN_SPIKE_INTERVAL_MS) return fix;
    const offset = createOffset(random(300, 6000), random(0, 2 * Math.PI));
    return { ...fix, ...applyOffset(fix, offset), speedMps: 0 };
  });
}

function applySampling(fixes) {
  let sampling = createSamplingState(0);
  return fixes.filter((fix) => {
    sampling = advanceSampling(sampling, fix);
    return sampling.lastSampledFix === fix;
  });
}

/** Returns a day's true stays and trips, and the fixes that the receiver passes to the segmenter. */
export function simulateDay(seed, receiverName) {
  const { intervalS, isPhone, isSilentIndoors } = RECEIVERS[receiverName];
  const random = createRandomSource(seed);
  const { fixes, stays, trips } = generateTruth(random, intervalS);
  const receivedFixes = [addNoise, addDrift, addSpikes]
    .reduce((current, addFault) => addFault(current, random, intervalS * SECOND_MS), fixes)
    .filter(({ isIndoors }) => !(isIndoors && isSilentIndoors));
  return {
    stays,
    trips,
    endMs: fixes.at(-1).t,
    fixes: isPhone
      ? applySampling(receivedFixes)
      : receivedFixes.map((fix) => ({ ...fix, accuracyM: null, speedMps: null })),
  };
}
