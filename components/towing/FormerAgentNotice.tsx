import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { ProminentBanner } from "@/components/ui/ProminentBanner";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";
import { describeWithdrawnStatus } from "@/lib/towing/holdAlerts";

const MESSAGE =
  "This order was reassigned. It stays here only so you can record the vehicle’s release and the police call.";

/** Heads a reassigned assignment that the agent keeps because they have its vehicle. */
export function FormerAgentNotice({ assignment }: AssignmentProps): ReactNode {
  return (
    <ProminentBanner
      tone="danger"
      icon="hand-left"
      title="No longer yours"
      message={
        isFieldWorkAllowed({ status: assignment.status })
          ? MESSAGE
          : `${MESSAGE}\n${describeWithdrawnStatus(assignment)}`
      }
    >
      <CallOfficeButton variant="surface" />
    </ProminentBanner>
  );
}
