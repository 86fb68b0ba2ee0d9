import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhoneConfirmationSheet } from "@/components/confirmations/PhoneConfirmationSheet";
import { VinMismatchSheet } from "@/components/towing/VinMismatchSheet";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useTowStart } from "@/hooks/towing/useTowStart";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { describeConfirmation } from "@/lib/towing/confirmationState";
import { getVinMismatch } from "@/lib/towing/vinVerifications";

type TowButtonProps = AssignmentProps & Pick<ButtonProps, "variant">;

/** A saved tow event or a rejected confirmation unmounts the button and its sheet. */
export function TowButton({ assignment, variant }: TowButtonProps): ReactNode {
  const { state } = useAssignmentConfirmation(assignment);
  if (state.status === "rejected" || getActiveTowEvent(assignment)) return null;
  return <TowStartControls assignment={assignment} variant={variant} />;
}

function TowStartControls({ assignment, variant }: TowButtonProps): ReactNode {
  const router = useRouter();
  const towStart = useTowStart(assignment);
  const { phoneConfirmation } = towStart;
  const [isMismatchShown, setIsMismatchShown] = useState(false);
  const mismatch = getVinMismatch(assignment);
  return (
    <>
      <Button
        label="On hook"
        icon="link"
        variant={variant}
        fill
        isLoading={towStart.isBusy}
        onPress={mismatch ? () => setIsMismatchShown(true) : towStart.startTow}
      />
      {mismatch && isMismatchShown && (
        <VinMismatchSheet
          mismatch={mismatch}
          onContinue={towStart.startTow}
          onCheckAgain={() => router.push(`/assignments/${assignment.id}/vin`)}
          onClose={() => setIsMismatchShown(false)}
        />
      )}
      {towStart.isAwaitingDecision && (
        <PhoneConfirmationSheet
          title={
            phoneConfirmation
              ? "Not confirmed since your call"
              : "Not confirmed"
          }
          subtitle={
            phoneConfirmation
              ? describeConfirmation(phoneConfirmation)
              : undefined
          }
          submitLabel="Confirm and hook"
          onSubmit={towStart.continueWithPhoneConfirmation}
          skipAction={{
            label: phoneConfirmation
              ? "Hook without calling again"
              : "Hook without confirmation",
            variant: phoneConfirmation ? "primary" : "destructive",
            isLoading: towStart.isBusy,
            onPress: towStart.continueWithoutCall,
          }}
          onClose={towStart.cancelTow}
        />
      )}
    </>
  );
}
