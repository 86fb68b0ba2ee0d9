import { buildAddressUpdate } from "@/lib/addresses/addressForm";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import { buildTowRequestUpdate, isRequestStep } from "@/lib/towing/towRequests";
import { createAssignmentFixture } from "@/test/support/fixtures";
import { createTowRequestFixture } from "@/test/support/towRequestFixture";

const assignment = createAssignmentFixture();
const request = createTowRequestFixture({ assignment_id: assignment.id });

test.each([
  ["an answer", buildTowRequestUpdate(request, "accept"), true],
  [
    "a reassignment",
    buildAssignmentUpdate(assignment, { agent_id: "driver" }),
    true,
  ],
  [
    "an edit of the notes",
    buildAssignmentUpdate(assignment, { notes: "Dog" }),
    false,
  ],
  [
    "a pin on the primary address",
    buildAddressUpdate(assignment.assignment_addresses[0]!, {
      lat: 33,
      lng: -112,
    }),
    false,
  ],
])("whether %s is a step of the tow request", (_, operation, expected) => {
  expect(isRequestStep(operation, request)).toBe(expected);
});
