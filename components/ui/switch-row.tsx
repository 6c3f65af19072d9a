import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { mergeClassNames } from "@/components/ui/class-names";
import { ListRow, type RowText } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { TRANSITION_MS } from "@/constants/motion";
import { useAppearance } from "@/hooks/use-appearance";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { joinSpokenDetails } from "@/lib/i18n/text";

const THUMB_TRAVEL = 20;

/** Drawn here because the native switch mirrors with the system language, not the app language. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const travel = useAppearance().direction === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <View
      className={mergeClassNames(
        "h-7 w-12 flex-row items-center rounded-full border-2 px-0.5",
        isOn ? "border-brand bg-brand" : "border-outline bg-controlBackground",
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={mergeClassNames(
            "h-5 w-5 rounded-full",
            isOn ? "bg-onBrand" : "bg-textSecondary",
          )}
        />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowText }: SwitchRowProps): ReactElement {
  const playFeedback = useHapticFeedback();
  return (
    <Touchable
      role="switch"
      aria-label={joinSpokenDetails(rowText.title, rowText.subtitle)}
      aria-checked={isOn}
      onPress={() => {
        playFeedback("selection");
        onChange(!isOn);
      }}
    >
      <ListRow {...rowText} accessory={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}
