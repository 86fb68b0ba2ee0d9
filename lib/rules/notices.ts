/** The server's rules for a tow's jurisdiction and its notices. */
import type {
  Assignment,
  Company,
  JurisdictionRule,
  Notice,
  NoticeEvent,
  TowEvent,
  TowJurisdiction,
} from "@/lib/api/types";
import { getTowId } from "@/lib/rules/custody";

export function findJurisdictionRule(
  company: Company | null | undefined,
  stateCode: string | undefined,
): JurisdictionRule | undefined {
  return company?.jurisdiction_rules.find(
    ({ state_code }) => state_code === stateCode,
  );
}

/** Undefined if the tow's state had no rule. */
export function findTowJurisdiction(
  { tow_jurisdictions }: Assignment,
  record: Pick<TowEvent, "id" | "tow_id">,
): TowJurisdiction | undefined {
  const towId = getTowId(record);
  return tow_jurisdictions.findLast(({ tow_id }) => tow_id === towId);
}

export function listNoticeEvents(
  { notice_events }: Assignment,
  notice: Notice,
): NoticeEvent[] {
  return notice_events.filter(({ notice_id }) => notice_id === notice.id);
}

/** The first `sent` or `waived` event that was not reverted. */
export function findResolution(
  assignment: Assignment,
  notice: Notice,
): NoticeEvent | undefined {
  const events = listNoticeEvents(assignment, notice);
  return events.find(
    ({ id, event_type }) =>
      (event_type === "sent" || event_type === "waived") &&
      !events.some(({ reverted_event_id }) => reverted_event_id === id),
  );
}

export function listOpenNotices(assignment: Assignment): Notice[] {
  return assignment.notices.filter(
    (notice) => !notice.canceled_at && !findResolution(assignment, notice),
  );
}
