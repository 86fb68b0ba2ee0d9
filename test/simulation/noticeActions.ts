import { listUnreleasedRecords } from "@/lib/rules/custody";
import { findResolution, listOpenNotices } from "@/lib/rules/notices";
import { RULE_STATE_CODE } from "@/test/simulation/companySetup";
import { createRecordAction } from "@/test/simulation/createRecordAction";
import { buildCreation } from "@/test/support/operationInputs";

export const recordNoticeEvent = createRecordAction(
  listOpenNotices,
  ({ id, assignment_id }, { user }) => {
    const marker = user.createMarker();
    const fields = user.random.pickItem([
      {
        event_type: "addressed",
        recipient_name: "Recipient",
        recipient_address: marker,
      },
      {
        event_type: "sent",
        delivery_method: "certified_mail",
        tracking_number: marker,
      },
      { event_type: "waived", note: marker },
    ] as const)!;
    return buildCreation("notice_events", {
      ...fields,
      assignment_id,
      notice_id: id,
      at: new Date().toISOString(),
    });
  },
);

export const revertNoticeEvent = createRecordAction(
  (assignment) =>
    assignment.notices.flatMap((row) => findResolution(assignment, row) ?? []),
  ({ id, assignment_id, notice_id }) =>
    buildCreation("notice_events", {
      assignment_id,
      notice_id,
      event_type: "reverted" as const,
      reverted_event_id: id,
      at: new Date().toISOString(),
    }),
);

export const correctJurisdiction = createRecordAction(
  listUnreleasedRecords,
  ({ id, assignment_id, tow_id }, { user }) =>
    buildCreation("tow_jurisdictions", {
      assignment_id,
      tow_id: tow_id ?? id,
      state_code: user.random.pickItem([RULE_STATE_CODE, "PA"] as const)!,
      time_zone: "America/New_York",
    }),
);
