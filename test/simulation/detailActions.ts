/** An assignment's addresses, contacts and incidents. */
import type { Assignment } from "@/lib/api/types";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";
import {
  createAssignmentAction,
  createRecordAction,
} from "@/test/simulation/createRecordAction";
import type { UserAction } from "@/test/simulation/SimulatedUser";
import { buildCreation } from "@/test/support/operationInputs";

function listAddresses(assignment: Assignment) {
  return isFieldWorkAllowed(assignment) ? assignment.assignment_addresses : [];
}

function listContacts(assignment: Assignment) {
  return assignment.assignment_contacts.filter(
    ({ removed_at }) => !removed_at && isFieldWorkAllowed(assignment),
  );
}

export const addAddress = createAssignmentAction(
  isFieldWorkAllowed,
  ({ id }, { user }) =>
    buildCreation("assignment_addresses", {
      assignment_id: id,
      address_type: "work" as const,
      address_text: `200 ${user.createMarker()} Road, Columbus, OH 43215`,
    }),
);

export const editAddress = createRecordAction(
  listAddresses,
  ({ id, assignment_id, address_text }, { user }) => ({
    table: "assignment_addresses",
    op: "update",
    record_id: id,
    payload: {
      assignment_id,
      base_text: address_text,
      notes: user.createMarker(),
    },
  }),
);

export const removeAddress = createRecordAction(
  (assignment, user) =>
    listAddresses(assignment).filter(
      ({ id, created_by }) =>
        id !== assignment.id && (user.isManager || created_by === user.id),
    ),
  ({ id, assignment_id }) => ({
    table: "assignment_addresses",
    op: "delete",
    record_id: id,
    payload: { assignment_id },
  }),
);

export const addContact = createAssignmentAction(
  isFieldWorkAllowed,
  ({ id }, { user }) =>
    buildCreation("assignment_contacts", {
      assignment_id: id,
      contact_type: "employer" as const,
      name: user.createMarker(),
      phone: "+16145550142",
    }),
);

export const editContact = createRecordAction(
  listContacts,
  ({ id, assignment_id }, { user }) => ({
    table: "assignment_contacts",
    op: "update",
    record_id: id,
    payload: { assignment_id, note: user.createMarker() },
  }),
);

export const removeContact = createRecordAction(
  listContacts,
  ({ id, assignment_id }) => ({
    table: "assignment_contacts",
    op: "delete",
    record_id: id,
    payload: { assignment_id },
  }),
);

export const reportIncident = createAssignmentAction(
  ({ status }) => status !== "Closed",
  ({ id }, { user }) =>
    buildCreation("incidents", {
      assignment_id: id,
      incident_type: "threat" as const,
      description: user.createMarker(),
      at: new Date().toISOString(),
      was_on_hook: false,
    }),
);

export const resolveIncident = createRecordAction(
  ({ incidents }) => incidents.filter(({ resolved_at }) => !resolved_at),
  ({ id, assignment_id }, { user }) => ({
    table: "incidents",
    op: "update",
    record_id: id,
    payload: { assignment_id, resolution_note: user.createMarker() },
  }),
);

export const DETAIL_ACTION_WEIGHTS: [UserAction, number][] = [
  [addAddress, 1],
  [editAddress, 1],
  [removeAddress, 2],
  [addContact, 2],
  [editContact, 2],
  [removeContact, 2],
];
