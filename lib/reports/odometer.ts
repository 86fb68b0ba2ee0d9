import { MAX_ODOMETER } from "@/constants/limits";

const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([,\s]\d{3})+)$/;

/** Parses "84210", "84,210" or "84 210". Returns null for other text or a value out of range. */
export function parseOdometer(text: string): number | null {
  if (!WHOLE_NUMBER_PATTERN.test(text.trim())) return null;
  const odometer = Number(text.replace(/\D/g, ""));
  return odometer <= MAX_ODOMETER ? odometer : null;
}
