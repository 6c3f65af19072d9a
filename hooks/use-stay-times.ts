import { useTranslation } from "react-i18next";

import { useCurrentTime } from "@/hooks/use-current-time";
import { useFormatter } from "@/hooks/use-formatter";
import type { Stay } from "@/lib/domain/types";
import { SECOND_MS } from "@/lib/time/durations";

const OPEN_STAY_REFRESH_MS = 15 * SECOND_MS;

/** Formats a stay's times. The duration of a stay in progress keeps counting. */
export function useStayTimes({ arrivedAt, leftAt }: Stay): { timeRange: string; duration: string } {
  const { t } = useTranslation();
  const { formatClockTime, formatTimeRange, formatTimeSpan } = useFormatter();
  const endMs = useCurrentTime(OPEN_STAY_REFRESH_MS, leftAt);
  return {
    timeRange:
      leftAt === null
        ? t("timeline.since", { time: formatClockTime(arrivedAt) })
        : formatTimeRange(arrivedAt, leftAt),
    duration: formatTimeSpan(endMs - arrivedAt),
  };
}
