import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { RecoveryCard } from "@/components/recoveries/RecoveryCard";
import { RecoveryForm } from "@/components/recoveries/RecoveryForm";
import { Banner } from "@/components/ui/Banner";
import { describeAsset } from "@/lib/assignments/labels";

export function MarkRecoveredScreen({
  assignment,
}: AssignmentProps): ReactNode {
  if (!assignment.recovery) return <RecoveryForm assignment={assignment} />;
  return (
    <Screen title="Mark Recovered" navigationButton="close">
      <ScrollContent>
        <Banner
          tone="success"
          title="Recovery recorded"
          message={`${describeAsset(assignment)} is marked recovered.`}
        />
        <RecoveryCard assignment={assignment} />
      </ScrollContent>
    </Screen>
  );
}
