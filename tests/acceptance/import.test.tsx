import { screen } from "@testing-library/react-native";

import { formatGpxDocument } from "@/dev/simulation/import-samples";
import { offerFile } from "@/tests/support/data-fixture";
import { generateTrack, getMarchTime } from "@/tests/support/import-fixture";
import { pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture, travelTo } from "@/tests/support/runtime-fixture";

const WALK_GPX = formatGpxDocument([generateTrack(getMarchTime("09:00"), [travelTo("walk", 840)])]);

async function importThroughScreen(fixture, text) {
  if (text) offerFile(fixture, text);
  await renderApp(fixture, "/data");
  await pressControl(/^Import, GPX/);
}

test("check 9: a valid GPX file shows the count added, and its line appears on its date", async () => {
  await importThroughScreen(await createRuntimeFixture(), WALK_GPX);

  expect(screen.getByText("1 record added")).toBeOnTheScreen();

  await pressControl(/^Show this day, Tuesday,? 10 March 2026/);

  expect(screen.getByRole("button", { name: /^Walk, 8\d0\sm/ })).toBeOnTheScreen();
});

test("check 9: a corrupted file shows an error and adds no records", async () => {
  const fixture = await createRuntimeFixture();

  await importThroughScreen(fixture, WALK_GPX.replace("</trkseg>", "</trks"));

  expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  expect(screen.getByText(/^Part of the file is damaged/)).toBeOnTheScreen();
  expect(await fixture.countRows("lines")).toBe(0);
});

test("the summary of a repeated import says why its records were skipped", async () => {
  await importThroughScreen(await createRuntimeFixture(), WALK_GPX);
  await pressControl("Done");

  await pressControl(/^Import, GPX/);

  expect(screen.getByText("Nothing new to add")).toBeOnTheScreen();
  expect(screen.getByText("1 record skipped")).toBeOnTheScreen();
  expect(screen.getByText("You already have a line at that time")).toBeOnTheScreen();
});

test("Cancel closes the progress sheet and adds nothing", async () => {
  const fixture = await createRuntimeFixture();
  const { runTransaction } = fixture.runtime.database;
  let resumeImport;
  jest
    .spyOn(fixture.runtime.database, "runTransaction")
    .mockImplementationOnce((work) =>
      new Promise((resolve) => (resumeImport = resolve)).then(() => runTransaction(work)),
    );
  await importThroughScreen(fixture, WALK_GPX);
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();

  await pressControl("Cancel");
  await runDeviceEvent(resumeImport);

  expect(screen.queryByRole("progressbar")).toBeNull();
  expect(await fixture.countRows("lines")).toBe(0);
});

test("a full disk is reported as such, and not as a fault of the file", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  const fixture = await createRuntimeFixture();
  fixture.device.hardware.isDiskFull = true;

  await importThroughScreen(fixture, WALK_GPX);

  expect(screen.getByText(/free space/)).toBeOnTheScreen();
  warn.mockRestore();
});

test("closing the picker without a file opens no sheet", async () => {
  await importThroughScreen(await createRuntimeFixture(), null);

  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});
