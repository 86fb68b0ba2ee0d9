import { useState, type ReactNode } from "react";

import { InactiveStatusSheet } from "@/components/imports/InactiveStatusSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatCount } from "@/lib/format/text";
import type { InactiveStatuses } from "@/lib/imports/importRequests";
import { isRecoverable } from "@/lib/rules/statusRules";

/** Shown while agents may still recover an assignment that the file marks as inactive. */
export function InactiveStatusBanner({
  statuses,
}: {
  statuses: InactiveStatuses;
}): ReactNode {
  const storedAssignments = useOfflineState((state) => state.assignments);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const assignments = Object.keys(statuses)
    .flatMap((id) => storedAssignments.get(id) ?? [])
    .filter(isRecoverable);
  if (assignments.length === 0) return null;

  return (
    <Banner
      tone="danger"
      icon="hand-left"
      title={`The client stopped ${formatCount(assignments.length, "active order")}`}
      message="This file says not to recover, but your agents don’t know yet."
    >
      <Button
        label="Review and hold"
        variant="destructive"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <InactiveStatusSheet
          assignments={assignments}
          statuses={statuses}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Banner>
  );
}
