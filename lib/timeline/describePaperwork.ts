/** The history of an assignment's contacts, attachments and surrender forms. */
import type {
  Assignment,
  Attachment,
  Contact,
  TimelineNote,
} from "@/lib/api/types";
import { describeContact } from "@/lib/assignments/contacts";
import { formatCount } from "@/lib/format/text";
import type { RecordDescription } from "@/lib/timeline/types";

export function getRemovalEntryId(recordId: string): string {
  return `${recordId}:removal`;
}

function describeRemoval(
  { removed_at, removed_by }: Contact | Attachment,
  addition: RecordDescription,
  title: string,
): RecordDescription[] {
  if (!removed_at) return [];
  const id = getRemovalEntryId(addition.id);
  return [
    { ...addition, id, title, authorId: removed_by, serverTime: removed_at },
  ];
}

/** Undoes the contact's edits, newest first. */
function getOriginalContact(contact: Contact, notes: TimelineNote[]): Contact {
  const previousValues = notes
    .filter(
      (note) =>
        note.kind === "field_edit" && note.source_record_id === contact.id,
    )
    .flatMap(({ entries }) => entries)
    .filter(({ previous_value }) => previous_value !== null)
    .map(({ field, previous_value }) => [field, previous_value]);
  return { ...contact, ...Object.fromEntries(previousValues.reverse()) };
}

function describeContactChanges(
  contact: Contact,
  notes: TimelineNote[],
): RecordDescription[] {
  const original = getOriginalContact(contact, notes);
  const addition: RecordDescription = {
    id: contact.id,
    kind: "contact",
    title: "Contact added",
    details: [contact.name, describeContact(contact)],
    authorId: contact.created_by,
    serverTime: contact.received_at,
  };
  return [
    { ...addition, details: [original.name, describeContact(original)] },
    ...describeRemoval(contact, addition, "Contact removed"),
  ];
}

/** A replacement has the `created_at` at which its predecessor was removed. */
function describeAttachmentChanges(
  attachment: Attachment,
  index: number,
  attachments: Attachment[],
): RecordDescription[] {
  const { id, file_format, page_count, created_at, removed_at } = attachment;
  const isReplacement = attachments[index - 1]?.removed_at === created_at;
  const addition: RecordDescription = {
    id,
    kind: "attachment",
    title: isReplacement
      ? "Attached order replaced"
      : "Client’s order attached",
    details: [
      file_format === "pdf"
        ? `PDF, ${formatCount(page_count, "page")}`
        : "Photo",
    ],
    authorId: attachment.created_by,
    serverTime: created_at,
  };
  return attachments[index + 1]?.created_at === removed_at
    ? [addition]
    : [
        addition,
        ...describeRemoval(attachment, addition, "Attached order removed"),
      ];
}

export function describePaperwork(assignment: Assignment): RecordDescription[] {
  return [
    ...assignment.assignment_contacts.flatMap((contact) =>
      describeContactChanges(contact, assignment.timeline_notes),
    ),
    ...assignment.assignment_attachments.flatMap(describeAttachmentChanges),
    ...assignment.signatures
      .filter(({ surrender_statement }) => surrender_statement)
      .map((signature): RecordDescription => ({
        id: signature.id,
        kind: "surrender_form",
        title: "Surrender form signed",
        details: [`By ${signature.signer_name}`],
        authorId: signature.created_by,
        deviceTime: signature.signed_at,
        serverTime: signature.received_at,
      })),
  ];
}
