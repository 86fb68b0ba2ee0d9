import Color from "color";

import { COLORS, type ColorName } from "@/constants/theme";

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ["info", "warning", "success", "danger", "neutral"] as const;
const BASE_TEXT_COLORS = ["text", "secondaryText"] as const;
const BASE_SURFACES = ["background", "surface", "inset"] as const;

function createPairs(
  textColors: readonly ColorName[],
  backgroundColors: readonly ColorName[],
) {
  return textColors.flatMap((text) =>
    backgroundColors.map((background) => ({ text, background })),
  );
}

const TEXT_PAIRS = [
  ...createPairs([...BASE_TEXT_COLORS, ...TONES], BASE_SURFACES),
  ...TONES.flatMap((tone) =>
    createPairs([...BASE_TEXT_COLORS, tone], [`${tone}Surface`]),
  ),
  ...createPairs(["onPrimary"], ["primary", "success"]),
  ...createPairs(["onAlert"], ["alert"]),
];

describe.each(Object.entries(COLORS))("the %s scheme", (_scheme, colors) => {
  test.each(TEXT_PAIRS)(
    "$text on $background has a contrast of at least 4.5:1",
    ({ text, background }) => {
      const contrast = Color(colors[text]).contrast(Color(colors[background]));

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
