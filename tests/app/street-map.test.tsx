import { screen } from "@testing-library/react-native";

import { invalidateHistory } from "@/lib/store/history-api";
import {
  createBakeryFixture,
  listMapLabels,
  measureMap,
  panMap,
  STREET_MAP_ON,
} from "@/tests/support/map-screen";
import { pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { stayFor, travelTo } from "@/tests/support/runtime-fixture";

const CONSENT_TITLE = "Turn on the street map?";
const OFFLINE_NOTICE = "Map unavailable offline";

const countTiles = () => screen.queryAllByTestId("map-tile").length;
const getSettings = ({ runtime }) => runtime.store.getState().settings;

async function selectStreetMap({ settings, isOnline = true } = {}) {
  const fixture = await createBakeryFixture({ settings });
  fixture.device.hardware.isOnline = isOnline;
  await renderApp(fixture, "/network");
  await measureMap();
  await pressControl("Street map", "radio");
  return fixture;
}

describe("consent", () => {
  test("no tile is requested while the dialog is open", async () => {
    const { device } = await selectStreetMap();

    expect(screen.getByText(CONSENT_TITLE)).toBeOnTheScreen();
    expect(device.tileSource.state.requestCount).toBe(0);
  });

  test("declining leaves the street map off", async () => {
    const fixture = await selectStreetMap();

    await pressControl("Not now");

    expect(screen.getByRole("radio", { name: "Schematic" })).toBeChecked();
    expect(getSettings(fixture)).toMatchObject({ streetMapOn: false, streetMapConsented: false });
  });

  test("accepting shows the stations on tiles, with attribution", async () => {
    await selectStreetMap();

    await pressControl("Turn on");

    expect(countTiles()).toBeGreaterThan(0);
    expect(listMapLabels().sort()).toEqual(["Bakery", "Home"]);
    expect(screen.getByRole("link", { name: "© OpenStreetMap contributors" })).toBeOnTheScreen();
  });

  test("the setting alone, without consent, requests no tile", async () => {
    const { device } = await selectStreetMap({ settings: { streetMapOn: true } });

    expect(device.tileSource.state.requestCount).toBe(0);
  });

  test("Settings asks on the first switch-on only", async () => {
    const fixture = await createBakeryFixture();
    await renderApp(fixture, "/settings");
    await pressControl(/^Street map/, "switch");
    await pressControl("Turn on");
    await pressControl(/^Street map/, "switch");
    expect(getSettings(fixture).streetMapOn).toBe(false);

    await pressControl(/^Street map/, "switch");

    expect(screen.queryByText(CONSENT_TITLE)).toBeNull();
    expect(getSettings(fixture)).toMatchObject(STREET_MAP_ON);
  });

  test("switching off in Settings returns the network to the schematic", async () => {
    await selectStreetMap({ settings: STREET_MAP_ON });

    await pressControl("Settings", "tab");
    await pressControl(/^Street map/, "switch");
    await pressControl("Network", "tab");

    expect(screen.getByRole("img", { name: "Schematic map of your places" })).toBeOnTheScreen();
  });
});

test("no tile is requested while another tab covers the map", async () => {
  const fixture = await selectStreetMap({ settings: STREET_MAP_ON });
  await pressControl("Today", "tab");
  const { requestCount } = fixture.device.tileSource.state;

  await fixture.storeLine("2027-01-07T07:00", travelTo("bike", 0, 5000), stayFor(20));
  await runDeviceEvent(() => fixture.runtime.store.dispatch(invalidateHistory()));

  expect(fixture.device.tileSource.state.requestCount).toBe(requestCount);
});

describe("offline", () => {
  test("the stations show without tiles, with a notice", async () => {
    await selectStreetMap({ settings: STREET_MAP_ON, isOnline: false });

    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(countTiles()).toBe(0);
    expect(listMapLabels()).toHaveLength(2);
  });

  test("the next pan retries the tiles", async () => {
    const { device } = await selectStreetMap({ settings: STREET_MAP_ON, isOnline: false });
    device.hardware.isOnline = true;

    await panMap(10);

    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull();
    expect(countTiles()).toBeGreaterThan(0);
  });
});

describe("trip detail", () => {
  async function openTrip(settings, preparationSql) {
    const fixture = await createBakeryFixture({ settings });
    if (preparationSql) await fixture.queryRows(preparationSql);
    const [{ id }] = await fixture.queryRows("SELECT id FROM trips");
    await renderApp(fixture, `/trip/${id}`);
  }

  test("shows the route on tiles when the street map is on", async () => {
    await openTrip(STREET_MAP_ON);
    await measureMap();

    expect(countTiles()).toBeGreaterThan(0);
  });

  test.each([
    ["the street map is off", {}, null],
    ["the trip is hidden", STREET_MAP_ON, "UPDATE trips SET hidden = 1"],
    ["the trip touches a hidden stay", STREET_MAP_ON, "UPDATE stays SET hidden = 1"],
  ])("shows the plain drawing when %s", async (_, settings, preparationSql) => {
    await openTrip(settings, preparationSql);

    expect(screen.getByRole("img", { name: /^Route drawing/ })).toBeOnTheScreen();
  });
});
