import type { Option } from "@/lib/forms/options";

const TIME_ZONE_OPTIONS: Option<string>[] = [
  {
    value: "America/New_York",
    label: "Eastern Time",
    description: "New York, Atlanta, Miami, Toronto",
  },
  {
    value: "America/Chicago",
    label: "Central Time",
    description: "Chicago, Dallas, Houston",
  },
  {
    value: "America/Denver",
    label: "Mountain Time",
    description: "Denver, Salt Lake City, Albuquerque",
  },
  {
    value: "America/Phoenix",
    label: "Arizona Time",
    description: "Phoenix, Tucson",
  },
  {
    value: "America/Los_Angeles",
    label: "Pacific Time",
    description: "Los Angeles, Seattle, Las Vegas",
  },
  {
    value: "America/Anchorage",
    label: "Alaska Time",
    description: "Anchorage, Fairbanks",
  },
  { value: "Pacific/Honolulu", label: "Hawaii Time", description: "Honolulu" },
  {
    value: "America/Puerto_Rico",
    label: "Puerto Rico Time",
    description: "San Juan, US Virgin Islands",
  },
  { value: "Pacific/Guam", label: "Guam Time", description: "Guam, Saipan" },
  {
    value: "America/Halifax",
    label: "Atlantic Time",
    description: "Halifax, Moncton",
  },
  {
    value: "America/St_Johns",
    label: "Newfoundland Time",
    description: "St. John’s",
  },
  {
    value: "America/Regina",
    label: "Saskatchewan Time",
    description: "Regina, Saskatoon",
  },
];

/** "Arizona Time". The server accepts any IANA zone, so an unlisted one is named after its city. */
export function getTimeZoneLabel(timeZone: string): string {
  const cityName = timeZone.replace(/^.*\//, "").replaceAll("_", " ");
  return (
    TIME_ZONE_OPTIONS.find(({ value }) => value === timeZone)?.label ??
    `${cityName} Time`
  );
}

/** Offers `currentTimeZone` too, if it is unlisted. */
export function createTimeZoneOptions(
  currentTimeZone: string,
): Option<string>[] {
  if (TIME_ZONE_OPTIONS.some(({ value }) => value === currentTimeZone))
    return TIME_ZONE_OPTIONS;
  return [
    { value: currentTimeZone, label: getTimeZoneLabel(currentTimeZone) },
    ...TIME_ZONE_OPTIONS,
  ];
}
