/** The check digit of North American VINs. Other regions do not require one. */
import { VIN_PATTERN } from "@/constants/limits";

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
