import { useQuery } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { StatusPill } from "@/components/assignments/StatusPill";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TimelineCard } from "@/components/timeline/TimelineCard";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { ListRow } from "@/components/ui/ListRow";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useSession } from "@/context/SessionContext";
import { useIsManager, useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { describeAsset } from "@/lib/assignments/labels";
import { describeOutcome, fetchPredecessor } from "@/lib/assignments/reopening";

const COLLAPSED_ENTRY_COUNT = 12;

/** The closed assignments that this one follows, latest first. They are read online. */
export function PredecessorsScreen({ assignment }: AssignmentProps): ReactNode {
  return (
    <Screen title="Earlier orders">
      <ScrollContent>
        <PredecessorSection assignmentId={assignment.id} depth={1} />
      </ScrollContent>
    </Screen>
  );
}

function PredecessorSection({
  assignmentId,
  depth,
}: {
  assignmentId: string;
  depth: number;
}): ReactNode {
  const { api } = useSession();
  const [isNextShown, setIsNextShown] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ["predecessor", assignmentId, depth],
    queryFn: () => fetchPredecessor(api, assignmentId, depth),
  });
  if (!data)
    return error ? (
      <RequestErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonCards />
    );
  return (
    <>
      <OutcomeCard assignment={data} />
      <TimelineCard assignment={data} collapsedCount={COLLAPSED_ENTRY_COUNT} />
      {data.previous_assignment_id && !isNextShown && (
        <Button
          label="Show the order before it"
          icon="chevron-down"
          variant="secondary"
          onPress={() => setIsNextShown(true)}
        />
      )}
      {isNextShown && (
        <PredecessorSection assignmentId={assignmentId} depth={depth + 1} />
      )}
    </>
  );
}

function OutcomeCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const isManager = useIsManager();
  const users = useOfflineState((state) => state.users);
  const { id, case_number, agent_id } = assignment;
  return (
    <ListCard>
      <ListRow
        title={case_number}
        subtitle={describeAsset(assignment)}
        trailing={<StatusPill status={assignment.status} />}
        onPress={
          isManager ? () => router.push(`/assignments/${id}`) : undefined
        }
      />
      <DetailRow label="Outcome" value={describeOutcome(assignment)} />
      {agent_id && (
        <DetailRow label="Agent" value={getUserName(users, agent_id)} />
      )}
    </ListCard>
  );
}
