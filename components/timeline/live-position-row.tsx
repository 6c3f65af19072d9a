import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PulseHalo } from "@/components/timeline/pulse-halo";
import { RowFrame } from "@/components/timeline/row-frame";
import { AppText } from "@/components/ui/app-text";
import { useAppearance } from "@/hooks/use-appearance";
import { useCurrentTime } from "@/hooks/use-current-time";
import { MINUTE_MS } from "@/lib/time/durations";
import type { LivePositionItem, RowLayout } from "@/lib/timeline/types";

export function LivePositionRow({ row }: { row: LivePositionItem & RowLayout }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const nowMs = useCurrentTime(MINUTE_MS);
  const color = row.mode ?? "brand";
  const label = t(row.mode ? "timeline.onTheMove" : "timeline.hereNow");
  const marker = (
    <>
      <PulseHalo color={color} />
      <View
        className="h-[22px] w-[22px] rounded-full border-[3px] border-cardBackground"
        style={{ backgroundColor: palette[color] }}
      />
    </>
  );
  return (
    <RowFrame layout={row} spokenLabel={label} timesMs={[nowMs]} marker={marker}>
      <AppText variant="label" weight="bold" color={color}>
        {label}
      </AppText>
    </RowFrame>
  );
}
