/** The reducers of jurisdictions and notice events. Only the server schedules notices. */
import type { Assignment, Company, Schemas } from "@/lib/api/types";
import { listHooksAndRecovery } from "@/lib/rules/custody";
import { findJurisdictionRule } from "@/lib/rules/notices";
import { DEFAULT_PROPERTY_RETENTION_DAYS } from "@/lib/rules/property";
import {
  appendIfAbsent,
  findRecord,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

type JurisdictionCreation = Pick<
  Schemas["CreateTowJurisdictionOperation"],
  "record_id" | "payload"
>;

function addJurisdiction(
  assignment: Assignment,
  { record_id, payload }: JurisdictionCreation,
  company: Company,
  context: OperationContext,
): Assignment {
  const rule = findJurisdictionRule(company, payload.state_code);
  return {
    ...assignment,
    tow_jurisdictions: appendIfAbsent(assignment.tow_jurisdictions, {
      ...payload,
      ...getEvidenceFields(record_id, context),
      police_deadline_minutes: (rule ?? company).police_deadline_minutes,
      property_retention_days:
        rule?.property_retention_days ?? DEFAULT_PROPERTY_RETENTION_DAYS,
    }),
  };
}

/** Runs after the reducer of a hook or recovery, so that its countdown is right offline. */
export function applyInitialRule(
  assignment: Assignment,
  {
    record_id,
    payload,
  }: Schemas["CreateTowEventOperation" | "CreateRecoveryOperation"],
  context: OperationContext,
): Assignment {
  const { company } = context;
  const rule = findJurisdictionRule(
    company,
    payload.state_code ?? assignment.assignment_addresses[0]?.state,
  );
  const records = listHooksAndRecovery(assignment);
  const towId = findRecord(records, record_id)?.tow_id ?? record_id;
  const towRecords = records.filter(
    ({ id, tow_id }) => id === towId || tow_id === towId,
  );
  const isFirstRecord =
    towRecords.length === 1 && towRecords[0]?.id === record_id;
  if (!company || !rule || !isFirstRecord) return assignment;
  const fields = {
    assignment_id: assignment.id,
    tow_id: towId,
    state_code: rule.state_code,
    time_zone: payload.time_zone ?? company.time_zone,
  };
  return addJurisdiction(
    assignment,
    { record_id, payload: fields },
    company,
    context,
  );
}

export function correctJurisdiction(
  assignment: Assignment,
  operation: JurisdictionCreation,
  context: OperationContext,
): Assignment {
  const { company, user } = context;
  return company && user.role === "manager"
    ? addJurisdiction(assignment, operation, company, context)
    : assignment;
}

export function createNoticeEvent(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateNoticeEventOperation"],
  context: OperationContext,
): Assignment {
  if (context.user.role !== "manager") return assignment;
  return {
    ...assignment,
    notice_events: appendIfAbsent(assignment.notice_events, {
      recipient_name: "",
      recipient_address: "",
      delivery_method: null,
      tracking_number: "",
      note: "",
      reverted_event_id: null,
      file_sha256: null,
      ...payload,
      ...getEvidenceFields(record_id, context),
    }),
  };
}
