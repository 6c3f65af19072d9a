import type { TextOutput } from "@/lib/files/text-output";
import type { FileService } from "@/lib/services/file-service";

export interface ShareableFile {
  name: string;
  /** Can be repeated. It also resolves when the user cancels. */
  openShareSheet(): Promise<void>;
}

/** Creates an output file and fills it with `writeContent`. A failure leaves no partial file behind. */
export async function writeShareableFile(
  fileService: FileService,
  { name, mimeType }: { name: string; mimeType: string },
  writeContent: (output: TextOutput) => Promise<void>,
): Promise<ShareableFile> {
  const file = fileService.createOutputFile(name);
  try {
    await writeContent(file);
  } catch (error) {
    file.discardFile();
    throw error;
  }
  return { name, openShareSheet: () => file.shareFile(mimeType) };
}
