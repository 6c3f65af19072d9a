import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileService, OutputFile, PickedFile } from "@/lib/services/file-service";

const OUTPUT_DIRECTORY_NAME = "exports";
/** Where expo-document-picker puts its copies on both platforms. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

/** `delete` throws for a missing path, and the system can purge the cache at any time. */
function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** iOS first copies a picked file to tmp/<bundle id>-Inbox, and expo-document-picker leaves it there. */
function deleteSystemPickerCopies(): void {
  if (Platform.OS !== "ios") return;
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, "tmp");
  if (!temporaryDirectory.exists) return;
  for (const entry of temporaryDirectory.list()) {
    if (entry instanceof Directory && entry.name.endsWith("-Inbox"))
      entry.list().forEach(deleteIfPresent);
  }
}

function wrapPickedAsset({ name, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    openReader: () => file.open(FileMode.ReadOnly),
    deleteCopy: () => deleteIfPresent(file),
  };
}

function createOutputFile(fileName: string): OutputFile {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  let isOpen = true;

  function closeHandle(): void {
    if (isOpen) handle.close();
    isOpen = false;
  }

  return {
    appendText: (text) => handle.writeBytes(encoder.encode(text)),
    async shareFile(mimeType) {
      closeHandle();
      await shareAsync(file.uri, { mimeType });
    },
    discardFile() {
      closeHandle();
      deleteIfPresent(file);
    },
  };
}

export function createExpoFileService(): FileService {
  return {
    createOutputFile,
    async pickFiles({ allowsMultiple }) {
      // A MIME filter would disable valid GPX files, so the content is inspected instead.
      const { assets } = await getDocumentAsync({
        type: "*/*",
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      deleteSystemPickerCopies();
      return assets?.map(wrapPickedAsset) ?? [];
    },
    async clearTemporaryFiles() {
      for (const directoryName of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME])
        deleteIfPresent(new Directory(Paths.cache, directoryName));
      deleteSystemPickerCopies();
    },
  };
}
