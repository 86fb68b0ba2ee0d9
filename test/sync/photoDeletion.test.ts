import { countRejectedItems, countUnsentItems } from "@/lib/sync/queueCounts";
import { FakeApiError } from "@/test/fake-server/FakeApiError";
import { buildEvidenceDeletion } from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

function deletePhoto(phone: TestPhone, assignment_id: string, photoId: string) {
  return phone.session.enqueueOperations([
    buildEvidenceDeletion({
      table: "photos",
      record_id: photoId,
      payload: { assignment_id },
    }),
  ]);
}

async function reconnectPhone(phone: TestPhone) {
  phone.network.isOffline = false;
  await jest.advanceTimersByTimeAsync(10_000);
}

test("an accepted deletion removes the files without uploading them", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;
  await deletePhoto(phone, assignment.id, await phone.addPhoto(assignment.id));

  await reconnectPhone(phone);

  expect(phone.adapters.photoFiles.files.size).toBe(0);
  expect(countUnsentItems(phone.state)).toBe(0);
  expect(phone.network.getRequests("/photos")).toEqual([]);
});

test("a photo whose deletion is rejected is uploaded, also after a restart", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;
  const photoId = await phone.addPhoto(assignment.id);
  server.rejectOperations(
    { table: "photos", op: "delete" },
    "deletion_not_allowed",
  );
  await deletePhoto(phone, assignment.id, photoId);
  await phone.restartApp();

  await reconnectPhone(phone);

  expect(phone.state.queuedOperations).toMatchObject([
    { last_error: { code: "deletion_not_allowed" } },
  ]);
  expect(server.getAssignment(assignment.id).photos).toContainEqual(
    expect.objectContaining({ id: photoId, upload_state: "done" }),
  );
});

test("a photo is not uploaded while its deletion is pending", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const restoreUploads = phone.network.stubResponses("/photos", 503);
  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);
  restoreUploads();
  phone.network.stubResponses("/sync/ops", 503);
  phone.network.requests = [];

  await deletePhoto(phone, assignment.id, photoId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.network.getRequests("/photos")).toEqual([]);
});

test("a rejected upload that is discarded offline no longer counts as rejected", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const { body } = new FakeApiError("invalid_image");
  phone.network.stubResponses("/photos", 422, body);
  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);
  phone.network.isOffline = true;

  await phone.session.discardPhotoUpload(photoId);

  expect(countRejectedItems(phone.state)).toBe(0);
});

test("discarding an upload also deletes its record on the server", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  phone.network.stubResponses("/photos", 503);
  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);

  await phone.session.discardPhotoUpload(photoId);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getAssignment(assignment.id).photos).toEqual([]);
  expect(countUnsentItems(phone.state)).toBe(0);
});
