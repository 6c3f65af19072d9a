import { PortalProvider } from "@gorhom/portal";
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<() => () => void>(() => () => undefined);

export const HasOpenSheetContext = createContext(false);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  return (
    <SheetRegistryContext value={registerOpenSheet}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
          <HasOpenSheetContext value={openSheetCount > 0}>{children}</HasOpenSheetContext>
        </View>
      </PortalProvider>
    </SheetRegistryContext>
  );
}
