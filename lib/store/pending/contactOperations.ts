import { MAX_CONTACTS_PER_ASSIGNMENT } from "@/constants/limits";
import type { Assignment, Contact, SyncOperation } from "@/lib/api/types";
import {
  appendIfAbsent,
  getEvidenceFields,
  listCurrentRecords,
} from "@/lib/store/pending/childRecords";
import type { OperationContext } from "@/lib/store/pending/types";

type ContactOperation = Extract<
  SyncOperation,
  { table: "assignment_contacts" }
>;

function changeContact(
  contact: Contact,
  operation: Exclude<ContactOperation, { op: "create" }>,
  { user, timestamp }: OperationContext,
): Contact {
  if (operation.op === "delete")
    return contact.removed_at
      ? contact
      : { ...contact, removed_at: timestamp, removed_by: user.id };
  const { contact_type, name, phone, note } = operation.payload;
  return {
    ...contact,
    contact_type: contact_type ?? contact.contact_type,
    name: name ?? contact.name,
    phone: phone ?? contact.phone,
    note: note ?? contact.note,
  };
}

function applyToContacts(
  contacts: Contact[],
  operation: ContactOperation,
  context: OperationContext,
): Contact[] {
  if (operation.op !== "create")
    return contacts.map((contact) =>
      contact.id === operation.record_id
        ? changeContact(contact, operation, context)
        : contact,
    );
  if (listCurrentRecords(contacts).length >= MAX_CONTACTS_PER_ASSIGNMENT)
    return contacts;
  return appendIfAbsent(contacts, {
    note: "",
    ...operation.payload,
    ...getEvidenceFields(operation.record_id, context),
    removed_at: null,
    removed_by: null,
  });
}

export function applyContactOperation(
  assignment: Assignment,
  operation: ContactOperation,
  context: OperationContext,
): Assignment {
  const contacts = assignment.assignment_contacts;
  return {
    ...assignment,
    assignment_contacts: applyToContacts(contacts, operation, context),
  };
}
