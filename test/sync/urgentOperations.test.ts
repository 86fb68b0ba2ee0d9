import times from "lodash/times";
import uniq from "lodash/uniq";

import { PULL_INTERVAL_MS } from "@/constants/sync";
import type { OperationInput } from "@/lib/api/types";
import { buildTowRequestCreation } from "@/lib/towing/towRequests";
import { settleRequest } from "@/test/support/httpResponses";
import {
  buildAssignmentDeletion,
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildCreation,
} from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function saveOperations(phone: TestPhone, ...inputs: OperationInput[]) {
  await phone.session.enqueueOperations(inputs);
  await jest.advanceTimersByTimeAsync(0);
}

/** Fails the pushes of `input` for 40 s, so that its next retry is 115 s away. */
async function startBackoff(phone: TestPhone, input: OperationInput) {
  const restoreServer = phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations([input]);
  await jest.advanceTimersByTimeAsync(40_000);
  restoreServer();
  phone.network.requests = [];
}

/** The next push reaches the server only when the returned function is called. */
function delayNextPush({ network }: TestPhone) {
  let deliverRequest = () => {};
  const stopIntercepting = network.interceptRequests(
    "/sync/ops",
    async (_, forwardRequest) => {
      stopIntercepting();
      await new Promise<void>((resolve) => (deliverRequest = resolve));
      return forwardRequest();
    },
  );
  return () => deliverRequest();
}

function buildTowEvent(
  assignment_id: string,
  event_type: "hooked" | "released",
) {
  const at = new Date().toISOString();
  return buildCreation("tow_events", { assignment_id, event_type, at });
}

test.each([
  { status: "OnHold" },
  { status: "Closed", close_reason: "paid" },
] as const)(
  "status $status is sent at once during a backoff, without other assignments' operations",
  async (changes) => {
    const { server, phone, agent, assignment } =
      await createSyncedPhone("manager");
    const otherAssignment = server.addAssignment(agent);
    await startBackoff(phone, buildAttemptCreation(otherAssignment.id));

    await saveOperations(phone, buildAssignmentUpdate(assignment, changes));

    expect(phone.getBatches()[0]).toMatchObject([{ payload: changes }]);
    expect(server.getAssignment(assignment.id).status).toBe(changes.status);
  },
);

test.each([
  ["hook", (id: string) => buildTowEvent(id, "hooked")],
  ["vehicle release", (id: string) => buildTowEvent(id, "released")],
  ["deletion", (id: string) => buildAssignmentDeletion(id)],
])("a %s is sent at once during a backoff", async (_, buildInput) => {
  const { server, phone, agent, assignment } =
    await createSyncedPhone("manager");
  const otherAssignment = server.addAssignment(agent);
  await startBackoff(phone, buildAttemptCreation(otherAssignment.id));
  const input = buildInput(assignment.id);

  await saveOperations(phone, input);

  expect(phone.getBatches()[0]).toMatchObject([input]);
});

test("a hold alert's acknowledgement is sent at once during a backoff", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  const input: OperationInput = {
    table: "hold_alerts",
    op: "update",
    record_id: server.addHoldAlert(agent).id,
    payload: { acknowledged_at: new Date().toISOString() },
  };
  await startBackoff(phone, buildAttemptCreation(assignment.id));

  await saveOperations(phone, input);

  expect(phone.getBatches()[0]).toMatchObject([input]);
});

test("a hold that failed is retried every 5 s", async () => {
  const { server, phone, assignment } = await createSyncedPhone("manager");
  await startBackoff(
    phone,
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  );

  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getAssignment(assignment.id).status).toBe("OnHold");
});

test.each([{ notes: "Gate code 4411" }, { status: "OnHold" }] as const)(
  "a hold does not wait for the hanging push of %j",
  async (changes) => {
    const { server, phone, agent, assignment } =
      await createSyncedPhone("manager");
    delayNextPush(phone);
    await saveOperations(
      phone,
      buildAssignmentUpdate(server.addAssignment(agent), changes),
    );

    await saveOperations(
      phone,
      buildAssignmentUpdate(assignment, { status: "OnHold" }),
    );

    expect(server.getAssignment(assignment.id).status).toBe("OnHold");
  },
);

test("a hold does not wait for a hanging pull", async () => {
  const { server, phone, assignment } = await createSyncedPhone("manager");
  phone.network.delayResponses("/sync");
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);

  await saveOperations(
    phone,
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  );

  expect(server.getAssignment(assignment.id).status).toBe("OnHold");
});

test("a release that reaches the server after the next hold does not cancel it", async () => {
  const { server, phone, agent } = await createSyncedPhone("manager");
  const assignment = server.addAssignment(agent, { status: "OnHold" });
  const deliverRelease = delayNextPush(phone);
  for (const status of ["Open", "OnHold"] as const)
    await saveOperations(phone, buildAssignmentUpdate(assignment, { status }));

  deliverRelease();
  await jest.advanceTimersByTimeAsync(0);

  const [releaseBatch, holdBatch] = phone.getBatches();
  expect(holdBatch).toMatchObject([
    ...releaseBatch!,
    { payload: { status: "OnHold" } },
  ]);
  expect(server.getAssignment(assignment.id).status).toBe("OnHold");
  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});

test("a hook follows all 60 earlier operations of its assignment", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  const otherAssignment = server.addAssignment(agent);
  delayNextPush(phone);
  await saveOperations(phone, buildAttemptCreation(otherAssignment.id));
  const inputs = [
    ...Array.from({ length: 60 }, () => buildAttemptCreation(assignment.id)),
    buildTowEvent(assignment.id, "hooked"),
  ];

  await saveOperations(phone, ...inputs);

  expect(phone.getBatchSizes()).toEqual([1, 50, 11]);
  expect(phone.getBatches().slice(1).flat()).toMatchObject(inputs);
});

describe("a hold of 200 assignments", () => {
  async function createBulkHold() {
    const { server, phone, agent } = await createSyncedPhone("manager");
    const assignments = times(200, () => server.addAssignment(agent));
    await phone.session.syncNow();
    const holds = assignments.map((assignment) =>
      buildAssignmentUpdate(assignment, { status: "OnHold" }),
    );
    const listStatuses = () =>
      uniq(assignments.map(({ id }) => server.getAssignment(id).status));
    return { phone, assignments, holds, listStatuses };
  }

  test("sends three batches without waiting for a response", async () => {
    const { phone, holds } = await createBulkHold();
    phone.network.delayResponses("/sync/ops");

    await saveOperations(phone, ...holds);

    expect(phone.getBatchSizes()).toEqual([50, 50, 50]);
  });

  test("sends one batch at a time if an assignment has an earlier operation", async () => {
    const { phone, assignments, holds } = await createBulkHold();
    phone.network.delayResponses("/sync/ops");
    const edit = buildAssignmentUpdate(assignments[49]!, { notes: "Paid" });

    await saveOperations(phone, edit, ...holds);

    expect(phone.getBatchSizes()).toEqual([50]);
  });

  test("completes after one of its responses is lost", async () => {
    const { phone, holds, listStatuses } = await createBulkHold();
    phone.network.loseNextResponse("/sync/ops");

    await saveOperations(phone, ...holds);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listStatuses()).toEqual(["OnHold"]);
    expect(phone.state.queuedOperations).toEqual([]);
  });
});

test("a hook overtakes its assignment's attempt that always causes status 500", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  phone.network.interceptRequests("/sync/ops", (config, forwardRequest) =>
    config.data.includes("attempts")
      ? settleRequest(config, 500, "")
      : forwardRequest(),
  );

  await phone.session.enqueueOperations([
    buildAttemptCreation(assignment.id),
    buildTowEvent(assignment.id, "hooked"),
  ]);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.getAssignment(assignment.id).tow_events).toHaveLength(1);
});

test.each<[string, (assignment_id: string) => OperationInput]>([
  ["tow_requests", (id) => buildTowRequestCreation("request", id, "")],
  [
    "voided_recoveries",
    (assignment_id) =>
      buildCreation("voided_recoveries", {
        assignment_id,
        void_reason: "Wrong order",
        was_vehicle_taken: false,
      }),
  ],
  [
    "reinstated_holds",
    (assignment_id) =>
      buildCreation("reinstated_holds", {
        assignment_id,
        note: "",
        restriction_kinds: [],
      }),
  ],
  [
    "release_authorizations",
    (assignment_id) => ({
      table: "release_authorizations",
      op: "update",
      record_id: "authorization",
      payload: { assignment_id, reason: "Payment bounced" },
    }),
  ],
])(
  "an urgent operation on %s is sent without the attempt that always causes status 500",
  async (table, buildInput) => {
    const { phone, assignment } = await createSyncedPhone();
    phone.network.stubResponses("/sync/ops", 500);

    await phone.session.enqueueOperations([
      buildAttemptCreation(assignment.id),
      buildInput(assignment.id),
    ]);
    await jest.advanceTimersByTimeAsync(15_000);

    const batches = phone.network
      .getRequests("/sync/ops")
      .map(({ data }) => JSON.parse(data).operations);
    expect(batches).toContainEqual([expect.objectContaining({ table })]);
  },
);
