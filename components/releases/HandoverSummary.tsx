import { format } from "date-fns/format";
import { useEffect, useEffectEvent, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsOffline, useOfflineState } from "@/hooks/useOfflineState";
import { useShareDocument } from "@/hooks/useShareDocument";
import { getLotName } from "@/lib/accounts/storageLots";
import { getUserName } from "@/lib/accounts/users";
import type { Handover } from "@/lib/api/types";
import { getHandoverReceiptDownload } from "@/lib/assignments/documents";
import { describeAsset } from "@/lib/assignments/labels";
import { formatTime } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { describeKeys } from "@/lib/lots/labels";
import { getIdentifierLabel } from "@/lib/releases/assetCheck";
import {
  describeVehicleRecipient,
  ID_DOCUMENT_LABELS,
} from "@/lib/releases/labels";
import { findRecord } from "@/lib/store/pending/childRecords";
import type { OfflineState } from "@/lib/store/types";

interface HandoverSummaryProps extends AssignmentProps {
  handover: Handover;
  /** The user has just saved it, so its receipt is shared as soon as it is complete. */
  isNew: boolean;
}

/** Until then, the server would print the receipt without its signature or photos. */
function isHandoverSent(
  { queuedOperations, photoUploads }: OfflineState,
  { id, signature_photo_id, photo_ids }: Handover,
): boolean {
  return (
    queuedOperations.every(({ operation }) => operation.record_id !== id) &&
    [signature_photo_id, ...photo_ids].every(
      (photoId) => !photoUploads.has(photoId),
    )
  );
}

export function HandoverSummary({
  assignment,
  handover,
  isNew,
}: HandoverSummaryProps): ReactNode {
  const goBack = useGoBack();
  const shareDocument = useShareDocument();
  const isOffline = useIsOffline();
  const isSent = useOfflineState((state) => isHandoverSent(state, handover));
  const isFlagged = assignment.timeline_notes.some(
    ({ source_record_id, resolved_at }) =>
      source_record_id === handover.id && !resolved_at,
  );
  const hasWarning = isFlagged || !handover.confirmed_at;

  function shareReceipt(): void {
    shareDocument(getHandoverReceiptDownload(assignment, handover.id));
  }
  const shareNewReceipt = useEffectEvent(shareReceipt);
  useEffect(() => {
    if (isNew && isSent) shareNewReceipt();
  }, [isNew, isSent]);

  return (
    <Screen
      title="Hand over"
      footer={
        <>
          <Button
            label="Share receipt"
            icon="share-outline"
            variant="secondary"
            fill
            disabled={!isSent}
            onPress={shareReceipt}
          />
          <Button label="Done" fill onPress={goBack} />
        </>
      }
    >
      <ScrollContent>
        {hasWarning && (
          <Banner
            tone="warning"
            title={
              handover.confirmed_at
                ? "Flagged for review"
                : "Not confirmed with the server"
            }
            message={
              isFlagged ? "The order’s history says what to check." : undefined
            }
          />
        )}
        <Banner
          tone={hasWarning ? "neutral" : "success"}
          icon="checkmark-circle"
          title="Handed over"
          message={describeAsset(assignment)}
        />
        <ReceiptCard assignment={assignment} handover={handover} />
        {!isSent && (
          <Banner
            tone="neutral"
            icon={isOffline ? "cloud-offline" : "cloud-upload"}
            title={
              isOffline
                ? "The PDF receipt needs a connection"
                : "Sending the signature for the receipt"
            }
            message="The recipient can photograph this screen. You can share the PDF later, from the order."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function ReceiptCard({
  assignment,
  handover,
}: Omit<HandoverSummaryProps, "isNew">): ReactNode {
  const lots = useStorageLots();
  const users = useOfflineState((state) => state.users);
  const companyName = useOfflineState((state) => state.company?.name);
  const event = findRecord(assignment.custody_events, handover.id);
  const authorization = findRecord(
    assignment.release_authorizations,
    handover.authorization_id,
  );
  const identifier = assignment.vin ?? assignment.serial_number;
  if (!event) return null;
  return (
    <ListCard title={companyName}>
      <DetailRow label="Case number" value={assignment.case_number} />
      {identifier !== null && (
        <DetailRow
          label={getIdentifierLabel(assignment)}
          value={identifier}
          isIdentifier
        />
      )}
      <DetailRow
        label="Received by"
        value={describeVehicleRecipient(handover)}
      />
      <DetailRow
        label="Photo ID"
        value={ID_DOCUMENT_LABELS[handover.id_document_type]}
      />
      <DetailRow label="Keys" value={describeKeys(event.key_count)} />
      <DetailRow
        label="Client’s reference"
        value={authorization?.reference ?? null}
      />
      <DetailRow label="From" value={getLotName(lots, event.storage_lot_id)} />
      <DetailRow
        label="Handed over by"
        value={getUserName(users, handover.created_by)}
      />
      <DetailRow
        label="Time"
        value={`${format(toDisplayDate(event.at), "MMM d, yyyy")}, ${formatTime(event.at)}`}
      />
    </ListCard>
  );
}
