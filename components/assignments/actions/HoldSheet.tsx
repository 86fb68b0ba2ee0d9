import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { TextField } from "@/components/form/TextField";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { holdSchema } from "@/lib/assignments/bulkUpdates";

export function HoldSheet(props: BulkUpdateProps): ReactNode {
  const { partition, saveUpdates } = useBulkUpdate(props, ({ status }) =>
    status === "OnHold" ? "already on hold" : null,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(holdSchema),
    defaultValues: { status_note: "" },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, props.onClose);
  const submitHold = handleSubmit(({ status_note }) =>
    saveUpdates(() => ({ status: "OnHold", status_note }), "put on hold"),
  );

  return (
    <BulkUpdateSheet
      title="Put on hold"
      assignments={props.assignments}
      partition={partition}
      submitButton={{
        label: "Put on hold",
        icon: "hand-left",
        variant: "destructive",
        isLoading: formState.isSubmitting,
        onPress: submitHold,
      }}
      overrideLabel="Hold anyway"
      onClose={dismissSheet}
    >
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
