import type { Coordinate, Place, PlaceCategory } from "@/lib/domain/types";
import { applyOffset } from "@/lib/geo/distance";

const CITY_CENTER: Coordinate = { lat: 45.75, lon: 4.85 };

function definePlace(
  id: string,
  name: string | null,
  eastKm: number,
  northKm: number,
  category: PlaceCategory = "other",
): Place {
  const coordinate = applyOffset(CITY_CENTER, { eastM: eastKm * 1000, northM: northKm * 1000 });
  return { id, name, category, ...coordinate, radiusM: 100, createdAt: 0 };
}

export const SAMPLE_PLACES = {
  home: definePlace("home", "Home", 0, 0, "home"),
  studio: definePlace("studio", "Studio", 4.2, 11, "work"),
  noodleBar: definePlace("noodle-bar", "Noodle bar", 3.6, 11.1),
  cafe: definePlace("cafe", null, 3.7, 11.6),
  gym: definePlace("gym", "Gym", 4.9, 10.4),
  library: definePlace("library", "Library", -1.6, 3.4),
  market: definePlace("market", "Market", 3.9, 0.2),
  printShop: definePlace("print-shop", "Print shop", 8.6, -7.4),
  riverPark: definePlace("river-park", "River park", -2.1, -1.9),
  bakery: definePlace("bakery", "Bakery", -0.7, 0.1),
  airport: definePlace("airport", "Airport", 17, 19),
  coastAirport: definePlace("coast-airport", "Coast airport", 190, -228),
  hotel: definePlace("hotel", "Harbour hotel", 194, -225),
};
