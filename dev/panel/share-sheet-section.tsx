import type { ReactElement } from "react";

import { ActionButtons, PanelSection, type PanelSectionProps } from "@/dev/panel/controls";
import { downloadTextFile } from "@/dev/preview/browser-files";

export function ShareSheetSection({ session }: PanelSectionProps): ReactElement | null {
  const { sharedFiles } = session.device.fileService.state;
  if (sharedFiles.length === 0) return null;
  return (
    <PanelSection title="Shared files">
      <ActionButtons
        actions={Object.fromEntries(
          sharedFiles.map(({ name, text }) => [name, () => downloadTextFile(name, text)]),
        )}
      />
    </PanelSection>
  );
}
