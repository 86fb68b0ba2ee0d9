import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { DocumentService, PickedDocument } from "@/lib/device/adapters";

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

export const documentService: DocumentService = {
  pickSpreadsheet: () => pickDocument(SPREADSHEET_MIME_TYPES),

  pickPdf: () => pickDocument(["application/pdf", UNKNOWN_MIME_TYPE]),

  async shareDocument({ name, mimeType, bytes }) {
    const file = new File(
      Paths.cache,
      SHARED_DOCUMENTS_DIRECTORY_NAME,
      name.replace(UNSAFE_FILE_NAME_CHARACTERS, "-"),
    );
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // The file stays until sign-out: on Android the receiving app reads it later.
    await shareAsync(file.uri, { mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
