import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/form/DateTimeField";
import { SelectField } from "@/components/form/SelectField";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { useSession } from "@/context/SessionContext";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import {
  AUDIT_EXPORT_FIELD_ERRORS,
  auditExportSchema,
  getPresetRanges,
  startAuditExport,
  type AuditExportRequest,
} from "@/lib/assignments/auditExports";
import { listCurrentClients } from "@/lib/assignments/clients";
import { isSameRange, type DateRange } from "@/lib/format/dateRanges";

interface NewAuditExportSheetProps {
  initialRequest: AuditExportRequest;
  refreshExports(): Promise<unknown>;
  onClose(): void;
}

export function NewAuditExportSheet({
  initialRequest,
  refreshExports,
  onClose,
}: NewAuditExportSheetProps): ReactNode {
  const { api } = useSession();
  const clients = useOfflineState((state) => state.clients);
  const { form, submission } = useRequestForm({
    schema: auditExportSchema,
    defaultValues: initialRequest,
    serverFieldErrors: AUDIT_EXPORT_FIELD_ERRORS,
    sendRequest: (values) =>
      startAuditExport(api, values).finally(() => void refreshExports()),
    onSuccess: onClose,
  });
  const { control } = form;
  const values = useWatch({ control });

  function selectRange({ start_date, end_date }: DateRange): void {
    form.setValue("start_date", start_date);
    form.setValue("end_date", end_date, { shouldValidate: true });
  }

  return (
    <Sheet
      title="Export an audit"
      subtitle="Every order that you had at any time in these dates"
      onClose={onClose}
      footer={
        <SubmitFooter
          label="Start export"
          icon="archive"
          errorTitle="Not started"
          unknownOutcomeText={{
            title: "It may have started",
            message: "Close this to check the list, or tap Start export again.",
          }}
          submission={submission}
        />
      }
    >
      <SelectField
        control={control}
        name="client_id"
        dependentName="end_date"
        label="Client"
        icon="briefcase"
        placeholder="Choose a client"
        options={listCurrentClients(clients).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
      />
      <Row wrap gap={8}>
        {Object.entries(getPresetRanges()).map(([label, range]) => (
          <Chip
            key={label}
            label={label}
            role="radio"
            isSelected={isSameRange(range, values)}
            onPress={() => selectRange(range)}
          />
        ))}
      </Row>
      <DateTimeField
        control={control}
        name="start_date"
        dependentName="end_date"
        label="First day"
        mode="date"
      />
      <DateTimeField
        control={control}
        name="end_date"
        label="Last day"
        mode="date"
      />
    </Sheet>
  );
}
