import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { getRestrictionTitle } from "@/lib/assignments/restrictions";
import { getActiveRestrictions } from "@/lib/rules/restrictions";

/** A held vehicle may still leave, as when a bankruptcy returns it to the debtor. */
export function ActiveHoldBanner({ assignment }: AssignmentProps): ReactNode {
  const [restriction] = getActiveRestrictions(assignment);
  if (!restriction && assignment.status !== "OnHold") return null;
  return (
    <Banner
      tone="warning"
      title={
        restriction ? getRestrictionTitle(restriction) : "This order is on hold"
      }
      message="It may leave only on an instruction that the client gave knowing that."
    />
  );
}
