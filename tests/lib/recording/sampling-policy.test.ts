import { generateFixes } from "@/dev/simulation/itinerary";
import { MINUTE_MS } from "@/lib/time/durations";
import { createRecordingFixture, flushPromises } from "@/tests/support/recording-fixture";
import { ORIGIN, START_MS, stayFor, travelTo } from "@/tests/support/runtime-fixture";

const getRequestedRate = ({ device }) => device.locationProvider.state.request.samplingRate;

describe("the location request", () => {
  test.each([
    { stillMinutes: 1.5, expectedRate: "moving" },
    { stillMinutes: 2.5, expectedRate: "stationary" },
  ])(
    "is $expectedRate after $stillMinutes still minutes in the background",
    async ({ stillMinutes, expectedRate }) => {
      const fixture = await createRecordingFixture();
      fixture.device.appLifecycle.setState("background");

      await fixture.playLegs(travelTo("walk", 300), stayFor(stillMinutes));

      expect(getRequestedRate(fixture)).toBe(expectedRate);
    },
  );

  test("returns to moving on the first fix that shows movement", async () => {
    const fixture = await createRecordingFixture();
    await fixture.playLegs(stayFor(30));

    await fixture.playFixes(fixture.planFixes(travelTo("walk", 80)).slice(-1));

    expect(getRequestedRate(fixture)).toBe("moving");
  });

  test("slows indoors, where every fix is inaccurate", async () => {
    const fixture = await createRecordingFixture();

    await fixture.playFixes(
      fixture.planFixes(stayFor(3)).map((fix) => ({ ...fix, accuracyM: 65 })),
    );

    expect(getRequestedRate(fixture)).toBe("stationary");
  });

  test("is lowered, not stopped, by Pause", async () => {
    const fixture = await createRecordingFixture();

    await fixture.recorder.pauseLine();

    expect(getRequestedRate(fixture)).toBe("paused");
  });
});

describe("fixes delivered every second", () => {
  async function measureStoredIntervalS(leg) {
    const { playFixes, queryRows } = await createRecordingFixture();
    await playFixes(
      generateFixes(
        { origin: ORIGIN, legs: [leg] },
        { startMs: START_MS, movingIntervalS: 1, stationaryIntervalS: 1 },
      ),
    );
    const [{ intervalS }] = await queryRows(
      "SELECT (max(t) - min(t)) / 1000.0 / (count(*) - 1) AS intervalS FROM fixes",
    );
    return intervalS;
  }

  test("are stored every 5 s while moving", async () => {
    expect(await measureStoredIntervalS(travelTo("vehicle", 2000))).toBeCloseTo(5, 0);
  });

  test("are stored every 60 s while still", async () => {
    expect(await measureStoredIntervalS(stayFor(10))).toBeCloseTo(60, 0);
  });
});

describe("the signal", () => {
  const getSignal = (fixture) => fixture.getRecordingState().activeLine.signal;

  test("is waiting before the first fix", async () => {
    expect(getSignal(await createRecordingFixture())).toBe("waiting");
  });

  test.each([
    { accuracyM: 50, expectedSignal: "good" },
    { accuracyM: 51, expectedSignal: "weak" },
  ])("is $expectedSignal at an accuracy of $accuracyM m", async ({ accuracyM, expectedSignal }) => {
    const fixture = await createRecordingFixture();

    await fixture.playFixes([{ ...fixture.planFixes()[0], accuracyM }]);

    expect(getSignal(fixture)).toBe(expectedSignal);
  });

  test("is weak after three minutes without a fix", async () => {
    const fixture = await createRecordingFixture();
    await fixture.playLegs(travelTo("walk", 50));

    fixture.device.clock.advanceTime(3 * MINUTE_MS);
    await flushPromises();

    expect(getSignal(fixture)).toBe("weak");
  });
});
