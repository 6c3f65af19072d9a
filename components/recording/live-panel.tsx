import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button, ButtonRow } from "@/components/ui/button";
import { Figure, type FigureProps } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/constants/icons";
import type { ColorToken } from "@/constants/palettes";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";
import { useHapticFeedback } from "@/hooks/use-haptic-feedback";
import { useAppSelector, useRuntime } from "@/hooks/use-runtime";
import { type ActiveLineStatus, getElapsedMs } from "@/lib/recording/recorder-status";
import { selectAccessObstacle } from "@/lib/recording/start-flow";
import { SECOND_MS } from "@/lib/time/durations";

interface IndicatorStyle {
  icon: IconName;
  color: ColorToken;
}

const STATE_INDICATORS = {
  recording: { icon: "record", color: "onEmphasisBrand" },
  paused: { icon: "record", color: "onEmphasisWarning" },
} as const satisfies Record<string, IndicatorStyle>;

const SIGNAL_INDICATORS = {
  good: { icon: "crosshairs-gps", color: "onEmphasisSecondary" },
  waiting: { icon: "crosshairs", color: "onEmphasisSecondary" },
  weak: { icon: "crosshairs-question", color: "onEmphasisWarning" },
  unavailable: { icon: "crosshairs-off", color: "onEmphasisWarning" },
  paused: { icon: "crosshairs-off", color: "onEmphasisSecondary" },
} as const satisfies Record<string, IndicatorStyle>;

/** Below this window width the figures shrink, so that they and the buttons stay side by side. */
const MIN_REGULAR_WIDTH = 360;
const LAYOUTS = {
  regular: { figureVariant: "display", columnClassName: "min-w-[46%] max-w-full grow" },
  compact: { figureVariant: "figure", columnClassName: "min-w-[40%] max-w-full grow" },
} as const;

function Indicator({ icon, color, label }: IndicatorStyle & { label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondary" weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

/** A component of its own, so that the tick re-renders nothing else. */
function ElapsedFigure({
  activeLine,
  ...figureProps
}: { activeLine: ActiveLineStatus } & Omit<FigureProps, "value" | "label">): ReactElement {
  const { t } = useTranslation();
  const { formatStopwatch } = useFormatter();
  const nowMs = useCurrentTime(SECOND_MS);
  return (
    <Figure
      {...figureProps}
      value={formatStopwatch(getElapsedMs(activeLine, nowMs))}
      label={t("recording.elapsed")}
    />
  );
}

export function LivePanel({ activeLine }: { activeLine: ActiveLineStatus }): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const { getLength } = useFormatter();
  const playFeedback = useHapticFeedback();
  const hasAccess = useAppSelector(selectAccessObstacle) === null;
  const { width } = useWindowDimensions();
  const { figureVariant, columnClassName } =
    LAYOUTS[width < MIN_REGULAR_WIDTH ? "compact" : "regular"];
  const figureProps = { variant: figureVariant, isOnEmphasis: true, className: columnClassName };
  const isPaused = activeLine.state === "paused";
  const recordingSignal = hasAccess ? activeLine.signal : "unavailable";
  const signal = isPaused ? "paused" : recordingSignal;

  return (
    <View className="gap-3 p-4">
      <View className="-mb-2 flex-row flex-wrap justify-between gap-x-3">
        <Indicator
          {...STATE_INDICATORS[activeLine.state]}
          label={t(`recording.state.${activeLine.state}`)}
        />
        <Indicator {...SIGNAL_INDICATORS[signal]} label={t(`recording.signal.${signal}`)} />
      </View>
      <View className="flex-row flex-wrap gap-x-3">
        <ElapsedFigure {...figureProps} activeLine={activeLine} />
        <Figure {...figureProps} {...getLength(activeLine.distanceM)} label={t("trip.distance")} />
      </View>
      <ButtonRow>
        <Button
          variant="emphasisMuted"
          icon={isPaused ? "play" : "pause"}
          label={t(isPaused ? "recording.command.resume" : "recording.command.pause")}
          onPress={() => {
            playFeedback("impact");
            void (isPaused ? recorder.resumeLine() : recorder.pauseLine());
          }}
          className={`${columnClassName} gap-1 px-2`}
        />
        <Button
          variant="emphasis"
          icon="stop"
          label={t("recording.command.end")}
          onPress={() => {
            playFeedback("success");
            void recorder.endLine();
          }}
          className={`${columnClassName} gap-1 px-2`}
        />
      </ButtonRow>
    </View>
  );
}
