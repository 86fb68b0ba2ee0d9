import axios, { type AxiosAdapter } from "axios";

import { downloadLargeDocument } from "@/lib/assignments/documents";

const FILE = { name: "audit.zip", mimeType: "application/zip", byteCount: 900 };

function startDownload({
  contentType = FILE.mimeType,
  byteCount = FILE.byteCount,
}) {
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>(
    async (config) => ({
      config,
      status: 206,
      statusText: "",
      headers: { "content-type": contentType },
      data: new ArrayBuffer(1),
    }),
  );
  const documents = { downloadToFile: jest.fn() };
  documents.downloadToFile.mockResolvedValue({
    ...FILE,
    byteCount,
    uri: "file:///audit.zip",
  });
  const result = downloadLargeDocument(
    axios.create({ baseURL: "https://example.com", adapter }),
    documents,
    { ...FILE, request: { url: "/file" } },
    {
      headers: {},
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    },
  );
  return { adapter, documents, result };
}

test("only the first byte passes through the HTTP client", async () => {
  const { adapter, documents, result } = startDownload({});

  await result;

  expect(adapter.mock.calls.map(([{ headers }]) => headers.Range)).toEqual([
    "bytes=0-0",
  ]);
  expect(documents.downloadToFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: "https://example.com/file" }),
  );
});

test.each([
  [{ contentType: "text/html" }, "got text/html"],
  [{ byteCount: 899 }, "must return 900 bytes, got 899"],
])("a response with %j is rejected", async (response, expectedMessage) => {
  await expect(startDownload(response).result).rejects.toThrow(expectedMessage);
});
