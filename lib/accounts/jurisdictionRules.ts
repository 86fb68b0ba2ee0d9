/** The form with which a manager confirms a state's rules, and its presets. */
import type { AxiosInstance } from "axios";
import { z } from "zod";

import {
  MAX_IDENTIFIER_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_NOTICE_BUSINESS_DAYS,
  MAX_NOTICE_HOURS,
  MAX_POLICE_DEADLINE_MINUTES,
  MAX_PROPERTY_RETENTION_DAYS,
} from "@/constants/limits";
import type { Company, Schemas } from "@/lib/api/types";
import { sendWriteRequest } from "@/lib/api/writeRequests";
import { formatDuration } from "@/lib/format/dates";
import { formatCount, joinDetails } from "@/lib/format/text";
import {
  createDurationSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import { findJurisdictionRule } from "@/lib/rules/notices";
import { DEFAULT_PROPERTY_RETENTION_DAYS } from "@/lib/rules/property";

type RuleChanges = Schemas["JurisdictionRuleChanges"];

interface RulePreset {
  values: RuleChanges;
  citations: { source: string; summary: string }[];
}

/** A preset has no wording, and takes effect only once a manager confirms it. */
export const RULE_PRESETS: Record<string, RulePreset> = {
  CA: {
    values: {
      police_deadline_minutes: 60,
      police_notice_business_days: 1,
      seizure_notice_hours: 48,
      inventory_notice_hours: 48,
      has_weekend_extension: true,
      property_retention_days: 60,
    },
    citations: [
      {
        source: "Vehicle Code § 28",
        summary: "Police within 1 hour, and in writing within 1 business day.",
      },
      {
        source: "Business and Professions Code §§ 7507.9 and 7507.10",
        summary:
          "Notices within 48 hours: 72 across a weekend day or postal holiday, and 96 across both. Property for 60 days. The notices need statements that you must add below.",
      },
    ],
  },
};

/** An empty field means that the state has no such duty. */
function createDeadlineSchema(
  maximum: number,
  unit: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createDurationSchema(maximum, unit).nullable());
}

export const jurisdictionRuleSchema = z.object({
  police_deadline_minutes: createDeadlineSchema(
    MAX_POLICE_DEADLINE_MINUTES,
    "minutes",
  ),
  police_notice_business_days: createDeadlineSchema(
    MAX_NOTICE_BUSINESS_DAYS,
    "days",
  ),
  seizure_notice_hours: createDeadlineSchema(MAX_NOTICE_HOURS, "hours"),
  inventory_notice_hours: createDeadlineSchema(MAX_NOTICE_HOURS, "hours"),
  has_weekend_extension: z.boolean(),
  property_retention_days: createDurationSchema(
    MAX_PROPERTY_RETENTION_DAYS,
    "days",
  ),
  licence_number: createTextSchema(MAX_IDENTIFIER_LENGTH),
  seizure_notice_text: createTextSchema(MAX_NOTE_LENGTH),
  inventory_notice_text: createTextSchema(MAX_NOTE_LENGTH),
  police_notice_text: createTextSchema(MAX_NOTE_LENGTH),
});
export type RuleFormValues = z.input<typeof jurisdictionRuleSchema>;
export type RuleValues = z.output<typeof jurisdictionRuleSchema>;

/** From the confirmed rule, else the preset, else the company's police deadline. */
export function createRuleFormValues(
  company: Company,
  stateCode: string,
): RuleFormValues {
  const { police_deadline_minutes } = company;
  const rule: RuleChanges = findJurisdictionRule(company, stateCode) ??
    RULE_PRESETS[stateCode]?.values ?? { police_deadline_minutes };
  return {
    police_deadline_minutes: String(rule.police_deadline_minutes ?? ""),
    police_notice_business_days: String(rule.police_notice_business_days ?? ""),
    seizure_notice_hours: String(rule.seizure_notice_hours ?? ""),
    inventory_notice_hours: String(rule.inventory_notice_hours ?? ""),
    has_weekend_extension: rule.has_weekend_extension ?? false,
    property_retention_days: String(
      rule.property_retention_days ?? DEFAULT_PROPERTY_RETENTION_DAYS,
    ),
    licence_number: rule.licence_number ?? "",
    seizure_notice_text: rule.seizure_notice_text ?? "",
    inventory_notice_text: rule.inventory_notice_text ?? "",
    police_notice_text: rule.police_notice_text ?? "",
  };
}

/** "Police in 60 min · 3 notices" */
export function describeRule(rule: RuleValues): string {
  const minuteCount = rule.police_deadline_minutes;
  const noticeCount = [
    rule.police_notice_business_days,
    rule.seizure_notice_hours,
    rule.inventory_notice_hours,
  ].filter(Boolean).length;
  return joinDetails(
    minuteCount ? `Police in ${formatDuration(minuteCount)}` : "No police call",
    noticeCount > 0 ? formatCount(noticeCount, "notice") : "no notices",
  );
}

export function saveJurisdictionRule(
  api: AxiosInstance,
  stateCode: string,
  data: RuleChanges,
): Promise<void> {
  return sendWriteRequest(api, {
    method: "patch",
    url: `/jurisdiction-rules/${stateCode}`,
    data,
  });
}

export function deleteJurisdictionRule(
  api: AxiosInstance,
  stateCode: string,
): Promise<void> {
  return sendWriteRequest(api, {
    method: "delete",
    url: `/jurisdiction-rules/${stateCode}`,
  });
}
