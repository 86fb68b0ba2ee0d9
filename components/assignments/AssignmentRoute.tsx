import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useAssignment } from "@/hooks/useAssignment";
import type { Assignment } from "@/lib/api/types";

export interface AssignmentProps {
  assignment: Assignment;
}

/** Shows `screen` with the assignment that the route's `id` names, once it is found. */
export function AssignmentRoute({
  screen: AssignmentScreen,
}: {
  screen: ComponentType<AssignmentProps>;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useAssignment(id);

  if (lookup.status === "found") {
    return <AssignmentScreen key={id} assignment={lookup.assignment} />;
  }
  if (lookup.status === "not_found") {
    return (
      <NotFoundScreen
        title="Assignment"
        message="This assignment isn’t in your list. It may have been reassigned or deleted."
      />
    );
  }
  return (
    <Screen title="Assignment">
      <ScrollContent>
        {lookup.status === "loading" ? (
          <SkeletonCards />
        ) : (
          <RequestErrorState error={lookup.error} onRetry={lookup.retry} />
        )}
      </ScrollContent>
    </Screen>
  );
}
