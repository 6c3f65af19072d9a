export interface ByteReader {
  /** Returns the next bytes, or an empty array at the end of the file. */
  readBytes(maxByteCount: number): Uint8Array;
  close(): void;
}

/** The picker's private copy of a file that the user chose. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  openReader(): ByteReader;
  /** Does nothing if the copy is already gone. */
  deleteCopy(): void;
}

/** A file in the app's cache, written for the share sheet. */
export interface OutputFile {
  /** Appends `text` as UTF-8. */
  appendText(text: string): void;
  /** Closes the file and opens the share sheet. It can be repeated, and also resolves on cancel. */
  shareFile(mimeType: string): Promise<void>;
  /** Closes and deletes the file. */
  discardFile(): void;
}

export interface FileService {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  createOutputFile(fileName: string): OutputFile;
  /** Deletes every output file and picked copy. */
  clearTemporaryFiles(): Promise<void>;
}
