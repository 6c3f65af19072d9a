import { Portal } from "@gorhom/portal";
import { type ReactElement, type ReactNode, useContext, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/app-text";
import { AppPressable } from "@/components/ui/inert-controls";
import { SheetRegistryContext } from "@/components/ui/sheet-host";
import { TRANSITION_MS } from "@/constants/motion";

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title?: string;
  /** Called for the backdrop, a downward drag, Android Back and the iOS escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // An entering animation would keep its first target when the content grows during the slide.
  const slideOffset = useSharedValue(useWindowDimensions().height);
  useEffect(() => slideOffset.set(withTiming(0, { duration: TRANSITION_MS })), [slideOffset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: slideOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => slideOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      slideOffset.set(withTiming(0, { duration: TRANSITION_MS }));
    });

  return (
    <Animated.View style={[styles.shrinkable, slideStyle]}>
      <View
        role="dialog"
        aria-label={title}
        className="shrink rounded-t-3xl bg-cardBackground"
        style={{ paddingBottom: insets.bottom }}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-3 px-4 pb-1 pt-2.5">
            <View className="h-1 w-10 self-center rounded-full bg-outline" />
            {title && (
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName="gap-3 px-4 pb-4 pt-2"
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

/**
 * A bottom sheet, open while it is mounted. It is not a native modal, so it inherits the app's
 * direction and stays behind the app lock. The portal updates one render late: keep the state of a
 * text field in a component inside the sheet.
 */
export function Sheet(sheetProps: SheetProps): ReactElement {
  const { onClose } = sheetProps;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const registerOpenSheet = useContext(SheetRegistryContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => registerOpenSheet(), [registerOpenSheet]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View onAccessibilityEscape={onClose} className="absolute inset-0 overflow-hidden">
        <Animated.View
          entering={FadeIn.duration(TRANSITION_MS)}
          exiting={FadeOut.duration(TRANSITION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <AppPressable
            role="button"
            aria-label={t("common.close")}
            onPress={() => onClose()}
            className="flex-1 bg-scrim"
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + 24 }]}
        >
          <Animated.View exiting={SlideOutDown.duration(TRANSITION_MS)} style={styles.shrinkable}>
            <SheetPanel {...sheetProps} />
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shrinkable: { flexShrink: 1 },
});
