import { openLocalDatabase } from "@/lib/store/localDatabase";
import type { WorkMigration } from "@/lib/store/workMigrations";
import { createReleasedPhone } from "@/test/releasedFormats/releasedPhone";
import { captureWarnings } from "@/test/support/TestPhone";

const EXTRACT_STOPS: WorkMigration = {
  migrateOperation: (operation, { generateId }) => {
    const { stops, ...payload } = operation.payload ?? {};
    if (!Array.isArray(stops)) return [operation];
    return [
      { ...operation, payload },
      ...stops.map((stop) => ({
        ...operation,
        id: generateId(),
        op: "update",
        payload: { ...payload, stop },
      })),
    ];
  },
};
const RENAME_NOTES_DRAFTS: WorkMigration = {
  migrateDraft: (key, values) => [[key.replace(/^notes:/, "memo:"), values]],
};
const RESET_UPLOAD_ATTEMPTS: WorkMigration = {
  migrateUpload: (upload) => ({ ...upload, attempts: 0 }),
};

/** The agent's phone in format 1. */
function createStoredPhone() {
  const { adapters } = createReleasedPhone("agent");
  const { user } = JSON.parse(adapters.storage.values.get("session:v1")!);
  let generatedIdCount = 0;
  adapters.generateId = () => `generated-${++generatedIdCount}`;
  return {
    ...adapters,
    openDatabase: (...migrations: WorkMigration[]) =>
      openLocalDatabase(adapters, user, migrations),
    /** Every key and value, without the numbers of generated ids. */
    listStoredValues: () =>
      [...adapters.storage.values]
        .map((entry) => entry.join().replace(/generated-\d+/g, "generated"))
        .sort(),
  };
}

afterEach(() => jest.restoreAllMocks());

test("a migration without steps keeps all work and removes the earlier format", async () => {
  const phone = createStoredPhone();
  const before = await phone.openDatabase();

  const after = await phone.openDatabase({});

  const [operationsBefore, operationsAfter] = [before, after].map(({ queue }) =>
    queue.operations.map(({ sequence, ...queued }) => queued),
  );
  expect(operationsAfter).toEqual(operationsBefore);
  expect(after.uploadQueue.uploads).toEqual(before.uploadQueue.uploads);
  expect(after.deviceId).toBe(before.deviceId);
  expect(after.queue.unreadableKeys).toEqual([]);
  expect(phone.photoFiles.files.size).toBe(14);
  expect(phone.storage.findKeys(":v2:drafts:")).toHaveLength(11);
  expect(phone.storage.findKeys(":v1:drafts:")).toEqual([]);
});

test("the operations that replace one take its position in the queue", async () => {
  const { queue } = await createStoredPhone().openDatabase(EXTRACT_STOPS);

  const startIndex = queue.operations.findIndex(
    ({ subject_label }) => subject_label === "Mesa late run",
  );
  expect(
    queue.operations
      .slice(startIndex, startIndex + 5)
      .map(({ operation }) => operation),
  ).toMatchObject([
    { payload: { name: "Mesa late run" } },
    { payload: { stop: { position: 1 } } },
    { payload: { stop: { position: 2 } } },
    { payload: { stop: { position: 3 } } },
    { table: "run_lists", op: "delete" },
  ]);
});

test("migrations run in order, and each only once", async () => {
  const phone = createStoredPhone();
  const [first, second, third] = ["a", "b", "c"].map(
    (suffix): WorkMigration => ({
      migrateDraft: (key, values) => [[`${key}-${suffix}`, values]],
    }),
  );
  await phone.openDatabase(first!);

  const { drafts } = await phone.openDatabase(first!, second!, third!);

  expect(drafts.getDraft("gallery_target-a-b-c")).toMatchObject({
    caption: "Front",
  });
});

test("a kill at any write gives the result of an uninterrupted migration", async () => {
  const migrations = [
    EXTRACT_STOPS,
    { ...RENAME_NOTES_DRAFTS, ...RESET_UPLOAD_ATTEMPTS },
  ];
  const referencePhone = createStoredPhone();
  await referencePhone.openDatabase(...migrations);
  const { writeCount } = referencePhone.storage;
  expect(writeCount).toBeGreaterThan(100);
  captureWarnings();

  for (let killIndex = 0; killIndex < writeCount; killIndex++) {
    const { storage, openDatabase, listStoredValues, photoFiles } =
      createStoredPhone();
    storage.onBeforeWrite = () => {
      if (storage.writeCount === killIndex) throw new Error("process killed");
    };
    await Promise.allSettled([openDatabase(...migrations)]);
    storage.onBeforeWrite = () => {};

    await openDatabase(...migrations);

    expect(listStoredValues()).toEqual(referencePhone.listStoredValues());
    expect(photoFiles.files).toEqual(referencePhone.photoFiles.files);
  }
});

test("a failed copy of photo files leaves the earlier format unchanged", async () => {
  const phone = createStoredPhone();
  const storedValues = phone.listStoredValues();

  const opening = phone.openDatabase({
    copyPhotoFiles: () => Promise.reject(new Error("disk is full")),
  });

  await expect(opening).rejects.toThrow("disk is full");
  expect(phone.listStoredValues()).toEqual(storedValues);
});

test("an operation that a migration cannot convert is kept as unreadable", async () => {
  captureWarnings();
  const phone = createStoredPhone();

  const { queue } = await phone.openDatabase({
    migrateOperation: (operation) => {
      if (operation.table === "signatures")
        throw new Error("unexpected payload");
      return [operation];
    },
  });

  expect(queue.operations).toHaveLength(27);
  expect(
    queue.unreadableKeys.map((key) => phone.storage.values.get(key)),
  ).toEqual([expect.stringContaining("Owen Sample")]);
});

test("an unreadable commit entry does not repeat the migration", async () => {
  captureWarnings();
  const phone = createStoredPhone();
  await phone.openDatabase({});
  phone.storage.unreadableKeys = new Set(
    phone.storage.findKeys(":migrations:"),
  );

  const { queue } = await phone.openDatabase({});

  expect(queue.operations).toHaveLength(28);
});
