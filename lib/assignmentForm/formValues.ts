/** Converts between an assignment and the text in its form. */
import { isSameJson } from "@/lib/api/jsonShape";
import type { Assignment } from "@/lib/api/types";
import type {
  AssignmentFields,
  AssignmentFormInput,
  AssignmentFormOutput,
} from "@/lib/assignmentForm/formSchema";

const EMPTY_FIELDS: AssignmentFields = {
  case_number: "",
  client_name: "",
  agent_id: null,
  debtor_name: "",
  address: "",
  lat: null,
  lng: null,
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
    vin: fields.vin ?? "",
    year: String(fields.year ?? ""),
    plate: fields.plate ?? "",
    colour: fields.colour ?? "",
    serial_number: fields.serial_number ?? "",
  };
}

/** The entries of `current` whose value differs in `original`. */
export function pickChanges<Values extends object>(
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
    !isSameJson(baseline.fields, pickFields(assignment))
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

export function getSubmittedFields({
  id,
  baseline,
  coordinates,
  ...fields
}: AssignmentFormOutput): AssignmentFields {
  return { ...fields, lat: null, lng: null, ...coordinates };
}
