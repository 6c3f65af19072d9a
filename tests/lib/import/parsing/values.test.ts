import {
  parseCoordinate,
  parseE7Coordinate,
  parseLatLng,
  parseTime,
} from "@/lib/import/parsing/values";

test.each([
  ["2026-03-10T08:00:00Z", "2026-03-10T08:00:00.000Z"],
  ["2026-03-10T08:00:00", "2026-03-10T08:00:00.000Z"],
  ["2026-03-10T08:00:00.1234567Z", "2026-03-10T08:00:00.123Z"],
  ["2026-03-10T08:00:00.000+05:30", "2026-03-10T02:30:00.000Z"],
  ["2026-03-10 08:00:00 -0330", "2026-03-10T11:30:00.000Z"],
  [" 2026-03-10t08:00z\n", "2026-03-10T08:00:00.000Z"],
  ["1773129600000", "2026-03-10T08:00:00.000Z"],
  [1773129600, "2026-03-10T08:00:00.000Z"],
])("parseTime reads %j as %s", (value, expected) => {
  expect(new Date(parseTime(value)).toISOString()).toBe(expected);
});

test.each([
  undefined,
  "",
  "10/03/2026 08:00",
  "2026-02-30T08:00:00Z",
  "2026-03-10T08:61:00Z",
  "1901-12-13T20:45:52Z",
  "1970-01-01T00:00:00Z",
  "0",
  "1e300",
])("parseTime rejects %j", (value) => {
  expect(parseTime(value)).toBeNull();
});

test.each([
  ["0", "0"],
  ["100", "4"],
  ["45", "181"],
  ["", "4"],
  ["NaN", "4"],
  [null, 4],
])("parseCoordinate rejects %j, %j", (latitude, longitude) => {
  expect(parseCoordinate(latitude, longitude)).toBeNull();
});

test("parseE7Coordinate reads a negative value that was written as unsigned", () => {
  expect(parseE7Coordinate(2 ** 32 - 125_000_000, 45_000_000)).toEqual({ lat: -12.5, lon: 4.5 });
});

test.each([
  "12.5°, -4.25°",
  "geo:12.5,-4.25",
  "geo:12.5,-4.25,30",
  "12.5,-4.25",
  { latLng: "12.5°, -4.25°" },
])("parseLatLng reads %j", (value) => {
  expect(parseLatLng(value)).toEqual({ lat: 12.5, lon: -4.25 });
});
