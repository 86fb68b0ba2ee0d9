import type { Contact } from "@/lib/api/types";
import { parsePhoneNumber } from "@/lib/assignments/contacts";
import { searchAssignments } from "@/lib/assignments/search";
import { createAssignmentFixture } from "@/test/support/fixtures";
import { createContactFixture } from "@/test/support/paperworkFixtures";

function createAssignmentWithContact(overrides: Partial<Contact> = {}) {
  const contact = createContactFixture(overrides);
  return createAssignmentFixture({
    case_number: "A",
    assignment_contacts: [contact],
  });
}

test.each([
  ["(480) 555-0142", "+14805550142"],
  ["1 480.555.0142", "+14805550142"],
  ["\u202a+1 (480) 555\u20110142\u202c", "+14805550142"],
  ["+52 55 5555 0142", "+525555550142"],
  ["555-0142", null],
  ["+1 480 555 014", null],
  ["480-555-0142 x12", null],
  ["", null],
])("the phone number %j is stored as %s", (text, expectedNumber) => {
  expect(parsePhoneNumber(text)).toBe(expectedNumber);
});

test.each([
  ["tires kiln", 1],
  ["(480) 555-0142", 1],
  ["+1 480.555.0142", 1],
  ["555-0142", 1],
  ["555-0143", 0],
  ["0142", 0],
])("a search for %s has %i results", (search, expectedCount) => {
  expect(
    searchAssignments([createAssignmentWithContact()], search),
  ).toHaveLength(expectedCount);
});

test("a search omits a removed contact", () => {
  const assignment = createAssignmentWithContact({
    removed_at: "2027-01-08T06:00:00Z",
  });

  expect(searchAssignments([assignment], "kiln")).toEqual([]);
});
