import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { SuggestionField } from "@/components/form/SuggestionField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  buildTowRequestCreation,
  TOW_REQUEST_NOTES,
  towRequestFormSchema,
} from "@/lib/towing/towRequests";

function TowRequestSheet({
  assignment,
  onClose,
}: AssignmentProps & { onClose(): void }): ReactNode {
  const { generateId } = useAdapters();
  const saveOperations = useSaveOperations();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(towRequestFormSchema),
    defaultValues: { note: "" },
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);

  const saveRequest = handleSubmit(async ({ note }) => {
    const creation = buildTowRequestCreation(generateId(), assignment.id, note);
    if (await saveOperations([creation])) onClose();
  });

  return (
    <Sheet
      title="Send a truck"
      subtitle="The office sends a driver to where you saw it, and the order goes to them."
      onClose={dismissSheet}
      footer={<Button label="Ask the office" fill onPress={saveRequest} />}
    >
      <SuggestionField
        control={control}
        name="note"
        label="Note for the driver (optional)"
        placeholder="What should they know?"
        hint="Only your company sees this."
        suggestions={TOW_REQUEST_NOTES}
        returnKeyType="done"
      />
    </Sheet>
  );
}

export function TowRequestButton({ assignment }: AssignmentProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Send a truck"
        variant="secondary"
        fill
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TowRequestSheet
          assignment={assignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
