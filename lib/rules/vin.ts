/** The check digit of North American VINs. Other regions do not require one. */
import { VIN_LENGTH, VIN_PATTERN } from "@/constants/limits";

/** Upper-cases typed or pasted text, and removes its spaces and hyphens. */
export function normalizeVin(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

const CHECK_DIGIT_INDEX = 8;
const CHECK_DIGITS = "0123456789X";
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
/** A character's numeric value is its index modulo 10. */
const TRANSLITERATION_TABLE = "0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ";

export function hasValidCheckDigit(vin: string): boolean {
  if (!VIN_PATTERN.test(vin)) return false;
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) =>
      sum + weight * (TRANSLITERATION_TABLE.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return (
    vin[CHECK_DIGIT_INDEX] === CHECK_DIGITS[weightedSum % CHECK_DIGITS.length]
  );
}

/** Code 39 door labels often start with I, a letter that no VIN contains. */
const VIN_PREFIX_PATTERN = /^(VIN|I)/;
/** Ends in a model year code, three more characters and four digits. */
const NORTH_AMERICAN_SUFFIX_PATTERN = /[^UZ0].{3}\d{4}$/;
const HEXADECIMAL_PATTERN = /^[\dA-F]+$/;
const LETTER_PATTERN = /[A-Z]/;

function getOnlyCandidate(candidates: string[]): string | undefined {
  return new Set(candidates).size === 1 ? candidates[0] : undefined;
}

/** One substring in 11 passes the check digit by chance, so its structure counts too. */
function listEmbeddedVins(token: string): string[] {
  if (HEXADECIMAL_PATTERN.test(token)) return [];
  return Array.from({ length: token.length - VIN_LENGTH + 1 }, (_, index) =>
    token.slice(index, index + VIN_LENGTH),
  ).filter(
    (candidate) =>
      NORTH_AMERICAN_SUFFIX_PATTERN.test(candidate) &&
      hasValidCheckDigit(candidate),
  );
}

/** Returns the VIN in `barcodeText`, or null if it has none or is ambiguous. */
export function extractVin(barcodeText: string): string | null {
  const tokens = barcodeText
    .toUpperCase()
    .split(/[^A-Z\d]+/)
    .map((token) => token.replace(VIN_PREFIX_PATTERN, ""));
  const delimitedVins = tokens.filter(
    (token) => VIN_PATTERN.test(token) && LETTER_PATTERN.test(token),
  );
  return (
    getOnlyCandidate(delimitedVins.filter(hasValidCheckDigit)) ??
    getOnlyCandidate(delimitedVins) ??
    getOnlyCandidate(tokens.flatMap(listEmbeddedVins)) ??
    null
  );
}
