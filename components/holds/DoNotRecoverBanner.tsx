import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { AlertDeliveryBanners } from "@/components/holds/AlertDeliveryBanners";
import { DoNotRecoverNotice } from "@/components/holds/DoNotRecoverNotice";
import { Banner } from "@/components/ui/Banner";
import { useIsManager } from "@/hooks/useOfflineState";
import { isFieldWorkAllowed, isRemoved } from "@/lib/rules/statusRules";
import { describeWithdrawnStatus } from "@/lib/towing/holdAlerts";

/** Shows a hold or close and, to managers, its unacknowledged alerts. */
export function DoNotRecoverBanner({ assignment }: AssignmentProps): ReactNode {
  const isManager = useIsManager();
  if (isRemoved(assignment)) return <RemovalNotice assignment={assignment} />;
  return (
    <>
      {!isFieldWorkAllowed(assignment) && (
        <WithdrawnStatus assignment={assignment} />
      )}
      {isManager && (
        <AlertDeliveryBanners assignment={assignment} isAcknowledged={false} />
      )}
    </>
  );
}

function WithdrawnStatus({ assignment }: AssignmentProps): ReactNode {
  const message = describeWithdrawnStatus(assignment);
  // Closing after a recovery is the normal final state, so it is not styled as an alert.
  return assignment.status === "Closed" && assignment.recovery ? (
    <Banner
      tone="neutral"
      icon="archive"
      title="Do not recover"
      message={`Already recovered. ${message}`}
    />
  ) : (
    <DoNotRecoverNotice message={message} />
  );
}
