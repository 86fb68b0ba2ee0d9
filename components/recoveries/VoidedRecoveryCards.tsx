import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { ListRow } from "@/components/ui/ListRow";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { describeGps, describeLocation } from "@/lib/addresses/locationLabels";
import type { VoidedRecovery } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { formatCount, joinDetails } from "@/lib/format/text";

export function VoidedRecoveryCards({
  assignment,
}: AssignmentProps): ReactNode {
  return assignment.voided_recoveries.map((recovery) => (
    <VoidedRecoveryCard
      key={recovery.id}
      assignment={assignment}
      recovery={recovery}
    />
  ));
}

function VoidedRecoveryCard({
  assignment,
  recovery,
}: AssignmentProps & { recovery: VoidedRecovery }): ReactNode {
  const users = useOfflineState((state) => state.users);
  const [viewedPhotoId, setViewedPhotoId] = useState<string>();
  const photos = assignment.photos.filter(
    ({ id, withdrawn_at }) =>
      recovery.evidence_ids.includes(id) && !withdrawn_at,
  );
  const describeAuthor = (userId: string, time: string): string =>
    joinDetails(getUserName(users, userId), formatDateTime(time));
  return (
    <>
      <ListCard title="Voided recovery">
        <DetailRow label="Reason" value={recovery.void_reason} />
        <DetailRow
          label="Vehicle taken"
          value={recovery.was_vehicle_taken ? "Yes" : "No"}
        />
        <DetailRow
          label="Voided by"
          value={describeAuthor(recovery.voided_by, recovery.voided_at)}
        />
        <DetailRow
          label="Recorded by"
          value={describeAuthor(recovery.created_by, recovery.recovered_at)}
        />
        <DetailRow
          label="Location"
          value={describeLocation(recovery, assignment.assignment_addresses)}
          detail={describeGps(recovery)}
        />
        {photos.length > 0 && (
          <ListRow
            title={formatCount(photos.length, "photo")}
            subtitle="They don’t count toward another recovery"
            onPress={() => setViewedPhotoId(photos[0]?.id)}
          />
        )}
      </ListCard>
      {viewedPhotoId && (
        <PhotoViewer
          assignment={assignment}
          photos={photos}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(undefined)}
        />
      )}
    </>
  );
}
