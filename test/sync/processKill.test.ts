import { countUnsentItems } from "@/lib/sync/queueCounts";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone, TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

/** Saves and syncs evidence, and copies the storage just before write number `killIndex`. */
async function runScenarioUntilKilled(killIndex: number) {
  const { server, phone, manager, agent, otherAgent, assignment } =
    await createSyncedPhone();
  const reassigned = server.addAssignment(agent);
  await phone.session.syncNow();
  const { storage, photoFiles, tokenStore } = phone.adapters;
  const restartedPhone = new TestPhone(server);
  let writeCount = 0;
  storage.onBeforeWrite = () => {
    if (writeCount++ !== killIndex) return;
    restartedPhone.adapters.storage.values = new Map(storage.values);
    restartedPhone.adapters.photoFiles.files = new Map(photoFiles.files);
    restartedPhone.adapters.tokenStore.token = tokenStore.token;
    phone.sessionManager.dispose();
  };

  const savedIds: string[] = [];
  const recordSave = (id: string) =>
    writeCount <= killIndex && savedIds.push(id);
  server.updateAssignment(manager, reassigned.id, { agent_id: otherAgent.id });
  for (const result of ["no_contact", "asset_located"] as const) {
    const photo_id = await phone.addPhoto(assignment.id);
    recordSave(photo_id);
    const attempt = buildAttemptCreation(assignment.id, { result, photo_id });
    await phone.session.enqueueOperations([attempt]);
    recordSave(attempt.record_id);
  }
  await jest.advanceTimersByTimeAsync(3000);
  return { server, assignment, restartedPhone, savedIds, writeCount };
}

test("a kill between any two storage writes loses no saved change and no photo file", async () => {
  const { writeCount } = await runScenarioUntilKilled(Infinity);
  expect(writeCount).toBeGreaterThan(15);

  for (let killIndex = 0; killIndex < writeCount; killIndex++) {
    const { server, assignment, restartedPhone, savedIds } =
      await runScenarioUntilKilled(killIndex);

    await restartedPhone.restartApp();
    await jest.advanceTimersByTimeAsync(3000);
    // A photo whose save the kill interrupted is offered again.
    for (const { id, payload } of restartedPhone.state.orphanedPhotos) {
      expect(savedIds).not.toContain(id);
      await restartedPhone.session.sendOrphanedPhoto(id, payload!);
    }
    await jest.advanceTimersByTimeAsync(3000);

    const serverAssignment = server.getAssignment(assignment.id);
    const { photos, attempts } = serverAssignment;
    expect([...photos, ...attempts].map(({ id }) => id)).toEqual(
      expect.arrayContaining(savedIds),
    );
    expect(
      photos.filter(({ upload_state }) => upload_state !== "done"),
    ).toEqual([]);
    expect([...restartedPhone.state.assignments.values()]).toEqual([
      serverAssignment,
    ]);
    expect(restartedPhone.state.holdAlerts.size).toBe(1);
    expect(countUnsentItems(restartedPhone.state)).toBe(0);
    expect(restartedPhone.adapters.photoFiles.countUnsentFiles()).toBe(0);
  }
});

test("a photo that is added again after a restart is queued once", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const payload = {
    assignment_id: assignment.id,
    taken_at: new Date().toISOString(),
  };
  phone.network.isOffline = true;
  const photoId = await phone.session.addPhoto("shot.jpg", payload);
  await phone.restartApp();
  jest
    .spyOn(phone.adapters.photoFiles, "saveJpeg")
    .mockRejectedValue(new Error("shot.jpg does not exist"));

  await phone.session.addPhoto("shot.jpg", payload, photoId);

  expect(phone.state.queuedOperations).toHaveLength(1);
  expect(phone.adapters.photoFiles.files.size).toBe(2);
});

test("the photo files of an unreadable operation are not deleted as orphans", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const { storage, photoFiles } = phone.adapters;
  phone.network.isOffline = true;
  await phone.addPhoto(assignment.id);
  storage.values.set(storage.findKeys(":operations:")[0]!, "{}");

  await phone.restartApp();

  expect(photoFiles.files.size).toBe(2);
});
