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
  async shareDocument({ name, mimeType, bytes }) {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
  },

  /** Copies the text, in place of the share sheet. */
  shareText: (text) => navigator.clipboard.writeText(text),
};
