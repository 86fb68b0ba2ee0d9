import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { MAX_IMPORT_FILE_BYTES } from "@/constants/limits";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";
import type { PickedDocument } from "@/lib/device/adapters";
import {
  deleteStagedFile,
  uploadSpreadsheet,
  type CodePage,
  type StagedFile,
} from "@/lib/imports/importRequests";
import { FileTooLargeError } from "@/lib/imports/uploadErrors";

interface UploadInput {
  document: PickedDocument;
  codePage?: CodePage;
}

export interface SpreadsheetUpload {
  fileName: string | undefined;
  stagedFile: StagedFile | null;
  isPending: boolean;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  pickFile(): Promise<void>;
  /** Sends the picked file again. `stagedFile` stays until its replacement arrives. */
  repeatUpload(codePage?: CodePage): void;
  discardFile(): void;
}

export function useSpreadsheetUpload(): SpreadsheetUpload {
  const { api } = useSession();
  const { documents } = useAdapters();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);
  const [stagedFile, setStagedFile] = useState<StagedFile | null>(null);

  async function uploadDocument({
    document: { byteCount, file },
    codePage,
  }: UploadInput): Promise<StagedFile> {
    if (byteCount !== null && byteCount > MAX_IMPORT_FILE_BYTES)
      throw new FileTooLargeError(byteCount);
    setProgress(0);
    return uploadSpreadsheet(api, { file, code_page: codePage }, setProgress);
  }

  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: uploadDocument,
    onSuccess: (file) => setStagedFile(file),
  });

  const importId = stagedFile?.id;
  useEffect(() => {
    if (!importId) return;
    return () => {
      // The server also deletes the rows when they expire.
      deleteStagedFile(api, importId).catch((deletionError: unknown) =>
        console.info("deleteStagedFile failed", String(deletionError)),
      );
    };
  }, [api, importId]);

  return {
    fileName: variables?.document.name,
    stagedFile,
    isPending,
    progress,
    error,
    async pickFile() {
      try {
        const document = await documents.pickSpreadsheet();
        if (document) mutate({ document });
      } catch (pickerError) {
        console.info("pickSpreadsheet failed", pickerError);
        showToast({
          message:
            "Couldn’t open that file. Save it to this device and try again.",
          tone: "danger",
        });
      }
    },
    repeatUpload(codePage) {
      if (variables) mutate({ document: variables.document, codePage });
    },
    discardFile() {
      reset();
      setStagedFile(null);
    },
  };
}
