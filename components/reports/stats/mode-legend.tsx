import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { MODE_ICONS } from "@/constants/icons";
import { useFormatter } from "@/hooks/use-formatter";
import type { Mode } from "@/lib/domain/types";
import { joinSpokenDetails } from "@/lib/i18n/text";
import type { ModeDistance } from "@/lib/timeline/day-summaries";

interface ModeLegendProps {
  /** All modes of the chart, so that the legend keeps its layout while the selection changes. */
  modes: readonly Mode[];
  modeDistances: readonly ModeDistance[];
}

export function ModeLegend({ modes, modeDistances }: ModeLegendProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, getLongLength } = useFormatter();
  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1.5">
      {modes.map((mode) => {
        const distanceM = modeDistances.find((entry) => entry.mode === mode)?.distanceM ?? 0;
        const length = getLongLength(distanceM);
        return (
          <View
            key={mode}
            accessible
            aria-label={joinSpokenDetails(t(`mode.${mode}`), formatQuantity(length))}
            className="flex-row items-center gap-1"
          >
            <Icon name={MODE_ICONS[mode]} size={17} color={mode} />
            <AppText
              variant="secondary"
              weight="semibold"
              color={distanceM > 0 ? "textPrimary" : "textSecondary"}
              isNumeric
            >
              {length.value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
