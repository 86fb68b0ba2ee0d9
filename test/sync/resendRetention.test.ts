import { millisecondsInHour } from "date-fns/constants";

import {
  MAX_UPLOADED_PHOTO_COUNT,
  RESEND_RETENTION_MS,
} from "@/constants/sync";
import { UploadedPhotos } from "@/lib/store/uploadedPhotos";
import type { PhotoUpload } from "@/lib/store/types";
import { buildAssignmentUpdate } from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function createPhoneWithSentPhoto() {
  const { server, phone, assignment } = await createSyncedPhone();
  const photoId = await phone.addPhoto(assignment.id);
  const upload = phone.state.photoUploads.get(photoId)!;
  await jest.advanceTimersByTimeAsync(0);
  return { server, phone, upload };
}

function countCopies({ adapters }: TestPhone) {
  return {
    operations: adapters.storage.findKeys(":acknowledged_operations:").length,
    photos: adapters.photoFiles.files.size,
  };
}

test.each([
  [RESEND_RETENTION_MS - millisecondsInHour, 1],
  [RESEND_RETENTION_MS + millisecondsInHour, 0],
])(
  "after %d ms of server time, sent work has %d copies",
  async (ageMs, count) => {
    const { server, phone } = await createPhoneWithSentPhoto();

    server.clockOffsetMs = ageMs;
    await phone.session.syncNow();

    expect(countCopies(phone)).toEqual({ operations: count, photos: count });
  },
);

test("no copy expires while the server may have been restored", async () => {
  const { phone } = await createPhoneWithSentPhoto();
  phone.network.isOffline = true;

  jest.setSystemTime(Date.now() + 2 * RESEND_RETENTION_MS);
  await phone.session.syncNow();

  expect(countCopies(phone)).toEqual({ operations: 1, photos: 1 });
});

test("past the limit, the oldest uploaded photos go unless they are being resent", async () => {
  const { phone, upload } = await createPhoneWithSentPhoto();
  const { photoFiles } = phone.adapters;
  await photoFiles.saveJpeg("", upload.local_uri, 1);
  const uploadedPhotos = new UploadedPhotos(photoFiles, "other-user");
  for (let index = 0; index < MAX_UPLOADED_PHOTO_COUNT + 2; index++)
    await uploadedPhotos.addPhoto({ ...upload, photo_id: `${index}` }, index);

  await uploadedPhotos.deleteExpiredPhotos(
    0,
    new Map<string, PhotoUpload>([["0", upload]]),
  );

  const photos = await uploadedPhotos.listPhotos();
  expect(photos.slice(0, 2).map(({ photo_id }) => photo_id)).toEqual([
    "0",
    "2",
  ]);
});

test("a pending release from another epoch does not hide the hold", async () => {
  const { server, phone, assignment } = await createSyncedPhone("manager");
  await phone.session.enqueueOperations([
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  ]);
  await phone.session.syncNow();
  phone.network.isOffline = true;
  await phone.session.enqueueOperations([
    buildAssignmentUpdate(server.getAssignment(assignment.id), {
      status: "Open",
    }),
  ]);
  const { storage } = phone.adapters;

  await storage.setItem(
    `${storage.findKeys(":metadata:cursor")[0]}_epoch`,
    '"new-epoch"',
  );
  await phone.restartApp();

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});
