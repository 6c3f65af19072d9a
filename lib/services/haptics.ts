export type HapticFeedback = "selection" | "impact" | "success";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
