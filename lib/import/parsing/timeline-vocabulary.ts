import { type Mode, MODES, type PlaceCategory } from "@/lib/domain/types";
import { parseText } from "@/lib/import/parsing/values";

const ACTIVITY_TYPES_BY_MODE: Record<Mode, readonly string[]> = {
  walk: [
    "WALKING",
    "ON_FOOT",
    "HIKING",
    "WALKING_NORDIC",
    "SNOWSHOEING",
    "IN_WHEELCHAIR",
    "CATCHING_POKEMON",
  ],
  run: ["RUNNING"],
  bike: ["CYCLING", "ON_BICYCLE"],
  vehicle: [
    "IN_PASSENGER_VEHICLE",
    "IN_VEHICLE",
    "IN_CAR",
    "IN_TAXI",
    "IN_BUS",
    "MOTORCYCLING",
    "IN_ROAD_VEHICLE",
    "IN_FOUR_WHEELER_VEHICLE",
    "IN_TWO_WHEELER_VEHICLE",
  ],
  train: [
    "IN_TRAIN",
    "IN_SUBWAY",
    "IN_TRAM",
    "IN_RAIL_VEHICLE",
    "IN_FUNICULAR",
    "IN_CABLECAR",
    "IN_GONDOLA_LIFT",
  ],
  plane: ["FLYING", "IN_FLIGHT"],
};

/** The iPhone export writes `in bus` for `IN_BUS`. */
function normalizeTerm(value: unknown): string {
  return (parseText(value) ?? "").toUpperCase().replaceAll(" ", "_");
}

/** Returns null for a type that no mode matches. */
export function parseActivityType(value: unknown): Mode | null {
  const activityType = normalizeTerm(value);
  return MODES.find((mode) => ACTIVITY_TYPES_BY_MODE[mode].includes(activityType)) ?? null;
}

export function parseSemanticType(value: unknown): PlaceCategory {
  const semanticType = normalizeTerm(value).replace(/^(TYPE_)?(INFERRED_)?/, "");
  if (semanticType === "HOME") return "home";
  return semanticType === "WORK" ? "work" : "other";
}
