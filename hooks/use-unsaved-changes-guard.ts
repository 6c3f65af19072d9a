import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

interface UnsavedChangesGuard {
  /** True while a navigation waits for the user's decision. */
  isLeaveRequested: boolean;
  /** Continues the waiting navigation, or calls `leaveScreen` if there is none. */
  confirmLeave(): void;
  cancelLeave(): void;
}

/** Intercepts every navigation that would remove the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  leaveScreen: () => void,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [interceptedAction, setInterceptedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isConfirmed, ({ data }) => {
    Keyboard.dismiss();
    setInterceptedAction(data.action);
  });

  // Navigates in an effect, because the interception ends only after the confirming render.
  useEffect(() => {
    if (!isConfirmed) return;
    if (interceptedAction) navigation.dispatch(interceptedAction);
    else leaveScreen();
  }, [isConfirmed, interceptedAction, navigation, leaveScreen]);

  return {
    isLeaveRequested: interceptedAction !== null && !isConfirmed,
    confirmLeave: () => setIsConfirmed(true),
    cancelLeave: () => setInterceptedAction(null),
  };
}
