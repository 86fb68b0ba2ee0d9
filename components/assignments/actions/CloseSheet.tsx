import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { SharedVinField } from "@/components/assignments/actions/SharedVinField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { OpenDutiesBanner } from "@/components/notices/OpenDutiesBanner";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import { useSharedVins } from "@/hooks/assignments/useSharedVins";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  createCloseSchema,
  describeRestrictionEffect,
  getCloseChanges,
} from "@/lib/assignments/bulkUpdates";
import { CLOSE_REASON_LABELS } from "@/lib/assignments/labels";
import { formatCount } from "@/lib/format/text";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { createOptions } from "@/lib/forms/options";
import { isCloseReasonRequired } from "@/lib/rules/statusRules";

const REASON_OPTIONS = createOptions(CLOSE_REASON_LABELS);

export function CloseSheet(props: BulkUpdateProps): ReactNode {
  const { partition, saveUpdates } = useBulkUpdate(props);
  const { eligibleAssignments } = partition;
  const isReasonRequired = eligibleAssignments.some(isCloseReasonRequired);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCloseSchema(isReasonRequired)),
    defaultValues: { close_reason: null, status_note: "" },
  });
  const isBankruptcy =
    useWatch({ control, name: "close_reason" }) === "bankruptcy";
  const sharedVins = useSharedVins(eligibleAssignments, isBankruptcy);
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.status_note),
    props.onClose,
  );
  const submitClose = handleSubmit((values) =>
    saveUpdates(
      (assignment) => getCloseChanges(assignment, values),
      "closed",
      sharedVins.selectedAssignments,
    ),
  );
  const submitLabel =
    props.assignments.length === 1
      ? "Close assignment"
      : `Close ${formatCount(eligibleAssignments.length, "assignment")}`;

  return (
    <BulkUpdateSheet
      title="Close for good"
      assignments={props.assignments}
      partition={partition}
      submitButton={{
        label: submitLabel,
        icon: "archive",
        isLoading: formState.isSubmitting,
        onPress: submitClose,
      }}
      overrideLabel="Close anyway"
      onClose={dismissSheet}
    >
      <OpenDutiesBanner assignments={eligibleAssignments} />
      <SharedVinField sharedVins={sharedVins} />
      {isReasonRequired && (
        <ChoiceField
          control={control}
          name="close_reason"
          label="Reason"
          hint={
            isBankruptcy ? describeRestrictionEffect("bankruptcy") : undefined
          }
          options={REASON_OPTIONS}
        />
      )}
      <TextField
        control={control}
        name="status_note"
        label="Note"
        placeholder="Optional"
        hint={`${AUDIENCE_HINTS.history} A closed assignment can’t be edited. Reopening it makes a new order.`}
        multiline
      />
    </BulkUpdateSheet>
  );
}
