import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { Column, Row } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { IconCaption } from "@/components/ui/IconCaption";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import type { Incident } from "@/lib/rules/incidents";
import {
  describeIncidentLocation,
  INCIDENT_TYPE_LABELS,
  listIncidentPhotos,
  type IncidentType,
} from "@/lib/evidence/incidents";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails, quoteText } from "@/lib/format/text";

export const INCIDENT_ICONS: Record<IncidentType, IconName> = {
  objection: "chatbubble",
  threat: "warning",
  damage: "construct",
  police_contact: "shield",
  complaint: "mail",
};

export function IncidentRow({
  assignment,
  incident,
}: AssignmentProps & { incident: Incident }): ReactNode {
  const users = useOfflineState((state) => state.users);
  const { incident_type, description, witnesses } = incident;
  const { resolved_by, resolution_note } = incident;
  const locationText = describeIncidentLocation(assignment, incident);
  const photos = listIncidentPhotos(assignment, incident);
  return (
    <Column gap={6}>
      <Row>
        <IconTile
          icon={INCIDENT_ICONS[incident_type]}
          tone={resolved_by ? "neutral" : "danger"}
        />
        <Column gap={1} fill>
          <Text variant="bodyStrong">
            {INCIDENT_TYPE_LABELS[incident_type]}
          </Text>
          <Text variant="caption">
            {joinDetails(
              getUserName(users, incident.created_by),
              formatDateTime(incident.at),
            )}
          </Text>
        </Column>
      </Row>
      {description ? <Text selectable>{description}</Text> : null}
      {locationText ? (
        <IconCaption icon="location" text={locationText} />
      ) : null}
      <IconCaption
        icon="link"
        text={`The vehicle ${incident.was_on_hook ? "was" : "wasn’t"} on hook`}
      />
      {witnesses ? (
        <IconCaption icon="people" text={`Witnesses: ${witnesses}`} />
      ) : null}
      {photos.length > 0 && (
        <Row gap={SPACING.small} wrap>
          {photos.map(({ id }) => (
            <PhotoThumbnail
              key={id}
              assignment={assignment}
              photos={photos}
              photoId={id}
            />
          ))}
        </Row>
      )}
      {resolved_by && (
        <IconCaption
          icon="checkmark-circle"
          text={joinDetails(
            `Resolved by ${getUserName(users, resolved_by)}`,
            resolution_note && quoteText(resolution_note),
          )}
        />
      )}
    </Column>
  );
}
