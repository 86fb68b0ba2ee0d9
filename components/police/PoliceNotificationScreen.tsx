import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PoliceNotificationForm } from "@/components/police/PoliceNotificationForm";
import { ReadOutCard } from "@/components/police/ReadOutCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { useSession } from "@/context/SessionContext";
import { useGoBack } from "@/hooks/useGoBack";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  getCurrentPoliceNotification,
  getRepossession,
} from "@/lib/assignments/towState";
import { formatDateTime } from "@/lib/format/dates";
import {
  getPoliceDraftKey,
  listReadOutItems,
} from "@/lib/towing/policeNotification";

export function PoliceNotificationScreen({
  assignment,
}: AssignmentProps): ReactNode {
  const goBack = useGoBack();
  const { drafts } = useSession();
  const company = useOfflineState((state) => state.company);
  const clients = useOfflineState((state) => state.clients);
  const repossession = getRepossession(assignment);
  // Evaluated once, so that a pulled notification does not unmount a form with unsaved input.
  const [isFormOpen, setIsFormOpen] = useState(
    () =>
      !getCurrentPoliceNotification(assignment) ||
      drafts.getDraft(getPoliceDraftKey(assignment.id)) !== undefined,
  );

  if (!repossession || !company) {
    return (
      <Screen title="Police notification">
        <ScrollContent>
          <EmptyState
            icon="shield-outline"
            title="Nothing to report yet"
            message="Once the vehicle is on hook or recovered, you’ll see here what to tell the police."
          >
            <Button label="Back to the assignment" onPress={goBack} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const readOutCard = (
    <ReadOutCard
      items={listReadOutItems(assignment, repossession, company, clients)}
    />
  );
  if (isFormOpen) {
    return (
      <PoliceNotificationForm assignment={assignment}>
        {readOutCard}
      </PoliceNotificationForm>
    );
  }
  return (
    <Screen
      title="Police notification"
      footer={
        <Button
          label="Record another call"
          icon="add"
          variant="secondary"
          fill
          onPress={() => setIsFormOpen(true)}
        />
      }
    >
      <ScrollContent>
        <Banner tone="success" title="Police notified" />
        {assignment.police_notifications.map((notification) => (
          <ListCard key={notification.id}>
            <DetailRow label="Agency" value={notification.agency} />
            <DetailRow label="Officer or badge" value={notification.officer} />
            <DetailRow
              label="Reference"
              value={notification.reference}
              isIdentifier
            />
            <DetailRow
              label="Notified at"
              value={formatDateTime(notification.notified_at)}
            />
          </ListCard>
        ))}
        {readOutCard}
      </ScrollContent>
    </Screen>
  );
}
