/** The logo in a 96 by 96 view box: two stations joined by a line with a 45° section. */
export const LOGO = {
  viewBoxSize: 96,
  cornerRadius: 22,
  linePath: "M34 31V37L62 59V65",
  lineWidth: 9,
  startRing: { cx: 34, cy: 22.5, r: 8.5 },
  endRing: { cx: 62, cy: 73.5, r: 8.5 },
  ringWidth: 6,
} as const;
