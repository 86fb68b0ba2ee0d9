import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { ProgressBar } from "@/components/ui/Progress";
import { usePoliceCountdown } from "@/hooks/police/usePoliceCountdown";
import { formatTimePhrase } from "@/lib/format/dates";
import { describePoliceCountdown } from "@/lib/police/deadline";

export function PoliceCountdownBanner({
  assignment,
}: AssignmentProps): ReactNode {
  const countdown = usePoliceCountdown(assignment);
  if (!countdown) return null;
  const { tone, deadlineMs, remainingMs, remainingFraction } = countdown;
  const hasTimeLeft = remainingMs > 0;
  return (
    <Banner
      tone={tone}
      icon="alarm"
      title={`Call ${describePoliceCountdown(remainingMs)}`}
      message={`Your company’s deadline ${hasTimeLeft ? "is" : "was"} ${formatTimePhrase(deadlineMs)}.`}
    >
      {hasTimeLeft && (
        <ProgressBar
          progress={remainingFraction}
          color={`${tone}Fill`}
          accessibilityLabel="Time left to notify police"
        />
      )}
    </Banner>
  );
}
