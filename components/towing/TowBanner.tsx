import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReleaseSheet } from "@/components/towing/ReleaseSheet";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { TowEvent } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { formatTimePhrase } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeLocation } from "@/lib/location/position";
import { isRecoverable } from "@/lib/rules/statusRules";
import { describeConfirmation } from "@/lib/towing/confirmationState";

/** Shown during a tow, also after a hold or close, so that the asset can be released. */
export function TowBanner({ assignment }: AssignmentProps): ReactNode {
  const towEvent = getActiveTowEvent(assignment);
  return (
    towEvent && <ActiveTowBanner assignment={assignment} towEvent={towEvent} />
  );
}

function ActiveTowBanner({
  assignment,
  towEvent,
}: AssignmentProps & { towEvent: TowEvent }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherAuthorName = useOfflineState(({ user, users }) =>
    towEvent.created_by !== user.id
      ? users.get(towEvent.created_by)?.display_name
      : undefined,
  );
  const confirmation = assignment.assignment_confirmations.find(
    ({ id }) => id === towEvent.confirmation_id,
  );
  return (
    <>
      <ActionBanner
        tone={isRecoverable(assignment) ? "info" : "danger"}
        icon="link"
        title={`On hook ${formatTimePhrase(towEvent.at)}`}
        message={joinDetails(
          otherAuthorName,
          confirmation
            ? describeConfirmation(confirmation)
            : "Order not confirmed",
          !describeLocation(towEvent) && "No location",
        )}
        action={{
          label: "Release vehicle",
          variant: "surface",
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <ReleaseSheet
          assignment={assignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
