import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

function listChangedKeys(before: object, after: object) {
  return Object.keys(after).filter(
    (key) => Reflect.get(before, key) !== Reflect.get(after, key),
  );
}

test("an idle pull changes only the sync time and writes nothing", async () => {
  const { server, phone, otherAgent } = await createSyncedPhone();
  const initialState = phone.state;
  const initialWriteCount = phone.adapters.storage.writeCount;

  server.addAssignment(otherAgent);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listChangedKeys(initialState, phone.state)).toEqual([
    "lastSyncedAtMs",
  ]);
  expect(phone.adapters.storage.writeCount).toBe(initialWriteCount);
});

test("a pulled change replaces one assignment, and not one with pending operations", async () => {
  const { server, phone, manager, agent, assignment } =
    await createSyncedPhone();
  const other = server.addAssignment(agent);
  server.addRunList(agent, [assignment.id, other.id]);
  phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations([buildAttemptCreation(other.id)]);
  await phone.session.syncNow();
  const initialState = phone.state;

  server.updateAssignment(manager, assignment.id, {
    notes: "Try the workplace",
  });
  await jest.advanceTimersByTimeAsync(3000);

  expect(listChangedKeys(initialState, phone.state)).toEqual([
    "assignments",
    "lastSyncedAtMs",
  ]);
  expect(phone.state.assignments.get(other.id)).toBe(
    initialState.assignments.get(other.id),
  );
});

test("an offline save writes only its operation and its unsent marker", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;
  await phone.session.syncNow();
  const initialWriteCount = phone.adapters.storage.writeCount;

  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.adapters.storage.writeCount).toBe(initialWriteCount + 2);
});
