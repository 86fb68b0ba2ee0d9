import { MAX_FONT_SCALE } from "@/constants/theme";

/** The length of a VIN. Most e-mail addresses are longer. */
const LONG_WORD_PATTERN = /\S{17}/;
const LONG_WORD_FONT_SCALE = 1.5;

/** Limits the scale of `text` whose longest word would otherwise break across lines. */
export function getMaxFontScale(text: string): number {
  return LONG_WORD_PATTERN.test(text) ? LONG_WORD_FONT_SCALE : MAX_FONT_SCALE;
}
