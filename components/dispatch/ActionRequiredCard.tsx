import { useRouter } from "expo-router";
import { Children, type ReactNode } from "react";

import {
  UnacceptedEmailsRow,
  UpdatesDueRow,
} from "@/components/clientUpdates/SummaryRows";
import { OrphanedAlertsRow } from "@/components/dispatch/OrphanedAlertsRow";
import { UnseenHoldsRow } from "@/components/holdLinks/UnseenHoldsRow";
import { OpenNoticesRow } from "@/components/notices/OpenNoticesRow";
import { UnreachableAgentsRow } from "@/components/shifts/UnreachableAgentsRow";
import { DriverNeededRow } from "@/components/towRequests/TowRequestRows";
import { ListCard } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Tone } from "@/constants/theme";
import { useUpdateSummary } from "@/hooks/clientUpdates/useUpdateQueries";
import { useTextProblems } from "@/hooks/dispatch/useTextProblems";
import { useAgentShifts } from "@/hooks/shifts/useAgentShifts";
import { useOfflineState } from "@/hooks/useOfflineState";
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
  const emailCount = updateSummary.action_required_email_count;
  const shifts = useAgentShifts();
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  const unreachableShifts = [...(shifts?.values() ?? [])].filter(
    (shift) => !shift.is_reachable && (!agentId || shift.agent_id === agentId),
  );

  function renderItem(kind: ActionRequiredKind): ReactNode {
    const item = actionRequiredItems.find(
      (candidate) => candidate.kind === kind,
    );
    return (
      item && (
        <ListRow
          key={kind}
          title={item.title}
          subtitle={item.subtitle}
          leading={<IconTile {...KIND_APPEARANCE[kind]} />}
          onPress={() =>
            router.navigate({
              pathname: "/assignments",
              params: { actionRequired: kind, agentId },
            })
          }
        />
      )
    );
  }

  // Ordered by the harm of a delay.
  const rows = Children.toArray([
    // Now, in the field: a wrongful tow, or an agent who waits at a vehicle.
    renderItem("unacknowledged_hold"),
    orphanedAlerts.length > 0 && (
      <OrphanedAlertsRow key="deletions" alerts={orphanedAlerts} />
    ),
    requestsNeedingDriver.map((item) => (
      <DriverNeededRow key={item.request.id} {...item} />
    )),
    unreachableShifts.length > 0 && (
      <UnreachableAgentsRow key="shifts" shifts={unreachableShifts} />
    ),
    // Legal deadlines and liability.
    renderItem("police_due"),
    unseenClientHolds.length > 0 && (
      <UnseenHoldsRow key="clientHolds" holds={unseenClientHolds} />
    ),
    renderItem("flagged"),
    renderItem("unresolved_incident"),
    openNotices.length > 0 && (
      <OpenNoticesRow
        key="notices"
        notices={openNotices}
        serverNowMs={serverNowMs}
      />
    ),
    // Service to clients.
    emailCount > 0 && <UnacceptedEmailsRow key="emails" count={emailCount} />,
    renderItem("unassigned"),
    renderItem("no_recent_attempt"),
    updateSummary.draft_count > 0 && (
      <UpdatesDueRow key="updates" summary={updateSummary} />
    ),
  ]);
  if (rows.length > 0) return <ListCard title="Needs you">{rows}</ListCard>;

  // Only Dispatch says "All clear", and not during an outage or while shifts or records are unknown.
  if (agentId || hasTextProblem || !shifts || !hasCompletedFirstSync)
    return null;
  return (
    <ListCard title="Needs you">
      <ListRow
        title="All clear"
        subtitle="Nothing needs you right now"
        leading={<IconTile icon="checkmark-done" tone="success" />}
      />
    </ListCard>
  );
}
