import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { OrphanedAlertsRow } from "@/components/dispatch/OrphanedAlertsRow";
import { UnseenHoldsRow } from "@/components/holdLinks/UnseenHoldsRow";
import { OpenNoticesRow } from "@/components/notices/OpenNoticesRow";
import { DriverNeededRow } from "@/components/towRequests/TowRequestRows";
import { ListCard } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Tone } from "@/constants/theme";
import { useTextProblems } from "@/hooks/dispatch/useTextProblems";
import type { ActionRequiredKind } from "@/lib/assignments/actionRequired";
import type { Board } from "@/lib/dispatch/board";

const KIND_APPEARANCE: Record<
  ActionRequiredKind,
  { icon: IconName; tone: Tone }
> = {
  flagged: { icon: "flag", tone: "danger" },
  unacknowledged_hold: { icon: "hand-left", tone: "danger" },
  police_due: { icon: "alarm", tone: "danger" },
  unresolved_incident: { icon: "warning", tone: "danger" },
  unassigned: { icon: "person-add", tone: "info" },
  no_recent_attempt: { icon: "hourglass", tone: "warning" },
};

export function ActionRequiredCard({
  board: {
    requestsNeedingDriver,
    actionRequiredItems,
    orphanedAlerts,
    unseenClientHolds,
    openNotices,
    serverNowMs,
    agentId,
  },
}: {
  board: Board;
}): ReactNode {
  const router = useRouter();
  const hasTextProblem = useTextProblems().length > 0;
  const itemCount =
    requestsNeedingDriver.length +
    actionRequiredItems.length +
    orphanedAlerts.length +
    openNotices.length +
    unseenClientHolds.length;
  // "All clear" would contradict the outage banner.
  if (itemCount === 0 && hasTextProblem) return null;
  return (
    <ListCard title="Needs you">
      {requestsNeedingDriver.map((item) => (
        <DriverNeededRow key={item.request.id} {...item} />
      ))}
      {unseenClientHolds.length > 0 && (
        <UnseenHoldsRow holds={unseenClientHolds} />
      )}
      {orphanedAlerts.length > 0 && (
        <OrphanedAlertsRow alerts={orphanedAlerts} />
      )}
      {actionRequiredItems.map(({ kind, title, subtitle }) => (
        <ListRow
          key={kind}
          title={title}
          subtitle={subtitle}
          leading={<IconTile {...KIND_APPEARANCE[kind]} />}
          onPress={() =>
            router.navigate({
              pathname: "/assignments",
              params: { actionRequired: kind, agentId },
            })
          }
        />
      ))}
      {openNotices.length > 0 && (
        <OpenNoticesRow notices={openNotices} serverNowMs={serverNowMs} />
      )}
      {itemCount === 0 && (
        <ListRow
          title="All clear"
          subtitle="Nothing needs you right now"
          leading={<IconTile icon="checkmark-done" tone="success" />}
        />
      )}
    </ListCard>
  );
}
