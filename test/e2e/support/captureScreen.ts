import {
  expect,
  test,
  type Locator,
  type Page,
  type ViewportSize,
} from "@playwright/test";
import { z } from "zod";

import { SIZES, type ColorScheme } from "@/constants/theme";
import { findScreenProblems } from "@/test/e2e/support/findScreenProblems";

const OUTPUT_DIRECTORY = "screenshots";
const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 568 };
const LANDSCAPE_PHONE_SIZE = { width: 844, height: 390 };
const LANDSCAPE_INSETS = { left: 47, right: 47, bottom: 21 };
const TABLET_SIZE = { width: 1024, height: 768 };
/** Layout and animations run in JavaScript, where Playwright cannot observe their end. */
const RENDER_DELAY_MS = 400;
const EXTRA_TIMEOUT_PER_PICTURE_MS = 5_000;

interface Variant {
  size?: ViewportSize;
  colorScheme?: ColorScheme;
  fontScale?: number;
  insets?: Partial<typeof LANDSCAPE_INSETS>;
  requiresAllSizes?: boolean;
}

const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: { colorScheme: "dark" },
  "large-text": { fontScale: 2 },
  small: { size: SMALL_PHONE_SIZE },
  "small-dark": {
    size: SMALL_PHONE_SIZE,
    colorScheme: "dark",
    requiresAllSizes: true,
  },
  landscape: {
    size: LANDSCAPE_PHONE_SIZE,
    insets: LANDSCAPE_INSETS,
    requiresAllSizes: true,
  },
  tablet: { size: TABLET_SIZE },
  "tablet-dark": {
    size: TABLET_SIZE,
    colorScheme: "dark",
    requiresAllSizes: true,
  },
};

const selectedVariants = z
  .array(z.enum(Object.keys(VARIANTS)))
  .parse(process.env.SCREENSHOT_VARIANTS?.split(",") ?? Object.keys(VARIANTS))
  .map((name) => VARIANTS[name]!);

async function applyVariant(
  page: Page,
  {
    size = PHONE_SIZE,
    colorScheme = "light",
    fontScale = 1,
    insets = {},
  }: Variant,
) {
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  // dev/preview/fontScaling.ts reads the root font size at each resize event.
  await page.evaluate(
    (fontSize) => {
      document.documentElement.style.fontSize = fontSize;
      visualViewport!.dispatchEvent(new Event("resize"));
    },
    `${fontScale * 100}%`,
  );
}

interface CaptureOptions {
  /** Adds the phone in landscape, and the small phone and tablet in dark. */
  allSizes?: boolean;
  /** Lengthens the phone, to show all of a screen that scrolls. */
  height?: number;
  /** Is scrolled into view in each variant, whose layouts differ. */
  subject?: Locator;
  /** Audit problems that are acceptable on this screen. */
  exemptions?: { problem: RegExp; reason: string }[];
}

/** Saves and audits the page in each variant, without reloading it. */
export async function captureScreen(
  page: Page,
  name: string,
  {
    allSizes,
    height = PHONE_SIZE.height,
    subject,
    exemptions = [],
  }: CaptureOptions = {},
) {
  for (const variant of selectedVariants) {
    if (variant.requiresAllSizes && !allSizes) continue;
    const { size = { ...PHONE_SIZE, height }, colorScheme = "light" } = variant;
    const suffix = variant.fontScale ? "large-text" : colorScheme;
    const path = `${OUTPUT_DIRECTORY}/${name}.${size.width}x${size.height}.${suffix}.png`;

    test.setTimeout(test.info().timeout + EXTRA_TIMEOUT_PER_PICTURE_MS);
    await applyVariant(page, { ...variant, size });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await subject?.scrollIntoViewIfNeeded();
    await page.screenshot({ path });

    const problems = await page.evaluate(findScreenProblems, SIZES.touchTarget);
    const unexpectedProblems = problems.filter(
      (text) => !exemptions.some(({ problem }) => problem.test(text)),
    );
    expect.soft(unexpectedProblems, `Audit of ${path}`).toEqual([]);
  }
  await applyVariant(page, {});
}
