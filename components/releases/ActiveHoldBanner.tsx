import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { getRestrictionTitle } from "@/lib/assignments/restrictions";
import { getActiveRestrictions, isHeld } from "@/lib/rules/restrictions";

/** A held vehicle may still leave, as when a bankruptcy returns it to the debtor. */
export function ActiveHoldBanner({ assignment }: AssignmentProps): ReactNode {
  if (!isHeld(assignment)) return null;
  const [restriction] = getActiveRestrictions(assignment);
  return (
    <Banner
      tone="warning"
      title={
        restriction ? getRestrictionTitle(restriction) : "This order is on hold"
      }
      message="It may leave only if the client knew this when they approved the release."
    />
  );
}
