import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

export function PredecessorCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  if (!assignment.previous_assignment_id) return null;
  return (
    <ListCard>
      <ListRow
        title="Reopened account"
        subtitle="See what happened on the earlier order"
        leading={<IconTile icon="refresh" />}
        onPress={() => router.push(`/assignments/${assignment.id}/earlier`)}
      />
    </ListCard>
  );
}
