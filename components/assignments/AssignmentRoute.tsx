import { useLocalSearchParams } from "expo-router";
import { useMemo, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DoNotRecoverNotice } from "@/components/holds/DoNotRecoverNotice";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { NextStopButton } from "@/components/runLists/NextStopButton";
import { RelinquishedScreen } from "@/components/towRequests/RelinquishedScreen";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useRemovedAssignment } from "@/hooks/assignments/useRemovedAssignment";
import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import { useIsRelinquished } from "@/hooks/towing/useTowRequests";
import { useAssignment } from "@/hooks/useAssignment";
import { useIsManager } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import { REJECTION_MESSAGES } from "@/lib/towing/confirmationState";

export interface AssignmentProps {
  assignment: Assignment;
}

interface AssignmentRouteProps {
  screen: ComponentType<AssignmentProps>;
  /** Not for forms, which stay visible so that their input can be saved. */
  isHiddenOnRemoval?: boolean;
}

/** Renders `screen` once the assignment of the `id` route parameter has loaded. */
export function AssignmentRoute({
  screen: AssignmentScreen,
  isHiddenOnRemoval = false,
}: AssignmentRouteProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useAssignment(id);
  const removedAssignment = useRemovedAssignment(id);
  const assignment =
    lookup.status === "found" ? lookup.assignment : removedAssignment;
  // Memoized, because expo-router renders a route again as soon as it has opened.
  const screen = useMemo(
    () => assignment && <AssignmentScreen key={id} assignment={assignment} />,
    [AssignmentScreen, assignment, id],
  );

  if (assignment) {
    const isHidden = isHiddenOnRemoval && lookup.status !== "found";
    // A hidden screen stays mounted, so that its open sheet keeps its input.
    return (
      <>
        <View style={isHidden ? styles.hidden : styles.visible}>{screen}</View>
        {isHidden && (
          <AssignmentNotFoundScreen removedAssignment={assignment} />
        )}
      </>
    );
  }
  if (lookup.status === "not_found") return <AssignmentNotFoundScreen />;
  return (
    <Screen title="Assignment">
      <ScrollContent>
        {lookup.status === "failed" ? (
          <RequestErrorState error={lookup.error} onRetry={lookup.retry} />
        ) : (
          <SkeletonCards />
        )}
      </ScrollContent>
    </Screen>
  );
}

function AssignmentNotFoundScreen({
  removedAssignment,
}: {
  removedAssignment?: Assignment;
}): ReactNode {
  const isManager = useIsManager();
  const nextAssignment = useCurrentRunList()?.nextAssignment;
  const isRelinquished = useIsRelinquished(removedAssignment);
  const footer = removedAssignment && nextAssignment && (
    <NextStopButton
      nextAssignment={nextAssignment}
      navigationMethod="replace"
    />
  );
  const hasWarning = removedAssignment && !isManager;
  if (isRelinquished) return <RelinquishedScreen footer={footer} />;
  return (
    <NotFoundScreen
      title={removedAssignment?.case_number ?? "Assignment"}
      message={
        hasWarning
          ? "This assignment isn’t in your list."
          : "This assignment isn’t in your list. It may have been reassigned or deleted."
      }
      footer={footer}
    >
      {hasWarning && (
        <DoNotRecoverNotice message={REJECTION_MESSAGES.reassigned} />
      )}
    </NotFoundScreen>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
