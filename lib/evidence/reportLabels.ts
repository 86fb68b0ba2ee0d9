/** Display text for a condition report's values. */
import { getUserName } from "@/lib/accounts/users";
import type {
  Assignment,
  ConditionReport,
  DamageItem,
  User,
} from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { formatCount, formatNumber, joinDetails } from "@/lib/format/text";
import { getCurrentReport } from "@/lib/rules/recoveryGate";
import { isVoidedEvidence } from "@/lib/rules/voidedRecoveries";

export type DamageSeverity = DamageItem["severity"];
export type OdometerUnit = ConditionReport["odometer_unit"];
export type ReportStatus = ConditionReport["state"] | "replaced" | "voided";

export const UNREADABLE_LABEL = "Can’t read";

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  draft: "Draft",
  submitted: "Submitted",
  replaced: "Replaced",
  voided: "Void",
};

export const ODOMETER_UNITS = {
  miles: {
    value: "miles",
    label: "Miles",
    symbol: "mi",
    meterLabel: "Odometer",
  },
  kilometers: {
    value: "kilometers",
    label: "Kilometers",
    symbol: "km",
    meterLabel: "Odometer",
  },
  hours: {
    value: "hours",
    label: "Hours",
    symbol: "hr",
    meterLabel: "Hour meter",
  },
  none: {
    value: "none",
    label: "No meter",
    symbol: "",
    meterLabel: "Odometer",
  },
} as const satisfies Record<OdometerUnit, object>;

export const DAMAGE_SEVERITY_LABELS: Record<DamageSeverity, string> = {
  minor: "Minor",
  moderate: "Moderate",
  severe: "Severe",
};

export const YES_NO_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export const FUEL_LEVELS = [
  { percent: 0, symbol: "E", label: "Empty" },
  { percent: 25, symbol: "1/4", label: "1/4 tank" },
  { percent: 50, symbol: "1/2", label: "1/2 tank" },
  { percent: 75, symbol: "3/4", label: "3/4 tank" },
  { percent: 100, symbol: "F", label: "Full" },
] as const;

export function describeFuelLevel(fuelPercent: number): string {
  const level = FUEL_LEVELS.find(({ percent }) => percent === fuelPercent);
  return level?.label ?? `${fuelPercent}%`;
}

/** "84,210 mi" */
export function describeOdometer(odometer: number, unit: OdometerUnit): string {
  return `${formatNumber(odometer)} ${ODOMETER_UNITS[unit].symbol}`;
}

export function getReportStatus(
  assignment: Assignment,
  { id, state }: ConditionReport,
): ReportStatus {
  if (isVoidedEvidence(assignment, id)) return "voided";
  return state === "submitted" && id !== getCurrentReport(assignment)?.id
    ? "replaced"
    : state;
}

/** "84,210 mi · 2 damage items". A draft without damage items is not described as undamaged. */
export function describeReport({
  state,
  odometer,
  odometer_unit,
  damage_items,
}: ConditionReport): string {
  const emptyDamageText = state === "submitted" ? "No damage" : "In progress";
  return joinDetails(
    odometer !== null && describeOdometer(odometer, odometer_unit),
    damage_items.length > 0
      ? formatCount(damage_items.length, "damage item")
      : emptyDamageText,
  );
}

/** "Marcus Okafor · Today, 11:42 PM" */
export function describeReportAuthor(
  report: ConditionReport,
  users: ReadonlyMap<string, User>,
): string {
  return joinDetails(
    getUserName(users, report.created_by),
    formatDateTime(report.submitted_at ?? report.received_at),
  );
}
