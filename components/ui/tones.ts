import type { ColorToken } from "@/constants/palettes";

/** Pairs of a tinted background and the content color that is legible on it. */
export const TONES = {
  brand: { className: "bg-brandBackground", color: "brand" },
  neutral: { className: "bg-controlBackground", color: "textSecondary" },
  warning: { className: "bg-warningBackground", color: "warningText" },
  danger: { className: "bg-dangerBackground", color: "dangerText" },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
