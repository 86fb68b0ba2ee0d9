import type { AssignmentStatus, StorageLot, User } from "@/lib/api/types";
import type { AttemptResult } from "@/lib/evidence/attempts";

export type TimelineEntryKind =
  | AssignmentStatus
  | AttemptResult
  | "creation"
  | "address"
  | "conflict"
  | "field_edit"
  | "reassignment"
  | "deleted_attempt"
  | "unresolved_flag"
  | "resolved_flag"
  | "confirmation"
  | "rejected_confirmation"
  | "hooked"
  | "released"
  | "tow_request"
  | "incident"
  | "incident_resolution"
  | "vin_match"
  | "vin_mismatch"
  | "restriction"
  | "restriction_clearance"
  | "attachment"
  | "contact"
  | "surrender_form"
  | "photo_withdrawal"
  | "report_submission"
  | "voided_recovery"
  | "recovery_void"
  | "custody_event"
  | "property"
  | "notice"
  | "police_notification";

/** One timeline entry, formatted for display. */
export interface TimelineEntry {
  id: string;
  kind: TimelineEntryKind;
  title: string;
  details: string[];
  authorId: string | null;
  authorName: string | null;
  /** By the author's clock, unless that time is impossible. */
  occurredAtMs: number;
  /** The source of `occurredAtMs`. "corrected" is device time plus its clock offset. */
  timeSource: "server" | "device" | "corrected";
  /** By the server's clock, once sent. */
  receivedAtMs: number;
  /** The stored order of a tow event, recovery or police notification. */
  position?: number;
  isUnsent: boolean;
}

/** What one record contributes to its entry. Empty details are dropped. */
export interface RecordDescription extends Pick<
  TimelineEntry,
  "id" | "kind" | "title" | "authorId" | "position"
> {
  details: (string | false | null | undefined)[];
  /** Omitted for a record that the server writes. */
  deviceTime?: string | null;
  clockOffsetMs?: number | null;
  serverTime: string;
}

export interface TimelineContext {
  users: ReadonlyMap<string, User>;
  viewerId: string;
  lots?: readonly StorageLot[];
  /** The ids of the pending operations, and of their records. */
  unsentIds?: readonly string[];
}
