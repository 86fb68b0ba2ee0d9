import { randomUUID } from "node:crypto";

import type { OperationInput } from "@/lib/api/types";
import {
  buildAttemptCreation,
  buildPhotoCreation,
  buildReportCreation,
  buildSignatureCreations,
} from "@/test/support/operationInputs";
import { createSyncedPhone, type TestPhone } from "@/test/support/TestPhone";

beforeEach(() => jest.useFakeTimers());

async function enqueueAsRejected(phone: TestPhone, inputs: OperationInput[]) {
  const restoreServer = phone.network.stubResponses("/sync/ops", 413);
  await phone.session.enqueueOperations(inputs);
  await jest.advanceTimersByTimeAsync(1000);
  restoreServer();
}

function getFirstOperationId(phone: TestPhone) {
  return phone.state.queuedOperations[0]!.operation.id;
}

async function retryAndSync(phone: TestPhone) {
  await phone.session.retryOperation(getFirstOperationId(phone));
  await jest.advanceTimersByTimeAsync(1000);
}

test("Retry sends an attempt without its discarded photo", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const photo = buildPhotoCreation(assignment.id);
  await enqueueAsRejected(phone, [
    photo,
    buildAttemptCreation(assignment.id, { photo_id: photo.record_id }),
  ]);
  await phone.session.discardOperation(getFirstOperationId(phone));

  await retryAndSync(phone);

  expect(server.getAssignment(assignment.id).attempts).toMatchObject([
    { photo_id: null },
  ]);
});

test("Retry unlinks only the discarded photo from a report", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const accepted = buildPhotoCreation(assignment.id);
  const discarded = buildPhotoCreation(assignment.id);
  const rejected = buildPhotoCreation(assignment.id);
  await phone.session.enqueueOperations([accepted]);
  await phone.session.syncNow();
  const report = buildReportCreation(assignment.id, {
    damage_items: [accepted, discarded, rejected].map(({ record_id }) => ({
      id: randomUUID(),
      area: "Hood",
      severity: "minor",
      photo_id: record_id,
    })),
  });
  await enqueueAsRejected(phone, [discarded, rejected, report]);
  await phone.session.discardOperation(getFirstOperationId(phone));

  await retryAndSync(phone);

  const [storedReport] = server.getAssignment(assignment.id).condition_reports;
  expect(storedReport?.damage_items.map(({ photo_id }) => photo_id)).toEqual([
    accepted.record_id,
    null,
    rejected.record_id,
  ]);
});

test("Retry sends a report without its discarded signature", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  const [image, signature] = buildSignatureCreations(assignment.id);
  await enqueueAsRejected(phone, [
    image,
    signature,
    buildReportCreation(assignment.id, {
      signature_ids: [signature.record_id],
    }),
  ]);
  for (const { operation } of phone.state.queuedOperations.slice(0, 2))
    await phone.session.discardOperation(operation.id);

  await retryAndSync(phone);

  expect(server.getAssignment(assignment.id).condition_reports).toMatchObject([
    { signature_ids: [] },
  ]);
});

test("Retry keeps a photo reference while the assignment is not on the phone", async () => {
  const { server, phone, manager, otherAgent, assignment } =
    await createSyncedPhone();
  const photo_id = await phone.addPhoto(assignment.id);
  await phone.session.syncNow();
  server.updateAssignment(manager, assignment.id, { agent_id: otherAgent.id });
  await enqueueAsRejected(phone, [
    buildAttemptCreation(assignment.id, { photo_id }),
  ]);

  await retryAndSync(phone);

  expect(phone.state.queuedOperations).toMatchObject([
    { operation: { payload: { photo_id } }, last_error: { code: "not_found" } },
  ]);
});

test("Retry sends a report that omits signature_ids on a signed assignment", async () => {
  const { server, phone, assignment } = await createSyncedPhone();
  await phone.session.enqueueOperations([
    ...buildSignatureCreations(assignment.id),
  ]);
  await phone.session.syncNow();
  await enqueueAsRejected(phone, [buildReportCreation(assignment.id)]);

  await retryAndSync(phone);

  expect(server.getAssignment(assignment.id).condition_reports).toHaveLength(1);
});
