import { ImportError } from "@/lib/import/import-error";
import { createGpxParser } from "@/lib/import/parsing/gpx-parser";
import { createTimelineParser } from "@/lib/import/parsing/timeline-parser";
import type { FileParser, RecordSink } from "@/lib/import/types";

/** ZIP and gzip, as their first bytes decode. */
const ARCHIVE_SIGNATURES = ["PK\u0003\u0004", "\u001F\uFFFD"];

function selectParser(leadingText: string, sink: RecordSink): FileParser | null {
  if (leadingText === "") return null;
  if (leadingText.startsWith("<")) return createGpxParser(sink);
  if (leadingText.startsWith("{") || leadingText.startsWith("[")) return createTimelineParser(sink);
  if (ARCHIVE_SIGNATURES.some((signature) => leadingText.startsWith(signature)))
    throw new ImportError("archive", "The file is a compressed archive");
  throw new ImportError("unsupported", "The file is neither XML nor JSON");
}

/** Selects the format by the first character after any white space, since file names are localized. */
export function createFileParser(sink: RecordSink): FileParser {
  let parser: FileParser | null = null;
  return {
    parseChunk(text) {
      parser ??= selectParser(text.trimStart(), sink);
      parser?.parseChunk(text);
    },
    finishParsing() {
      if (parser === null) throw new ImportError("empty", "The file has no content");
      return parser.finishParsing();
    },
  };
}
