import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

async function getFirstCursorAfterRestart(phone: TestPhone) {
  phone.network.requests = [];
  await phone.restartApp();
  await phone.session.syncNow();
  return phone.network.getRequests("/sync")[0]?.params.since;
}

test("a cached assignment gets defaults for absent child lists and fields", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const { storage } = phone.adapters;
  const { tow_events, photos, recovery, colour, ...olderRecord } = assignment;
  storage.values.set(
    storage.findKeys(":assignments:")[0]!,
    JSON.stringify(olderRecord),
  );
  phone.network.isOffline = true;

  await phone.restartApp();

  expect(phone.state.assignments.get(assignment.id)).toEqual({
    ...olderRecord,
    tow_events: [],
    photos: [],
    recovery: null,
    colour: null,
  });
});

test("a cache in another format is replaced by one full sync", async () => {
  const { phone } = await createSyncedPhone();
  const { storage } = phone.adapters;
  storage.values.set(storage.findKeys(":cache_format")[0]!, '{"version":0}');

  expect(await getFirstCursorAfterRestart(phone)).toBe(0);
  expect(await getFirstCursorAfterRestart(phone)).toBeGreaterThan(0);
});
