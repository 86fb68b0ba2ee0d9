import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSubmitOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { Incident } from "@/lib/rules/incidents";
import {
  buildIncidentResolution,
  resolutionFormSchema,
} from "@/lib/evidence/incidentForm";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";

export function ResolutionSheet({
  incident,
  onClose,
}: {
  incident: Incident;
  onClose(): void;
}): ReactNode {
  const submitOperations = useSubmitOperations();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(resolutionFormSchema),
    defaultValues: { resolution_note: "" },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);

  const resolveIncident = handleSubmit(async ({ resolution_note }) => {
    const operations = [buildIncidentResolution(incident, resolution_note)];
    if (await submitOperations(operations, () => "Incident resolved"))
      onClose();
  });

  return (
    <Sheet
      title="Resolve incident"
      subtitle="Any warning to agents stays on the order."
      onClose={dismissSheet}
      footer={<Button label="Mark resolved" fill onPress={resolveIncident} />}
    >
      <TextField
        control={control}
        name="resolution_note"
        label="What was done?"
        placeholder="Who you spoke to, and what you agreed"
        hint={AUDIENCE_HINTS.history}
        multiline
      />
    </Sheet>
  );
}
