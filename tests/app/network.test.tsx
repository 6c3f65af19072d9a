import { screen } from "@testing-library/react-native";

import { storeRandomNetwork } from "@/dev/simulation/random-network";
import { invalidateHistory } from "@/lib/store/history-api";
import {
  createBakeryFixture,
  doubleTapMap,
  getLabelCenter,
  listMapLabels,
  measureMap,
  panMap,
  pinchMap,
  tapLabel,
} from "@/tests/support/map-screen";
import {
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
  runDeviceEvent,
} from "@/tests/support/render-app";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

const MIDDLE = { x: 178, y: 240 };

async function openNetwork() {
  const fixture = await createBakeryFixture();
  const view = await renderApp(fixture, "/network");
  await measureMap();
  return { fixture, view };
}

function getLabelDistance() {
  const [home, bakery] = ["Home", "Bakery"].map(getLabelCenter);
  return Math.hypot(home.x - bakery.x, home.y - bakery.y);
}

test("shows the empty state before the first stop", async () => {
  await renderApp(await createRuntimeFixture(), "/network");

  expect(screen.getByText("Your network appears after your first stop.")).toBeOnTheScreen();
});

test("counts stations and connections", async () => {
  await openNetwork();

  expect(screen.getByText(/^2\sstations\s·\s1\sconnection$/)).toBeOnTheScreen();
});

test("does not reload when only the active line advances", async () => {
  const { fixture } = await openNetwork();
  const { callCount } = fixture.device.sqlDatabase.usage;

  await runDeviceEvent(() => fixture.runtime.store.dispatch(invalidateHistory("progress")));

  expect(fixture.device.sqlDatabase.usage.callCount).toBe(callCount);
});

describe("gestures", () => {
  test("a pan moves the map with the finger", async () => {
    await openNetwork();
    const { x } = getLabelCenter("Home");

    await panMap(40);

    expect(getLabelCenter("Home").x).toBeCloseTo(x + 40);
  });

  test("a pinch spreads the stations", async () => {
    await openNetwork();
    const fittedDistance = getLabelDistance();

    await pinchMap(1.5, MIDDLE);

    expect(getLabelDistance()).toBeGreaterThan(1.25 * fittedDistance);
  });

  test("the fit button restores the first view", async () => {
    await openNetwork();
    const fittedCenter = getLabelCenter("Home");
    await pinchMap(1.5, MIDDLE);

    await pressControl("Fit map to screen");
    await flushUpdates(500);

    expect(getLabelCenter("Home")).toEqual(fittedCenter);
  });

  test("a double tap reveals less visited places of a large network", async () => {
    const fixture = await createRuntimeFixture();
    const names = Array.from({ length: 100 }, (_, index) => `Stop ${index}`);
    await storeRandomNetwork(fixture.runtime.database, { seed: 1, placeCount: 100, names });
    await renderApp(fixture, "/network");
    await measureMap();
    const overviewLabels = listMapLabels();

    await doubleTapMap(MIDDLE);

    expect(listMapLabels().filter((label) => !overviewLabels.includes(label))).not.toEqual([]);
  });
});

describe("the sheet of a station", () => {
  async function typeName(name) {
    const opened = await openNetwork();
    await tapLabel("Bakery");
    await enterText("Name", name);
    return opened;
  }

  test("renames it, without surrounding spaces", async () => {
    await typeName("  Café ");

    await pressControl("Save");

    expect(listMapLabels()).toContain("Café");
  });

  test("refuses an empty name", async () => {
    await typeName(" ");

    await pressControl("Save");

    expect(screen.getByText("Enter a name for this place.")).toBeOnTheScreen();
  });

  test("keeps the typed name when saving fails", async () => {
    const warnSpy = jest.spyOn(console, "warn").mockImplementation();
    const { fixture } = await typeName("Café");
    fixture.device.hardware.isDiskFull = true;

    await pressControl("Save");

    expect(screen.getByText(/^Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Café");
    warnSpy.mockRestore();
  });

  test("asks before it discards a typed name", async () => {
    await typeName("Café");

    await pressControl("Close");
    expect(screen.getByText("Save your changes?")).toBeOnTheScreen();
    await pressControl("Discard");

    expect(listMapLabels()).toContain("Bakery");
  });

  test("opens its place", async () => {
    const { view } = await typeName("Bakery");

    await pressControl("Open place");

    expect(view.getPathname()).toBe("/place/bakery");
  });
});

test("the list reads each place's visits and connections", async () => {
  await openNetwork();

  await pressControl("All places");
  await pressControl(/^Bakery, 1\svisit, 2\strips$/);

  expect(screen.getByLabelText(/^Home, Walk, 2\strips$/)).toBeOnTheScreen();
});
