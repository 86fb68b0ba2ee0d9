import { SESSION_IDLE_TIMEOUT_MS } from "@/constants/sync";
import { DEVICE_CHECK_INTERVAL_MS } from "@/lib/session/deviceRevocation";
import { getCachedFileDirectory } from "@/lib/store/erasure";
import { WORK_FORMAT_VERSION } from "@/lib/store/workMigrations";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import {
  captureWarnings,
  createSyncedPhone,
  TestPhone,
} from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

type Context = Awaited<ReturnType<typeof createSyncedPhone>>;

async function revokeAndConnect({ server, phone, agent }: Context) {
  server.accounts.revokeDevices(agent.id);
  phone.network.isOffline = false;
  phone.adapters.emitNetworkChange();
  await jest.advanceTimersByTimeAsync(0);
}

function listCollections({ adapters }: TestPhone) {
  const keys = [...adapters.storage.values.keys()];
  return [...new Set(keys.map((key) => key.split(":")[3] ?? key))].sort();
}

function countAssignments({ adapters }: TestPhone, userId: string) {
  return adapters.storage.findKeys(`${userId}:v1:assignments:`).length;
}

test("a revoked phone opens Sign In, and erases its records, images and documents", async () => {
  const context = await createSyncedPhone();
  const { phone, agent } = context;
  const { storage, photoFiles, tokenStore } = phone.adapters;
  await storage.setItem(`user:${agent.id}:v1:future_table:1`, "{}");
  await photoFiles.saveJpeg("", `${getCachedFileDirectory(agent.id)}/1.jpg`, 1);

  await revokeAndConnect(context);

  expect(phone.sessionState).toMatchObject({ isErased: true });
  expect(listCollections(phone)).toEqual(["metadata", "migrations"]);
  expect(storage.findKeys(":metadata:")).toEqual(storage.findKeys("device_id"));
  expect(photoFiles.files.size).toBe(0);
  expect(photoFiles.clearCachesCallCount).toBe(1);
  expect(tokenStore.token).toBeNull();
});

test("unsent work outlives the erasure, and is sent after the next sign-in", async () => {
  const context = await createSyncedPhone();
  const { server, phone, agent, assignment } = context;
  phone.network.isOffline = true;
  await phone.addPhoto(assignment.id);
  await phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]);
  await phone.session.drafts.saveDraft("attempt:1", { note: "Blue tarp" });
  await revokeAndConnect(context);
  expect(countAssignments(phone, agent.id)).toBe(0);

  await phone.signIn(server.createLogin(agent));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getAssignment(assignment.id)).toMatchObject({
    photos: [{ upload_state: "done" }],
    attempts: [{ assignment_id: assignment.id }],
  });
  expect(phone.state.formDraftKeys).toEqual(["attempt:1"]);
  expect(countAssignments(phone, agent.id)).toBe(1);
});

test("a cached photo that a restored server awaits outlives the erasure", async () => {
  const context = await createSyncedPhone();
  const { server, phone, agent } = context;
  const { storage, photoFiles } = phone.adapters;
  const local_uri = `${getCachedFileDirectory(agent.id)}/uploaded/1.jpg`;
  await photoFiles.saveJpeg("shot.jpg", local_uri, 2048);
  await storage.setItem(
    `user:${agent.id}:v${WORK_FORMAT_VERSION}:uploads:photo-1`,
    JSON.stringify({ photo_id: "photo-1", local_uri, is_resend: true }),
  );
  await revokeAndConnect(context);

  phone.network.isOffline = true;
  await phone.signIn(server.createLogin(agent));

  expect([...photoFiles.files.keys()]).toEqual([
    phone.state.photoUploads.get("photo-1")?.local_uri,
  ]);
});

test("an ended session alone erases nothing, after an earlier revocation too", async () => {
  const context = await createSyncedPhone();
  const { server, phone, agent } = context;
  await revokeAndConnect(context);
  await phone.signIn(server.createLogin(agent));

  server.accounts.revokeSessions(agent.id);
  await jest.advanceTimersByTimeAsync(DEVICE_CHECK_INTERVAL_MS);

  expect(phone.sessionState.status).toBe("signed_out");
  expect(countAssignments(phone, agent.id)).toBe(1);
});

test.each([401, 404, 503])(
  "a check that gets %i without the code erases nothing",
  async (status) => {
    const context = await createSyncedPhone();
    context.phone.network.stubResponses("/auth/device-check", status);

    await revokeAndConnect(context);

    expect(countAssignments(context.phone, context.agent.id)).toBe(1);
  },
);

test("a phone that had idled out before the revocation asks from Sign In", async () => {
  const { server, phone, agent } = await createSyncedPhone();
  jest.setSystemTime(Date.now() + SESSION_IDLE_TIMEOUT_MS);
  await phone.restartApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(countAssignments(phone, agent.id)).toBe(1);

  server.accounts.revokeDevices(agent.id);
  await jest.advanceTimersByTimeAsync(DEVICE_CHECK_INTERVAL_MS);

  expect(countAssignments(phone, agent.id)).toBe(0);
});

test("a shared phone erases only the revoked user, while another is signed in", async () => {
  const context = await createSyncedPhone();
  const { server, phone, agent, otherAgent } = context;
  server.addAssignment(otherAgent);
  await phone.signIn(server.createLogin(otherAgent));

  await revokeAndConnect(context);
  await phone.restartApp();

  expect(countAssignments(phone, agent.id)).toBe(0);
  expect(phone.state.assignments.size).toBe(1);
});

test("the ended session's late write stores no record", async () => {
  const context = await createSyncedPhone();
  const { phone, assignment } = context;
  const endedSession = phone.session;
  await revokeAndConnect(context);

  await endedSession.markAssignmentNotFound(assignment.id);

  expect(phone.adapters.storage.findKeys(assignment.id)).toEqual([]);
});

test("a full storage is erased too", async () => {
  const context = await createSyncedPhone();
  captureWarnings();
  context.phone.adapters.storage.isFull = true;

  await revokeAndConnect(context);

  expect(countAssignments(context.phone, context.agent.id)).toBe(0);
});

test("an erasure that is killed at any write is finished offline", async () => {
  const context = await createSyncedPhone();
  const { storage } = context.phone.adapters;
  const snapshots: Map<string, string>[] = [];
  storage.onBeforeWrite = () => {
    if (storage.findKeys("device_revocation").length > 0)
      snapshots.push(new Map(storage.values));
  };
  await revokeAndConnect(context);
  expect(snapshots.length).toBeGreaterThan(5);

  for (const snapshot of snapshots) {
    const restartedPhone = new TestPhone(context.server);
    restartedPhone.network.isOffline = true;
    restartedPhone.adapters.storage.values = snapshot;

    await restartedPhone.restartApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(listCollections(restartedPhone)).toEqual(["metadata", "migrations"]);
    expect(restartedPhone.adapters.photoFiles.clearCachesCallCount).toBe(1);
  }
});
