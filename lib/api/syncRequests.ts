/** The sync routes. Each body is checked, since a Wi-Fi login page also answers 200. */
import { type AxiosInstance, toFormData } from "axios";

import { hasArrayFields, isJsonObject } from "@/lib/api/jsonShape";
import { sendWithProgressTimeout } from "@/lib/api/progressTimeout";
import type { Schemas } from "@/lib/api/types";
import type { UploadFile } from "@/lib/device/adapters";

const CHANGE_SET_FIELDS = [
  "assignments",
  "run_lists",
  "hold_alerts",
  "tombstones",
];

export async function fetchChanges(
  api: AxiosInstance,
  since: number,
): Promise<Schemas["PullResponse"]> {
  const { data } = await sendWithProgressTimeout<Schemas["PullResponse"]>(api, {
    url: "/sync",
    params: { since },
  });
  if (
    !hasArrayFields(data, [...CHANGE_SET_FIELDS, "users"]) ||
    !Number.isInteger(data.cursor)
  ) {
    throw new Error("GET /sync returned a body that is not a PullResponse");
  }
  return data;
}

export async function postOperations(
  api: AxiosInstance,
  request: Schemas["PushRequest"],
): Promise<Schemas["PushResponse"]> {
  const { data } = await api.post<Schemas["PushResponse"]>(
    "/sync/ops",
    request,
  );
  if (!hasArrayFields(data, [...CHANGE_SET_FIELDS, "results"])) {
    throw new Error(
      "POST /sync/ops returned a body that is not a PushResponse",
    );
  }
  const firstOperationId = request.operations[0]?.id;
  if (!data.results.some(({ id }) => id === firstOperationId)) {
    throw new Error(
      `POST /sync/ops returned no result for operation ${firstOperationId}`,
    );
  }
  return data;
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
