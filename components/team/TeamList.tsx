import { useMemo, type ReactNode } from "react";

import { InvitationRow } from "@/components/team/InvitationRow";
import { MemberRow } from "@/components/team/MemberRow";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { User } from "@/lib/api/types";
import { describeLastSync, type Invitation } from "@/lib/team/invitations";
import {
  groupMembers,
  groupUnfinishedAssignmentsByAgent,
} from "@/lib/team/members";
import type { TeamMember } from "@/lib/team/teamRequests";

interface TeamListProps {
  users: User[];
  invitations: Invitation[];
  lastSyncTimes: Pick<TeamMember, "id" | "last_sync_at">[];
}

export function TeamList({
  users,
  invitations,
  lastSyncTimes,
}: TeamListProps): ReactNode {
  const serverNowMs = useServerTimeMs();
  const assignments = useOfflineState((state) => state.assignments);
  const assignmentsByAgentId = useMemo(
    () => groupUnfinishedAssignmentsByAgent(assignments.values()),
    [assignments],
  );
  const lastSyncTextsByUserId = useMemo(
    () =>
      new Map(
        lastSyncTimes.map((entry) => [
          entry.id,
          describeLastSync(entry, serverNowMs),
        ]),
      ),
    [lastSyncTimes, serverNowMs],
  );

  if (users.length + invitations.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No one matches"
        message="Try another name or e-mail address."
      />
    );
  }
  return (
    <>
      {invitations.length > 0 && (
        <ListCard
          title="Invited"
          accessory={<Text variant="label">{invitations.length}</Text>}
        >
          {invitations.map((invitation) => (
            <InvitationRow
              key={invitation.id}
              invitation={invitation}
              serverNowMs={serverNowMs}
            />
          ))}
        </ListCard>
      )}
      {groupMembers(users).map(({ title, members }) => (
        <ListCard
          key={title}
          title={title}
          accessory={<Text variant="label">{members.length}</Text>}
        >
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              unfinishedCount={assignmentsByAgentId.get(member.id)?.length ?? 0}
              lastSyncText={lastSyncTextsByUserId.get(member.id)}
            />
          ))}
        </ListCard>
      ))}
    </>
  );
}
