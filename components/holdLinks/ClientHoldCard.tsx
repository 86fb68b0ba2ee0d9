import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { StatusPill } from "@/components/assignments/StatusPill";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card, TouchableCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import { describeRequestError } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import type { ClientHold } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails, quoteText } from "@/lib/format/text";
import { getHoldClientName } from "@/lib/holdLinks/clientHolds";
import { dismissHold } from "@/lib/holdLinks/requests";

/** A sheet renders all of its cards at once. */
export const HOLD_PAGE_SIZE = 20;

function describeDismissalError(error: unknown): string {
  return getRequestFailure(error).code === "assignment_on_hold"
    ? "Its order has just arrived, and is on hold."
    : describeRequestError(error);
}

function PendingHoldBanner({ hold }: { hold: ClientHold }): ReactNode {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useWriteRequest(
    () => session.syncNow(),
    describeDismissalError,
  );

  async function requestDismissal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Dismiss this hold?",
      message: `If an order for ${hold.account_or_vin} arrives, this hold won’t stop it. Check with the client first.`,
      confirmLabel: "Dismiss hold",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runRequest({
      sendRequest: (api) => dismissHold(api, hold.id),
      successMessage: "Hold dismissed",
      errorTitle: "Hold not dismissed",
      unknownOutcomeMessage:
        "The hold may have been dismissed. If it is still listed, try again.",
    });
  }

  return (
    <Banner
      tone="warning"
      title={
        hold.closed_assignment_id
          ? "Its order was already closed"
          : "No order matches: check the number"
      }
      message="If an order with this number arrives, it starts on hold."
    >
      <Button
        label="Dismiss the hold"
        accessibilityLabel={`Dismiss the hold on ${hold.account_or_vin}`}
        variant="surface"
        size="small"
        isLoading={isPending}
        onPress={() => void requestDismissal()}
      />
    </Banner>
  );
}

function HeldAssignmentCard({
  assignmentId,
  onNavigate,
}: {
  assignmentId: string;
  onNavigate(): void;
}): ReactNode {
  const router = useRouter();
  const assignment = useOfflineState((state) =>
    state.assignments.get(assignmentId),
  );
  if (!assignment)
    return <Text variant="caption">Its order isn’t on this phone.</Text>;
  return (
    <TouchableCard
      accessibilityLabel={`Open ${assignment.case_number}`}
      onPress={() => {
        onNavigate();
        router.push(`/assignments/${assignmentId}`);
      }}
    >
      <Row>
        <Row fill wrap gap={SPACING.small} justify="space-between">
          <Column gap={1} style={{ flexShrink: 1 }}>
            <Text variant="bodyStrong">{describeAsset(assignment)}</Text>
            <Text variant="caption">{assignment.case_number}</Text>
          </Column>
          <StatusPill status={assignment.status} />
        </Row>
        <Icon name="chevron-forward" size={16} color="secondaryText" />
      </Row>
    </TouchableCard>
  );
}

interface ClientHoldCardProps {
  hold: ClientHold;
  /** Called before one of the hold's assignments opens. */
  onNavigate(): void;
}

export function ClientHoldCard({
  hold,
  onNavigate,
}: ClientHoldCardProps): ReactNode {
  const clientName = useOfflineState(({ clients }) =>
    getHoldClientName(hold, clients),
  );
  return (
    <Card>
      <Column gap={2}>
        <Text variant="title">{clientName}</Text>
        <Text variant="identifier" selectable>
          {hold.account_or_vin}
        </Text>
        <Text>{quoteText(hold.reason)}</Text>
        <Text variant="caption">
          {joinDetails(hold.clerk_name, formatDateTime(hold.created_at))}
        </Text>
      </Column>
      {hold.is_pending && <PendingHoldBanner hold={hold} />}
      {hold.assignment_ids.map((assignmentId) => (
        <HeldAssignmentCard
          key={assignmentId}
          assignmentId={assignmentId}
          onNavigate={onNavigate}
        />
      ))}
    </Card>
  );
}
