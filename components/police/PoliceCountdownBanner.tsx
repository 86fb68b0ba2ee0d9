import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { ProgressBar } from "@/components/ui/Progress";
import { usePoliceCountdown } from "@/hooks/police/usePoliceCountdown";
import { describePoliceCountdown } from "@/lib/assignments/towState";
import { formatDateTime } from "@/lib/format/dates";

export function PoliceCountdownBanner({
  assignment,
}: AssignmentProps): ReactNode {
  const countdown = usePoliceCountdown(assignment);
  if (!countdown) return null;
  const { tone, deadlineMs, remainingMs, remainingFraction } = countdown;
  return (
    <Banner
      tone={tone}
      icon="alarm"
      title={`Call ${describePoliceCountdown(remainingMs)}`}
      message={`Deadline: ${formatDateTime(deadlineMs)}`}
    >
      {remainingMs > 0 && (
        <ProgressBar
          progress={remainingFraction}
          color={`${tone}Fill`}
          accessibilityLabel="Time left to notify police"
        />
      )}
    </Banner>
  );
}
