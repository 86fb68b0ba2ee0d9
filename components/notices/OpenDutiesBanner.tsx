import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import type { Assignment } from "@/lib/api/types";
import { formatCount, summarizeNames } from "@/lib/format/text";
import { describeOpenLegalDuties } from "@/lib/towing/noticeLabels";

const REMINDER = "Closing doesn’t end these duties. They stay under Needs you.";

/** Warns that some of `assignments` have an open police call or notice. */
export function OpenDutiesBanner({
  assignments,
}: {
  assignments: Assignment[];
}): ReactNode {
  const matches = assignments.filter(describeOpenLegalDuties);
  const [firstMatch] = matches;
  if (!firstMatch) return null;
  if (assignments.length === 1)
    return (
      <Banner
        tone="warning"
        title={describeOpenLegalDuties(firstMatch)}
        message={REMINDER}
      />
    );
  return (
    <Banner
      tone="warning"
      title={`${formatCount(matches.length, "order has", "orders have")} an open police call or notice`}
      message={`${summarizeNames(matches.map(({ case_number }) => case_number))}. ${REMINDER}`}
    />
  );
}
