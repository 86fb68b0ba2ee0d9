import { randomUUID } from "node:crypto";

import type { OperationInput, RequestFailure } from "@/lib/api/types";
import type { PhotoUpload, QueuedOperation } from "@/lib/store/types";
import { describeRejections } from "@/lib/syncQueue/announcements";
import { describeOperationInput } from "@/lib/syncQueue/operationLabels";
import {
  createOperationItem,
  getCorrectionPath,
  listQueueItems,
} from "@/lib/syncQueue/queueItems";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
  buildAttemptCreation,
  buildPhotoCreation,
  buildReportCreation,
} from "@/test/support/operationInputs";

jest.useFakeTimers();

function createQueuedOperation(
  input: OperationInput,
  state: QueuedOperation["state"] = "pending",
  code?: RequestFailure["code"],
): QueuedOperation {
  return {
    operation: { ...input, id: "operation-1" },
    sequence: 1,
    enqueued_at: new Date().toISOString(),
    subject_label: "HL-1",
    state,
    attempts: 0,
    last_error: code ? { code, message: "", fields: {} } : null,
  };
}

function createRejectedItem(
  input: OperationInput,
  code: RequestFailure["code"],
) {
  return createOperationItem(createQueuedOperation(input, "rejected", code));
}

function createUpload(photo_id: string): PhotoUpload {
  return {
    photo_id,
    assignment_id: "assignment-1",
    subject_label: "HL-1",
    local_uri: "photo.jpg",
    local_thumbnail_uri: "thumbnail.jpg",
    upload_state: "queued",
    progress: 0,
    attempts: 0,
    last_error: null,
    next_retry_at_ms: null,
  };
}

function listItems(
  queuedOperations: QueuedOperation[],
  uploads: PhotoUpload[] = [],
) {
  const photoUploads = new Map(
    uploads.map((upload) => [upload.photo_id, upload]),
  );
  return listQueueItems({
    queuedOperations,
    photoUploads,
    unreadableOperationKeys: [],
  });
}

const attempt = buildAttemptCreation("assignment-1");

test("lists a photo's record and its file as one item", () => {
  const photo = buildPhotoCreation("assignment-1");

  const items = listItems(
    [createQueuedOperation(photo)],
    [createUpload(photo.record_id)],
  );

  expect(items).toMatchObject([{ title: "Photo", photoId: photo.record_id }]);
});

test("keeps an item's identity when another one is added", () => {
  const queued = createQueuedOperation(attempt);
  const [item] = listItems([queued]);

  expect(listItems([queued], [createUpload(randomUUID())])).toContain(item);
});

test.each([
  ["network_error", "waiting"],
  ["service_unavailable", "failed"],
] as const)("a pending operation after %s is %s", (code, expectedState) => {
  expect(
    listItems([createQueuedOperation(attempt, "pending", code)]),
  ).toMatchObject([{ state: expectedState }]);
});

test.each([
  [
    "/assignments/new?rejectedOperationId=operation-1",
    buildAssignmentCreation(),
  ],
  [
    "/assignments/assignment-1/edit?rejectedOperationId=operation-1",
    buildAssignmentUpdate(
      { id: "assignment-1", version: 1 },
      { case_number: "HL-2" },
    ),
  ],
])("a duplicate case number leads to %s", (expectedPath, input) => {
  expect(
    getCorrectionPath(createRejectedItem(input, "duplicate_case_number")),
  ).toBe(expectedPath);
});

test("names a single rejection and its reason", () => {
  expect(describeRejections([createRejectedItem(attempt, "not_found")])).toBe(
    "Attempt (no contact) for HL-1 wasn’t accepted. Not found. It may have been reassigned or deleted.",
  );
});

test("gives no single reason for rejections that have several", () => {
  const items = [
    createRejectedItem(attempt, "not_found"),
    createRejectedItem(attempt, "forbidden"),
  ];

  expect(describeRejections(items)).toBe(
    "2 items for HL-1 weren’t accepted. The sync queue says why.",
  );
});

test("shows each damage item of a report", () => {
  const report = buildReportCreation("assignment-1", {
    damage_items: [
      {
        id: randomUUID(),
        area: "Rear bumper",
        severity: "moderate",
        note: "Dent by the hitch",
      },
    ],
  });

  expect(describeOperationInput(report, new Map())).toContain(
    "Rear bumper: Moderate damage · Dent by the hitch",
  );
});
