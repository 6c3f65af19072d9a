import type { Mode } from "@/lib/domain/types";

import type { Itinerary, Leg } from "@/dev/simulation/itinerary";
import { SAMPLE_PLACES } from "@/dev/simulation/sample-places";

type PlaceName = keyof typeof SAMPLE_PLACES;
type Step = [mode: Mode, destination: PlaceName, stayMinutes?: number];

function defineItinerary(origin: PlaceName, ...steps: Step[]): Itinerary {
  return {
    origin: SAMPLE_PLACES[origin],
    legs: steps.flatMap(([mode, destination, stayMinutes = 0]): Leg[] => [
      { mode, to: SAMPLE_PLACES[destination] },
      { stayMinutes },
    ]),
  };
}

export const SAMPLE_ITINERARIES = {
  errands: defineItinerary(
    "home",
    ["walk", "bakery", 12],
    ["bike", "library", 25],
    ["vehicle", "market", 20],
    ["vehicle", "home"],
  ),
  commute: defineItinerary(
    "home",
    ["train", "studio", 230],
    ["walk", "noodleBar", 45],
    ["walk", "studio", 240],
    ["train", "home"],
  ),
  workAndGym: defineItinerary(
    "home",
    ["train", "studio", 215],
    ["walk", "cafe", 40],
    ["walk", "studio", 250],
    ["walk", "gym", 70],
    ["bike", "home"],
  ),
  clientVisit: defineItinerary(
    "home",
    ["vehicle", "printShop", 150],
    ["vehicle", "studio", 260],
    ["walk", "gym", 65],
    ["vehicle", "market", 25],
    ["vehicle", "home"],
  ),
  morningRun: defineItinerary(
    "home",
    ["run", "riverPark", 18],
    ["run", "bakery", 9],
    ["walk", "home"],
  ),
  halfDay: defineItinerary(
    "home",
    ["train", "studio", 170],
    ["walk", "cafe", 35],
    ["bike", "home"],
  ),
  outboundFlight: defineItinerary(
    "home",
    ["train", "airport", 85],
    ["plane", "coastAirport", 25],
    ["vehicle", "hotel", 45],
  ),
  returnFlight: defineItinerary(
    "hotel",
    ["vehicle", "coastAirport", 70],
    ["plane", "airport", 20],
    ["train", "home"],
  ),
};

export type ItineraryName = keyof typeof SAMPLE_ITINERARIES;
export const ITINERARY_NAMES = Object.keys(SAMPLE_ITINERARIES) as ItineraryName[];
