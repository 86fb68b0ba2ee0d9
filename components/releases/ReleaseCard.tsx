import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ReleaseBanner } from "@/components/releases/ReleaseBanner";
import { RevocationSheet } from "@/components/releases/RevocationSheet";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useCurrentUser } from "@/hooks/useOfflineState";
import {
  describeVehicleRecipient,
  RELEASE_STATE_TEXTS,
} from "@/lib/releases/labels";
import { findLotPlacement } from "@/lib/rules/lotState";
import {
  findCurrentAuthorization,
  getAuthorizationState,
  isReleasable,
} from "@/lib/rules/releaseState";

/** For managers: who may collect a stored vehicle, or who has. */
export function ReleaseCard({ assignment }: AssignmentProps): ReactNode {
  if (useCurrentUser().role !== "manager") return null;
  if (findLotPlacement(assignment))
    return <AuthorizationCard assignment={assignment} />;
  return (
    assignment.handovers.length > 0 && <HandoversCard assignment={assignment} />
  );
}

function HandoversCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  return (
    <ListCard title="Release">
      {assignment.handovers.map((handover) => (
        <ListRow
          key={handover.id}
          title={`Handed over to ${describeVehicleRecipient(handover)}`}
          subtitle="Details and receipt"
          leading={<IconTile icon="receipt" />}
          onPress={() =>
            router.push(
              `/assignments/${assignment.id}/handover?handoverId=${handover.id}`,
            )
          }
        />
      ))}
    </ListCard>
  );
}

function AuthorizationCard({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const serverNowMs = useServerTimeMs();
  const [isRevoking, setIsRevoking] = useState(false);
  const authorization = findCurrentAuthorization(assignment);
  const state = authorization
    ? getAuthorizationState(assignment, authorization, serverNowMs)
    : "missing";
  const isValid = state === "valid";

  return (
    <Card title="Release">
      {authorization ? (
        <ReleaseBanner
          assignment={assignment}
          authorization={authorization}
          state={state}
        />
      ) : (
        <Text variant="caption">{RELEASE_STATE_TEXTS.missing.message}</Text>
      )}
      {isReleasable(assignment, serverNowMs) && (
        <Button
          label="Hand over"
          icon="key"
          onPress={() => router.push(`/assignments/${assignment.id}/handover`)}
        />
      )}
      <Row gap={SPACING.small} wrap>
        <Button
          label={isValid ? "Replace" : "Record authorization"}
          icon="shield-checkmark"
          size="small"
          variant="secondary"
          fill
          onPress={() =>
            router.push(`/assignments/${assignment.id}/release-authorization`)
          }
        />
        {(isValid || assignment.status === "Closed") && (
          <Button
            label={isValid ? "Revoke" : "Add restriction"}
            icon="hand-left"
            size="small"
            variant="destructiveSecondary"
            fill
            onPress={() => setIsRevoking(true)}
          />
        )}
      </Row>
      {isRevoking && (
        <RevocationSheet
          assignment={assignment}
          authorization={isValid ? authorization : undefined}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Card>
  );
}
