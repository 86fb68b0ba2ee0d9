import { memo, type ReactNode } from "react";

import { AddressesCard } from "@/components/addresses/AddressesCard";
import { DestinationCard } from "@/components/addresses/DestinationCard";
import { DeleteButton } from "@/components/assignments/detail/DeleteButton";
import { EvidenceSection } from "@/components/assignments/detail/EvidenceSection";
import { FieldActions } from "@/components/assignments/detail/FieldActions";
import { FieldsCard } from "@/components/assignments/detail/FieldsCard";
import {
  ManagerActions,
  type ManagerActionProps,
} from "@/components/assignments/detail/ManagerActions";
import { PaperworkCard } from "@/components/assignments/detail/PaperworkCard";
import { SummaryCard } from "@/components/assignments/detail/SummaryCard";
import { ConfirmationBanner } from "@/components/confirmations/ConfirmationBanner";
import { ContactsCard } from "@/components/contacts/ContactsCard";
import { AlertDeliveryBanners } from "@/components/holds/AlertDeliveryBanners";
import { AlertTimesCard } from "@/components/holds/AlertTimesCard";
import { DoNotRecoverBanner } from "@/components/holds/DoNotRecoverBanner";
import { SharedVinBanner } from "@/components/holds/SharedVinBanner";
import {
  IncidentsCard,
  UnresolvedIncidentCards,
} from "@/components/incidents/IncidentCards";
import { IncidentWarningBanners } from "@/components/incidents/IncidentWarnings";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PositionWatch } from "@/components/location/PositionWatch";
import { NoticesCard } from "@/components/notices/NoticesCard";
import { PoliceBanner } from "@/components/police/PoliceBanner";
import { LotCard } from "@/components/lots/LotCard";
import { ReleaseCard } from "@/components/releases/ReleaseCard";
import { PredecessorCard } from "@/components/reopening/PredecessorCard";
import { RestrictionBanners } from "@/components/restrictions/RestrictionBanners";
import { RejectedItemsBanner } from "@/components/syncQueue/RejectedItemsBanner";
import { RejectedRecoveryBanner } from "@/components/syncQueue/RejectedRecoveryBanner";
import { FlaggedNotesCard } from "@/components/timeline/FlaggedNotesCard";
import { TimelineCard } from "@/components/timeline/TimelineCard";
import { FormerAgentNotice } from "@/components/towing/FormerAgentNotice";
import { TowBanner } from "@/components/towing/TowBanner";
import { TowRequestBanner } from "@/components/towRequests/TowRequestBanner";
import { VinMismatchBanner } from "@/components/vin/VinMismatchBanner";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import { isPoliceNotificationDue } from "@/lib/assignments/actionRequired";
import { hasVehicle } from "@/lib/rules/custody";
import {
  canEditAssignment,
  isFieldWorkAllowed,
  isRecoverable,
  isRemoved,
} from "@/lib/rules/statusRules";
import { hasRelinquished } from "@/lib/rules/towRequests";

/** Memoized, because the bottom bar's next stop depends on every other assignment. */
export const AssignmentContent = memo(function AssignmentContent({
  assignment,
  onOpenSheet,
}: ManagerActionProps): ReactNode {
  const user = useCurrentUser();
  const refresh = useSyncRefresh();
  // An archived assignment comes from the server, so a queued change would never show on it.
  const isStored = useOfflineState(({ assignments }) =>
    assignments.has(assignment.id),
  );
  const isManager = user.role === "manager";
  const isFormerAgent = isStored && isRemoved(assignment);
  const canManage = canEditAssignment(user, assignment);
  const hasFieldActions = isFieldWorkAllowed(assignment);
  const fieldActions = hasFieldActions && (
    <FieldActions assignment={assignment} />
  );
  const needsLocating =
    isRecoverable(assignment) && !getActiveTowEvent(assignment);
  const isPoliceDue = isPoliceNotificationDue(assignment);
  const policeBanner = isStored && <PoliceBanner assignment={assignment} />;
  const isStoppedOnHook =
    !hasFieldActions && getActiveTowEvent(assignment) !== null;
  // The key keeps an open release sheet when a hold moves the banner.
  const towBanner = isStored && <TowBanner key="tow" assignment={assignment} />;
  const historyCards = (
    <>
      {isManager && <AlertTimesCard assignment={assignment} />}
      <TimelineCard assignment={assignment} />
    </>
  );

  // The order is: warnings, the vehicle, where it is, actions, then the record.
  return (
    <ScrollContent refresh={refresh} hasInputs={false}>
      <IncidentWarningBanners assignment={assignment} />
      {isManager && isStored && <FlaggedNotesCard assignment={assignment} />}
      {isManager && <RejectedRecoveryBanner assignment={assignment} />}
      {isFormerAgent ? (
        !hasRelinquished(assignment, user.id) && (
          <FormerAgentNotice assignment={assignment} />
        )
      ) : (
        <DoNotRecoverBanner assignment={assignment} />
      )}
      {isStoppedOnHook && towBanner}
      <VinMismatchBanner assignment={assignment} />
      <RestrictionBanners assignment={assignment} />
      {isManager && isStored && !hasFieldActions && (
        <SharedVinBanner assignment={assignment} />
      )}
      <RejectedItemsBanner assignment={assignment} />
      {isPoliceDue && policeBanner}
      {isStored && <TowRequestBanner assignment={assignment} />}
      {isManager && isStored && (
        <UnresolvedIncidentCards assignment={assignment} />
      )}
      {isManager && !isFormerAgent && (
        <AlertDeliveryBanners assignment={assignment} isAcknowledged />
      )}
      <SummaryCard assignment={assignment} />
      {needsLocating && <DestinationCard assignment={assignment} />}
      <LotCard assignment={assignment} />
      <ReleaseCard assignment={assignment} />
      {!isStoppedOnHook && towBanner}
      {isManager && <NoticesCard assignment={assignment} />}
      {!isPoliceDue && policeBanner}
      {!isFormerAgent && <ConfirmationBanner assignment={assignment} />}
      {(hasFieldActions || hasVehicle(assignment, user.id)) && (
        <PositionWatch />
      )}
      {canManage && (
        <ManagerActions assignment={assignment} onOpenSheet={onOpenSheet} />
      )}
      {!isFormerAgent && <PredecessorCard assignment={assignment} />}
      {!isFormerAgent && <AddressesCard assignment={assignment} />}
      {!isManager && fieldActions}
      <PaperworkCard assignment={assignment} />
      <IncidentsCard assignment={assignment} />
      {/* After a hold or close, the timeline takes priority over the fields. */}
      {!hasFieldActions && historyCards}
      {!isFormerAgent && <FieldsCard assignment={assignment} />}
      <DeferredContent>
        {!isFormerAgent && <ContactsCard assignment={assignment} />}
        {hasFieldActions && historyCards}
        {!isFormerAgent && (
          <EvidenceSection
            assignment={assignment}
            actions={isManager && fieldActions}
          />
        )}
        {canManage && !assignment.recovery && (
          <DeleteButton assignment={assignment} onOpenSheet={onOpenSheet} />
        )}
      </DeferredContent>
    </ScrollContent>
  );
});
