import { millisecondsInHour } from "date-fns/constants";

import { buildAttemptCreation } from "@/test/support/operationInputs";
import { settleRequest } from "@/test/support/httpResponses";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

function buildAttempts(assignmentId: string) {
  return ["first", "second", "third"].map((note) =>
    buildAttemptCreation(assignmentId, { note }),
  );
}

test.each([429, 503])(
  "status %i is retried after 5 s, 30 s, 2 min, then every 10 min",
  async (status) => {
    const { phone, assignment } = await createSyncedPhone();
    const requestTimesMs: number[] = [];
    phone.network.interceptRequests("/sync/ops", (config) => {
      requestTimesMs.push(Date.now());
      return settleRequest(config, status, "");
    });

    await phone.session.enqueueOperations([
      buildAttemptCreation(assignment.id),
    ]);
    await jest.advanceTimersByTimeAsync(millisecondsInHour / 2);

    const delaysMs = requestTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - requestTimesMs[index]!);
    expect(delaysMs).toEqual([5000, 30_000, 120_000, 600_000, 600_000]);
    expect(phone.state.queuedOperations).toMatchObject([
      { state: "pending", attempts: 6 },
    ]);
  },
);

test("after a failure, operations go one at a time until one succeeds", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const restoreServer = phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations(buildAttempts(assignment.id));
  await jest.advanceTimersByTimeAsync(5000);

  restoreServer();
  await phone.session.syncNow();

  expect(phone.getBatchSizes()).toEqual([3, 1, 1, 2]);
  expect(phone.state).toMatchObject({
    queuedOperations: [],
    nextRetryAtMs: null,
  });
});

test.each([
  [413, "request_too_large"],
  [500, "internal_error"],
])(
  "an operation that always causes status %i is rejected alone",
  async (status, expectedCode) => {
    const { server, phone, assignment } = await createSyncedPhone();
    phone.network.interceptRequests("/sync/ops", (config, forwardRequest) =>
      config.data.includes("second")
        ? settleRequest(config, status, "")
        : forwardRequest(),
    );

    await phone.session.enqueueOperations(buildAttempts(assignment.id));
    await jest.advanceTimersByTimeAsync(millisecondsInHour / 2);

    expect(server.getAssignment(assignment.id).attempts).toMatchObject([
      { note: "first" },
      { note: "third" },
    ]);
    expect(phone.state.queuedOperations).toMatchObject([
      { state: "rejected", last_error: { code: expectedCode } },
    ]);
  },
);

test("after an outage, the schedule starts again at 5 s", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;
  await phone.session.enqueueOperations(buildAttempts(assignment.id));
  await jest.advanceTimersByTimeAsync(millisecondsInHour / 10);

  phone.network.isOffline = false;
  phone.network.loseNextResponse("/sync/ops");
  phone.adapters.emitNetworkChange();
  await jest.advanceTimersByTimeAsync(5000);

  expect(phone.state.queuedOperations).toEqual([]);
});

test("status 500 rejects nothing while pulls fail too", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.stubResponses("/sync/ops", 500);
  phone.network.stubResponses("/sync", 500);

  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(phone.state.queuedOperations).toMatchObject([{ state: "pending" }]);
});

test.each([200, 401, 403, 404])(
  "a Wi-Fi login page with status %i leaves the queue intact and the phone offline",
  async (status) => {
    const { phone, assignment } = await createSyncedPhone();
    phone.network.stubResponses(
      "/sync/ops",
      status,
      "<html>Accept the terms</html>",
    );
    phone.network.stubResponses(
      "/sync",
      status,
      "<html>Accept the terms</html>",
    );

    await phone.session.enqueueOperations([
      buildAttemptCreation(assignment.id),
    ]);
    phone.adapters.emitNetworkChange();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.state).toMatchObject({
      connectionState: "offline",
      queuedOperations: [{ state: "pending" }],
    });
  },
);
