import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { LivePanel } from "@/components/recording/live-panel";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { TRANSITION_MS } from "@/constants/motion";
import { useAppearance } from "@/hooks/use-appearance";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";

function StartButton(): ReactElement {
  const { t } = useTranslation();
  const { startFlow } = useRuntime();
  const playFeedback = useHapticFeedback();
  return (
    <Touchable
      aria-label={t("recording.command.start")}
      onPress={() => {
        playFeedback("impact");
        void startFlow.requestStart();
      }}
      className="min-h-[68px] flex-row items-center justify-center gap-2 px-4 py-2"
    >
      <Icon name="play" size={30} color="onBrand" />
      <AppText variant="heading" color="onBrand" className="shrink">
        {t("recording.command.start")}
      </AppText>
    </Touchable>
  );
}

/** The Start button, which morphs into the live panel while a line is active. */
export function RecordingControls(): ReactElement {
  const { palette } = useAppearance();
  const activeLine = useAppSelector((state) => state.recording.activeLine);
  const backgroundColor = activeLine ? palette.emphasisBackground : palette.brand;
  const morphStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: TRANSITION_MS }),
  }));
  return (
    <Animated.View style={[{ borderRadius: 20, overflow: "hidden" }, morphStyle]}>
      <Animated.View key={activeLine ? "active" : "idle"} entering={FadeIn.duration(TRANSITION_MS)}>
        {activeLine ? <LivePanel activeLine={activeLine} /> : <StartButton />}
      </Animated.View>
    </Animated.View>
  );
}
