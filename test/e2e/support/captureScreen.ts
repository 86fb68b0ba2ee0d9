import type { Page, ViewportSize } from "@playwright/test";

const OUTPUT_DIRECTORY = "screenshots";
const PHONE_SIZE = { width: 390, height: 844 };
const OTHER_SIZES = [
  { width: 320, height: 568 },
  { width: 1024, height: 768 },
];
/** Layout and animations run in JavaScript, where Playwright cannot observe their end. */
const RENDER_DELAY_MS = 400;

async function captureThemes(page: Page, name: string, size: ViewportSize) {
  await page.setViewportSize(size);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${size.width}x${size.height}.${colorScheme}.png`,
    });
  }
}

/**
 * Saves the page in light and dark without reloading it. `allSizes` adds a small phone
 * and a tablet; `height` lengthens the phone to show all of a screen that scrolls.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { allSizes = false, height = PHONE_SIZE.height } = {},
) {
  const sizes = [{ ...PHONE_SIZE, height }, ...(allSizes ? OTHER_SIZES : [])];
  for (const size of sizes) await captureThemes(page, name, size);
  await page.setViewportSize(PHONE_SIZE);
}
