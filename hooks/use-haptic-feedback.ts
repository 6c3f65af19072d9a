import { useRuntime } from "@/hooks/use-runtime";
import type { HapticFeedback } from "@/lib/services/haptics";

export function useHapticFeedback(): (feedback: HapticFeedback) => void {
  return useRuntime().services.haptics.playFeedback;
}
