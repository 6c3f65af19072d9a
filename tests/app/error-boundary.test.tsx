import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/tests/support/render-app";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

test("Retry recovers from a render error", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const fixture = await createRuntimeFixture();
  const failingSelector = jest.spyOn(fixture.runtime, "selectFormatter").mockImplementation(() => {
    throw new Error("render failed");
  });
  await renderApp(fixture);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  failingSelector.mockRestore();
  await pressControl("Retry");

  expect(screen.getByRole("button", { name: "Start line" })).toBeOnTheScreen();
});
