import { isFieldWorkAllowed, isRecoverable } from "@/lib/rules/statusRules";
import { createHoldAlertFixture } from "@/test/support/fixtures";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import {
  captureWarnings,
  createSyncedPhone,
  type TestPhone,
} from "@/test/support/TestPhone";

function overrideResponses(phone: TestPhone, url: string, overrides: object) {
  phone.network.interceptRequests(url, async (_, forwardRequest) => {
    const response = await forwardRequest();
    return {
      ...response,
      data: { ...JSON.parse(response.data), ...overrides },
    };
  });
}

afterEach(() => jest.restoreAllMocks());

describe.each(["/sync", "/sync/ops"])(
  "a hold alert from %s is stored",
  (url) => {
    test.each([
      ["an unknown table", { invoices: [{ id: "1" }] }],
      [
        "a tombstone of an unknown table",
        { tombstones: [{ table: "invoices", record_id: "1" }] },
      ],
      [
        "null items",
        {
          tombstones: [null],
          assignments: [null],
          users: [null],
          results: [null],
        },
      ],
      ["unreadable records", { assignments: [{ id: "1" }], run_lists: [{}] }],
      [
        "a null child list",
        { assignments: [{ id: "1", case_number: "1", attempts: null }] },
      ],
      ["an absent table", { run_lists: undefined }],
      ["an invalid cursor and no results", { cursor: "next", results: [] }],
    ])("beside %s", async (_, overrides) => {
      captureWarnings();
      const { phone, agent, assignment } = await createSyncedPhone();
      const alert = createHoldAlertFixture({ agent_id: agent.id });
      overrideResponses(phone, url, {
        ...overrides,
        hold_alerts: [null, alert],
      });

      await phone.session.enqueueOperations([
        buildAttemptCreation(assignment.id),
      ]);
      await phone.session.syncNow();

      expect(phone.state.holdAlerts.get(alert.id)).toEqual(alert);
      phone.network.isOffline = true;
      await phone.restartApp();
      expect(phone.state.holdAlerts.get(alert.id)).toEqual(alert);
    });
  },
);

test("an assignment with an unknown status is not recoverable", async () => {
  const { phone, assignment } = await createSyncedPhone();
  overrideResponses(phone, "/sync", {
    assignments: [{ ...assignment, status: "Disputed" }],
  });

  await phone.session.syncNow();

  const received = phone.state.assignments.get(assignment.id)!;
  expect(isRecoverable(received)).toBe(false);
  expect(isFieldWorkAllowed(received)).toBe(false);
});

test("an unreadable version of an assignment removes the outdated one", async () => {
  captureWarnings();
  const { phone, assignment } = await createSyncedPhone();
  overrideResponses(phone, "/sync", { assignments: [{ id: assignment.id }] });

  await phone.session.syncNow();

  expect(phone.state.assignments.has(assignment.id)).toBe(false);
});

test("an operation with an unknown result stays on the phone", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  const { operation } = phone.state.queuedOperations[0]!;
  overrideResponses(phone, "/sync/ops", {
    results: [{ id: operation.id, result: "deferred", error: null }],
  });
  phone.network.isOffline = false;

  await phone.session.syncNow();

  expect(phone.state.queuedOperations).toMatchObject([
    { operation, state: "rejected" },
  ]);
});
