/** Combines operations, photo uploads and unreadable keys into one list of queue items. */
import type { RequestFailure } from "@/lib/api/types";
import {
  getAggregateId,
  isAwaitingRecord,
  isPhotoCreation,
  isPossiblyApplied,
} from "@/lib/store/operationRules";
import type { PhotoUpload, QueuedOperation } from "@/lib/store/types";
import {
  isUploadRejected,
  listSeparateUploads,
  type QueueState,
} from "@/lib/sync/queueCounts";
import { getOperationTitle } from "@/lib/syncQueue/operationLabels";

export type QueueItemState =
  "waiting" | "uploading" | "failed" | "rejected" | "unreadable";

export interface QueueItem {
  key: string;
  source:
    | { type: "operation"; queued: QueuedOperation }
    | { type: "upload"; upload: PhotoUpload }
    | { type: "unreadable"; storageKey: string };
  state: QueueItemState;
  title: string;
  /** The case number or run list name. */
  subjectLabel: string;
  aggregateId: string | null;
  photoId: string | null;
  failure: RequestFailure | null;
  /** A request has carried the item, and its result is unknown. */
  isPossiblyApplied: boolean;
}

/** Cached per source object, so that a memoized row does not render again. */
const itemsBySource = new WeakMap<object, QueueItem>();

function getCachedItem<Source extends object>(
  source: Source,
  createItem: (source: Source) => QueueItem,
): QueueItem {
  const item = itemsBySource.get(source) ?? createItem(source);
  itemsBySource.set(source, item);
  return item;
}

/** A network error is expected offline, so it is not shown as a failure. */
function getOperationState({
  state,
  last_error,
}: QueuedOperation): QueueItemState {
  if (state === "rejected") return "rejected";
  return last_error && last_error.code !== "network_error"
    ? "failed"
    : "waiting";
}

export function createOperationItem(queued: QueuedOperation): QueueItem {
  const { operation } = queued;
  return {
    key: operation.id,
    source: { type: "operation", queued },
    state: getOperationState(queued),
    title: getOperationTitle(operation),
    subjectLabel: queued.subject_label,
    aggregateId: getAggregateId(operation),
    photoId: isPhotoCreation(operation) ? operation.record_id : null,
    failure: queued.last_error,
    isPossiblyApplied: isPossiblyApplied(queued),
  };
}

function getUploadState(upload: PhotoUpload): QueueItemState {
  if (isUploadRejected(upload)) return "rejected";
  return upload.upload_state === "queued" ? "waiting" : upload.upload_state;
}

export function createUploadItem(upload: PhotoUpload): QueueItem {
  return {
    key: upload.photo_id,
    source: { type: "upload", upload },
    state: getUploadState(upload),
    title: "Photo",
    subjectLabel: upload.subject_label,
    aggregateId: upload.assignment_id,
    photoId: upload.photo_id,
    failure: upload.last_error,
    // The server has the photo's record already.
    isPossiblyApplied: !isUploadRejected(upload),
  };
}

function createUnreadableItem(storageKey: string): QueueItem {
  return {
    key: storageKey,
    source: { type: "unreadable", storageKey },
    state: "unreadable",
    title: "A saved change",
    subjectLabel: "",
    aggregateId: null,
    photoId: null,
    failure: null,
    isPossiblyApplied: false,
  };
}

/** In queue order. */
export function listQueueItems(state: QueueState): QueueItem[] {
  return [
    ...state.unreadableOperationKeys.map(createUnreadableItem),
    ...listSeparateUploads(state).map((upload) =>
      getCachedItem(upload, createUploadItem),
    ),
    ...state.queuedOperations.map((queued) =>
      getCachedItem(queued, createOperationItem),
    ),
  ];
}

/** Whether the item stays in the queue until the user retries or discards it. */
export function isActionRequired({ state }: QueueItem): boolean {
  return state === "rejected" || state === "unreadable";
}

/** The path of the form that corrects an item's duplicate case number. */
export function getCorrectionPath({
  source,
  failure,
}: QueueItem):
  | `/assignments/new?${string}`
  | `/assignments/${string}/edit?${string}`
  | null {
  if (source.type !== "operation" || failure?.code !== "duplicate_case_number")
    return null;
  const { id, op, record_id } = source.queued.operation;
  return op === "create"
    ? `/assignments/new?rejectedOperationId=${id}`
    : `/assignments/${record_id}/edit?rejectedOperationId=${id}`;
}

/** A rejected recovery or tow event: the user may be towing a vehicle that they must not take. */
export function isCriticalRejection(queued: QueuedOperation): boolean {
  const { state, operation } = queued;
  return (
    state === "rejected" &&
    !isAwaitingRecord(queued) &&
    (operation.table === "recoveries" ||
      (operation.table === "tow_events" &&
        operation.payload.event_type === "hooked"))
  );
}
