import { screen } from "@testing-library/react-native";

import { enterText, pressControl, renderApp } from "@/tests/support/render-app";
import { createReportFixture } from "@/tests/support/report-fixture";
import { travelTo } from "@/tests/support/runtime-fixture";

test("check 5: a trip guessed as bike appears in the mileage log once it is changed to vehicle", async () => {
  const fixture = await createReportFixture();
  await fixture.storeLine("2027-01-08T08:00", travelTo("bike", -3000));
  await renderApp(fixture, "/mileage");
  expect(screen.getByText("No drives in this period.")).toBeOnTheScreen();

  await pressControl("Back");
  await pressControl(/^Bike,/);
  await pressControl("Vehicle", "radio");
  await pressControl("Back");
  await pressControl("Stats", "tab");
  await pressControl(/^Mileage log/);

  expect(screen.getByRole("button", { name: /Home. → Line end, Fri 8 Jan/ })).toBeOnTheScreen();
});

test("check 6: 12.5 km of business at 0.30 per km is 3.75, in its row and in the total", async () => {
  const fixture = await createReportFixture();
  await fixture.insertTrip("2027-01-05T08:40", { distanceM: 12_500 });
  await renderApp(fixture, "/mileage");

  await enterText("Rate", "0.30");
  await pressControl("Business", "radio");

  expect(screen.getByRole("button", { name: /12\.50\skm, 3\.75$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText("Business · 12.50 km, 3.75")).toBeOnTheScreen();
});

test("check 7: a week with lines on two days shows 2 days and the sum of the visible trips", async () => {
  const fixture = await createReportFixture();
  await fixture.insertTrip("2027-01-05T08:00", { distanceM: 12_500 });
  await fixture.insertTrip("2027-01-05T18:00", { distanceM: 40_000, hidden: true });
  await fixture.insertTrip("2027-01-07T08:00", { distanceM: 1800, modeGuess: "walk" });
  await renderApp(fixture);

  await pressControl("Stats", "tab");

  expect(screen.getByRole("radio", { name: "Week" })).toBeChecked();
  expect(screen.getByLabelText("Days with a line, 2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance, 14.3 km")).toBeOnTheScreen();
});
