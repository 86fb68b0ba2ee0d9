import { getDocumentAsync } from "expo-document-picker";

import type { DocumentService, PickedDocument } from "@/lib/device/adapters";

async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, byteCount: file.size, file } : null;
}

export const browserDocuments: DocumentService = {
  pickSpreadsheet: pickDocument,
  pickPdf: pickDocument,

  /** Downloads the document, in place of the share sheet. */
  async shareDocument(file) {
    const link = document.createElement("a");
    link.download = file.name;
    link.href =
      "uri" in file
        ? file.uri
        : URL.createObjectURL(
            new Blob([file.bytes.slice()], { type: file.mimeType }),
          );
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async downloadToFile({ name, mimeType, url, headers, signal }) {
    const blob = await (await fetch(url, { headers, signal })).blob();
    const uri = URL.createObjectURL(blob);
    return { name, mimeType, uri, byteCount: blob.size };
  },

  /** Copies the text, in place of the share sheet. */
  shareText: (text) => navigator.clipboard.writeText(text),
};
