import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { yieldAfterTimeSlice } from "@/lib/files/event-loop";
import type { PickedFile } from "@/lib/services/file-service";

/** Small enough for the XML parser, the slowest consumer, to take a chunk in about one time slice. */
const CHUNK_SIZE_BYTES = 32 * 1024;

interface TextChunk {
  text: string;
  /** Total since the start of the file. */
  bytesRead: number;
}

/** Decodes `file` as UTF-8, or as its byte order mark says, and lets the event loop run between chunks. */
export async function* readTextChunks(file: PickedFile): AsyncGenerator<TextChunk, void> {
  const reader = file.openReader();
  try {
    let bytes = reader.readBytes(CHUNK_SIZE_BYTES);
    let bytesRead = 0;
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");
    while (bytes.length > 0) {
      bytesRead += bytes.length;
      yield { text: decoder.decode(bytes, { stream: true }), bytesRead };
      await yieldAfterTimeSlice();
      bytes = reader.readBytes(CHUNK_SIZE_BYTES);
    }
    const remainder = decoder.decode();
    if (remainder !== "") yield { text: remainder, bytesRead };
  } finally {
    reader.close();
  }
}
