/** The sync routes. Each body is checked, since a Wi-Fi login page also answers 200. */
import { type AxiosInstance, toFormData } from "axios";

import {
  getJsonObjects,
  hasArrayFields,
  isJsonObject,
} from "@/lib/api/jsonShape";
import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { HoldAlert, Schemas } from "@/lib/api/types";
import type { UploadFile } from "@/lib/device/adapters";

const CHANGE_SET_FIELDS = [
  "assignments",
  "run_lists",
  "hold_alerts",
  "tombstones",
];

/** A sync response that cannot be applied. Its hold alerts must be stored even so. */
export class InvalidSyncResponseError extends Error {
  readonly holdAlerts: HoldAlert[];

  constructor(message: string, body: { hold_alerts?: HoldAlert[] } | null) {
    super(message);
    this.holdAlerts = getJsonObjects(body?.hold_alerts ?? []);
  }
}

export async function fetchChanges(
  api: AxiosInstance,
  since: number,
  deviceReport?: { epoch: string; device_id: string; unsent_count: number },
): Promise<Schemas["PullResponse"]> {
  const { data } = await sendWithProgressTimeout<Schemas["PullResponse"]>(api, {
    url: "/sync",
    params: { since, ...deviceReport },
  });
  if (
    !hasArrayFields(data, [...CHANGE_SET_FIELDS, "users"]) ||
    !Number.isInteger(data.cursor)
  ) {
    throw new InvalidSyncResponseError(
      "GET /sync returned a body that is not a PullResponse",
      data,
    );
  }
  return data;
}

export async function postOperations(
  api: AxiosInstance,
  request: Schemas["PushRequest"],
): Promise<Schemas["PushResponse"]> {
  const { data } = await sendWithProgressTimeout<Schemas["PushResponse"]>(api, {
    method: "post",
    url: "/sync/ops",
    data: request,
  });
  if (!hasArrayFields(data, [...CHANGE_SET_FIELDS, "results"])) {
    throw new InvalidSyncResponseError(
      "POST /sync/ops returned a body that is not a PushResponse",
      data,
    );
  }
  const firstOperationId = request.operations[0]?.id;
  const results = getJsonObjects(data.results);
  if (firstOperationId && !results.some(({ id }) => id === firstOperationId)) {
    throw new InvalidSyncResponseError(
      `POST /sync/ops returned no result for operation ${firstOperationId}`,
      data,
    );
  }
  return { ...data, results };
}

/** False also after a failed request. `epoch` keeps an HTTP cache from answering. */
export function hasPhotoFile(
  api: AxiosInstance,
  photoId: string,
  epoch: string,
): Promise<boolean> {
  return api.head(`/photos/${photoId}`, { params: { epoch } }).then(
    ({ headers }) => headers["content-type"] === "image/jpeg",
    () => false,
  );
}

/** Returns the photo's `remote_id`. */
export async function postPhotoFile(
  api: AxiosInstance,
  photoId: string,
  file: UploadFile,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { data } = await sendWithProgressTimeout<
    Schemas["PhotoUploadResponse"]
  >(api, {
    method: "post",
    url: "/photos",
    headers: { "Content-Type": "multipart/form-data" },
    data: toFormData({ photo_id: photoId, file }, new FormData()),
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  if (!isJsonObject(data) || typeof data.remote_id !== "string") {
    throw new Error(`POST /photos returned no remote_id for photo ${photoId}`);
  }
  return data.remote_id;
}
