import type { RawFix } from "@/lib/domain/types";
import { SECOND_MS } from "@/lib/time/durations";

import type { FakeDevice } from "@/dev/fakes/fake-device";
import { generateFixes } from "@/dev/simulation/itinerary";
import { type ItineraryName, SAMPLE_ITINERARIES } from "@/dev/simulation/sample-itineraries";

export interface RouteSimulator {
  state: {
    /** A sample itinerary, or the fixes of a trace file. It applies from the next Start. */
    route: ItineraryName | RawFix[];
    /** Simulated seconds per real second while a route plays. 0 stops the clock altogether. */
    speed: number;
  };
  /** Advances the clock, and delivers the route's fixes of that time as one batch. */
  advanceTime(durationMs: number): Promise<void>;
  /** Advances by `realDurationMs` at the selected speed. */
  playFrame(realDurationMs: number): Promise<void>;
}

/** Moves the fake phone along a route, from the moment that the app requests location updates. */
export function createRouteSimulator(
  { clock, locationProvider }: FakeDevice,
  state: RouteSimulator["state"],
): RouteSimulator {
  let remainingFixes: RawFix[] | null = null;

  function scheduleRoute(): RawFix[] {
    const { route } = state;
    const startMs = clock.getNowMs() + SECOND_MS;
    if (typeof route === "string") return generateFixes(SAMPLE_ITINERARIES[route], { startMs });
    return route.map((fix) => ({ ...fix, t: fix.t - route[0].t + startMs }));
  }

  async function advanceTime(durationMs: number): Promise<void> {
    remainingFixes = locationProvider.state.request && (remainingFixes ?? scheduleRoute());
    const endMs = clock.getNowMs() + durationMs;
    const dueFixes = remainingFixes?.filter((fix) => fix.t <= endMs) ?? [];
    remainingFixes = remainingFixes?.filter((fix) => fix.t > endMs) ?? null;
    clock.setNowMs(endMs);
    if (dueFixes.length > 0) await locationProvider.emitFixes(dueFixes);
    clock.advanceTime(0);
  }

  return {
    state,
    advanceTime,
    playFrame: (realDurationMs) =>
      advanceTime(
        realDurationMs * (remainingFixes?.length ? state.speed : Math.min(1, state.speed)),
      ),
  };
}
