/** Each notice with its recipient and progress, and the requests for its PDF. */
import sortBy from "lodash/sortBy";

import type { Assignment, Company, Notice, NoticeEvent } from "@/lib/api/types";
import {
  PDF_MIME_TYPE,
  type DocumentDownload,
} from "@/lib/assignments/documents";
import { isPrimaryAddress } from "@/lib/rules/addresses";
import {
  findResolution,
  listNoticeEvents,
  listOpenNotices,
} from "@/lib/rules/notices";
import { findPoliceAgency } from "@/lib/towing/policeAgencies";

export type Recipient = Pick<
  NoticeEvent,
  "recipient_name" | "recipient_address"
>;

export type NoticeStatus =
  "needs_inventory" | "needs_address" | "ready" | "printed" | "sent" | "waived";

export interface NoticeEntry {
  assignment: Assignment;
  notice: Notice;
  status: NoticeStatus;
  /** A field is empty if it is not known. */
  recipient: Recipient;
  resolution: NoticeEvent | undefined;
}

/** Never a workplace, a relative's or a bad address, where others would get the letter. */
function findMailingAddress({ assignment_addresses }: Assignment): string {
  const candidates = assignment_addresses.filter(
    (address) =>
      address.verification_status !== "bad" &&
      (address.address_type === "home" ||
        (address.address_type === "other" && isPrimaryAddress(address))),
  );
  const [address] = sortBy(candidates, [
    ({ address_type }) => address_type !== "home",
    ({ verification_status }) => verification_status !== "verified",
  ]);
  return address?.address_text ?? "";
}

function getDefaultRecipient(
  assignment: Assignment,
  notice: Notice,
  company: Company | null,
): Recipient {
  if (notice.notice_type !== "police")
    return {
      recipient_name: assignment.debtor_name,
      recipient_address: findMailingAddress(assignment),
    };
  const { agency = "" } =
    assignment.police_notifications.findLast(
      ({ tow_id }) => tow_id === null || tow_id === notice.tow_id,
    ) ?? {};
  return {
    recipient_name: agency,
    recipient_address: findPoliceAgency(company, agency)?.address ?? "",
  };
}

export function buildNoticeEntry(
  assignment: Assignment,
  notice: Notice,
  company: Company | null,
): NoticeEntry {
  const events = listNoticeEvents(assignment, notice);
  const resolution = findResolution(assignment, notice);
  const eventTypes = events.map(({ event_type }) => event_type);
  const addressIndex = eventTypes.lastIndexOf("addressed");
  const { recipient_name, recipient_address } =
    events[addressIndex] ?? getDefaultRecipient(assignment, notice, company);

  function getStatus(): NoticeStatus {
    if (resolution) return resolution.event_type === "sent" ? "sent" : "waived";
    if (
      notice.notice_type === "inventory" &&
      !assignment.property_inventories.some(
        ({ tow_id }) => tow_id === notice.tow_id,
      )
    )
      return "needs_inventory";
    if (!recipient_address) return "needs_address";
    return eventTypes.lastIndexOf("printed") > addressIndex
      ? "printed"
      : "ready";
  }

  return {
    assignment,
    notice,
    status: getStatus(),
    recipient: { recipient_name, recipient_address },
    resolution,
  };
}

/** The earliest due time comes first. */
export function listOpenNoticeEntries(
  assignments: Assignment[],
  company: Company | null,
): NoticeEntry[] {
  const entries = assignments.flatMap((assignment) =>
    listOpenNotices(assignment).map((notice) =>
      buildNoticeEntry(assignment, notice, company),
    ),
  );
  return sortByDueTime(entries);
}

export function sortByDueTime(entries: NoticeEntry[]): NoticeEntry[] {
  return sortBy(entries, [
    ({ notice }) => Date.parse(notice.due_at),
    ({ notice }) => notice.notice_type === "inventory",
  ]);
}

export function isPrintable({ status }: NoticeEntry): boolean {
  return status === "ready" || status === "printed";
}

export function getPrintDownload(
  entries: NoticeEntry[],
  title: string,
  isDuplex = true,
): DocumentDownload {
  const notices = entries.map(({ notice, recipient }) => ({
    notice_id: notice.id,
    ...recipient,
  }));
  return {
    request: {
      method: "post",
      url: "/notices/print",
      data: { notices, is_duplex: isDuplex },
    },
    name: `${title}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}

export function getSentFileDownload(
  sending: NoticeEvent,
  title: string,
): DocumentDownload {
  return {
    request: { url: `/notice-events/${sending.id}/file` },
    name: `${title}.pdf`,
    mimeType: PDF_MIME_TYPE,
  };
}
