import fs from "node:fs";
import path from "node:path";

import type { PickedFile } from "@/lib/services/file-service";

/** Presents a file as a picked one. It is the original, so `deleteCopy` leaves it in place. */
export function openDiskFile(filePath: string): PickedFile {
  return {
    name: path.basename(filePath),
    sizeBytes: fs.statSync(filePath).size,
    deleteCopy: () => undefined,
    openReader() {
      const descriptor = fs.openSync(filePath, "r");
      return {
        close: () => fs.closeSync(descriptor),
        readBytes(maxByteCount) {
          const bytes = new Uint8Array(maxByteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes));
        },
      };
    },
  };
}
