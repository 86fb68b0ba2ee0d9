import { useState, type ReactNode } from "react";

import { ImportAgentSheet } from "@/components/imports/ImportAgentSheet";
import { MappingStep } from "@/components/imports/MappingStep";
import { PreviewStep } from "@/components/imports/PreviewStep";
import { ProgressStep } from "@/components/imports/ProgressStep";
import { ResultStep } from "@/components/imports/ResultStep";
import { StatusStep } from "@/components/imports/StatusStep";
import { useSession } from "@/context/SessionContext";
import { useMappingSuggestion } from "@/hooks/imports/useMappingSuggestion";
import type { SpreadsheetUpload } from "@/hooks/imports/useSpreadsheetUpload";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { getUserName } from "@/lib/accounts/users";
import { DEFAULT_SELECTION } from "@/lib/imports/changeSelection";
import {
  getSuggestedMapping,
  mappingSchema,
} from "@/lib/imports/columnMapping";
import {
  createPreview,
  hasPendingWork,
  type ImportCounts,
  type ImportPreview,
  type StagedFile,
} from "@/lib/imports/importRequests";
import type { ChosenAnswers } from "@/lib/imports/statusAnswers";

type ImportStep = "mapping" | "statuses" | "preview" | "progress" | "result";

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
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [chosenAnswers, setChosenAnswers] = useState<ChosenAnswers>({});
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const [agentId, setAgentId] = useState<string | null>(null);
  const [assignsByZone, setAssignsByZone] = useState(false);
  const [isAgentSheetOpen, setIsAgentSheetOpen] = useState(false);
  const agentName = useOfflineState(
    ({ users }) => agentId && getUserName(users, agentId),
  );
  const { form, submission } = useRequestForm({
    schema: mappingSchema,
    defaultValues: getSuggestedMapping(file),
    sendRequest: (mapping) => createPreview(api, file.id, mapping),
    onSuccess: (newPreview, mapping) => {
      // Drops any edit made during the request, which the preview does not reflect.
      form.reset(mapping, { keepDefaultValues: true });
      const needsAnswers = newPreview.statuses.some(
        ({ id, is_remembered }) => !is_remembered || id in chosenAnswers,
      );
      showPreview(newPreview, needsAnswers ? "statuses" : "preview");
    },
  });
  const isRemembered = useMappingSuggestion(file, form);

  useLeavePrompt(step !== "result", {
    title: "Stop this import?",
    message:
      step === "progress"
        ? "What was changed or added so far stays. Import the same file again to apply the rest."
        : "Nothing has been changed or added yet.",
    confirmLabel: "Stop import",
    cancelLabel: "Keep going",
    isDestructive: true,
  });

  function showPreview(newPreview: ImportPreview, nextStep: ImportStep): void {
    setPreview(newPreview);
    // Each preview numbers its changes anew.
    setSelection(DEFAULT_SELECTION);
    setStep(nextStep);
  }

  function updateProgress(counts: ImportCounts): void {
    setPreview((current) => current && { ...current, ...counts });
    if (!hasPendingWork(counts)) setStep("result");
  }

  if (step === "mapping" || !preview) {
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
  const stepProps = { importId: file.id, onDiscardFile: upload.discardFile };
  return (
    <>
      {step === "statuses" && (
        <StatusStep
          importId={file.id}
          mapping={form.getValues()}
          statuses={preview.statuses}
          chosenAnswers={chosenAnswers}
          onChangeAnswers={setChosenAnswers}
          onBack={() => setStep("mapping")}
          onPreview={(newPreview) => showPreview(newPreview, "preview")}
        />
      )}
      {step === "preview" && (
        <PreviewStep
          {...stepProps}
          preview={preview}
          control={{ selection, onChange: setSelection }}
          agentControl={{
            agentName,
            assignsByZone,
            onChooseAgent: () => setIsAgentSheetOpen(true),
            onToggleZones: () => setAssignsByZone(!assignsByZone),
          }}
          onBack={() =>
            setStep(preview.statuses.length > 0 ? "statuses" : "mapping")
          }
          onConfirm={() => setStep("progress")}
        />
      )}
      {step === "progress" && (
        <ProgressStep
          {...stepProps}
          counts={preview}
          agentId={agentId}
          assignsByZone={assignsByZone}
          selection={selection}
          onProgress={updateProgress}
          onChooseAgent={() => setIsAgentSheetOpen(true)}
        />
      )}
      {step === "result" && (
        <ResultStep
          {...stepProps}
          counts={preview}
          agentId={agentId}
          assignsByZone={assignsByZone}
          agentName={agentName}
          onChooseSheet={
            file.sheets.length > 1 ? () => setStep("mapping") : undefined
          }
        />
      )}
      {isAgentSheetOpen && (
        <ImportAgentSheet
          agentId={agentId}
          onSelect={setAgentId}
          onClose={() => setIsAgentSheetOpen(false)}
        />
      )}
    </>
  );
}
