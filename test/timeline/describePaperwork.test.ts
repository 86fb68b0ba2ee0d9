import type { Attachment } from "@/lib/api/types";
import { describePaperwork } from "@/lib/timeline/describePaperwork";
import { createAssignmentFixture } from "@/test/support/fixtures";

const [FIRST_TIME, SECOND_TIME, THIRD_TIME] = [
  "2027-01-08T01:00:00Z",
  "2027-01-08T02:00:00Z",
  "2027-01-08T03:00:00Z",
];

function createAttachment(
  created_at: string,
  removed_at: string | null,
): Attachment {
  return {
    id: created_at,
    assignment_id: "assignment",
    file_format: "pdf",
    page_count: 1,
    created_by: "manager",
    created_at,
    removed_at,
    removed_by: removed_at && "manager",
  };
}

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
      createAttachment(FIRST_TIME, SECOND_TIME),
      createAttachment(time, null),
    ],
  });

  expect(describePaperwork(assignment).map(({ title }) => title)).toEqual(
    expectedTitles,
  );
});
