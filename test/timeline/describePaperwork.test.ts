import { describePaperwork } from "@/lib/timeline/describePaperwork";
import { createAssignmentFixture } from "@/test/support/fixtures";
import {
  createAttachmentFixture,
  createContactFixture,
} from "@/test/support/paperworkFixtures";
import { createNoteFixture } from "@/test/timeline/timelineFixtures";

const [FIRST_TIME, SECOND_TIME, THIRD_TIME] = [
  "2027-01-08T01:00:00Z",
  "2027-01-08T02:00:00Z",
  "2027-01-08T03:00:00Z",
];

test.each([
  [SECOND_TIME, ["Client’s order attached", "Attached order replaced"]],
  [
    THIRD_TIME,
    [
      "Client’s order attached",
      "Attached order removed",
      "Client’s order attached",
    ],
  ],
])("a second attachment at %s gives the entries %j", (time, expectedTitles) => {
  const assignment = createAssignmentFixture({
    assignment_attachments: [
      createAttachmentFixture({
        created_at: FIRST_TIME,
        removed_at: SECOND_TIME,
      }),
      createAttachmentFixture({ created_at: time }),
    ],
  });

  expect(describePaperwork(assignment).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});

test("a contact's addition shows its number before any edit", () => {
  const contact = createContactFixture({ phone: "+14805550103" });
  const timeline_notes = [
    { previous_value: "+14805550101", value: "+14805550102" },
    { previous_value: "+14805550102", value: "+14805550103" },
  ].map((values) =>
    createNoteFixture({
      kind: "field_edit",
      source_record_id: contact.id,
      entries: [{ field: "phone", ...values }],
    }),
  );
  const assignment = createAssignmentFixture({
    assignment_contacts: [contact],
    timeline_notes,
  });

  expect(describePaperwork(assignment)).toMatchObject([
    { details: ["Kiln Road Tires", "(480) 555-0101 · Employer"] },
  ]);
});
