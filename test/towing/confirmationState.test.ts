import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { AssignmentConfirmation } from "@/lib/api/types";
import { getConfirmationState } from "@/lib/towing/confirmationState";
import {
  createAssignmentFixture,
  createConfirmationFixture,
} from "@/test/support/fixtures";

const CONFIRMED_AT = "2027-01-08T23:42:00Z";
const context = {
  userId: "agent",
  deviceNowMs: Date.parse(CONFIRMED_AT),
  serverClockOffsetMs: 0,
};

function createConfirmedAssignment(
  overrides: Partial<AssignmentConfirmation> = {},
) {
  return createAssignmentFixture({
    change_sequence: 5,
    assignment_confirmations: [
      createConfirmationFixture({
        created_by: context.userId,
        confirmed_at: CONFIRMED_AT,
        ...overrides,
      }),
    ],
  });
}

describe.each([0, millisecondsInDay, -millisecondsInDay])(
  "with the device clock off by %i ms",
  (clockErrorMs) => {
    const AGE_CASES = [
      [14, "valid"],
      [15, "unconfirmed"],
      [-10, "unconfirmed"],
    ] as const;

    test.each(AGE_CASES)(
      "a server confirmation aged %i min in server time is %s",
      (ageMinutes, expectedStatus) => {
        const state = getConfirmationState(createConfirmedAssignment(), {
          ...context,
          deviceNowMs:
            context.deviceNowMs +
            ageMinutes * millisecondsInMinute +
            clockErrorMs,
          serverClockOffsetMs: -clockErrorMs,
        });
        expect(state.status).toBe(expectedStatus);
      },
    );

    test.each(AGE_CASES)(
      "a phone confirmation aged %i min in device time is %s",
      (ageMinutes, expectedStatus) => {
        const state = getConfirmationState(
          createConfirmedAssignment({ method: "phone" }),
          {
            ...context,
            deviceNowMs:
              context.deviceNowMs + ageMinutes * millisecondsInMinute,
            serverClockOffsetMs: -clockErrorMs,
          },
        );
        expect(state.status).toBe(expectedStatus);
      },
    );
  },
);

test.each<[string, Partial<AssignmentConfirmation>]>([
  ["a void confirmation", { voided_at: CONFIRMED_AT }],
  ["another user's confirmation", { created_by: "manager" }],
  [
    "a negative response from before a hold was released",
    { result: "on_hold" },
  ],
])("%s confirms nothing", (_, overrides) => {
  expect(
    getConfirmationState(createConfirmedAssignment(overrides), context),
  ).toEqual({ status: "unconfirmed" });
});

test.each([
  ["OnHold", "on_hold"],
  ["Closed", "closed"],
  ["Recovered", "recovered"],
] as const)("status %s overrides a confirmation", (status, reason) => {
  const assignment = { ...createConfirmedAssignment(), status };
  expect(getConfirmationState(assignment, context)).toEqual({
    status: "rejected",
    reason,
  });
});

test.each([
  [5, "rejected"],
  [4, "valid"],
])(
  "a negative response at sequence %i leaves an assignment at sequence 5 %s",
  (changeSequence, expectedStatus) => {
    const state = getConfirmationState(createConfirmedAssignment(), {
      ...context,
      response: { result: "reassigned", changeSequence },
    });
    expect(state.status).toBe(expectedStatus);
  },
);

test("an expired phone confirmation that syncs late does not hide a valid one", () => {
  const assignment = createConfirmedAssignment();
  assignment.assignment_confirmations.push(
    createConfirmationFixture({
      created_by: context.userId,
      method: "phone",
      confirmed_at: "2027-01-08T23:00:00Z",
    }),
  );

  expect(getConfirmationState(assignment, context).status).toBe("valid");
});
