import type { ReactNode } from "react";

import { AssignmentSummary } from "@/components/assignments/AssignmentSummary";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Card } from "@/components/ui/Card";
import { useOfflineState } from "@/hooks/useOfflineState";

export default function HomeRoute(): ReactNode {
  const assignments = useOfflineState((state) => state.assignments);
  return (
    <Screen title="Home" navigationButton="menu">
      <ScrollContent>
        {[...assignments.values()].slice(0, 5).map((assignment) => (
          <Card key={assignment.id}>
            <AssignmentSummary assignment={assignment} />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
