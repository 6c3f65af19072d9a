import type { FileService, OutputFile, PickedFile } from "@/lib/services/file-service";

import { assertDiskSpace, type FakeHardware } from "@/dev/fakes/fake-hardware";

export interface MemoryFile {
  name: string;
  bytes: Uint8Array;
}

interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface MemoryFileService extends FileService {
  state: {
    /** Stands in for the user's choice in the system picker. */
    chooseFiles: (allowsMultiple: boolean) => Promise<MemoryFile[]>;
    sharedFiles: SharedFile[];
    /** Names of the output files and picked copies in the cache. */
    temporaryFileNames: Set<string>;
  };
}

export function createMemoryFileService(hardware: FakeHardware): MemoryFileService {
  const state: MemoryFileService["state"] = {
    chooseFiles: async () => [],
    sharedFiles: [],
    temporaryFileNames: new Set(),
  };

  function copyPickedFile({ name, bytes }: MemoryFile): PickedFile {
    state.temporaryFileNames.add(name);
    return {
      name,
      sizeBytes: bytes.length,
      deleteCopy: () => void state.temporaryFileNames.delete(name),
      openReader() {
        let offset = 0;
        return {
          close: () => undefined,
          readBytes(maxByteCount) {
            const chunk = bytes.subarray(offset, offset + maxByteCount);
            offset += chunk.length;
            return chunk;
          },
        };
      },
    };
  }

  function createOutputFile(name: string): OutputFile {
    const chunks: string[] = [];
    state.temporaryFileNames.add(name);
    return {
      discardFile: () => void state.temporaryFileNames.delete(name),
      appendText(text) {
        assertDiskSpace(hardware);
        chunks.push(text);
      },
      async shareFile(mimeType) {
        state.sharedFiles.push({ name, mimeType, text: chunks.join("") });
      },
    };
  }

  return {
    state,
    createOutputFile,
    pickFiles: async ({ allowsMultiple }) =>
      (await state.chooseFiles(allowsMultiple)).map(copyPickedFile),
    clearTemporaryFiles: async () => state.temporaryFileNames.clear(),
  };
}
