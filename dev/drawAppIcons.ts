/** `npm run generate:icons`: renders the icon and splash images in assets/ from the logo. */
import { chromium } from "@playwright/test";

import { LOGO_EYE, LOGO_HOOK, LOGO_TILE_RADIUS } from "@/constants/logo";
import { COLORS } from "@/constants/theme";
import { getChromiumOptions } from "@/dev/chromiumOptions";

const IMAGE_SIZE_PX = 1024;

interface IconStyle {
  tileColor: string;
  tileRadius: number;
  markScale: number;
}

const ICON_STYLES: Record<string, IconStyle> = {
  // iOS applies its own corner mask, and its own background in the dark appearance.
  icon: { tileColor: COLORS.light.primary, tileRadius: 0, markScale: 1 },
  "icon-dark": { tileColor: "none", tileRadius: 0, markScale: 1 },
  // Android shows the middle two thirds of an adaptive icon.
  "adaptive-icon": { tileColor: "none", tileRadius: 0, markScale: 0.64 },
  "splash-icon": {
    tileColor: COLORS.light.primary,
    tileRadius: LOGO_TILE_RADIUS,
    markScale: 1,
  },
  "splash-icon-dark": {
    tileColor: COLORS.dark.inset,
    tileRadius: LOGO_TILE_RADIUS,
    markScale: 1,
  },
};

function buildSvg({ tileColor, tileRadius, markScale }: IconStyle): string {
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" rx="${tileRadius}" fill="${tileColor}" />
    <g fill="none" transform="scale(${markScale})" transform-origin="center">
      <path d="${LOGO_HOOK.d}" stroke="${COLORS.dark.text}"
        stroke-width="${LOGO_HOOK.strokeWidth}" stroke-linecap="round" />
      <circle cx="${LOGO_EYE.cx}" cy="${LOGO_EYE.cy}" r="${LOGO_EYE.r}"
        stroke="${COLORS.dark.warning}" stroke-width="${LOGO_EYE.strokeWidth}" />
    </g>
  </svg>`;
}

async function drawAppIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({
    viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
  });
  for (const [name, style] of Object.entries(ICON_STYLES)) {
    await page.setContent(buildSvg(style));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAppIcons();
