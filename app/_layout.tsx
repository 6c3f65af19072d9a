import { type ErrorBoundaryProps, LocaleProvider, Stack } from "expo-router";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AppLockGate } from "@/components/app-lock/app-lock-gate";
import { LockNoticeSheet } from "@/components/app-lock/lock-notice-sheet";
import { FailureScreen } from "@/components/root/failure-screen";
import { TodayRedirect } from "@/components/root/today-redirect";
import { SheetHost } from "@/components/ui/sheet-host";
import { ToastHost } from "@/components/ui/toast-host";
import { useAppearance } from "@/hooks/use-appearance";

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
  const { direction, palette } = useAppearance();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LocaleProvider direction={direction}>
          <AppLockGate>
            <ToastHost>
              <SheetHost>
                <Stack
                  screenOptions={{
                    headerShown: false,
                    contentStyle: { backgroundColor: palette.screenBackground },
                  }}
                />
                <TodayRedirect />
                <LockNoticeSheet />
              </SheetHost>
            </ToastHost>
          </AppLockGate>
        </LocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
