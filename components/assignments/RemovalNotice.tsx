import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { useIsRelinquished } from "@/hooks/towing/useTowRequests";
import { useIsManager } from "@/hooks/useOfflineState";
import { isRemoved } from "@/lib/rules/statusRules";

/** Shown on a form whose assignment was reassigned or deleted while it was open. */
export function RemovalNotice({ assignment }: AssignmentProps): ReactNode {
  const isManager = useIsManager();
  const isRelinquished = useIsRelinquished(assignment);
  if (!isRemoved(assignment)) return null;
  if (isRelinquished)
    return (
      <Banner
        tone="info"
        icon="megaphone"
        title="This order is with someone else now"
        message="What you save here is kept."
      />
    );
  return isManager ? (
    <Banner
      tone="danger"
      icon="hand-left"
      title="This order was deleted"
      message="What you save here stays in your sync queue."
    />
  ) : (
    <Banner
      tone="danger"
      icon="hand-left"
      title="No longer yours. Do not recover"
      message="This order was reassigned or deleted. What you save here is kept, and the office is told."
    />
  );
}
