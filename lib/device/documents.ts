import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type {
  DocumentService,
  PickedDocument,
  SharedDocument,
} from "@/lib/device/adapters";

export const SHARED_DOCUMENTS_DIRECTORY_NAME = "SharedDocuments";

const UNKNOWN_MIME_TYPE = "application/octet-stream";
/** Android providers label a CSV file with any of several types, the last two included. */
const SPREADSHEET_MIME_TYPES = [
  "text/*",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  "application/csv",
  "application/vnd.ms-excel",
  UNKNOWN_MIME_TYPE,
];
/** File names include case numbers. On Android, `URI.create` also throws on `[`, `]` and `^`. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{N} ._()-]/gu;

async function pickDocument(type: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type });
  const asset = assets?.[0];
  if (!asset) return null;
  const { uri, name, size, mimeType } = asset;
  return {
    name,
    byteCount: size ?? null,
    // Android rejects a multipart file that has no type.
    file: { uri, name, type: mimeType ?? UNKNOWN_MIME_TYPE },
  };
}

function createSharedFile(name: string): File {
  const file = new File(
    Paths.cache,
    SHARED_DOCUMENTS_DIRECTORY_NAME,
    name.replace(UNSAFE_FILE_NAME_CHARACTERS, "-"),
  );
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function writeSharedFile({ name, bytes }: SharedDocument): File {
  const file = createSharedFile(name);
  file.write(bytes);
  return file;
}

export const documentService: DocumentService = {
  pickSpreadsheet: () => pickDocument(SPREADSHEET_MIME_TYPES),

  pickPdf: () => pickDocument(["application/pdf", UNKNOWN_MIME_TYPE]),

  async shareDocument(document) {
    const { uri } = "uri" in document ? document : writeSharedFile(document);
    // The file stays until sign-out: on Android the receiving app reads it later.
    await shareAsync(uri, { mimeType: document.mimeType });
  },

  async downloadToFile({ name, mimeType, url, headers, signal, onProgress }) {
    const file = createSharedFile(name);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      // Android leaves the partial file.
      if (file.exists) file.delete();
      throw error;
    }
    return { name, mimeType, uri: file.uri, byteCount: file.size };
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
