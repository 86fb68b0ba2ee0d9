/** Runs a phone's axios build on React Native's own XMLHttpRequest and FormData. */
import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Networking } from "react-native";

import { createApiClient } from "@/lib/api/client";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { postPhotoFile } from "@/lib/api/syncRequests";
import { downloadDocument } from "@/lib/assignments/documents";

jest.mock("axios", () => {
  // axios reads both globals when it loads.
  for (const name of ["FormData", "XMLHttpRequest"]) {
    const { default: value } = jest.requireActual(
      `react-native/Libraries/Network/${name}`,
    );
    Object.defineProperty(globalThis, name, { value });
  }
  return jest.requireActual("axios/dist/browser/axios.cjs");
});

const REQUEST_ID = 1;
const PHOTO_FILE = { uri: "file:///1.jpg", name: "1.jpg", type: "image/jpeg" };
const PDF_DOWNLOAD = {
  request: { url: "/report" },
  name: "report.pdf",
  mimeType: "application/pdf",
};

const api = createApiClient({
  apiBaseUrl: "https://api.invalid",
  httpAdapter: "xhr",
});
const sendRequest = jest
  .spyOn(Networking, "sendRequest")
  .mockImplementation((...args) => args[8](REQUEST_ID));

async function waitForNativeRequest() {
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  const [, , , headers, body] = sendRequest.mock.lastCall!;
  return { headers, body };
}

async function emitResponse(status: number, mimeType: string, body: string) {
  await waitForNativeRequest();
  const headers = { "Content-Type": mimeType };
  DeviceEventEmitter.emit("didReceiveNetworkResponse", [
    REQUEST_ID,
    status,
    headers,
  ]);
  DeviceEventEmitter.emit("didReceiveNetworkData", [REQUEST_ID, body]);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [REQUEST_ID]);
}

async function completeUpload(upload: Promise<string>) {
  await emitResponse(200, "application/json", '{"remote_id":"remote-1"}');
  await upload;
}

test("a photo reaches the native module as a multipart file part", async () => {
  await completeUpload(postPhotoFile(api, "photo-1", PHOTO_FILE));

  const { body } = await waitForNativeRequest();
  expect(body.getParts()).toMatchObject([
    { fieldName: "photo_id", string: "photo-1" },
    {
      fieldName: "file",
      uri: PHOTO_FILE.uri,
      headers: { "content-type": "image/jpeg" },
    },
  ]);
});

test("an upload leaves its Content-Type and boundary to the native module", async () => {
  await completeUpload(postPhotoFile(api, "photo-1", PHOTO_FILE));

  const { headers } = await waitForNativeRequest();
  expect(headers).not.toHaveProperty("content-type");
});

test("native upload progress is reported as a fraction", async () => {
  const onProgress = jest.fn();
  const upload = postPhotoFile(api, "photo-1", PHOTO_FILE, onProgress);
  await waitForNativeRequest();

  DeviceEventEmitter.emit("didSendNetworkData", [REQUEST_ID, 250, 1000]);
  await completeUpload(upload);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a binary download keeps its bytes", async () => {
  const download = downloadDocument(api, PDF_DOWNLOAD);

  await emitResponse(200, "application/pdf", btoa("\x00\x80\xff"));

  expect([...(await download).bytes]).toEqual([0, 128, 255]);
});

test("a rejected download yields the server's error", async () => {
  const error = { code: "nothing_to_report", message: "", fields: {} };
  const failure = downloadDocument(api, PDF_DOWNLOAD).catch(getRequestFailure);

  await emitResponse(409, "application/json", btoa(JSON.stringify(error)));

  expect(await failure).toEqual(error);
});
