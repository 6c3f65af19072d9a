import type { TripGroup } from "@/lib/database/network-repository";
import { upsertRow } from "@/lib/database/statements";
import { saveDetectedTrip } from "@/lib/database/trip-repository";
import type { Line, Mode, Place, PlaceCategory } from "@/lib/domain/types";
import { applyOffset, computeDistanceM } from "@/lib/geo/distance";
import { buildNetworkGraph } from "@/lib/network-graph/network-graph";
import type { NetworkGraph } from "@/lib/network-graph/types";
import type { SqlDatabase } from "@/lib/services/sql-database";
import { HOUR_MS, SECOND_MS } from "@/lib/time/durations";

import { createRandomSource, type RandomSource } from "@/dev/simulation/random";

const FIRST_CITY_CENTER = { lat: 45.75, lon: 4.85 };
const CITY_RADIUS_M = 9000;
const CITY_DISTANCE_M = 300_000;
const LEADING_CATEGORIES: PlaceCategory[] = ["home", "work"];
const DEFAULT_NAMES =
  "Home,Office,Gym,Market,Library,School,Bakery,River park,Cinema,Dentist,Pool,Noodle bar,Museum,Old town,Pharmacy,Stadium,Mum’s,Garden centre,Post office,Harbour,Theatre,Clinic,Zoo,Bookshop,Campus,Lake,Café Nord,Town hall,Vet".split(
    ",",
  );

interface RandomNetworkOptions {
  seed: number;
  placeCount: number;
  /** No trip connects two cities. */
  cityCount?: number;
  /** Places beyond the last name are unnamed. */
  names?: readonly string[];
}

interface Connection {
  origin: Place;
  destination: Place;
  mode: Mode;
  tripCount: number;
}

interface RandomNetwork {
  places: Place[];
  connections: Connection[];
}

function chooseMode(distanceM: number, random: RandomSource): Mode {
  const isCommonChoice = random() < 0.65;
  if (distanceM < 2000) return isCommonChoice ? "walk" : "run";
  if (distanceM < 5000) return isCommonChoice ? "bike" : "vehicle";
  return isCommonChoice ? "vehicle" : "train";
}

/** Connects each place to a popular one, and some also to the nearest earlier one. */
function connectCity(places: readonly Place[], random: RandomSource): Connection[] {
  return places.slice(1).flatMap((destination, index) => {
    const origins = new Set([places[Math.floor(random() ** 4 * (index + 1))]]);
    if (random() < 0.6) {
      const distancesM = places
        .slice(0, index + 1)
        .map((place) => computeDistanceM(place, destination));
      origins.add(places[distancesM.indexOf(Math.min(...distancesM))]);
    }
    return [...origins].map((origin) => ({
      origin,
      destination,
      mode: chooseMode(computeDistanceM(origin, destination), random),
      tripCount: Math.ceil(random(10, 50) / (index + 1)),
    }));
  });
}

function generateNetwork(options: RandomNetworkOptions): RandomNetwork {
  const { seed, placeCount, cityCount = 1, names = DEFAULT_NAMES } = options;
  const random = createRandomSource(seed);
  const firstCityAngle = random(0, 2 * Math.PI);
  const places = Array.from({ length: placeCount }, (_, index): Place => {
    const cityAngle = firstCityAngle + (2 * Math.PI * (index % cityCount)) / cityCount;
    const angle = random(0, 2 * Math.PI);
    const distanceM = random(0.15, 1) ** 2 * CITY_RADIUS_M;
    return {
      id: `place-${index}`,
      name: names.at(index) ?? null,
      category: LEADING_CATEGORIES.at(index) ?? "other",
      ...applyOffset(FIRST_CITY_CENTER, {
        eastM: Math.cos(cityAngle) * CITY_DISTANCE_M + Math.cos(angle) * distanceM,
        northM: Math.sin(cityAngle) * CITY_DISTANCE_M + Math.sin(angle) * distanceM,
      }),
      radiusM: 100,
      createdAt: index,
    };
  });
  const cities = Array.from({ length: cityCount }, (_, cityIndex) =>
    places.filter((_, index) => index % cityCount === cityIndex),
  );
  return { places, connections: cities.flatMap((city) => connectCity(city, random)) };
}

/** Returns the graph of a seeded random network without a database. */
export function generateRandomGraph(options: RandomNetworkOptions): NetworkGraph {
  const { places, connections } = generateNetwork(options);
  const tripGroups = connections.map(({ origin, destination, mode, tripCount }): TripGroup => ({
    originPlaceId: origin.id,
    destinationPlaceId: destination.id,
    mode,
    tripCount,
  }));
  return buildNetworkGraph(
    places.map((place) => ({ ...place, visitCount: 1 })),
    tripGroups,
  );
}

/** Stores the network of `generateRandomGraph` as one line without fixes, with one stay per place. */
export async function storeRandomNetwork(
  database: SqlDatabase,
  options: RandomNetworkOptions,
): Promise<void> {
  const { places, connections } = generateNetwork(options);
  const trips = connections.flatMap((connection) =>
    Array<Connection>(connection.tripCount).fill(connection),
  );
  const lineId = "random-network";
  const endedAt = (places.length + trips.length) * HOUR_MS;
  const line: Line = {
    id: lineId,
    startedAt: 0,
    endedAt,
    state: "ended",
    endReason: null,
    distanceM: 0,
  };
  await upsertRow(database, "lines", line);
  for (const [index, place] of places.entries()) {
    const { id, lat, lon } = place;
    const times = { arrivedAt: index * HOUR_MS, leftAt: (index + 1) * HOUR_MS };
    await upsertRow(database, "places", place);
    await upsertRow(database, "stays", { id, lineId, placeId: id, lat, lon, ...times });
  }
  for (const [index, { origin, destination, mode }] of trips.entries()) {
    const startAt = (places.length + index) * HOUR_MS;
    await saveDetectedTrip(database, {
      id: `trip-${index}`,
      lineId,
      fromStayId: null,
      toStayId: null,
      startPlaceId: origin.id,
      endPlaceId: destination.id,
      startAt,
      endAt: startAt + HOUR_MS,
      startLat: origin.lat,
      startLon: origin.lon,
      endLat: destination.lat,
      endLon: destination.lon,
      distanceM: computeDistanceM(origin, destination),
      movingS: HOUR_MS / SECOND_MS,
      maxSpeedMps: 0,
      modeGuess: mode,
      modeHint: null,
    });
  }
}
