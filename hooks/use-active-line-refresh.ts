import { useEffect } from "react";

import { useCurrentTime } from "@/hooks/use-current-time";
import { useAppDispatch, useAppSelector } from "@/hooks/use-runtime";
import { invalidateHistory } from "@/lib/store/history-api";
import { MINUTE_MS } from "@/lib/time/durations";

/** Reloads the queries every minute while a line is active: indoors, a stay grows without any fix. */
export function useActiveLineRefresh(): void {
  const dispatch = useAppDispatch();
  const hasActiveLine = useAppSelector((state) => state.recording.activeLine !== null);
  const currentMinuteMs = useCurrentTime(MINUTE_MS, hasActiveLine ? null : 0);
  useEffect(() => {
    if (hasActiveLine) dispatch(invalidateHistory("progress"));
  }, [dispatch, hasActiveLine, currentMinuteMs]);
}
