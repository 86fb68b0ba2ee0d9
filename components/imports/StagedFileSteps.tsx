import { useState, type ReactNode } from "react";

import { AgentStep } from "@/components/imports/AgentStep";
import { MappingStep } from "@/components/imports/MappingStep";
import { PreviewStep } from "@/components/imports/PreviewStep";
import { ProgressStep } from "@/components/imports/ProgressStep";
import { ResultStep } from "@/components/imports/ResultStep";
import { useSession } from "@/context/SessionContext";
import { useMappingSuggestion } from "@/hooks/imports/useMappingSuggestion";
import type { SpreadsheetUpload } from "@/hooks/imports/useSpreadsheetUpload";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useRequestForm } from "@/hooks/useRequestForm";
import {
  getSheet,
  getSuggestedMapping,
  mappingSchema,
} from "@/lib/imports/columnMapping";
import {
  createPreview,
  type ImportCounts,
  type InactiveStatuses,
  type StagedFile,
} from "@/lib/imports/importRequests";

type ImportStep = "mapping" | "preview" | "agent" | "progress" | "result";

interface StagedFileStepsProps {
  file: StagedFile;
  upload: SpreadsheetUpload;
}

/** Owns the state of every step after the upload, so that it survives back navigation. */
export function StagedFileSteps({
  file,
  upload,
}: StagedFileStepsProps): ReactNode {
  const { api } = useSession();
  const [step, setStep] = useState<ImportStep>("mapping");
  const [counts, setCounts] = useState<ImportCounts | null>(null);
  const [inactiveStatuses, setInactiveStatuses] = useState<InactiveStatuses>(
    {},
  );
  const [agentId, setAgentId] = useState<string | null>(null);
  // `counts` cannot tell, because a batch whose response was lost is missing from it.
  const [hasStarted, setHasStarted] = useState(false);
  const { form, submission } = useRequestForm({
    schema: mappingSchema,
    defaultValues: getSuggestedMapping(file),
    sendRequest: (mapping) => createPreview(api, file.id, mapping),
    onSuccess: ({ inactive_statuses, ...previewCounts }, mapping) => {
      // Drops any edit made during the request, which the preview does not reflect.
      form.reset(mapping, { keepDefaultValues: true });
      setCounts(previewCounts);
      setInactiveStatuses(inactive_statuses);
      setStep("preview");
    },
  });
  const isRemembered = useMappingSuggestion(file, form);

  useLeavePrompt(step === "mapping" || Boolean(counts?.new_count), {
    title: "Stop this import?",
    message: hasStarted
      ? "The assignments added so far stay. Import the same file again to add the rest."
      : "No assignments have been added yet.",
    confirmLabel: "Stop import",
    cancelLabel: "Keep going",
    isDestructive: true,
  });

  function startImport(): void {
    setHasStarted(true);
    setStep("progress");
  }

  function updateProgress(progressCounts: ImportCounts): void {
    setCounts(progressCounts);
    if (progressCounts.new_count === 0) setStep("result");
  }

  if (step === "mapping" || !counts) {
    return (
      <MappingStep
        file={file}
        upload={upload}
        form={form}
        submission={submission}
        isRemembered={isRemembered}
      />
    );
  }
  const stepProps = {
    importId: file.id,
    counts,
    inactiveStatuses,
    onDiscardFile: upload.discardFile,
  };
  switch (step) {
    case "preview":
      return (
        <PreviewStep
          {...stepProps}
          hiddenRowCount={
            getSheet(file, form.getValues("sheet_index")).hidden_row_count
          }
          onBack={() => setStep("mapping")}
          onNext={() => setStep("agent")}
        />
      );
    case "agent":
      return (
        <AgentStep
          newCount={counts.new_count}
          agentId={agentId}
          onChangeAgentId={setAgentId}
          onBack={() => setStep("preview")}
          onConfirm={startImport}
        />
      );
    case "progress":
      return (
        <ProgressStep
          {...stepProps}
          agentId={agentId}
          onProgress={updateProgress}
          onChooseAgent={() => setStep("agent")}
        />
      );
    case "result":
      return (
        <ResultStep
          {...stepProps}
          agentId={agentId}
          onChooseSheet={
            file.sheets.length > 1 ? () => setStep("mapping") : undefined
          }
        />
      );
  }
}
