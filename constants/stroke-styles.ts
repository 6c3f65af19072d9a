import type { ColorToken } from "@/constants/palettes";
import type { Mode } from "@/lib/domain/types";

/** `gap` is the stroke of a pause or a hidden item. */
export type StrokeKind = Mode | "gap";

interface StrokeStyle {
  color: ColorToken;
  width: number;
  /** A dash of almost no length with a round cap is a dot. */
  dash?: { length: number; gap: number; cap: "round" | "butt" };
  centerStripeWidth?: number;
}

export const STROKE_STYLES: Record<StrokeKind, StrokeStyle> = {
  walk: { color: "walk", width: 6, dash: { length: 0.01, gap: 11, cap: "round" } },
  run: { color: "run", width: 6, dash: { length: 7, gap: 4, cap: "butt" } },
  bike: { color: "bike", width: 6 },
  vehicle: { color: "vehicle", width: 10 },
  train: { color: "train", width: 11, centerStripeWidth: 3 },
  plane: { color: "plane", width: 4, dash: { length: 14, gap: 6, cap: "butt" } },
  gap: { color: "textSecondary", width: 2, dash: { length: 5, gap: 5, cap: "butt" } },
};
