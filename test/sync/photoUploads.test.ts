import { REQUEST_TIMEOUT_MS } from "@/constants/sync";
import { getPhotoCacheKey } from "@/lib/device/adapters";
import {
  countPendingItems,
  countRejectedItems,
  countUnsentItems,
} from "@/lib/sync/queueCounts";
import { FakeApiError } from "@/test/fake-server/FakeApiError";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("offline, a photo stays queued as one item, with its own copy of the file", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;

  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(60_000);

  const upload = phone.state.photoUploads.get(photoId)!;
  expect(upload.upload_state).toBe("queued");
  expect(countPendingItems(phone.state)).toBe(1);
  expect(phone.adapters.photoFiles.files.get(upload.local_uri)?.maxEdgePx).toBe(
    2048,
  );
});

test("a photo uploads after an update moves the app's directory", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const { photoFiles, storage } = phone.adapters;
  phone.network.isOffline = true;
  await phone.addPhoto(assignment.id);
  expect([...storage.values.values()].join()).not.toContain("file://");

  photoFiles.documentDirectory = "file:///moved";
  await phone.restartApp();
  phone.network.isOffline = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getAssignment(assignment.id).photos).toMatchObject([
    { upload_state: "done" },
  ]);
  expect(photoFiles.countUnsentFiles()).toBe(0);
});

test("an uploaded photo enters the image cache before its files are deleted", async () => {
  const { phone, assignment } = await createSyncedPhone();

  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.adapters.photoFiles.imageCacheKeys).toEqual([
    getPhotoCacheKey(photoId, "thumbnail"),
    getPhotoCacheKey(photoId, "full"),
  ]);
});

test("a photo shows as done as soon as its upload ends", async () => {
  const { phone, assignment } = await createSyncedPhone();

  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.state.photoUploads.size).toBe(0);
  expect(phone.state.assignments.get(assignment.id)?.photos).toMatchObject([
    { upload_state: "done" },
  ]);
});

test("700 KB over a 100 kbit/s link finishes, and operations continue meanwhile", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  phone.network.throttleTransfers("/photos", 56);
  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(28_000);

  await phone.session.enqueueOperations([
    buildAttemptCreation(assignment.id, { result: "asset_located" }),
  ]);
  await jest.advanceTimersByTimeAsync(0);
  expect(server.getAssignment(assignment.id).status).toBe("Located");
  expect(phone.state.photoUploads.get(photoId)).toMatchObject({
    upload_state: "uploading",
    progress: 0.5,
  });

  await jest.advanceTimersByTimeAsync(28_000);
  expect(countUnsentItems(phone.state)).toBe(0);
});

test("a hold arrives during a slow upload", async () => {
  const { server, phone, manager, assignment } = await createSyncedPhone();
  phone.network.throttleTransfers("/photos", 56);
  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(28_000);

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await jest.advanceTimersByTimeAsync(3000);

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});

test("700 KB that the socket buffers at once, and sends at 100 kbit/s, does not time out", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.interceptRequests("/photos", async (config, forwardRequest) => {
    config.onUploadProgress?.({
      loaded: 700_000,
      bytes: 700_000,
      lengthComputable: true,
      progress: 1,
    });
    await new Promise((resolve) => setTimeout(resolve, 56_000));
    return forwardRequest();
  });

  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(57_000);

  expect(countUnsentItems(phone.state)).toBe(0);
  expect(phone.network.getRequests("/photos")).toHaveLength(1);
});

test("a stalled upload fails after the timeout, and is retried automatically", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const restoreServer = phone.network.interceptRequests(
    "/photos",
    () => new Promise(() => {}),
  );
  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(phone.state.photoUploads.get(photoId)?.upload_state).toBe("failed");

  restoreServer();
  await jest.advanceTimersByTimeAsync(5000);

  expect(countUnsentItems(phone.state)).toBe(0);
});

test("a Wi-Fi login page does not count as an upload", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.stubResponses("/photos", 200, "<html>Accept the terms</html>");

  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(countPendingItems(phone.state)).toBe(1);
  expect(phone.adapters.photoFiles.files.size).toBe(2);
});

test("after a lost response, the file is not sent again", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.loseNextResponse("/photos");

  await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(5000);

  expect(countUnsentItems(phone.state)).toBe(0);
  expect(phone.network.getRequests("/photos")).toHaveLength(1);
});

test("a rejected upload is announced, and stays failed across a restart until Retry", async () => {
  const { phone, assignment } = await createSyncedPhone();
  const restoreServer = phone.network.stubResponses(
    "/photos",
    422,
    new FakeApiError("invalid_image").body,
  );
  const photoId = await phone.addPhoto(assignment.id);
  await jest.advanceTimersByTimeAsync(0);
  restoreServer();
  await phone.restartApp();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.events).toMatchObject([{ type: "upload_rejection" }]);
  expect(countRejectedItems(phone.state)).toBe(1);

  phone.session.retryPhotoUpload(photoId);
  await jest.advanceTimersByTimeAsync(0);

  expect(countUnsentItems(phone.state)).toBe(0);
});
