import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { documentService } from "@/lib/device/documents";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function sharePdf(name: string, bytes = [1]) {
  await documentService.shareDocument({
    name,
    mimeType: "application/pdf",
    bytes: Uint8Array.from(bytes),
  });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test("a cancelled picker yields null", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await documentService.pickSpreadsheet()).toBeNull();
});

test("a picked file of unknown type and size can still be uploaded", async () => {
  const asset = { uri: "file:///cache/1.csv", name: "orders.csv" };
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ ...asset, lastModified: 0 }],
  });

  expect(await documentService.pickSpreadsheet()).toEqual({
    name: "orders.csv",
    byteCount: null,
    file: { ...asset, type: "application/octet-stream" },
  });
});

test("sharing a name again shares the new content", async () => {
  await sharePdf("report.pdf", [1, 2, 3]);

  const sharedFile = await sharePdf("report.pdf", [4]);

  expect([...(await sharedFile.bytes())]).toEqual([4]);
});

test.each([
  ["../27/0114#2.pdf", "..-27-0114-2.pdf"],
  ["27[A]^2.pdf", "27-A--2.pdf"],
])("%s is shared as %s", async (name, expectedName) => {
  const { uri } = await sharePdf(name);

  expect(uri.split("/SharedDocuments/")[1]).toBe(expectedName);
});

test("text is shared as a message, since Android ignores a url", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });

  await documentService.shareText("https://example.com/hold");

  expect(share).toHaveBeenCalledWith({ message: "https://example.com/hold" });
});

describe("downloadToFile", () => {
  const download = {
    name: "audit.zip",
    mimeType: "application/zip",
    url: "https://example.com/file",
    headers: { Authorization: "Bearer token" },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  test("the downloaded file is shared by its URI", async () => {
    jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (_url, { uri }) => {
        const file = new File(uri);
        file.write(Uint8Array.of(1, 2, 3));
        return file;
      });

    const document = await documentService.downloadToFile(download);
    await documentService.shareDocument(document);

    expect(document.byteCount).toBe(3);
    expect(shareAsync).toHaveBeenLastCalledWith(document.uri, {
      mimeType: "application/zip",
    });
  });

  test("a failed download leaves no file", async () => {
    const downloadFile = jest
      .spyOn(File, "downloadFileAsync")
      .mockRejectedValue(new Error("timeout"));

    await expect(documentService.downloadToFile(download)).rejects.toThrow(
      "timeout",
    );

    expect(downloadFile.mock.lastCall![1].exists).toBe(false);
  });
});
