import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import { logError } from "@/lib/logging/log-error";
import type { HapticFeedback, Haptics } from "@/lib/services/haptics";

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createExpoHaptics(): Haptics {
  return { playFeedback: (feedback) => void FEEDBACK_PLAYERS[feedback]().catch(logError) };
}
