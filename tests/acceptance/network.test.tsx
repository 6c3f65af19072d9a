import { screen } from "@testing-library/react-native";

import { createBakeryFixture, listMapLabels, measureMap } from "@/tests/support/map-screen";
import { enterText, pressControl, renderApp } from "@/tests/support/render-app";
import { createRuntimeFixture, stayFor, travelTo } from "@/tests/support/runtime-fixture";

test('check 4: naming a station "Gym" relabels every visit and the network node', async () => {
  const fixture = await createRuntimeFixture();
  for (const startTime of ["2027-01-07T07:00", "2027-01-08T05:00", "2027-01-08T07:00"]) {
    await fixture.storeLine(startTime, travelTo("walk", 900), stayFor(30), travelTo("walk", 0));
  }
  await renderApp(fixture, "/network");
  await measureMap();
  expect(listMapLabels()).toEqual(["Unnamed place"]);

  await pressControl("Today", "tab");
  await pressControl(/^Unnamed place/);
  await enterText("Name", "Gym");
  await pressControl("Save");

  expect(screen.getAllByRole("button", { name: /^Gym/ })).toHaveLength(2);
  await pressControl(/^Thursday/);
  expect(screen.getAllByRole("button", { name: /^Gym/ })).toHaveLength(1);
  await pressControl("Network", "tab");
  expect(listMapLabels()).toEqual(["Gym"]);
});

test("check 12: in flight mode with the street map off, the schematic renders without a request", async () => {
  globalThis.fetch = jest.fn();
  const fixture = await createBakeryFixture();
  fixture.device.hardware.isOnline = false;

  await renderApp(fixture, "/network");
  await measureMap();

  expect(screen.getByRole("img", { name: "Schematic map of your places" })).toBeOnTheScreen();
  expect(listMapLabels().sort()).toEqual(["Bakery", "Home"]);
  expect(fixture.device.tileSource.state.requestCount).toBe(0);
  expect(fetch).not.toHaveBeenCalled();
});
