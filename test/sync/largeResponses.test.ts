import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("operations that a full response leaves without a result are resent at once", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.interceptRequests("/sync/ops", async (_, forwardRequest) => {
    const response = await forwardRequest();
    const body = JSON.parse(response.data);
    const results = body.results.slice(0, 2);
    return { ...response, data: JSON.stringify({ ...body, results }) };
  });

  await phone.session.enqueueOperations(
    Array.from({ length: 5 }, () => buildAttemptCreation(assignment.id)),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getBatchSizes()).toEqual([5, 3, 1]);
  expect(phone.state.assignments.get(assignment.id)?.attempts).toHaveLength(5);
});

test("a push response that downloads slowly but steadily does not time out", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.throttleTransfers("/sync/ops", 40);

  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await jest.advanceTimersByTimeAsync(41_000);

  expect(phone.state.queuedOperations).toEqual([]);
});
