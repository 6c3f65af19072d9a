import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";

const TABS = [
  { routeName: "index", labelKey: "tabs.today", icon: "transit-connection" },
  { routeName: "network", labelKey: "tabs.network", icon: "transit-connection-variant" },
  { routeName: "stats", labelKey: "tabs.stats", icon: "chart-bar" },
  { routeName: "settings", labelKey: "tabs.settings", icon: "cog" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useHapticFeedback();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-outline bg-cardBackground"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? "brand" : "textSecondary";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => {
              playFeedback("selection");
              navigation.navigate(routeName);
            }}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          >
            <View
              className={mergeClassNames(
                "h-8 w-14 items-center justify-center rounded-2xl",
                isSelected ? "bg-brandBackground" : "bg-cardBackground",
              )}
            >
              <Icon name={icon} color={color} />
            </View>
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
