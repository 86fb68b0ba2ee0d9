/** Display text for notices. */
import { addBusinessDays } from "date-fns/addBusinessDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { set } from "date-fns/set";

import type { Assignment, Notice, NoticeEvent } from "@/lib/api/types";
import { getLegalOwner } from "@/lib/assignments/clients";
import { getUnreportedRepossession } from "@/lib/assignments/towState";
import { formatDuration, formatTimePhrase } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatCount, joinDetails } from "@/lib/format/text";
import { getStateName } from "@/lib/location/states";
import {
  findJurisdictionRule,
  findTowJurisdiction,
  listNoticeEvents,
  listOpenNotices,
} from "@/lib/rules/notices";
import type { OfflineState } from "@/lib/store/types";
import type { NoticeEntry } from "@/lib/towing/noticeEntries";

const OFFICE_OPENING_TIME = { hours: 9, minutes: 0, seconds: 0 };

export const NOTICE_TYPE_LABELS: Record<Notice["notice_type"], string> = {
  police: "Police notice",
  seizure: "Seizure notice",
  inventory: "Inventory notice",
};

export type DeliveryMethod = NonNullable<NoticeEvent["delivery_method"]>;

export const DELIVERY_METHOD_LABELS: Record<DeliveryMethod, string> = {
  first_class_mail: "First-class mail",
  certified_mail: "Certified mail",
  in_person: "In person",
  fax: "Fax",
  email: "E-mail",
  other: "Other",
};

/** Each follows the name of a notice. */
export const NOTICE_EVENT_LABELS: Record<NoticeEvent["event_type"], string> = {
  addressed: "addressed",
  printed: "printed",
  sent: "sent",
  waived: "not needed",
  reverted: "due again",
};

/** "20 hours left" or "3 hours overdue" */
export function describeTimeLeft(
  { due_at }: Notice,
  serverNowMs: number,
): string {
  const duration = formatDuration(
    Math.abs(differenceInMinutes(due_at, serverNowMs)),
  );
  return `${duration} ${Date.parse(due_at) < serverNowMs ? "overdue" : "left"}`;
}

/** Includes a notice that falls due at night or on the weekend, before the office reopens. */
export function isDueToday({ due_at }: Notice, serverNowMs: number): boolean {
  const nextWorkday = addBusinessDays(toDisplayDate(serverNowMs), 1);
  return toDisplayDate(due_at) < set(nextWorkday, OFFICE_OPENING_TIME);
}

/** `notices` is not empty. */
export function describeOpenNotices(
  notices: Notice[],
  serverNowMs: number,
): { title: string; subtitle: string; isUrgent: boolean } {
  const dueTimesMs = notices.map(({ due_at }) => Date.parse(due_at));
  const todayCount = notices.filter((notice) =>
    isDueToday(notice, serverNowMs),
  ).length;
  const overdueCount = dueTimesMs.filter((dueMs) => dueMs < serverNowMs).length;
  return {
    title:
      todayCount > 0
        ? `${formatCount(todayCount, "notice")} to mail today`
        : `${formatCount(notices.length, "notice")} to mail`,
    subtitle:
      overdueCount > 0
        ? `${formatCount(overdueCount, "is", "are")} overdue`
        : `${notices.length > 1 ? "First due" : "Due"} ${formatTimePhrase(Math.min(...dueTimesMs))}`,
    isUrgent: todayCount > 0,
  };
}

/** What the printed notice will lack, each as a sentence. */
export function listOmissions(
  { assignment, notice, recipient }: NoticeEntry,
  { company, clients }: Pick<OfflineState, "company" | "clients">,
): string[] {
  const { notice_type } = notice;
  const rule = findJurisdictionRule(
    company,
    findTowJurisdiction(assignment, notice)?.state_code,
  );
  const owner = getLegalOwner(clients, assignment);
  const label = NOTICE_TYPE_LABELS[notice_type].toLowerCase();
  const print = listNoticeEvents(assignment, notice).findLast(
    ({ event_type }) => event_type === "printed",
  );
  return [
    print &&
      print.recipient_address !== recipient.recipient_address &&
      `The address of ${print.recipient_name} has changed since you printed.`,
    rule &&
      notice_type !== "police" &&
      !rule[`${notice_type}_notice_text`] &&
      `Your ${getStateName(rule.state_code)} rules have no wording for the ${label}.`,
    !(company?.address && company.office_phone) &&
      "Add your address and office phone in Company settings.",
    notice_type !== "inventory" &&
      !(owner.address && owner.phone) &&
      `Add the address and phone of ${owner.name} in Clients.`,
  ].flatMap((text) => text || []);
}

/** "Police not notified · 2 notices not sent", or empty. */
export function describeOpenLegalDuties(assignment: Assignment): string {
  const noticeCount = listOpenNotices(assignment).length;
  return joinDetails(
    getUnreportedRepossession(assignment) && "Police not notified",
    noticeCount > 0 && `${formatCount(noticeCount, "notice")} not sent`,
  );
}
