/** Renders the logo into the PNG files of assets/images. */
import { chromium } from "@playwright/test";

import { LOGO } from "@/constants/logo";
import { PALETTES } from "@/constants/palettes";
import { findChromiumPath } from "@/scripts/chromium";

interface IconVariant {
  fileName: string;
  sizePx: number;
  logoScale: number;
  /** Omitted for a transparent background. */
  backgroundCornerRadius?: number;
  isMonochrome?: boolean;
}

const ICON_VARIANTS: IconVariant[] = [
  { fileName: "icon.png", sizePx: 1024, logoScale: 0.9, backgroundCornerRadius: 0 },
  {
    fileName: "splash-icon.png",
    sizePx: 512,
    logoScale: 0.9,
    backgroundCornerRadius: LOGO.cornerRadius,
  },
  // Android masks an adaptive icon to its central 66 of 108 dp.
  { fileName: "adaptive-icon.png", sizePx: 1024, logoScale: 0.58 },
  { fileName: "monochrome-icon.png", sizePx: 1024, logoScale: 0.58, isMonochrome: true },
  { fileName: "notification-icon.png", sizePx: 96, logoScale: 1.15, isMonochrome: true },
];

function buildRing({ cx, cy, r }: { cx: number; cy: number; r: number }, fill: string): string {
  return `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}" stroke-width="${LOGO.ringWidth}"/>`;
}

function buildSvg({
  sizePx,
  logoScale,
  backgroundCornerRadius,
  isMonochrome,
}: IconVariant): string {
  const backgroundFill = backgroundCornerRadius === undefined ? "none" : PALETTES.light.brand;
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="0 0 ${LOGO.viewBoxSize} ${LOGO.viewBoxSize}">
    <rect width="100%" height="100%" rx="${backgroundCornerRadius ?? 0}" fill="${backgroundFill}"/>
    <g transform-origin="center" transform="scale(${logoScale})" stroke="${PALETTES.light.onBrand}">
      <path d="${LOGO.linePath}" fill="none" stroke-width="${LOGO.lineWidth}" stroke-linejoin="round"/>
      ${buildRing(LOGO.startRing, "none")}
      ${buildRing(LOGO.endRing, isMonochrome ? "none" : PALETTES.dark.brand)}
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const variant of ICON_VARIANTS) {
    await page.setContent(buildSvg(variant));
    await page
      .locator("svg")
      .screenshot({ path: `assets/images/${variant.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
