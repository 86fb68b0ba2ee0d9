import { WORK_FORMAT_VERSION } from "@/lib/store/workMigrations";
import { countUnsentItems } from "@/lib/sync/queueCounts";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { captureWarnings, createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => {
  jest.useFakeTimers();
  captureWarnings();
});

describe("when storage is full", () => {
  test("a save fails and changes no record", async () => {
    const { phone, assignment } = await createSyncedPhone();
    phone.adapters.storage.isFull = true;

    await expect(
      phone.session.enqueueOperations([buildAttemptCreation(assignment.id)]),
    ).rejects.toThrow("full");

    expect(phone.state.assignments.get(assignment.id)).toEqual(assignment);
  });

  test("adding a photo fails and leaves no record or file", async () => {
    const { phone, assignment } = await createSyncedPhone();
    phone.adapters.storage.isFull = true;

    await expect(phone.addPhoto(assignment.id)).rejects.toThrow("full");

    expect(phone.state.assignments.get(assignment.id)).toEqual(assignment);
    expect(phone.adapters.photoFiles.files.size).toBe(0);
  });

  test("no part of a failed save stays stored", async () => {
    const { phone, assignment } = await createSyncedPhone();
    const attempts = [
      buildAttemptCreation(assignment.id),
      buildAttemptCreation(assignment.id),
    ];
    const { storage } = phone.adapters;
    storage.onBeforeWrite = () => (storage.isFull = true);

    await expect(phone.session.enqueueOperations(attempts)).rejects.toThrow(
      "full",
    );

    expect(storage.findKeys(":operations:")).toEqual([]);
  });

  test("a hold still arrives, and is stored once there is space", async () => {
    const { server, phone, manager, assignment } = await createSyncedPhone();
    phone.adapters.storage.isFull = true;
    server.updateAssignment(manager, assignment.id, { status: "OnHold" });
    await phone.session.syncNow();
    expect(phone.state.holdAlerts.size).toBe(1);

    phone.adapters.storage.isFull = false;
    await phone.session.syncNow();
    phone.network.isOffline = true;
    await phone.restartApp();

    expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
  });

  test("a queued photo still uploads, and a restart does not bring it back", async () => {
    const { server, phone, manager, otherAgent, assignment } =
      await createSyncedPhone();
    phone.network.isOffline = true;
    await phone.addPhoto(assignment.id);
    phone.adapters.storage.isFull = true;
    phone.network.isOffline = false;
    await jest.advanceTimersByTimeAsync(5000);
    server.updateAssignment(manager, assignment.id, {
      agent_id: otherAgent.id,
    });

    await phone.restartApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getAssignment(assignment.id).photos).toMatchObject([
      { upload_state: "done" },
    ]);
    expect(phone.network.getRequests("/photos")).toHaveLength(1);
    expect(countUnsentItems(phone.state)).toBe(0);
  });
});

describe("when one key cannot be read", () => {
  test("the other records load, and the unreadable one is pulled again", async () => {
    const { server, phone, agent, assignment } = await createSyncedPhone();
    const { storage } = phone.adapters;
    const other = server.addAssignment(agent);
    await phone.session.syncNow();
    storage.unreadableKeys.add(storage.findKeys(assignment.id)[0]!);
    phone.network.isOffline = true;
    await phone.restartApp();
    expect([...phone.state.assignments.values()]).toEqual([other]);

    phone.network.isOffline = false;
    await phone.session.syncNow();

    expect(phone.state.assignments.get(assignment.id)).toEqual(assignment);
  });

  test.each(['{"operation":', "null", "{}"])(
    "an operation stored as %s is reported, and kept until discarded",
    async (storedText) => {
      const { server, phone, agent, assignment } = await createSyncedPhone();
      const { storage } = phone.adapters;
      phone.network.stubResponses("/sync/ops", 503);
      await phone.session.enqueueOperations([
        buildAttemptCreation(assignment.id),
      ]);
      const key = storage.findKeys(":operations:")[0]!;
      storage.values.set(key, storedText);

      await phone.restartApp();
      await phone.signIn(server.createLogin(agent));
      expect(phone.state.unreadableOperationKeys).toEqual([key]);
      expect(storage.values.get(key)).toBe(storedText);

      await phone.session.discardUnreadableOperation(key);
      expect(storage.values.has(key)).toBe(false);
    },
  );

  test("a photo whose upload entry is unreadable still uploads", async () => {
    const { server, phone, assignment } = await createSyncedPhone();
    const { storage } = phone.adapters;
    const restoreServer = phone.network.stubResponses("/photos", 503);
    await phone.addPhoto(assignment.id);
    await jest.advanceTimersByTimeAsync(0);
    storage.unreadableKeys.add(storage.findKeys(":uploads:")[0]!);
    restoreServer();

    await phone.restartApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getAssignment(assignment.id).photos).toMatchObject([
      { upload_state: "done" },
    ]);
  });
});

test("data of a newer format survives a full sync, and its operations are reported", async () => {
  const { server, phone, agent, assignment } = await createSyncedPhone();
  const { storage } = phone.adapters;
  const prefix = `user:${agent.id}:v${WORK_FORMAT_VERSION + 1}`;
  const newerKeys = [
    `${prefix}:operations:1`,
    `${prefix}:assignments:${assignment.id}`,
  ];
  newerKeys.forEach((key) => storage.values.set(key, "newer"));

  await phone.restartApp();
  await phone.signIn(server.createLogin(agent));

  expect(newerKeys.map((key) => storage.values.get(key))).toEqual([
    "newer",
    "newer",
  ]);
  expect(phone.state.unreadableOperationKeys).toEqual([newerKeys[0]]);
});
