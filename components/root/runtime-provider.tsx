import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Provider as StoreProvider } from "react-redux";

import { ThemedRoot } from "@/components/root/themed-root";
import { RuntimeContext, useAppSelector } from "@/hooks/use-runtime";
import type { AppRuntime } from "@/lib/runtime/app-runtime";

function SettingsThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppSelector((state) => state.settings.theme);
  const language = useAppSelector((state) => state.settings.language);
  return (
    <ThemedRoot theme={theme} language={language}>
      {children}
    </ThemedRoot>
  );
}

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <SettingsThemedRoot>{children}</SettingsThemedRoot>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
