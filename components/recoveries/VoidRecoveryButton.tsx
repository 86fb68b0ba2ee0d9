import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChoiceField } from "@/components/form/ChoiceField";
import { SuggestionField } from "@/components/form/SuggestionField";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useIsManager } from "@/hooks/useOfflineState";
import { useSubmitOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { Recovery } from "@/lib/api/types";
import { describeSelection } from "@/lib/assignments/bulkUpdates";
import {
  buildRecoveryVoid,
  describeTowEffect,
  recoveryVoidSchema,
  VOID_REASONS,
} from "@/lib/evidence/recoveryVoid";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";

const TAKEN_OPTIONS = [
  { value: true, label: "Yes, taken" },
  { value: false, label: "No, never" },
];

/** Renders nothing for an agent, or without a recovery. */
export function VoidRecoveryButton({
  assignment,
  variant,
}: AssignmentProps & Pick<ButtonProps, "variant">): ReactNode {
  const isManager = useIsManager();
  const [openRecoveryId, setOpenRecoveryId] = useState<string | null>(null);
  const { recovery } = assignment;
  if (!isManager || !recovery) return null;
  return (
    <>
      <Button
        label="Void the recovery"
        icon="arrow-undo"
        variant={variant}
        size="small"
        onPress={() => setOpenRecoveryId(recovery.id)}
      />
      {openRecoveryId === recovery.id && (
        <VoidRecoverySheet
          assignment={assignment}
          recovery={recovery}
          onClose={() => setOpenRecoveryId(null)}
        />
      )}
    </>
  );
}

function VoidRecoverySheet({
  assignment,
  recovery,
  onClose,
}: AssignmentProps & { recovery: Recovery; onClose(): void }): ReactNode {
  const session = useSession();
  const queryClient = useQueryClient();
  const submitOperations = useSubmitOperations();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recoveryVoidSchema),
    defaultValues: { was_vehicle_taken: null, void_reason: "" },
  });
  const wasVehicleTaken = useWatch({ control, name: "was_vehicle_taken" });
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.void_reason),
    onClose,
  );
  const submitVoid = handleSubmit(async (values) => {
    const operations = [buildRecoveryVoid(recovery, values)];
    if (!(await submitOperations(operations, () => "Recovery voided"))) return;
    onClose();
    // An archived assignment is in no pull, so it is fetched again.
    await session.syncNow();
    await queryClient.invalidateQueries({
      queryKey: ["assignment", assignment.id],
    });
  });

  return (
    <Sheet
      title="Void this recovery?"
      subtitle={describeSelection([assignment])}
      onClose={dismissSheet}
      footer={
        <Button
          label="Void recovery"
          variant="destructive"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitVoid}
        />
      }
    >
      <Text color="secondaryText">
        It stays in the history, but no longer counts.{" "}
        {assignment.status === "Closed"
          ? "The order stays closed."
          : "The order goes on hold, and another recovery needs new evidence."}{" "}
        This can’t be undone.
      </Text>
      <ChoiceField
        control={control}
        name="was_vehicle_taken"
        label="Was a vehicle taken?"
        hint={
          wasVehicleTaken === null
            ? "Say yes even if it was the wrong one, or has been given back."
            : describeTowEffect(assignment, wasVehicleTaken)
        }
        options={TAKEN_OPTIONS}
      />
      <SuggestionField
        control={control}
        name="void_reason"
        label="Reason"
        placeholder="What went wrong?"
        hint={AUDIENCE_HINTS.history}
        suggestions={VOID_REASONS}
        returnKeyType="done"
      />
    </Sheet>
  );
}
