import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { flushUpdates, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture, ORIGIN } from "@/tests/support/runtime-fixture";

test("a cold start from the shortcut opens on the recording panel", async () => {
  const fixture = await createRuntimeFixture({
    prepareDevice: ({ systemSurfaces }) => systemSurfaces.tapSurface("shortcut"),
  });

  await renderApp(fixture);
  await flushUpdates();

  expect(screen.getByRole("button", { name: "End line" })).toBeOnTheScreen();
});

test("the widget leaves a pushed screen for the recording panel", async () => {
  const fixture = await createRuntimeFixture();
  const place = await fixture.storePlace(ORIGIN);
  await renderApp(fixture, "/settings");
  await runDeviceEvent(() => router.push(`/place/${place.id}`));

  await runDeviceEvent(() => fixture.device.systemSurfaces.tapSurface("widget"));

  expect(screen.getByRole("button", { name: "End line" })).toBeOnTheScreen();
});

test("the tile shows the permission explanation on Today", async () => {
  const fixture = await createRuntimeFixture();
  fixture.device.locationProvider.state.permission = "blocked";
  await renderApp(fixture, "/settings");

  await runDeviceEvent(() => fixture.device.systemSurfaces.tapSurface("tile"));

  expect(screen).toHavePathname("/");
  expect(screen.getByText("Allow location in settings")).toBeOnTheScreen();
});

test("a public link only opens Today", async () => {
  const fixture = await createRuntimeFixture();

  await renderApp(fixture, "/?command=start&token=guess");

  expect(screen.getByRole("button", { name: "Start line" })).toBeOnTheScreen();
  expect(await fixture.countRows("lines")).toBe(0);
});
