/** The reducers of custody events and personal property. */
import type { Assignment, Schemas } from "@/lib/api/types";
import { canRecordLotWork } from "@/lib/rules/lotState";
import { findDisposition } from "@/lib/rules/property";
import {
  appendIfAbsent,
  getEvidenceFields,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

export function createCustodyEvent(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreateCustodyEventOperation"],
  context: OperationContext,
): Assignment {
  const { user } = context;
  const isAllowed =
    canRecordLotWork(user, assignment) &&
    (payload.event_type === "check_in" || user.role === "manager");
  if (!isAllowed) return assignment;
  return {
    ...assignment,
    custody_events: appendIfAbsent(assignment.custody_events, {
      space: "",
      note: "",
      ...payload,
      ...getEvidenceFields(record_id, context),
    }),
  };
}

export function createPropertyInventory(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreatePropertyInventoryOperation"],
  context: OperationContext,
): Assignment {
  if (!canRecordLotWork(context.user, assignment)) return assignment;
  return {
    ...assignment,
    property_inventories: appendIfAbsent(assignment.property_inventories, {
      ...payload,
      ...getEvidenceFields(record_id, context),
    }),
  };
}

export function createPropertyItem(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreatePropertyItemOperation"],
  context: OperationContext,
): Assignment {
  if (!canRecordLotWork(context.user, assignment)) return assignment;
  return {
    ...assignment,
    property_items: appendIfAbsent(assignment.property_items, {
      category: "other",
      quantity: 1,
      bin: "",
      photo_id: null,
      ...payload,
      ...getEvidenceFields(record_id, context),
    }),
  };
}

/** An item that has a disposition stays as its recipient saw it. */
export function updatePropertyItem(
  assignment: Assignment,
  { record_id, payload }: Schemas["UpdatePropertyItemOperation"],
  { user }: OperationContext,
): Assignment {
  if (
    !canRecordLotWork(user, assignment) ||
    findDisposition(assignment, record_id)
  )
    return assignment;
  return {
    ...assignment,
    property_items: assignment.property_items.map((item) =>
      item.id === record_id ? { ...item, ...payload } : item,
    ),
  };
}

export function createPropertyDisposition(
  assignment: Assignment,
  { record_id, payload }: Schemas["CreatePropertyDispositionOperation"],
  context: OperationContext,
): Assignment {
  if (context.user.role !== "manager") return assignment;
  return {
    ...assignment,
    property_dispositions: appendIfAbsent(assignment.property_dispositions, {
      recipient_name: "",
      receipt_number: "",
      photo_id: null,
      note: "",
      ...payload,
      ...getEvidenceFields(record_id, context),
    }),
  };
}
