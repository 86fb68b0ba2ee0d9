import { addHours } from "date-fns/addHours";

import { getDestination } from "@/lib/addresses/destination";
import type { Assignment } from "@/lib/api/types";
import {
  describeAssignmentType,
  listUpcomingAppointments,
} from "@/lib/assignments/assignmentTypes";
import { createAssignmentFixture } from "@/test/support/fixtures";

const NOW = new Date(2027, 0, 8, 23, 30);

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function createAppointment(
  hourOffset: number,
  overrides: Partial<Assignment> = {},
) {
  return createAssignmentFixture({
    assignment_type: "voluntary",
    appointment_at: addHours(NOW, hourOffset).toISOString(),
    ...overrides,
  });
}

test.each([
  [{}, "Voluntary · Sat, Jan 9, 12:30\u00A0AM"],
  [{ status: "OnHold" }, "Voluntary"],
  [{ assignment_type: "impound", appointment_at: null }, "Impound"],
  [{ assignment_type: "involuntary", appointment_at: null }, null],
] as const)(
  "an assignment with %j is described as %s",
  (fields, expectedText) => {
    expect(describeAssignmentType(createAppointment(1, fields))).toBe(
      expectedText,
    );
  },
);

test("upcoming appointments exclude missed, distant and held ones", () => {
  const [overdue, later] = [createAppointment(-1), createAppointment(24)];
  const excluded = [
    createAppointment(-2),
    createAppointment(25),
    createAppointment(1, { status: "OnHold" }),
  ];

  expect(
    listUpcomingAppointments([later, ...excluded, overdue], NOW.getTime()),
  ).toEqual([overdue, later]);
});

test("an appointment is at the primary address, although another is nearer", () => {
  const origin = { lat: 34, lng: -112 };
  const assignment = createAppointment(1, { lat: 33, lng: -112 });
  const primaryAddress = assignment.assignment_addresses[0]!;
  assignment.assignment_addresses.push({
    ...primaryAddress,
    ...origin,
    id: "work",
  });

  expect(getDestination(assignment, origin)?.address).toBe(primaryAddress);
});
