import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_ADDRESS_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_POLICE_DEADLINE_MINUTES,
  MAX_REPORT_FOOTER_LENGTH,
  MAX_SURRENDER_FORM_TEXT_LENGTH,
} from "@/constants/limits";
import { INVALID_PHONE_MESSAGE } from "@/lib/accounts/users";
import type { Company, Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { formatPhoneNumber } from "@/lib/format/text";
import { pickChangedValues } from "@/lib/forms/changedValues";
import {
  createDurationSchema,
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import type { ServerFieldError } from "@/lib/forms/serverFieldErrors";

export const companySettingsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, "Enter your company’s name"),
  office_phone: createTextSchema(MAX_PHONE_LENGTH).transform(
    (phone) => phone || null,
  ),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  licence_number: createTextSchema(MAX_IDENTIFIER_LENGTH),
  time_zone: z.string(),
  police_deadline_minutes: createDurationSchema(
    MAX_POLICE_DEADLINE_MINUTES,
    "minutes",
  ),
  report_footer_text: createTextSchema(MAX_REPORT_FOOTER_LENGTH),
  surrender_form_text: createTextSchema(MAX_SURRENDER_FORM_TEXT_LENGTH),
});

export type CompanyFormValues = z.input<typeof companySettingsSchema>;
export type CompanySettings = z.output<typeof companySettingsSchema>;

export const COMPANY_FIELD_ERRORS: ServerFieldError<"office_phone">[] = [
  {
    code: "validation_failed",
    field: "office_phone",
    message: INVALID_PHONE_MESSAGE,
  },
];

export function createCompanyFormValues(company: Company): CompanyFormValues {
  return {
    name: company.name,
    office_phone: formatPhoneNumber(company.office_phone ?? ""),
    address: company.address,
    licence_number: company.licence_number,
    time_zone: company.time_zone,
    police_deadline_minutes: String(company.police_deadline_minutes),
    report_footer_text: company.report_footer_text,
    surrender_form_text: company.surrender_form_text,
  };
}

/** Only what differs from `initialCompany`, so that another manager's changes stay. */
export function buildCompanyChanges(
  settings: CompanySettings,
  initialCompany: Company,
): Schemas["CompanyChanges"] {
  const { office_phone } = initialCompany;
  return pickChangedValues(settings, {
    ...initialCompany,
    office_phone: office_phone && formatPhoneNumber(office_phone),
  });
}

export function updateCompany(
  api: AxiosInstance,
  changes: Schemas["CompanyChanges"],
): Promise<Company> {
  return sendWriteRequest(api, {
    method: "patch",
    url: "/company",
    data: changes,
  });
}
