import { BACKUP_FORMAT_NAME } from "@/lib/backup/backup-format";
import { ImportError } from "@/lib/import/import-error";
import { createJsonScanner } from "@/lib/import/parsing/json-scanner";
import { createLocationReader } from "@/lib/import/parsing/location-records";
import { readPhoneSegment, readProfileCategories } from "@/lib/import/parsing/phone-export";
import { readTimelineObject } from "@/lib/import/parsing/semantic-history";
import { type ParsedNode, parseText } from "@/lib/import/parsing/values";
import type { FileParser, RecordSink } from "@/lib/import/types";

const TIMELINE_ROOT_KEYS = [
  "timelineObjects",
  "locations",
  "semanticSegments",
  "rawSignals",
  "userLocationProfile",
];
/** Of Timeline Edits.json and Settings.json, which are all that Takeout has held since 2025. */
const TAKEOUT_REMNANT_ROOT_KEYS = ["timelineEdits", "deviceSettings"];

function assertTimelineRoot(root: ParsedNode): void {
  const hasKey = (key: string): boolean => root?.[key] !== undefined;
  if (Array.isArray(root) || TIMELINE_ROOT_KEYS.some(hasKey)) return;
  if (parseText(root?.format) === BACKUP_FORMAT_NAME)
    throw new ImportError("backup", `The root object has format ${BACKUP_FORMAT_NAME}`);
  throw new ImportError(
    TAKEOUT_REMNANT_ROOT_KEYS.some(hasKey) ? "takeoutWithoutHistory" : "unsupported",
    `The root object has none of the keys ${TIMELINE_ROOT_KEYS.join(", ")}`,
  );
}

/** Reads every Google Timeline shape. The key of a top-level array tells them apart. */
export function createTimelineParser(sink: RecordSink): FileParser {
  const readersByArrayKey = new Map([
    ["timelineObjects", readTimelineObject],
    ["locations", createLocationReader()],
    ["semanticSegments", readPhoneSegment],
    [null, readPhoneSegment],
  ]);
  let root: ParsedNode = null;

  const scanner = createJsonScanner({
    onElements(elements, arrayKey) {
      const readElement = readersByArrayKey.get(arrayKey);
      for (const element of elements) readElement?.(element, sink);
    },
    onRoot(parsedRoot) {
      assertTimelineRoot(parsedRoot);
      root = parsedRoot;
    },
  });

  return {
    parseChunk: scanner.scanChunk,
    finishParsing() {
      scanner.finishScan();
      return { source: "timeline", categoriesByGooglePlaceId: readProfileCategories(root) };
    },
  };
}
