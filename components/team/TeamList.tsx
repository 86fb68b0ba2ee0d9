import { useMemo, type ReactNode } from "react";

import { InvitationRow } from "@/components/team/InvitationRow";
import { MemberRow } from "@/components/team/MemberRow";
import type { MemberAction } from "@/components/team/MemberSheet";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Text } from "@/components/ui/Text";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { User } from "@/lib/api/types";
import type { Invitation } from "@/lib/team/invitations";
import {
  groupMembers,
  groupUnfinishedAssignmentsByAgent,
} from "@/lib/team/members";
import {
  describeLastSync,
  describeOpenDuties,
  listOpenDuties,
} from "@/lib/team/openWork";
import type { TeamMember } from "@/lib/team/teamRequests";

interface TeamListProps {
  users: User[];
  invitations: Invitation[];
  syncReports: TeamMember[];
  onSelectAction(action: MemberAction): void;
}

export function TeamList({
  users,
  invitations,
  syncReports,
  onSelectAction,
}: TeamListProps): ReactNode {
  const serverNowMs = useServerTimeMs();
  const assignments = useOfflineState((state) => state.assignments);
  const assignmentsByAgentId = useMemo(
    () => groupUnfinishedAssignmentsByAgent(assignments.values()),
    [assignments],
  );
  const duties = useMemo(
    () => listOpenDuties(assignments.values()),
    [assignments],
  );

  function renderMember(member: User): ReactNode {
    const syncReport = syncReports.find(({ id }) => id === member.id);
    return (
      <MemberRow
        key={member.id}
        member={member}
        unfinishedCount={assignmentsByAgentId.get(member.id)?.length ?? 0}
        lastSyncText={syncReport && describeLastSync(syncReport, serverNowMs)}
        hasUnsentWork={Boolean(syncReport?.unsent_count)}
        openDutiesText={describeOpenDuties(
          duties.filter(({ userId }) => userId === member.id),
        )}
        onSelectAction={onSelectAction}
      />
    );
  }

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
          {members.map(renderMember)}
        </ListCard>
      ))}
    </>
  );
}
