import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createExpoFileService } from "@/lib/device/expo-file-service";

/** File contents by path. */
const mockFiles = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
      this.name = this.uri.split("/").at(-1);
    }
    listPaths() {
      return [...mockFiles.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listPaths().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error("path does not exist");
      for (const path of this.listPaths()) mockFiles.delete(path);
    }
  }

  class File extends Entry {
    get size() {
      return mockFiles.get(this.uri).length;
    }
    create() {
      mockFiles.set(this.uri, []);
    }
    open() {
      const bytes = mockFiles.get(this.uri);
      const close = jest.fn(() => {
        if (close.mock.calls.length > 1) throw new Error("file handle is closed");
      });
      return {
        close,
        readBytes: (byteCount) => bytes.slice(0, byteCount),
        writeBytes: (chunk) => bytes.push(...chunk),
      };
    }
  }

  class Directory extends Entry {
    list() {
      return this.listPaths().map((path) => {
        const [name, ...rest] = path.slice(this.uri.length + 1).split("/");
        return rest.length > 0 ? new Directory(this, name) : new File(this, name);
      });
    }
  }

  const Paths = { cache: "app/cache", document: { parentDirectory: "app" } };
  return { Directory, File, FileMode: {}, Paths };
});

const PICKED_PATH = "app/cache/DocumentPicker/1.gpx";
const fileService = createExpoFileService();

async function pickOneFile() {
  mockFiles.set(PICKED_PATH, [1, 2, 3]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "ride.gpx", uri: PICKED_PATH }] });
  return (await fileService.pickFiles({ allowsMultiple: false }))[0];
}

beforeEach(() => mockFiles.clear());

test("writes appended text as UTF-8", () => {
  const file = fileService.createOutputFile("day.csv");

  file.appendText("café,");
  file.appendText("مخبز");

  expect(Buffer.from(mockFiles.get("app/cache/exports/day.csv")).toString()).toBe("café,مخبز");
});

test("shares one file repeatedly, with its type", async () => {
  const file = fileService.createOutputFile("day.csv");

  await file.shareFile("text/csv");
  await file.shareFile("text/csv");

  expect(shareAsync).toHaveBeenNthCalledWith(2, "app/cache/exports/day.csv", {
    mimeType: "text/csv",
  });
});

test("deletes a discarded file", () => {
  fileService.createOutputFile("day.csv").discardFile();

  expect(mockFiles.size).toBe(0);
});

test("returns no files when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test("gives a picked file's name, size and bytes", async () => {
  const file = await pickOneFile();

  expect(file).toMatchObject({ name: "ride.gpx", sizeBytes: 3 });
  expect(file.openReader().readBytes(2)).toEqual([1, 2]);
});

test("deletes a picked copy, also when it is already gone", async () => {
  const file = await pickOneFile();

  file.deleteCopy();
  file.deleteCopy();

  expect(mockFiles.size).toBe(0);
});

test("deletes the system's own copy of a picked file only on iOS", async () => {
  mockFiles.set("app/tmp/app.metromio-Inbox/ride.gpx", []);

  await pickOneFile();

  expect(mockFiles.has("app/tmp/app.metromio-Inbox/ride.gpx")).toBe(Platform.OS !== "ios");
});

test("clears outputs and picked copies, and nothing else", async () => {
  mockFiles.set("app/cache/font.ttf", []).set("app/tmp/other/file", []);
  fileService.createOutputFile("day.csv");
  await pickOneFile();

  await fileService.clearTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual(["app/cache/font.ttf", "app/tmp/other/file"]);
});
