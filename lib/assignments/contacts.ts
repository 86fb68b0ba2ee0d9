/** An assignment's contacts: their labels, form and operations. */
import { z } from "zod";

import {
  CONTACT_PHONE_PATTERN,
  MAX_CAPTION_LENGTH,
  MAX_NAME_LENGTH,
} from "@/constants/limits";
import type { Contact, OperationInput } from "@/lib/api/types";
import { formatPhoneNumber, joinDetails } from "@/lib/format/text";
import { pickChangedValues } from "@/lib/forms/changedValues";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";

export const CONTACT_TYPE_LABELS: Record<Contact["contact_type"], string> = {
  co_borrower: "Co-borrower",
  employer: "Employer",
  reference: "Reference",
};

/** Includes the dashes and direction marks of a number that is copied from a contacts app. */
const PHONE_PUNCTUATION = /[\s()./\-\u2010-\u2015\u202a-\u202e]/g;
const NORTH_AMERICAN_NUMBER = /^(?:\+?1)?([2-9]\d{9})$/;

/** The number in E.164, or null if `text` is not a complete number. */
export function parsePhoneNumber(text: string): string | null {
  const number = text.replace(PHONE_PUNCTUATION, "");
  const match = NORTH_AMERICAN_NUMBER.exec(number);
  if (match) return `+1${match[1]}`;
  return CONTACT_PHONE_PATTERN.test(number) && !number.startsWith("+1")
    ? number
    : null;
}

export const contactFormSchema = z.object({
  contact_type: z.custom<Contact["contact_type"]>(),
  name: createRequiredTextSchema(MAX_NAME_LENGTH, "Enter a name"),
  phone: z
    .string()
    .transform(parsePhoneNumber)
    .pipe(
      z.string(
        "Enter the number with its area code. Put an extension in the note.",
      ),
    ),
  note: createTextSchema(MAX_CAPTION_LENGTH),
});

type ContactFormValues = z.output<typeof contactFormSchema>;

export function createContactFormValues(contact?: Contact): ContactFormValues {
  return {
    contact_type: contact?.contact_type ?? "reference",
    name: contact?.name ?? "",
    phone: formatPhoneNumber(contact?.phone ?? ""),
    note: contact?.note ?? "",
  };
}

export function buildContactCreation(
  contactId: string,
  assignmentId: string,
  values: ContactFormValues,
): OperationInput {
  return {
    table: "assignment_contacts",
    op: "create",
    record_id: contactId,
    payload: { ...values, assignment_id: assignmentId },
  };
}

/** `contact` is the record with which the form opened. */
export function buildContactUpdate(
  contact: Contact,
  values: ContactFormValues,
): OperationInput {
  return {
    table: "assignment_contacts",
    op: "update",
    record_id: contact.id,
    payload: {
      ...pickChangedValues(values, contact),
      assignment_id: contact.assignment_id,
    },
  };
}

export function buildContactDeletion({
  id,
  assignment_id,
}: Contact): OperationInput {
  return {
    table: "assignment_contacts",
    op: "delete",
    record_id: id,
    payload: { assignment_id },
  };
}

/** "Employer · (480) 555-0100" */
/** The number comes first, so that a narrow row does not break it at its hyphen. */
export function describeContact({ contact_type, phone }: Contact): string {
  return joinDetails(
    formatPhoneNumber(phone),
    CONTACT_TYPE_LABELS[contact_type],
  );
}
