import { useState, useTransition, type ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { InvitationSheet } from "@/components/team/InvitationSheet";
import { MemberSheet, type MemberAction } from "@/components/team/MemberSheet";
import { TeamList } from "@/components/team/TeamList";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SearchBar } from "@/components/ui/SearchBar";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useInvitations } from "@/hooks/team/useInvitations";
import { useTeam } from "@/hooks/team/useTeam";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useIsOffline, useOfflineState } from "@/hooks/useOfflineState";
import { searchMembers } from "@/lib/team/members";

const MIN_SEARCHABLE_ROW_COUNT = 10;

/** Members come from the synced users, so a manager can find and call one without a connection. */
export function TeamScreen(): ReactNode {
  const users = [...useOfflineState((state) => state.users).values()];
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const isOffline = useIsOffline();
  const teamQuery = useTeam();
  const invitationsQuery = useInvitations();
  const refreshTeam = useTeamRefresh();
  const [isRefreshing, startTransition] = useTransition();
  const [searchText, setSearchText] = useState("");
  const [isInviting, setIsInviting] = useState(false);
  // Not in the row, which unmounts when a pull moves its member to another section.
  const [memberAction, setMemberAction] = useState<MemberAction | null>(null);
  const invitations = invitationsQuery.data ?? [];
  const isSearchable =
    users.length + invitations.length >= MIN_SEARCHABLE_ROW_COUNT ||
    searchText !== "";
  const matches = searchMembers([...users, ...invitations], searchText);
  const hasNoAgents =
    invitationsQuery.isSuccess &&
    [...users, ...invitations].every(({ role }) => role !== "agent");

  function startRefresh(): void {
    startTransition(refreshTeam);
  }

  return (
    <Screen
      title="Team"
      navigationButton="menu"
      footer={
        <Button
          label="Invite"
          icon="person-add"
          fill
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <ScrollContent
        refresh={{ refreshing: isRefreshing, onRefresh: startRefresh }}
      >
        {(teamQuery.isError || invitationsQuery.isError) && (
          <ActionBanner
            tone="warning"
            icon={isOffline ? "cloud-offline" : "warning"}
            title={isOffline ? "You’re offline" : "Couldn’t update"}
            message="Invitations and sync times may be missing or old."
            action={{
              label: "Try again",
              variant: "surface",
              isLoading: isRefreshing,
              onPress: startRefresh,
            }}
          />
        )}
        {isSearchable && (
          <SearchBar
            value={searchText}
            placeholder="Name or e-mail"
            onChangeText={setSearchText}
          />
        )}
        {hasCompletedFirstSync ? (
          <TeamList
            users={users.filter((user) => matches.has(user))}
            invitations={invitations.filter((invitation) =>
              matches.has(invitation),
            )}
            syncReports={teamQuery.data ?? []}
            onSelectAction={setMemberAction}
          />
        ) : (
          <SkeletonCards count={3} />
        )}
        {hasCompletedFirstSync && hasNoAgents && (
          <EmptyState
            icon="people"
            title="No agents yet"
            message="Invite your first agent by e-mail and phone, then give them assignments."
          />
        )}
      </ScrollContent>
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
      {memberAction && (
        <MemberSheet {...memberAction} onClose={() => setMemberAction(null)} />
      )}
    </Screen>
  );
}
