import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { InverseCard } from "@/components/ui/InverseCard";
import { Text } from "@/components/ui/Text";
import { useStopDestination } from "@/hooks/addresses/useStopDestination";
import { useRouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useMapLink } from "@/hooks/useMapLink";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  getMapDestination,
  type Destination,
} from "@/lib/addresses/destination";
import {
  describeDestination,
  describeDistance,
  describeSighting,
  NO_DESTINATION_TEXT,
  UNLOCATED_LABEL,
} from "@/lib/addresses/labels";
import { joinDetails } from "@/lib/format/text";

/** A separate component, so that a new time or position renders only this line. */
function DestinationLabel({
  destination,
}: {
  destination: Destination;
}): ReactNode {
  const nowMs = useCurrentTimeMs();
  const { origin } = useRouteOrigin();
  return (
    <Text variant="label" color={destination.sighting ? "warning" : undefined}>
      {joinDetails(
        describeDestination(destination, nowMs),
        describeDistance(destination.location, origin),
      )}
    </Text>
  );
}

/** Where to go: the latest sighting and its age, or else an address. */
export function DestinationCard({ assignment }: AssignmentProps): ReactNode {
  const openMap = useMapLink();
  const users = useOfflineState((state) => state.users);
  const destination = useStopDestination(assignment);
  if (!destination)
    return (
      <Banner
        tone="warning"
        icon="location"
        title={NO_DESTINATION_TEXT}
        message="Routes skip this order until someone adds a good address."
      />
    );

  const { sighting, address, location } = destination;
  const title = sighting?.location_text || sighting?.note || destination.title;
  const detail = sighting
    ? describeSighting(sighting, address, users)
    : joinDetails(!location && UNLOCATED_LABEL, address?.notes);
  return (
    <InverseCard>
      <Row>
        <Column gap={1} fill>
          <DestinationLabel destination={destination} />
          <Text variant="title" numberOfLines={3} selectable>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" numberOfLines={3}>
              {detail}
            </Text>
          ) : null}
        </Column>
        <IconButton
          icon="navigate"
          variant="primary"
          accessibilityLabel="Open in maps"
          onPress={() => openMap(getMapDestination(destination))}
        />
      </Row>
    </InverseCard>
  );
}
