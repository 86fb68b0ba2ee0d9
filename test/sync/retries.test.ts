import { millisecondsInHour } from "date-fns/constants";

import type { OperationInput } from "@/lib/api/types";
import { settleRequest } from "@/test/support/httpResponses";
import {
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildEvidenceDeletion,
  buildReportCreation,
} from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function saveAndSync(phone: TestPhone, input: OperationInput) {
  await phone.session.enqueueOperations([input]);
  await phone.session.syncNow();
}

async function saveAsRejected(phone: TestPhone, input: OperationInput) {
  const restoreServer = phone.network.stubResponses("/sync/ops", 413);
  await saveAndSync(phone, input);
  restoreServer();
  expect(phone.state.queuedOperations).toMatchObject([{ state: "rejected" }]);
}

async function retryAll(phone: TestPhone) {
  for (const { operation } of phone.state.queuedOperations)
    await phone.session.retryOperation(operation.id);
  await phone.session.syncNow();
}

test("Retry after repeated 500s does not repeat a hold that the server had committed", async () => {
  const { server, phone, manager, assignment } =
    await createSyncedPhone("manager");
  const restoreServer = phone.network.interceptRequests(
    "/sync/ops",
    (config, forwardRequest) =>
      forwardRequest().then(() => settleRequest(config, 500, "")),
  );
  await saveAndSync(
    phone,
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  );
  await jest.advanceTimersByTimeAsync(millisecondsInHour / 4);
  restoreServer();
  expect(phone.state.queuedOperations).toMatchObject([{ state: "rejected" }]);
  server.updateAssignment(manager, assignment.id, { status: "Open" });

  await retryAll(phone);

  expect(server.getAssignment(assignment.id).status).toBe("Open");
  expect(phone.state.queuedOperations).toEqual([]);
});

test("Retry does not release a newer hold", async () => {
  const { server, phone, assignment } = await createSyncedPhone("manager");
  await saveAsRejected(
    phone,
    buildAssignmentUpdate(assignment, { status: "Open" }),
  );
  await saveAndSync(
    phone,
    buildAssignmentUpdate(assignment, { status: "OnHold" }),
  );

  await retryAll(phone);

  expect(server.getAssignment(assignment.id).status).toBe("OnHold");
});

test("Retry does not overwrite a newer caption", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const record_id = await phone.addPhoto(assignment.id);
  await phone.session.syncNow();
  const buildCaptionUpdate = (caption: string): OperationInput => ({
    table: "photos",
    op: "update",
    record_id,
    payload: { assignment_id: assignment.id, caption },
  });
  await saveAsRejected(phone, buildCaptionUpdate("older"));
  await saveAndSync(phone, buildCaptionUpdate("newer"));

  await retryAll(phone);

  expect(server.getAssignment(assignment.id).photos).toMatchObject([
    { caption: "newer" },
  ]);
});

test("Retry does not delete a draft that the user has continued", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const draft = buildReportCreation(assignment.id, { state: "draft" });
  await saveAndSync(phone, draft);
  await saveAsRejected(phone, buildEvidenceDeletion(draft));
  await saveAndSync(phone, {
    ...draft,
    op: "update",
    payload: { ...draft.payload, notes: "continued" },
  });

  await retryAll(phone);

  expect(server.getAssignment(assignment.id).condition_reports).toMatchObject([
    { notes: "continued" },
  ]);
});

test("Retry does not bring back an attempt that the user has deleted", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const attempt = buildAttemptCreation(assignment.id);
  await saveAsRejected(phone, attempt);
  await saveAndSync(phone, buildEvidenceDeletion(attempt));

  await retryAll(phone);

  expect(server.getAssignment(assignment.id).attempts).toEqual([]);
});
