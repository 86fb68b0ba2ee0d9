import type { ReactNode } from "react";

import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import { InactiveStatusBanner } from "@/components/imports/InactiveStatusBanner";
import { PreviewRowList } from "@/components/imports/PreviewRowList";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { StepHeading } from "@/components/ui/StepHeading";
import { formatCount, formatNumber } from "@/lib/format/text";
import type {
  ImportCounts,
  InactiveStatuses,
} from "@/lib/imports/importRequests";

interface PreviewStepProps {
  importId: string;
  counts: ImportCounts;
  inactiveStatuses: InactiveStatuses;
  hiddenRowCount: number;
  onBack(): void;
  onNext(): void;
  onDiscardFile(): void;
}

export function PreviewStep({
  importId,
  counts,
  inactiveStatuses,
  hiddenRowCount,
  onBack,
  onNext,
  onDiscardFile,
}: PreviewStepProps): ReactNode {
  const hasNewRows = counts.new_count > 0;
  return (
    <ImportFrame
      onBack={onBack}
      footer={
        hasNewRows ? (
          <Button
            label={`Continue with ${formatNumber(counts.new_count)}`}
            fill
            onPress={onNext}
          />
        ) : (
          <Button label="Choose another file" fill onPress={onDiscardFile} />
        )
      }
    >
      <PreviewRowList
        importId={importId}
        counts={counts}
        acceptedOutcome="new"
        header={
          <>
            <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={2} />
            <InactiveStatusBanner statuses={inactiveStatuses} />
            {!hasNewRows && (
              <Banner
                tone="info"
                title="Nothing new to import"
                message={
                  counts.invalid_count > counts.duplicate_count
                    ? "If the rows look fine in the file, go back and check the columns."
                    : "Each row below says why."
                }
              />
            )}
            {hiddenRowCount > 0 && (
              <Banner
                tone="warning"
                icon="eye-off"
                title={`${formatCount(hiddenRowCount, "hidden row is", "hidden rows are")} left out`}
                message="A row that the client hid or filtered out may be a canceled order."
              />
            )}
          </>
        }
      />
    </ImportFrame>
  );
}
