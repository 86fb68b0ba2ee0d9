/** The rules of each field of the assignment form, from typed text to stored value. */
import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLATE_LENGTH,
  MIN_YEAR,
  VIN_LENGTH,
  VIN_PATTERN,
} from "@/constants/limits";
import type { AssetType, AssignmentType } from "@/lib/api/types";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import { normalizeVin } from "@/lib/rules/vin";

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;
/** "33.39871, -111.78402", with or without the parentheses that map apps add. */
const COORDINATES_PATTERN = /^\(?(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)\)?$/;
/** "33,39" is one number written with a decimal comma. */
const DECIMAL_COMMA_PATTERN = /^-?\d+,\d+$/;

export function convertEmptyToNull(text: string): string | null {
  return text || null;
}

function describeInvalidVin(vin: string): string {
  if (/[IOQ]/.test(vin))
    return "A VIN never has the letter I, O or Q. Check for a 1 or 0.";
  if (/[^A-Z0-9]/.test(vin)) return "A VIN has only letters and digits";
  return `A VIN has ${VIN_LENGTH} characters. This one has ${vin.length}.`;
}

function getMaxYear(): number {
  return new Date().getFullYear() + 1;
}

const vinSchema = z
  .string()
  .overwrite(normalizeVin)
  .refine((vin) => vin === "" || VIN_PATTERN.test(vin), {
    error: ({ input }) => describeInvalidVin(String(input)),
  })
  .transform(convertEmptyToNull);

const yearSchema = z
  .string()
  .trim()
  .transform((text) => (text ? Number(text) : null))
  .refine(
    (year) =>
      year === null ||
      (Number.isInteger(year) && year >= MIN_YEAR && year <= getMaxYear()),
    {
      error: () => `Enter a year from ${MIN_YEAR} to ${getMaxYear()}`,
    },
  );

const coordinatesSchema = z
  .string()
  .trim()
  .refine(
    (text) =>
      text === "" ||
      (COORDINATES_PATTERN.test(text) && !DECIMAL_COMMA_PATTERN.test(text)),
    "Enter both latitude and longitude, like 33.3987, -111.7840",
  )
  .transform((text) => {
    const match = COORDINATES_PATTERN.exec(text);
    return match && { lat: Number(match[1]), lng: Number(match[2]) };
  })
  .refine(
    (coordinates) => !coordinates || Math.abs(coordinates.lat) <= MAX_LATITUDE,
    `Latitude comes first, from -${MAX_LATITUDE} to ${MAX_LATITUDE}`,
  )
  .refine(
    (coordinates) => !coordinates || Math.abs(coordinates.lng) <= MAX_LONGITUDE,
    `Longitude goes from -${MAX_LONGITUDE} to ${MAX_LONGITUDE}`,
  );

export const assignmentFieldSchemas = {
  case_number: createRequiredTextSchema(
    MAX_IDENTIFIER_LENGTH,
    "Enter the case number",
  ),
  client_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the client’s name",
  ),
  client_reference: createTextSchema(MAX_IDENTIFIER_LENGTH),
  lienholder_name:
    createTextSchema(MAX_NAME_LENGTH).transform(convertEmptyToNull),
  agent_id: z.string().nullable(),
  debtor_name: createRequiredTextSchema(
    MAX_NAME_LENGTH,
    "Enter the debtor’s name",
  ),
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH, "Enter the address"),
  coordinates: coordinatesSchema,
  assignment_type: z.custom<AssignmentType>(),
  appointment_at: z.string().nullable(),
  asset_type: z.custom<AssetType>(),
  vin: vinSchema,
  year: yearSchema,
  make: createTextSchema(MAX_IDENTIFIER_LENGTH),
  model: createTextSchema(MAX_IDENTIFIER_LENGTH),
  plate: createTextSchema(MAX_PLATE_LENGTH).transform(convertEmptyToNull),
  colour: createTextSchema(MAX_IDENTIFIER_LENGTH).transform(convertEmptyToNull),
  serial_number: createTextSchema(MAX_IDENTIFIER_LENGTH).transform(
    convertEmptyToNull,
  ),
  notes: createTextSchema(MAX_NOTE_LENGTH),
};
