import { buildAssignmentUpdate } from "@/test/support/operationInputs";
import { createSyncedPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

/** A manager's phone with a pending release of the hold at version 2. */
async function createPendingRelease() {
  const context = await createSyncedPhone("manager");
  const { server, phone, manager, assignment } = context;
  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await phone.session.syncNow();
  phone.network.stubResponses("/sync/ops", 503);
  await phone.session.enqueueOperations([
    buildAssignmentUpdate(
      { id: assignment.id, version: 2 },
      { status: "Open" },
    ),
  ]);
  expect(phone.state.assignments.get(assignment.id)?.status).toBe("Open");
  return context;
}

test("a pending release does not hide the same manager's newer hold from another device", async () => {
  const { server, phone, manager, assignment } = await createPendingRelease();

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await phone.session.syncNow();

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});

test("a pending release does not hide a newer hold whose record names no device", async () => {
  const { server, phone, manager, assignment } = await createPendingRelease();
  const heldAssignment = {
    ...server.getAssignment(assignment.id),
    version: 3,
  };
  Reflect.deleteProperty(heldAssignment, "updated_by_device_id");
  Reflect.deleteProperty(heldAssignment, "previous_author_version");

  server.getDatabase(manager).saveAggregate("assignments", heldAssignment);
  await phone.session.syncNow();

  expect(phone.state.assignments.get(assignment.id)?.status).toBe("OnHold");
});

test.each([
  [{ address: "12 Elm St, Mesa, AZ 85204" }, null],
  [{ notes: "Gate code 4411" }, 39.96],
])("after a pending %j, zip_lat is %s", async (changes, expectedLatitude) => {
  const { server, phone, manager } = await createSyncedPhone("manager");
  const assignment = server.addAssignment(manager, {
    zip_lat: 39.96,
    zip_lng: -83,
  });
  await phone.session.syncNow();
  phone.network.isOffline = true;

  await phone.session.enqueueOperations([
    buildAssignmentUpdate(assignment, changes),
  ]);

  expect(phone.state.assignments.get(assignment.id)?.zip_lat).toBe(
    expectedLatitude,
  );
});
