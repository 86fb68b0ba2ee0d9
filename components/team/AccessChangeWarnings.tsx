import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useInvitations } from "@/hooks/team/useInvitations";
import { useTeam } from "@/hooks/team/useTeam";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { formatTimeAgo } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/text";
import { isExpired } from "@/lib/team/invitations";
import { describeOpenDuties, type OpenDuty } from "@/lib/team/openWork";

/** The server records a connected phone once a minute. */
const MAX_CONNECTED_AGE_MS = 2 * millisecondsInMinute;

export function OpenDutiesBanner({
  duties,
}: {
  duties: OpenDuty[];
}): ReactNode {
  if (duties.length === 0) return null;
  const caseNumbers = new Set(duties.map(({ caseNumber }) => caseNumber));
  return (
    <Banner
      tone="danger"
      icon="link"
      title={describeOpenDuties(duties)}
      message={`Let them finish ${[...caseNumbers].join(", ")} first.`}
    />
  );
}

interface UnsentWorkBannerProps {
  memberId: string;
  /** What the change does to unsent work. */
  consequence: string;
}

/** Mounting it refetches the team, so that the count is current. */
export function UnsentWorkBanner({
  memberId,
  consequence,
}: UnsentWorkBannerProps): ReactNode {
  const serverNowMs = useServerTimeMs();
  const { data, isSuccess, isFetchedAfterMount } = useTeam();
  const { last_sync_at, unsent_count } =
    data?.find(({ id }) => id === memberId) ?? {};

  if (last_sync_at === null) return null;
  if (last_sync_at && unsent_count) {
    return (
      <Banner
        tone="danger"
        icon="cloud-upload"
        title={`${formatCount(unsent_count, "item")} not sent yet`}
        message={`The phone reported this ${formatTimeAgo(last_sync_at, serverNowMs)}. ${consequence}`}
      />
    );
  }
  if (!isFetchedAfterMount) {
    return (
      <Banner
        tone="neutral"
        icon="sync"
        title="Checking for unsent work…"
        message={consequence}
      />
    );
  }
  if (!isSuccess || !last_sync_at || unsent_count !== 0) {
    return (
      <Banner
        tone="warning"
        title="Can’t tell if any work is unsent"
        message={consequence}
      />
    );
  }
  const isConnected =
    serverNowMs - Date.parse(last_sync_at) < MAX_CONNECTED_AGE_MS;
  return (
    <Banner
      tone={isConnected ? "neutral" : "warning"}
      icon="sync"
      title={`Last synced ${formatTimeAgo(last_sync_at, serverNowMs)}`}
      message={`Anything saved since is only on the phone. ${consequence}`}
    />
  );
}

export function SentInvitationsBanner({
  memberId,
}: {
  memberId: string;
}): ReactNode {
  const serverNowMs = useServerTimeMs();
  const names = (useInvitations().data ?? [])
    .filter(({ sent_by, is_canceled }) => sent_by === memberId && !is_canceled)
    .filter((invitation) => !isExpired(invitation, serverNowMs))
    .map(({ display_name }) => display_name);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="ticket"
      title={`${formatCount(names.length, "invitation")} will stop working`}
      message={`Another manager can send a new code to ${names.join(", ")}.`}
    />
  );
}
