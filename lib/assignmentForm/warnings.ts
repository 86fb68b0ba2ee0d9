/** Input that is probably a mistake, and does not block Save. */
import { VIN_PATTERN } from "@/constants/limits";
import type { AssignmentFormInput } from "@/lib/assignmentForm/formSchema";
import { hasValidCheckDigit } from "@/lib/vin/checkDigit";
import { normalizeVin } from "@/lib/vin/normalizeVin";

export function getVinWarning(text: string): string | undefined {
  const vin = normalizeVin(text);
  return VIN_PATTERN.test(vin) && !hasValidCheckDigit(vin)
    ? "The check digit doesn’t add up. Look for a typo, or save it as it is."
    : undefined;
}

export function getCoordinatesWarning({
  address,
  coordinates,
  baseline,
}: AssignmentFormInput): string | undefined {
  if (!baseline) return undefined;
  const { fields } = baseline;
  return address.trim() !== fields.address &&
    coordinates === `${fields.lat}, ${fields.lng}`
    ? "These are for the old address. Change or clear them if the location moved."
    : undefined;
}
