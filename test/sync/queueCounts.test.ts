import { countPendingItems, countUnsentItems } from "@/lib/sync/queueCounts";
import { listQueueItems } from "@/lib/syncQueue/queueItems";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

test("the pending count equals the queue's length when a photo has a caption change", async () => {
  const { phone, assignment } = await createSyncedPhone();
  phone.network.isOffline = true;

  await phone.session.enqueueOperations([
    {
      table: "photos",
      op: "update",
      record_id: await phone.addPhoto(assignment.id),
      payload: { assignment_id: assignment.id, caption: "Front" },
    },
  ]);

  expect(listQueueItems(phone.state)).toHaveLength(2);
  expect(countPendingItems(phone.state)).toBe(2);
});

test.each([
  ["new_report:1", { odometer: "12,345" }, 1],
  ["assignment:new", { case_number: "C-1" }, 1],
  ["photo_imports", [{ photoId: "1" }, { photoId: "2" }], 2],
  ["acknowledged_rejections", ["1"], 0],
])(
  "the draft %s with %j counts as %i unsent and none pending",
  async (key, values, expectedCount) => {
    const { phone } = await createSyncedPhone();

    await phone.session.drafts.saveDraft(key, values);

    expect(countUnsentItems(phone.state)).toBe(expectedCount);
    expect(countPendingItems(phone.state)).toBe(0);
  },
);

test("a draft counts as unsent after a restart, until it is deleted", async () => {
  const { phone } = await createSyncedPhone();
  await phone.session.drafts.saveDraft("notes:1", { notes: "Blue tarp" });
  await phone.restartApp();
  expect(countUnsentItems(phone.state)).toBe(1);

  await phone.session.drafts.deleteDraft("notes:1");

  expect(countUnsentItems(phone.state)).toBe(0);
});
