import { listOrphanedPhotos } from "@/lib/store/orphanedPhotos";
import { countUnsentItems } from "@/lib/sync/queueCounts";
import { createReleasedPhone } from "@/test/releasedFormats/releasedPhone";
import { buildPhotoCreation } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

type Context = Awaited<ReturnType<typeof createSyncedPhone>>;

async function loseStorageAndSignIn({ server, phone, agent }: Context) {
  phone.adapters.storage.values.clear();
  await phone.restartApp();
  phone.network.isOffline = false;
  await phone.signIn(server.createLogin(agent));
  await jest.advanceTimersByTimeAsync(0);
}

async function createOrphanedPhoto() {
  const context = await createSyncedPhone();
  const payload = {
    assignment_id: context.assignment.id,
    taken_at: "2027-01-08T03:04:05.678Z",
    photo_type: "asset",
    capture_source: "camera",
    lat: 33.4152,
    lng: -111.8315,
  } as const;
  context.phone.network.isOffline = true;
  const photoId = await context.phone.session.addPhoto("shot.jpg", payload);
  await loseStorageAndSignIn(context);
  return { ...context, photoId, payload };
}

test("a photo outlives the loss of its queue, with its assignment, time and position", async () => {
  const { phone, photoId, payload } = await createOrphanedPhoto();

  await phone.restartApp();

  expect(phone.state.orphanedPhotos).toMatchObject([{ id: photoId, payload }]);
  expect(phone.adapters.photoFiles.files.size).toBe(2);
});

test("an orphaned photo counts as unsent", async () => {
  const { phone } = await createOrphanedPhoto();

  expect(countUnsentItems(phone.state)).toBe(1);
});

test("an orphaned photo that is sent twice is uploaded once", async () => {
  const { server, phone, photoId, payload } = await createOrphanedPhoto();

  await Promise.all([
    phone.session.sendOrphanedPhoto(photoId, payload),
    phone.session.sendOrphanedPhoto(photoId, payload),
  ]);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getAssignment(payload.assignment_id).photos).toMatchObject([
    { ...payload, id: photoId, upload_state: "done" },
  ]);
  expect(countUnsentItems(phone.state)).toBe(0);
  expect(phone.adapters.photoFiles.countUnsentFiles()).toBe(0);
});

test("an orphaned photo that cannot be queued keeps its files", async () => {
  const { phone, photoId, payload } = await createOrphanedPhoto();
  phone.adapters.storage.isFull = true;

  await expect(
    phone.session.addPhoto("shot.jpg", payload, photoId),
  ).rejects.toThrow("disk is full");

  expect(phone.state.orphanedPhotos).toHaveLength(1);
  expect(phone.adapters.photoFiles.files.size).toBe(2);
});

test("discarding an orphaned photo deletes its files", async () => {
  const { phone, photoId } = await createOrphanedPhoto();

  await phone.session.discardOrphanedPhoto(photoId);

  expect(phone.state.orphanedPhotos).toEqual([]);
  expect(phone.adapters.photoFiles.files.size).toBe(0);
});

test("a discard that follows the photo's sending deletes nothing", async () => {
  const { phone, photoId, payload } = await createOrphanedPhoto();
  phone.network.isOffline = true;
  await phone.session.sendOrphanedPhoto(photoId, payload);

  await phone.session.discardOrphanedPhoto(photoId);

  expect(phone.adapters.photoFiles.files.size).toBe(2);
});

test("an orphaned file that the server has is deleted", async () => {
  const context = await createSyncedPhone();
  const { phone, assignment } = context;
  const { photoFiles } = phone.adapters;
  await phone.addPhoto(assignment.id);
  const filesBeforeUpload = new Map(photoFiles.files);
  await jest.advanceTimersByTimeAsync(0);
  photoFiles.files = filesBeforeUpload;

  await loseStorageAndSignIn(context);

  expect(phone.state.orphanedPhotos).toEqual([]);
  expect(photoFiles.files.size).toBe(0);
});

describe("a file of version 1.0.0", () => {
  test("outlives the loss of its queue", async () => {
    const phone = createReleasedPhone("agent");
    const { storage, photoFiles } = phone.adapters;
    await storage.multiRemove(storage.findKeys("user:"));

    await phone.restartApp();

    expect(phone.state.orphanedPhotos).toHaveLength(7);
    expect(photoFiles.files.size).toBe(14);
  });

  test("takes its assignment from the server's record", async () => {
    const { phone, agent, assignment } = await createSyncedPhone();
    const creation = buildPhotoCreation(assignment.id);
    await phone.session.enqueueOperations([creation]);
    await phone.session.syncNow();
    const path = `photos/${agent.id}/${creation.record_id}.jpg`;
    await phone.adapters.photoFiles.saveJpeg("shot.jpg", path, 2048);

    await phone.restartApp();

    expect(listOrphanedPhotos(phone.state)).toMatchObject([
      { local_uri: path, payload: { assignment_id: assignment.id } },
    ]);
  });
});
