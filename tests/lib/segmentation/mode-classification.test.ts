import { MODES } from "@/lib/domain/types";
import { guessModeFromAverageSpeed } from "@/lib/segmentation/mode-classification";
import { computeTripMetrics } from "@/lib/segmentation/trip-metrics";
import {
  createFix,
  createItineraryFixes,
  createTrack,
  removeFixes,
} from "@/tests/lib/segmentation/support/segmentation-fixture";
import { offsetFromOrigin, travelTo } from "@/tests/support/runtime-fixture";

const SPEED_TABLE = [
  [2.19, "walk"],
  [2.21, "run"],
  [3.99, "run"],
  [4.01, "bike"],
  [7.99, "bike"],
  [8.01, "vehicle"],
  [32.9, "vehicle"],
  [45.1, "plane"],
];
const STREET_BLOCK = [
  [45, 12],
  [30, 0],
];
const STATION_RUN = [
  [20, 10],
  [20, 22],
  [120, 35],
  [20, 22],
  [20, 10],
  [45, 0],
];

const repeatPhases = (phases, count) => Array(count).fill(phases).flat();
const guessTrackMode = (...phases) => computeTripMetrics(createTrack(...phases)).modeGuess;

describe("guess", () => {
  test.each(SPEED_TABLE)("a constant %d m/s is %s", (speedMps, expected) => {
    expect(guessTrackMode([300, speedMps])).toBe(expected);
  });

  test.each([...SPEED_TABLE, [44.9, "vehicle"]])(
    "an average of %d m/s is %s",
    (speedMps, expected) => {
      expect(guessModeFromAverageSpeed(speedMps)).toBe(expected);
    },
  );

  test.each(MODES)("a noisy, winding %s leg has its own mode", (mode) => {
    const fixes = createItineraryFixes([{ mode, to: offsetFromOrigin(12_000) }]);

    expect(computeTripMetrics(fixes).modeGuess).toBe(mode);
  });

  test("a noisy walk logged every second is a walk", () => {
    const fixes = createItineraryFixes([travelTo("walk", 1000)], { movingIntervalS: 1 });

    expect(computeTripMetrics(fixes).modeGuess).toBe("walk");
  });

  test("a long walk to the platform does not decide the mode", () => {
    expect(guessTrackMode([900, 1.4], [300, 37])).toBe("train");
  });

  test("a ride that regains line speed after each station is a train", () => {
    expect(guessTrackMode(...repeatPhases(STATION_RUN, 4))).toBe("train");
  });

  test("a motorway drive on cruise control is a vehicle", () => {
    expect(guessTrackMode(...STREET_BLOCK, [3600, 36], ...STREET_BLOCK)).toBe("vehicle");
  });

  test("a motorway drive with two toll booths is a vehicle", () => {
    const streets = repeatPhases(STREET_BLOCK, 2);

    expect(
      guessTrackMode(
        ...streets,
        ...repeatPhases(
          [
            [600, 36],
            [30, 0],
          ],
          3,
        ),
        ...streets,
      ),
    ).toBe("vehicle");
  });
});

describe("hint", () => {
  test.each([
    ["a bike guess with bursts of 12 m/s", createTrack([600, 6], [60, 12]), "vehicle"],
    ["a bike ride", createTrack([600, 6], [60, 8.2]), null],
    ["a plane guess at 70 m/s", createTrack([600, 70]), "train"],
    ["a flight", createTrack([600, 220]), null],
    [
      "a ride with half its distance in a gap",
      removeFixes(createTrack([1200, 12]), 300, 900),
      "train",
    ],
    ["a drive with a quarter in a tunnel", removeFixes(createTrack([1200, 12]), 300, 600), null],
    ["a short drive with one gap", removeFixes(createTrack([200, 10]), 50, 150), null],
    ["a sparse track", [0, 1, 2, 3].map((index) => createFix(index * 300, index * 4000)), null],
  ])("%s", (_, fixes, expected) => {
    expect(computeTripMetrics(fixes).modeHint).toBe(expected);
  });
});
