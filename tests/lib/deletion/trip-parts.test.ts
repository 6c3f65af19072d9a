import { splitTripMetrics } from "@/lib/deletion/trip-parts";

const TRIP = {
  startAt: 0,
  endAt: 1000,
  startLat: 10,
  startLon: 11,
  endLat: 20,
  endLon: 21,
  distanceM: 5000,
  movingS: 1,
};

test("a part without fixes takes no coordinate from the other part", () => {
  expect(splitTripMetrics(TRIP, [], 400)).toMatchObject([
    { startLat: 10, startLon: 11, endLat: 10, endLon: 11 },
    { startLat: 20, startLon: 21, endLat: 20, endLon: 21 },
  ]);
});

test("a prorated part is cut at its own nearest fix", () => {
  const fixes = [
    { t: 300, lat: 13, lon: 14 },
    { t: 400, lat: 17, lon: 18 },
  ];

  expect(splitTripMetrics(TRIP, fixes, 400)).toMatchObject([
    { endLat: 13, endLon: 14, distanceM: 2000 },
    { startLat: 17, startLon: 18, distanceM: 3000 },
  ]);
});
