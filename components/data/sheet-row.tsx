import { type ReactElement, type ReactNode, useState } from "react";

import { LinkRow, type RowText } from "@/components/ui/list-row";

interface SheetRowProps extends RowText {
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A row that opens a sheet. The sheet starts with fresh state each time. */
export function SheetRow({ renderSheet, ...rowText }: SheetRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow {...rowText} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
