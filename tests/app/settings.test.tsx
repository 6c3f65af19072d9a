import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/tests/support/render-app";
import { createRuntimeFixture, travelTo } from "@/tests/support/runtime-fixture";

async function renderSettings() {
  const fixture = await createRuntimeFixture();
  await fixture.storeLine("2027-01-08T07:00", travelTo("bike", 3219));
  await renderApp(fixture, "/settings");
  return fixture;
}

test.each([
  { option: "mi", expectedRowName: /^Bike, 2\.0\smi/ },
  { option: /^12\sh/, expectedRowName: /^Line started, 7:00\sam/ },
])("the option $option applies to the timeline at once", async ({ option, expectedRowName }) => {
  await renderSettings();

  await pressControl(option, "radio");
  await pressControl("Today", "tab");

  expect(screen.getByRole("button", { name: expectedRowName })).toBeOnTheScreen();
});

test("the dark theme applies at once", async () => {
  await renderSettings();

  await pressControl(/^Theme/);
  await pressControl("Dark", "radio");

  expect(screen.getByText("Units")).toHaveStyle({ color: "#F1F6F3" });
});

test("switching to Urdu leaves the line recording, now right to left", async () => {
  await renderSettings();
  await pressControl("Today", "tab");
  await pressControl("Start line");
  await pressControl("Settings", "tab");

  await pressControl(/^Language/);
  await pressControl("اردو", "radio");
  await pressControl("آج", "tab");

  expect(screen.getByText("ریکارڈنگ جاری")).toHaveStyle({ writingDirection: "rtl" });
});

test("without a Home, the auto-stop setting says how to make one", async () => {
  await renderSettings();

  expect(screen.getByRole("switch", { name: /mark it as Home/ })).toBeOnTheScreen();
});

test("About shows the version", async () => {
  await renderSettings();

  await pressControl(/^Metromio/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
