import type { Assignment } from "@/lib/api/types";
import {
  listRecentActivity,
  RECENT_ACTIVITY_COUNT,
} from "@/lib/dispatch/recentActivity";
import { buildTimeline } from "@/lib/timeline/buildTimeline";
import { createBoardState } from "@/test/dispatch/boardState";
import * as fixtures from "@/test/support/fixtures";
import { createIncidentFixture } from "@/test/support/incidentFixture";
import {
  createAttachmentFixture,
  createContactFixture,
} from "@/test/support/paperworkFixtures";
import { fc } from "@/test/support/seededFastCheck";
import { createTowRequestFixture } from "@/test/support/towRequestFixture";

fc.configureGlobal({ seed: 1 });

const PAST_TIME = "2027-01-01T00:00:00.000Z";
const CHILD_FACTORIES: ((received_at: string) => Partial<Assignment>)[] = [
  () => ({}),
  (received_at) => ({
    attempts: [fixtures.createAttemptFixture({ received_at })],
  }),
  (received_at) => ({
    tow_events: [fixtures.createTowEventFixture({ received_at })],
  }),
  (received_at) => ({
    vin_verifications: [fixtures.createVinVerificationFixture({ received_at })],
  }),
  (received_at) => ({
    assignment_confirmations: [
      fixtures.createConfirmationFixture({ received_at }),
    ],
  }),
  (received_at) => ({
    police_notifications: [
      fixtures.createPoliceNotificationFixture({ received_at }),
    ],
  }),
  (received_at) => ({
    condition_reports: [
      fixtures.createConditionReportFixture({
        received_at,
        state: "submitted",
      }),
    ],
  }),
  (received_at) => ({
    condition_reports: [
      fixtures.createConditionReportFixture({ received_at, state: "draft" }),
    ],
  }),
  (received_at) => ({
    recovery: fixtures.createRecoveryFixture({ received_at }),
  }),
  (received_at) => ({ incidents: [createIncidentFixture({ received_at })] }),
  (resolved_at) => ({
    incidents: [createIncidentFixture({ received_at: PAST_TIME, resolved_at })],
  }),
  (received_at) => ({
    tow_requests: [createTowRequestFixture({ received_at })],
  }),
  (received_at) => ({
    assignment_contacts: [createContactFixture({ received_at })],
  }),
  (created_at) => ({
    assignment_attachments: [createAttachmentFixture({ created_at })],
  }),
  (cleared_at) => ({
    assignment_restrictions: [
      fixtures.createRestrictionFixture({ received_at: PAST_TIME, cleared_at }),
    ],
  }),
  (withdrawn_at) => ({
    photos: [fixtures.createPhotoFixture({ withdrawn_at })],
  }),
  (received_at) => ({
    signatures: [
      fixtures.createSignatureFixture({
        received_at,
        surrender_statement: "Signed",
      }),
    ],
  }),
];

const timestampArbitrary = fc
  .nat(1_000)
  .map((seconds) =>
    new Date(Date.UTC(2027, 0, 8, 0, 0, seconds)).toISOString(),
  );
const assignmentArbitrary = fc
  .tuple(
    timestampArbitrary,
    timestampArbitrary,
    fc.constantFrom(...CHILD_FACTORIES),
  )
  .map(([created_at, receivedAt, createChildren]) =>
    fixtures.createAssignmentFixture({
      created_at,
      ...createChildren(receivedAt),
    }),
  );

test("recent activity equals the newest entries of all timelines", () => {
  const state = createBoardState({});
  fc.assert(
    fc.property(
      fc.array(assignmentArbitrary, { maxLength: 40, size: "max" }),
      (assignments) => {
        const expectedTimes = assignments
          .flatMap((assignment) =>
            buildTimeline(assignment, {
              users: state.users,
              viewerId: state.user.id,
            }),
          )
          .map(({ receivedAtMs }) => receivedAtMs)
          .sort((first, second) => second - first)
          .slice(0, RECENT_ACTIVITY_COUNT);

        const items = listRecentActivity(assignments, state);

        expect(items.map(({ entry }) => entry.receivedAtMs)).toEqual(
          expectedTimes,
        );
      },
    ),
  );
});
