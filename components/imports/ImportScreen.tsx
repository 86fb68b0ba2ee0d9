import type { ReactNode } from "react";

import { FileStep } from "@/components/imports/FileStep";
import { StagedFileSteps } from "@/components/imports/StagedFileSteps";
import { useSpreadsheetUpload } from "@/hooks/imports/useSpreadsheetUpload";

export function ImportScreen(): ReactNode {
  const upload = useSpreadsheetUpload();
  return upload.stagedFile ? (
    <StagedFileSteps file={upload.stagedFile} upload={upload} />
  ) : (
    <FileStep upload={upload} />
  );
}
