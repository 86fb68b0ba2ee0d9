import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { SharedVinField } from "@/components/assignments/actions/SharedVinField";
import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { useAdapters } from "@/context/AdaptersContext";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import { useSharedVins } from "@/hooks/assignments/useSharedVins";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  createHoldSchema,
  describeRestrictionEffect,
} from "@/lib/assignments/bulkUpdates";
import { RESTRICTION_KIND_LABELS } from "@/lib/assignments/labels";
import { buildRestrictionCreation } from "@/lib/assignments/restrictions";
import { buildAssignmentUpdate } from "@/lib/assignments/updates";
import { createOptions } from "@/lib/forms/options";
import { isVinRestrictionKind } from "@/lib/rules/restrictions";

const KIND_OPTIONS = createOptions(RESTRICTION_KIND_LABELS);
const NO_RESTRICTION_OPTION = { value: null, label: "None" };

/** For assignments that are all on hold already, it only adds a restriction. */
export function HoldSheet(props: BulkUpdateProps): ReactNode {
  const { generateId } = useAdapters();
  const [isKindRequired] = useState(() =>
    props.assignments.every(({ status }) => status === "OnHold"),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createHoldSchema(isKindRequired)),
    defaultValues: { restriction_kind: null, status_note: "" },
  });
  const kind = useWatch({ control, name: "restriction_kind" });
  const { partition, saveOperations } = useBulkUpdate(props, ({ status }) =>
    status === "OnHold" && !kind && !isKindRequired ? "already on hold" : null,
  );
  const sharedVins = useSharedVins(
    partition.eligibleAssignments,
    kind !== null && isVinRestrictionKind(kind),
  );
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.status_note),
    props.onClose,
  );
  const submitHold = handleSubmit(({ status_note }) =>
    saveOperations(
      (assignment) =>
        kind
          ? buildRestrictionCreation(generateId(), {
              assignment_id: assignment.id,
              kind,
              note: status_note,
            })
          : buildAssignmentUpdate(assignment, {
              status: "OnHold",
              status_note,
            }),
      kind ? "restricted and on hold" : "put on hold",
      sharedVins.selectedAssignments,
    ),
  );
  const title = isKindRequired ? "Add restriction" : "Put on hold";

  return (
    <BulkUpdateSheet
      title={title}
      assignments={props.assignments}
      partition={partition}
      submitButton={{
        label: title,
        icon: kind || isKindRequired ? "lock-closed" : "hand-left",
        variant: "destructive",
        isLoading: formState.isSubmitting,
        onPress: submitHold,
      }}
      overrideLabel={isKindRequired ? title : "Hold anyway"}
      onClose={dismissSheet}
    >
      <SharedVinField sharedVins={sharedVins} />
      <ChoiceField
        control={control}
        name="restriction_kind"
        label="Legal restriction"
        hint={kind ? describeRestrictionEffect(kind) : undefined}
        options={
          isKindRequired
            ? KIND_OPTIONS
            : [...KIND_OPTIONS, NO_RESTRICTION_OPTION]
        }
      />
      <TextField
        control={control}
        name="status_note"
        label="Note for the agent"
        placeholder="Why it’s on hold (optional)"
        hint="The agent sees this with “Do not recover”."
        multiline
      />
    </BulkUpdateSheet>
  );
}
