import type { ReactNode } from "react";

import type { SelectionControl } from "@/components/imports/ChangeCard";
import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import {
  NewRowsAgentCard,
  type NewRowsAgentControl,
} from "@/components/imports/NewRowsAgentCard";
import { PreviewList } from "@/components/imports/PreviewList";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { StepHeading } from "@/components/ui/StepHeading";
import { formatCount } from "@/lib/format/text";
import { describeImportAction } from "@/lib/imports/changeMessages";
import { countSelectedChanges } from "@/lib/imports/changeSelection";
import type { ImportPreview } from "@/lib/imports/importRequests";

interface PreviewStepProps {
  importId: string;
  preview: ImportPreview;
  control: SelectionControl;
  agentControl: NewRowsAgentControl;
  onBack(): void;
  onConfirm(): void;
  onDiscardFile(): void;
}

export function PreviewStep({
  importId,
  preview,
  control,
  agentControl,
  onBack,
  onConfirm,
  onDiscardFile,
}: PreviewStepProps): ReactNode {
  const { new_count, duplicate_count, taken_case_number_count } = preview;
  const changeCount = countSelectedChanges(preview, control.selection);
  // An unchanged row still records that the client lists its order as active.
  const hasEffect = changeCount + new_count + duplicate_count > 0;
  return (
    <ImportFrame
      onBack={onBack}
      footer={
        hasEffect ? (
          <Button
            label={describeImportAction(changeCount, new_count)}
            fill
            onPress={onConfirm}
          />
        ) : (
          <Button label="Choose another file" fill onPress={onDiscardFile} />
        )
      }
    >
      <PreviewList
        importId={importId}
        counts={preview}
        control={control}
        header={
          <>
            <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={3} />
            {!hasEffect && (
              <Banner
                tone="info"
                title="Nothing to import"
                message="If the rows look fine in the file, go back and check the columns."
              />
            )}
            {taken_case_number_count > 0 && (
              <Banner
                tone="warning"
                title={`Another client has ${formatCount(taken_case_number_count, "case number")} in this file`}
                message="Each is added as a separate order. If it’s the same client, go back and choose the name you already use."
              />
            )}
          </>
        }
        newRowsHeader={
          <NewRowsAgentCard
            {...agentControl}
            importId={importId}
            rowCount={new_count}
          />
        }
      />
    </ImportFrame>
  );
}
