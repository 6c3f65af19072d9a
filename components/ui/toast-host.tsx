import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { TRANSITION_MS } from "@/constants/motion";
import { ToastContext, type ToastMessage } from "@/hooks/use-toast";

const TOAST_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 76;

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom + TAB_BAR_CLEARANCE - 12 }}
          style={{
            position: "absolute",
            start: 16,
            end: 16,
            bottom: insets.bottom + TAB_BAR_CLEARANCE,
          }}
        >
          <Animated.View entering={FadeInDown.duration(TRANSITION_MS)}>
            <View className="min-h-12 flex-row items-center rounded-2xl border border-emphasisControl bg-emphasisBackground">
              <AppText color="onEmphasis" className="flex-1 px-4 py-3">
                {message.text}
              </AppText>
              {message.action && (
                <Touchable
                  onPress={() => {
                    setMessage(null);
                    message.action?.onPress();
                  }}
                  className="max-w-[50%] justify-center px-4"
                >
                  <AppText variant="label" weight="bold" color="onEmphasisBrand">
                    {message.action.label}
                  </AppText>
                </Touchable>
              )}
            </View>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
