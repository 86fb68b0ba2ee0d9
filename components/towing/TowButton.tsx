import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhoneConfirmationSheet } from "@/components/confirmations/PhoneConfirmationSheet";
import { Button } from "@/components/ui/Button";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useTowStart } from "@/hooks/towing/useTowStart";
import { getActiveTowEvent } from "@/lib/towing/towEvents";

/** "On hook". A saved hook or a refusal unmounts it, which also closes its sheet. */
export function TowButton({ assignment }: AssignmentProps): ReactNode {
  const { state } = useAssignmentConfirmation(assignment);
  if (state.status === "refused" || getActiveTowEvent(assignment)) return null;
  return <TowStartControls assignment={assignment} />;
}

function TowStartControls({ assignment }: AssignmentProps): ReactNode {
  const towStart = useTowStart(assignment);
  return (
    <>
      <Button
        label="On hook"
        icon="link"
        fill
        isLoading={towStart.isBusy}
        onPress={towStart.startTow}
      />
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
