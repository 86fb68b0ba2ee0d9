/** Timeline entries for a tow's state and its notices. */
import type { Assignment, NoticeEvent, TowJurisdiction } from "@/lib/api/types";
import { joinDetails, quoteText } from "@/lib/format/text";
import { getStateName } from "@/lib/location/states";
import { findRecord, hasRecord } from "@/lib/store/pending/childRecords";
import { getRecordMetadata } from "@/lib/timeline/describeEvidence";
import type { RecordDescription } from "@/lib/timeline/types";
import {
  DELIVERY_METHOD_LABELS,
  NOTICE_EVENT_LABELS,
  NOTICE_TYPE_LABELS,
} from "@/lib/towing/noticeLabels";

function describeCorrection(jurisdiction: TowJurisdiction): RecordDescription {
  return {
    ...getRecordMetadata(jurisdiction),
    kind: "address",
    title: `Rules for ${getStateName(jurisdiction.state_code)} applied to the tow`,
    details: [],
  };
}

function describeNoticeEvent(
  event: NoticeEvent,
  { notices }: Assignment,
): RecordDescription {
  const { event_type, delivery_method, recipient_name, note } = event;
  const notice = findRecord(notices, event.notice_id);
  const label = notice ? NOTICE_TYPE_LABELS[notice.notice_type] : "Notice";
  return {
    ...getRecordMetadata(event),
    kind: "notice",
    title: `${label} ${NOTICE_EVENT_LABELS[event_type]}`,
    details: [
      delivery_method &&
        joinDetails(
          DELIVERY_METHOD_LABELS[delivery_method],
          event.tracking_number,
        ),
      recipient_name && `To ${recipient_name}, ${event.recipient_address}`,
      note && quoteText(note),
    ],
    deviceTime: event.at,
  };
}

export function describeNotices(assignment: Assignment): RecordDescription[] {
  const { tow_jurisdictions, notice_events, tow_events, recovery } = assignment;
  // The jurisdiction that a tow gets by itself has the id of its hook or recovery.
  const corrections = tow_jurisdictions.filter(
    ({ id, tow_id }) =>
      id !== tow_id && id !== recovery?.id && !hasRecord(tow_events, id),
  );
  return [
    ...corrections.map(describeCorrection),
    ...notice_events.map((event) => describeNoticeEvent(event, assignment)),
  ];
}
