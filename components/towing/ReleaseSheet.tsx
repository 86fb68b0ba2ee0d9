import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { findCurrentTowId } from "@/lib/rules/custody";
import {
  buildTowEventCreation,
  captureTimeAndPosition,
  RELEASE_REASON_OPTIONS,
  releaseSchema,
} from "@/lib/towing/towEvents";

export function ReleaseSheet({
  assignment,
  onClose,
}: AssignmentProps & { onClose(): void }): ReactNode {
  const { generateId, location } = useAdapters();
  const session = useSession();
  const saveOperations = useSaveOperations();
  const [towEventId] = useState(generateId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(releaseSchema),
    defaultValues: { reason: "", details: "" },
  });
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.details),
    onClose,
  );

  const submitRelease = handleSubmit(async ({ release_reason }) => {
    const { user, serverClockOffsetMs } = session.store.getState();
    const operation = buildTowEventCreation(towEventId, {
      ...(await captureTimeAndPosition(location)),
      assignment_id: assignment.id,
      tow_id: findCurrentTowId(assignment, user.id),
      clock_offset_ms: serverClockOffsetMs,
      event_type: "released",
      release_reason,
    });
    if (await saveOperations([operation], "Release recorded")) onClose();
  });

  return (
    <Sheet
      title="Release vehicle"
      subtitle="The hook and the release both stay on record."
      onClose={dismissSheet}
      footer={
        <Button
          label="Record release"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitRelease}
        />
      }
    >
      <RemovalNotice assignment={assignment} />
      <ChoiceField
        control={control}
        name="reason"
        label="Reason"
        options={RELEASE_REASON_OPTIONS}
      />
      <TextField
        control={control}
        name="details"
        label="Details"
        placeholder="What happened, and where you left it"
        hint={AUDIENCE_HINTS.internal}
        multiline
      />
    </Sheet>
  );
}
