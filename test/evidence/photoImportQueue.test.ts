import { setImmediate as flushPromises } from "node:timers/promises";

import { PhotoImportQueue } from "@/lib/evidence/photoImportQueue";
import { captureWarnings } from "@/test/support/TestPhone";

jest.useFakeTimers();

function createQueue() {
  const addPhoto = jest.fn(async () => "");
  const drafts = {
    getDraft: jest.fn(),
    saveDraft: jest.fn(),
    deleteDraft: jest.fn(),
  };
  const draftPhotos = { savePhoto: jest.fn(), deleteFormPhotos: jest.fn() };
  let idCount = 0;
  const deleteTemporaryFile = jest.fn(async (_uri: string) => {});
  const queue = new PhotoImportQueue(
    { addPhoto, drafts, draftPhotos },
    { deleteTemporaryFile },
    () => `photo-${++idCount}`,
  );

  function enqueuePhoto(sourceUri: string, draftKey?: string) {
    const request = {
      sourceUri,
      draftKey,
      payload: {
        assignment_id: "assignment-1",
        taken_at: new Date().toISOString(),
      },
      onStored: jest.fn(),
    };
    queue.enqueueImport(request);
    return request;
  }

  const getStates = () =>
    queue.store.getState().imports.map(({ state }) => state);
  return {
    queue,
    addPhoto,
    draftPhotos,
    deleteTemporaryFile,
    enqueuePhoto,
    getStates,
  };
}

beforeEach(() => void captureWarnings());

test("a photo waits until the previous one is stored", async () => {
  const { addPhoto, enqueuePhoto } = createQueue();
  addPhoto.mockReturnValueOnce(new Promise(() => {}));

  enqueuePhoto("first.jpg");
  enqueuePhoto("second.jpg");
  await flushPromises();

  expect(addPhoto).toHaveBeenCalledTimes(1);
});

test("a failed photo stays listed and does not stop the next", async () => {
  const { addPhoto, enqueuePhoto, getStates } = createQueue();
  addPhoto.mockRejectedValueOnce(new Error("cannot decode"));

  enqueuePhoto("first.jpg");
  const secondRequest = enqueuePhoto("second.jpg");
  await flushPromises();

  expect(getStates()).toEqual(["failed"]);
  expect(secondRequest.onStored).toHaveBeenCalledWith("photo-2");
});

test("retrying twice stores the photo once", async () => {
  const { queue, addPhoto, enqueuePhoto } = createQueue();
  addPhoto.mockRejectedValueOnce(new Error("disk full"));
  const request = enqueuePhoto("first.jpg");
  await flushPromises();

  queue.retryImport(request);
  queue.retryImport(request);
  await flushPromises();

  expect(request.onStored).toHaveBeenCalledTimes(1);
});

test("only a stored photo's temporary file is deleted", async () => {
  const { addPhoto, deleteTemporaryFile, enqueuePhoto } = createQueue();
  addPhoto.mockRejectedValueOnce(new Error("disk full"));

  enqueuePhoto("failed.jpg");
  enqueuePhoto("stored.jpg");
  await flushPromises();

  expect(deleteTemporaryFile.mock.calls).toEqual([["stored.jpg"]]);
});

test.each(["incident:assignment-1", "incident:assignment-1/0"])(
  "a photo of draft %s that is stored after its form was discarded is deleted",
  async (draftKey) => {
    const { queue, draftPhotos, enqueuePhoto } = createQueue();
    const events: string[] = [];
    draftPhotos.savePhoto.mockImplementation(() => events.push("saved"));
    draftPhotos.deleteFormPhotos.mockImplementation(() =>
      events.push("deleted"),
    );
    enqueuePhoto("first.jpg", draftKey);

    queue.cancelImports("incident:assignment-1");
    await flushPromises();

    expect(events).toEqual(["saved", "deleted"]);
  },
);
