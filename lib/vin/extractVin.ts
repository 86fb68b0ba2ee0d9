import { VIN_LENGTH, VIN_PATTERN } from "@/constants/limits";
import { hasValidCheckDigit } from "@/lib/vin/checkDigit";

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
