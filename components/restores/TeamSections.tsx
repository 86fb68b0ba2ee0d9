import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ReviewSection } from "@/components/restores/ReviewSection";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useTeam } from "@/hooks/team/useTeam";
import { useOfflineState } from "@/hooks/useOfflineState";
import { usePhoneCall } from "@/hooks/usePhoneCall";
import { ROLE_LABELS } from "@/lib/accounts/users";
import type { RestoreReview } from "@/lib/dispatch/restoreReview";
import { formatCount } from "@/lib/format/text";
import type { LostUserChange } from "@/lib/store/knownRecords";

const LOST_CHANGE_MESSAGES: Record<LostUserChange, string> = {
  account: "Their account is gone. Invite them again.",
  deactivation: "Was deactivated, and can sign in again",
  demotion: "Was an agent, and is a manager again",
};

export function LostUserChangesSection({
  changes,
}: {
  changes: RestoreReview["lostUserChanges"];
}): ReactNode {
  const router = useRouter();
  return (
    <ReviewSection
      title={formatCount(changes.length, "lost team change")}
      advice="Make these changes again in Team."
      items={changes}
      renderRow={({ user, change }) => (
        <ListRow
          key={user.id}
          title={user.display_name}
          subtitle={LOST_CHANGE_MESSAGES[change]}
          leading={<IconTile icon="person" tone="danger" />}
          onPress={() => router.navigate("/team")}
        />
      )}
    />
  );
}

export function SignedOutMembersSection({
  restoredAt,
}: {
  restoredAt: string;
}): ReactNode {
  const { data: members, isError } = useTeam();
  const knownUsers = useOfflineState((state) => state.knownUsers);
  const callNumber = usePhoneCall();
  if (!members)
    return (
      <Banner
        tone="neutral"
        title={
          isError
            ? "Can’t check who has signed in since."
            : "Checking who has signed in since…"
        }
      />
    );
  const signedOutMembers = members.filter(
    ({ id, active, last_sync_at }) =>
      active &&
      knownUsers.get(id)?.active !== false &&
      (!last_sync_at || Date.parse(last_sync_at) < Date.parse(restoredAt)),
  );
  return (
    <ReviewSection
      title={`Waiting for ${formatCount(signedOutMembers.length, "phone")}`}
      advice="A phone sends back its last 7 days of holds and work when its owner signs in."
      items={signedOutMembers}
      renderRow={({ id, display_name, role, phone }) => (
        <ListRow
          key={id}
          title={display_name}
          subtitle={ROLE_LABELS[role]}
          leading={<IconTile icon="phone-portrait" tone="warning" />}
          trailing={
            <IconButton
              icon="call"
              accessibilityLabel={`Call ${display_name}`}
              onPress={() => callNumber(phone)}
            />
          }
        />
      )}
    />
  );
}
