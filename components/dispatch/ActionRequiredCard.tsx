import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import {
  UnacceptedEmailsRow,
  UpdatesDueRow,
} from "@/components/clientUpdates/SummaryRows";
import { OrphanedAlertsRow } from "@/components/dispatch/OrphanedAlertsRow";
import { UnseenHoldsRow } from "@/components/holdLinks/UnseenHoldsRow";
import { OpenNoticesRow } from "@/components/notices/OpenNoticesRow";
import { DriverNeededRow } from "@/components/towRequests/TowRequestRows";
import { ListCard } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Tone } from "@/constants/theme";
import { useUpdateSummary } from "@/hooks/clientUpdates/useUpdateQueries";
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
  const updateSummary = useUpdateSummary(agentId === undefined);
  const itemCount =
    updateSummary.draft_count +
    updateSummary.action_required_email_count +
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
      {updateSummary.action_required_email_count > 0 && (
        <UnacceptedEmailsRow
          count={updateSummary.action_required_email_count}
        />
      )}
      {updateSummary.draft_count > 0 && (
        <UpdatesDueRow summary={updateSummary} />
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
