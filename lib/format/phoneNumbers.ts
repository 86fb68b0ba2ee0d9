const NORTH_AMERICAN_NUMBER_PATTERN = /^\+1(\d{3})(\d{3})(\d{4})$/;

/** "(480) 555-0100" for a North American number in E.164; any other stays as it is. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(NORTH_AMERICAN_NUMBER_PATTERN, "($1) $2-$3");
}
