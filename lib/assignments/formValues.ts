/** Converts between an assignment, its form values and its operations. */
import isEqual from "fast-deep-equal";

import type { Assignment, OperationInput, Schemas } from "@/lib/api/types";
import type {
  AssignmentFields,
  AssignmentFormInput,
  AssignmentFormOutput,
} from "@/lib/assignments/formSchema";
import { isVinRestricted } from "@/lib/assignments/restrictions";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import type { OfflineState, QueuedOperation } from "@/lib/store/types";

const EMPTY_FIELDS: AssignmentFields = {
  case_number: "",
  client_name: "",
  client_reference: "",
  lienholder_name: null,
  agent_id: null,
  debtor_name: "",
  address: "",
  lat: null,
  lng: null,
  assignment_type: "involuntary",
  appointment_at: null,
  asset_type: "car",
  vin: null,
  year: null,
  make: "",
  model: "",
  plate: null,
  colour: null,
  serial_number: null,
  notes: "",
};

function pickFields(assignment: Assignment): AssignmentFields {
  const entries = Object.entries(assignment).filter(
    ([name]) => name in EMPTY_FIELDS,
  );
  return { ...EMPTY_FIELDS, ...Object.fromEntries(entries) };
}

function formatFields({
  lat,
  lng,
  ...fields
}: AssignmentFields): Omit<AssignmentFormInput, "id" | "baseline"> {
  return {
    ...fields,
    coordinates: lat === null ? "" : `${lat}, ${lng}`,
    lienholder_name: fields.lienholder_name ?? "",
    vin: fields.vin ?? "",
    year: String(fields.year ?? ""),
    plate: fields.plate ?? "",
    colour: fields.colour ?? "",
    serial_number: fields.serial_number ?? "",
  };
}

/** The entries of `current` whose value differs in `original`. */
function pickChanges<Values extends object>(
  original: Values,
  current: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in current) {
    if (current[name] !== original[name]) changes[name] = current[name];
  }
  return changes;
}

export function createFormValues(
  id: string,
  assignment?: Assignment,
  changes: Partial<AssignmentFields> = {},
): AssignmentFormInput {
  const baseline = assignment
    ? { version: assignment.version, fields: pickFields(assignment) }
    : null;
  return {
    ...formatFields({ ...EMPTY_FIELDS, ...baseline?.fields, ...changes }),
    id,
    baseline,
  };
}

function pickUserInput({
  id,
  baseline,
  ...input
}: AssignmentFormInput): Partial<AssignmentFormInput> {
  return pickChanges(formatFields(baseline?.fields ?? EMPTY_FIELDS), input);
}

export function hasUserInput(values: AssignmentFormInput): boolean {
  return Object.keys(pickUserInput(values)).length > 0;
}

/** A version that only confirms the user's own pending change does not count. */
export function isBaselineOutdated(
  baseline: AssignmentFormInput["baseline"],
  assignment: Assignment,
  userId: string,
): boolean {
  if (!baseline || baseline.version === assignment.version) return false;
  return (
    assignment.updated_by !== userId ||
    !isEqual(baseline.fields, pickFields(assignment))
  );
}

/** Applies what the user changed to a newer version of the assignment. */
export function rebaseFormValues(
  values: AssignmentFormInput,
  assignment: Assignment,
): AssignmentFormInput {
  return {
    ...createFormValues(values.id, assignment),
    ...pickUserInput(values),
  };
}

/** Adds the fields that the build which stored `draft` did not have. */
export function addMissingFields(
  draft: AssignmentFormInput,
  assignment?: Assignment,
): AssignmentFormInput {
  const defaults = createFormValues(draft.id, assignment);
  const baseline = draft.baseline && {
    ...draft.baseline,
    fields: { ...defaults.baseline?.fields, ...draft.baseline.fields },
  };
  return { ...defaults, ...draft, baseline };
}

/** Keeps the old baseline if an edited field has changed, so that the user decides. */
export function restoreEditDraft(
  draft: AssignmentFormInput,
  assignment: Assignment,
): AssignmentFormInput {
  const laterChanges = pickUserInput({
    ...createFormValues(draft.id, assignment),
    baseline: draft.baseline,
  });
  return Object.keys(pickUserInput(draft)).some((name) => name in laterChanges)
    ? draft
    : rebaseFormValues(draft, assignment);
}

export function getSubmittedFields({
  id,
  baseline,
  coordinates,
  ...fields
}: AssignmentFormOutput): AssignmentFields {
  return { ...fields, lat: null, lng: null, ...coordinates };
}

type FormOperation = Schemas[
  "CreateAssignmentOperation" | "UpdateAssignmentOperation"];

/** A create, an update with the changed fields, or nothing when no field changed. */
export function buildFormOperations(
  values: AssignmentFormOutput,
): OperationInput[] {
  const { id, baseline } = values;
  const fields = getSubmittedFields(values);
  if (!baseline)
    return [
      { table: "assignments", op: "create", record_id: id, payload: fields },
    ];
  const changes = pickChanges(baseline.fields, fields);
  return Object.keys(changes).length > 0
    ? [buildAssignmentUpdate({ id, version: baseline.version }, changes)]
    : [];
}

/** The hold that the server gives a restricted VIN, so that the phone never shows Open. */
export function buildVinHolds(
  { id, vin, baseline }: AssignmentFormOutput,
  assignments: OfflineState["assignments"],
): OperationInput[] {
  if (vin === baseline?.fields.vin || !isVinRestricted(assignments, vin))
    return [];
  const version = baseline?.version ?? 1;
  return [buildAssignmentUpdate({ id, version }, { status: "OnHold" })];
}

/** The rejected update of `assignmentId`, or the rejected create when it is undefined. */
export function findRejectedOperation(
  queuedOperations: readonly QueuedOperation[],
  operationId: string | undefined,
  assignmentId: string | undefined,
): FormOperation | undefined {
  const operation = queuedOperations.find(
    (queued) =>
      queued.state === "rejected" && queued.operation.id === operationId,
  )?.operation;
  if (operation?.table !== "assignments" || operation.op === "delete")
    return undefined;
  const editedId = operation.op === "update" ? operation.record_id : undefined;
  return editedId === assignmentId ? operation : undefined;
}

/** The updates, such as a hold, that were rejected only because `operation` did not create their assignment. */
export function listDependentUpdates(
  queuedOperations: readonly QueuedOperation[],
  operation: FormOperation | undefined,
): Schemas["UpdateAssignmentOperation"][] {
  if (operation?.op !== "create") return [];
  return queuedOperations.flatMap(({ state, operation: other }) =>
    state === "rejected" &&
    other.table === "assignments" &&
    other.op === "update" &&
    other.record_id === operation.record_id
      ? other
      : [],
  );
}
