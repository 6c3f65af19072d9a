import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { LockScreen, PrivacyCover } from "@/components/app-lock/lock-screen";
import { IsInertContext } from "@/components/ui/inert-controls";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import { logError } from "@/lib/logging/log-error";

/** An effect, not part of the runtime, because each new Android activity needs the call again. */
function useHiddenSnapshot(isHidden: boolean): void {
  const { appSwitcher } = useRuntime().services;
  useEffect(() => {
    if (!isHidden) return;
    appSwitcher.hideSnapshot().catch(logError);
    return () => void appSwitcher.showSnapshot().catch(logError);
  }, [appSwitcher, isHidden]);
}

/** Hides `children` unless the app is unlocked. They stay mounted, so typed text and running work survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const status = useAppSelector((state) => state.appLock.status);
  const isHidden = status !== "unlocked";
  const isLocked = isHidden && status !== "covered";
  useHiddenSnapshot(useAppSelector((state) => state.settings.lockOn));
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={isHidden ? styles.hidden : styles.visible}
      >
        <IsInertContext value={isLocked}>{children}</IsInertContext>
      </View>
      {isHidden && (
        <View className="absolute inset-0 bg-screenBackground">
          {isLocked ? <LockScreen hasFailed={status === "failed"} /> : <PrivacyCover />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // `display: "none"` would discard native state, such as scroll positions.
  hidden: { flex: 1, opacity: 0, pointerEvents: "none" },
});
