import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

async function getFirstCursorAfterRestart(phone: TestPhone) {
  phone.network.requests = [];
  await phone.restartApp();
  await phone.session.syncNow();
  return phone.network.getRequests("/sync")[0]?.params.since;
}

function storeOtherFormat({ adapters: { storage } }: TestPhone) {
  storage.values.set(storage.findKeys(":cache_format")[0]!, '{"version":0}');
}

/** An offline phone whose cache an older build wrote. */
async function createUpdatedPhone() {
  const { phone, assignment } = await createSyncedPhone();
  const { storage } = phone.adapters;
  const { tow_events, photos, recovery, colour, ...olderRecord } = assignment;
  storage.values.set(
    storage.findKeys(":assignments:")[0]!,
    JSON.stringify(olderRecord),
  );
  storeOtherFormat(phone);
  phone.network.isOffline = true;
  await phone.restartApp();
  return { phone, olderRecord };
}

const DEFAULTS = { tow_events: [], photos: [], recovery: null, colour: null };

test("a cached assignment gets defaults for absent child lists and fields", async () => {
  const { phone, olderRecord } = await createUpdatedPhone();

  expect(phone.state.assignments.get(olderRecord.id)).toEqual({
    ...olderRecord,
    ...DEFAULTS,
  });
});

test("the defaults also apply at a second start without signal", async () => {
  const { phone, olderRecord } = await createUpdatedPhone();

  await phone.restartApp();

  expect(phone.state.assignments.get(olderRecord.id)).toMatchObject(DEFAULTS);
});

test("the defaults are stored even if the full sync brings an equal record", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  const { id } = server.addAssignment(agent);
  await phone.session.syncNow();
  const { storage } = phone.adapters;
  const { tow_events, ...olderRecord } = phone.state.assignments.get(id)!;
  storage.values.set(storage.findKeys(id)[0]!, JSON.stringify(olderRecord));
  storeOtherFormat(phone);
  await getFirstCursorAfterRestart(phone);
  phone.network.isOffline = true;

  await phone.restartApp();

  expect(phone.state.assignments.get(id)?.tow_events).toEqual([]);
});

test("a cache in another format is replaced by one full sync", async () => {
  const { phone } = await createSyncedPhone();
  storeOtherFormat(phone);

  expect(await getFirstCursorAfterRestart(phone)).toBe(0);
  expect(await getFirstCursorAfterRestart(phone)).toBeGreaterThan(0);
});
