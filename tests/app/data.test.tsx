import { screen } from "@testing-library/react-native";

import {
  createErrandFixture,
  ERRAND_LEGS,
  getLastSharedFile,
  offerFile,
  writeBackupText,
} from "@/tests/support/data-fixture";
import { enterText, pressControl, renderApp, runDeviceEvent } from "@/tests/support/render-app";
import { createRuntimeFixture } from "@/tests/support/runtime-fixture";

jest.mock("@/lib/logging/log-error");

const getButton = (name) => screen.getByRole("button", { name });

let errandBackupText;

beforeAll(async () => {
  const settings = { streetMapOn: true, streetMapConsented: true };
  errandBackupText = await writeBackupText(await createErrandFixture({ settings }));
});

async function openDataScreen(fixturePromise = createErrandFixture()) {
  const fixture = await fixturePromise;
  await renderApp(fixture, "/data");
  return fixture;
}

test("shows the numbers of lines and places, and the size", async () => {
  await openDataScreen();

  expect(screen.getByLabelText("Lines, 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("Places, 2")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^On this phone, 0\.\d MB$/)).toBeOnTheScreen();
});

describe("Export", () => {
  test("says so when the dates hold nothing", async () => {
    await openDataScreen();
    await pressControl(/^Export,/);

    await pressControl("Today", "radio");

    expect(screen.getByText("Nothing to export on these dates.")).toBeOnTheScreen();
    expect(getButton("Create file")).toBeDisabled();
  });

  test("All time starts on the day of the first line", async () => {
    const fixture = await openDataScreen();
    await pressControl(/^Export,/);

    await pressControl("All time", "radio");
    await pressControl("Create file");

    expect(getLastSharedFile(fixture).name).toBe("metromio-2027-01-05-to-2027-01-08.gpx");
  });

  test("offers the file again after the share sheet has closed", async () => {
    const { device } = await openDataScreen();
    await pressControl(/^Export,/);
    await pressControl("Create file");

    await pressControl("Share again");

    expect(device.fileService.state.sharedFiles).toHaveLength(2);
  });

  test("Cancel during the export returns to the options and shares nothing", async () => {
    const { device, runtime } = await openDataScreen();
    await pressControl(/^Export,/);
    let releaseDatabase;
    void runtime.database.runExclusively(
      () => new Promise((resolve) => (releaseDatabase = resolve)),
    );
    await pressControl("Create file");
    expect(screen.getByRole("progressbar", { name: "Exporting" })).toBeOnTheScreen();

    await pressControl("Cancel");
    await runDeviceEvent(releaseDatabase);

    expect(getButton("Create file")).toBeEnabled();
    expect(device.fileService.state.sharedFiles).toEqual([]);
  });

  test("explains a full disk, and Retry then succeeds", async () => {
    const { device } = await openDataScreen();
    await pressControl(/^Export,/);
    device.hardware.isDiskFull = true;
    await pressControl("Create file");
    expect(screen.getByText("Couldn’t write the file")).toBeOnTheScreen();

    device.hardware.isDiskFull = false;
    await pressControl("Retry");

    expect(screen.getByText("Your file is ready")).toBeOnTheScreen();
  });
});

test("Save a backup shares a file and then shows its date", async () => {
  const fixture = await openDataScreen();

  await pressControl(/^Save a backup,/);
  await pressControl("Create backup");
  await pressControl("Done");

  expect(getLastSharedFile(fixture).name).toBe("metromio-backup-2027-01-08.jsonl");
  expect(screen.getByText(/^Last made .*2027$/)).toBeOnTheScreen();
});

describe("Restore", () => {
  async function chooseBackup(text) {
    const fixture = await openDataScreen(createRuntimeFixture());
    offerFile(fixture, text);
    await pressControl(/^Restore a backup,/);
    return fixture;
  }

  test("says what the backup holds before it changes anything", async () => {
    const fixture = await chooseBackup(errandBackupText);

    expect(screen.getByLabelText("Trips, 3")).toBeOnTheScreen();
    expect(screen.getByText(/^The street map stays off/)).toBeOnTheScreen();
    expect(await fixture.countRows("trips")).toBe(0);
  });

  test("shows the restored history after Replace", async () => {
    await chooseBackup(errandBackupText);

    await pressControl("Replace");

    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
    expect(screen.getByLabelText("Places, 2")).toBeOnTheScreen();
  });

  test("confirms in the language of the backup", async () => {
    await chooseBackup(errandBackupText.replace('"language":"en"', '"language":"es"'));

    await pressControl("Replace");

    expect(screen.getByText("Copia restaurada")).toBeOnTheScreen();
  });

  test.each(["Cancel", "Replace"])("deletes the picked copy after %s", async (buttonName) => {
    const { device } = await chooseBackup(errandBackupText);

    await pressControl(buttonName);

    expect(device.fileService.state.temporaryFileNames.size).toBe(0);
  });

  test("refuses a newer backup and names the cause", async () => {
    await chooseBackup(errandBackupText.replace('"version":1', '"version":2'));

    expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
    expect(screen.getByText(/^A newer version of Metromio/)).toBeOnTheScreen();
  });
});

describe("Delete", () => {
  test("stays disabled until the word is typed", async () => {
    await openDataScreen();
    await pressControl("Delete all data");

    await enterText("Type DELETE to confirm", "DELET");

    expect(getButton("Delete")).toBeDisabled();
  });

  test("all data leaves no lines", async () => {
    await openDataScreen();
    await pressControl("Delete all data");

    await enterText("Type DELETE to confirm", "DELETE");
    await pressControl("Delete");

    expect(screen.getByText("All data was deleted")).toBeOnTheScreen();
    expect(screen.getByLabelText("Lines, 0")).toBeOnTheScreen();
  });

  test("asks to end an active line first", async () => {
    const { runtime } = await openDataScreen();
    await runDeviceEvent(runtime.recorder.startLine);
    await pressControl("Delete all data");
    await enterText("Type DELETE to confirm", "DELETE");
    expect(getButton("Delete")).toBeDisabled();

    await pressControl("End line");

    expect(getButton("Delete")).toBeEnabled();
  });

  test("a range shows its counts and removes only those days", async () => {
    const fixture = await createErrandFixture();
    await fixture.storeLine("2027-01-08T06:00", ...ERRAND_LEGS);
    await openDataScreen(fixture);
    await pressControl("Delete a date range");
    await pressControl("Continue");
    expect(screen.getByLabelText("Trips, 3")).toBeOnTheScreen();

    await enterText("Type DELETE to confirm", "DELETE");
    await pressControl("Delete");

    expect(await fixture.countRows("lines")).toBe(1);
  });

  test("a range without lines cannot be continued", async () => {
    await openDataScreen();

    await pressControl("Delete a date range");

    expect(screen.getByText("Nothing to delete on these dates.")).toBeOnTheScreen();
    expect(getButton("Continue")).toBeDisabled();
  });
});
