import { randomUUID } from "node:crypto";

import type { Attachment, Contact } from "@/lib/api/types";

function createChildFields() {
  return {
    id: randomUUID(),
    assignment_id: randomUUID(),
    created_by: randomUUID(),
    removed_at: null,
    removed_by: null,
  };
}

export function createContactFixture(
  overrides: Partial<Contact> = {},
): Contact {
  return {
    ...createChildFields(),
    contact_type: "employer",
    name: "Kiln Road Tires",
    phone: "+14805550142",
    note: "",
    received_at: "2027-01-08T05:00:00Z",
    ...overrides,
  };
}

export function createAttachmentFixture(
  overrides: Partial<Attachment> = {},
): Attachment {
  return {
    ...createChildFields(),
    file_format: "pdf",
    page_count: 2,
    created_at: "2027-01-08T05:00:00Z",
    ...overrides,
  };
}
