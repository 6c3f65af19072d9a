import type { MemoryFile } from "@/dev/fakes/memory-file-service";

/** Opens the browser's file dialog. */
export async function chooseBrowserFiles(allowsMultiple: boolean): Promise<MemoryFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    multiple: allowsMultiple,
  });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function downloadTextFile(fileName: string, text: string): void {
  const url = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}
