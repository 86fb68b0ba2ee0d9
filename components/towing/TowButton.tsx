import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhoneConfirmationSheet } from "@/components/confirmations/PhoneConfirmationSheet";
import { VinMismatchSheet } from "@/components/towing/VinMismatchSheet";
import { Button } from "@/components/ui/Button";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useTowStart } from "@/hooks/towing/useTowStart";
import { getActiveTowEvent } from "@/lib/towing/towEvents";
import { getVinMismatch } from "@/lib/vin/verifications";

/** "On hook". A saved hook or a refusal unmounts it, which also closes its sheet. */
export function TowButton({ assignment }: AssignmentProps): ReactNode {
  const { state } = useAssignmentConfirmation(assignment);
  if (state.status === "refused" || getActiveTowEvent(assignment)) return null;
  return <TowStartControls assignment={assignment} />;
}

function TowStartControls({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const towStart = useTowStart(assignment);
  const [isMismatchShown, setIsMismatchShown] = useState(false);
  const mismatch = getVinMismatch(assignment);
  return (
    <>
      <Button
        label="On hook"
        icon="link"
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
          title="Not confirmed"
          submitLabel="Confirm and hook"
          onSubmit={towStart.continueWithPhoneConfirmation}
          skipAction={{
            label: "Hook without confirmation",
            variant: "destructive",
            isLoading: towStart.isBusy,
            onPress: towStart.continueUnconfirmed,
          }}
          onClose={towStart.cancelTow}
        />
      )}
    </>
  );
}
