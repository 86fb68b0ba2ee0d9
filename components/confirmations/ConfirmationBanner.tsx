import { millisecondsInMinute } from "date-fns/constants";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhoneConfirmationSheet } from "@/components/confirmations/PhoneConfirmationSheet";
import { UnreachableBanner } from "@/components/confirmations/UnreachableBanner";
import { DoNotRecoverNotice } from "@/components/holds/DoNotRecoverNotice";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Banner } from "@/components/ui/Banner";
import { useAdapters } from "@/context/AdaptersContext";
import { useAssignmentConfirmation } from "@/hooks/confirmations/useAssignmentConfirmation";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import { useIsOnline } from "@/hooks/useOfflineState";
import { useSaveOperations } from "@/hooks/useSave";
import { useToast } from "@/hooks/useToast";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { joinDetails } from "@/lib/format/text";
import { isFieldWorkAllowed, isRecoverable } from "@/lib/rules/statusRules";
import { buildPhoneConfirmation } from "@/lib/towing/confirmAssignment";
import {
  describeConfirmation,
  REJECTION_MESSAGES,
} from "@/lib/towing/confirmationState";

/** Shows the confirmation state, with a button that requests a confirmation. */
export function ConfirmationBanner({ assignment }: AssignmentProps): ReactNode {
  const { generateId } = useAdapters();
  const saveOperations = useSaveOperations();
  // Independent of the connection state, so that reconnecting keeps the typed name.
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && !isRecoverable(assignment)) setIsSheetOpen(false);

  async function savePhoneConfirmation(contactName: string): Promise<void> {
    const operation = buildPhoneConfirmation(
      generateId(),
      assignment.id,
      contactName,
    );
    if (await saveOperations([operation], "Order confirmed"))
      setIsSheetOpen(false);
  }

  return (
    <>
      <ConfirmationStatus
        assignment={assignment}
        onConfirmByPhone={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PhoneConfirmationSheet
          title="Confirm by phone"
          submitLabel="Save confirmation"
          onSubmit={savePhoneConfirmation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ConfirmationStatus({
  assignment,
  onConfirmByPhone,
}: AssignmentProps & { onConfirmByPhone(): void }): ReactNode {
  const isOnline = useIsOnline();
  const lastSyncMessage = useLastSyncMessage();
  const showToast = useToast();
  const {
    state,
    serverRejectionReason,
    isRequesting,
    hasRequestFailed,
    requestServerConfirmation,
  } = useAssignmentConfirmation(assignment);

  async function confirmWithServer(): Promise<void> {
    const { status } = await requestServerConfirmation();
    if (status === "valid") showToast({ message: "Order confirmed" });
    if (status === "unconfirmed")
      showToast({
        message: "Not confirmed. Try again, or call the office.",
        tone: "warning",
      });
  }

  if (state.status === "rejected") {
    // DoNotRecoverBanner already shows a hold or close that the phone has stored.
    return serverRejectionReason && isFieldWorkAllowed(assignment) ? (
      <DoNotRecoverNotice message={REJECTION_MESSAGES[serverRejectionReason]} />
    ) : null;
  }
  if (getActiveTowEvent(assignment)) return null;
  // A failed request discredits a server confirmation, but is the usual reason for a call.
  if (
    state.status === "valid" &&
    (!hasRequestFailed || state.confirmation.method === "phone")
  ) {
    if (!isOnline) {
      return (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Can’t check for a new hold"
          message={describeConfirmation(state.confirmation)}
        />
      );
    }
    const minuteCount = Math.ceil(state.remainingMs / millisecondsInMinute);
    return (
      <Banner
        tone="success"
        icon="shield-checkmark"
        title="Order is active"
        message={joinDetails(
          describeConfirmation(state.confirmation),
          `good for ${minuteCount} more min`,
        )}
      />
    );
  }
  if (hasRequestFailed) {
    return (
      <UnreachableBanner
        isRetrying={isRequesting}
        onRetry={confirmWithServer}
        onConfirmByPhone={onConfirmByPhone}
      />
    );
  }
  // Has the same height online and offline, so that a connection change causes no layout shift.
  return (
    <ActionBanner
      tone={isOnline ? "neutral" : "warning"}
      icon={isOnline ? "shield-outline" : "cloud-offline"}
      title={isOnline ? "Still active?" : "Not confirmed"}
      message={isOnline ? "Check before you hook" : lastSyncMessage}
      action={{
        label: "Confirm order",
        variant: "surface",
        isLoading: isRequesting,
        onPress: confirmWithServer,
      }}
    />
  );
}
