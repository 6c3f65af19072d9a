import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService, OutputFile, PickedFile } from "@/lib/services/file-service";

const OUTPUT_DIRECTORY_NAME = "exports";
/** Where expo-document-picker puts its copies on both platforms. */
const PICKER_DIRECTORY_NAME = "DocumentPicker";

function wrapPickedAsset({ name, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    openReader: () => file.open(FileMode.ReadOnly),
    deleteCopy: () => file.delete(),
  };
}

function createOutputFile(fileName: string): OutputFile {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  return {
    appendText: (text) => handle.writeBytes(encoder.encode(text)),
    shareFile(mimeType) {
      handle.close();
      return shareAsync(file.uri, { mimeType });
    },
    discardFile() {
      handle.close();
      file.delete();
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
      return assets?.map(wrapPickedAsset) ?? [];
    },
    async clearTemporaryFiles() {
      for (const directoryName of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
