import { ERRAND_LEGS, getLastSharedFile } from "@/tests/support/data-fixture";
import { pressControl, renderApp } from "@/tests/support/render-app";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

test("check 8: a GeoJSON export of the day excludes the hidden trip", async () => {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine("2027-01-08T06:00", ...ERRAND_LEGS);
  await renderApp(fixture);

  await pressControl(/^Bike,/);
  await pressControl("Hide this trip");
  await pressControl("Back");
  await pressControl("Settings", "tab");
  await pressControl("Your data");
  await pressControl(/^Export,/);
  await pressControl("GeoJSON", "radio");
  await pressControl("Today", "radio");
  await pressControl("Create file");

  const { name, text } = getLastSharedFile(fixture);
  const routes = JSON.parse(text).features.filter(({ geometry }) => geometry.type === "LineString");
  expect(name).toBe("metromio-2027-01-08.geojson");
  expect(routes.map(({ properties }) => properties.mode)).toEqual(["walk", "vehicle"]);
});
