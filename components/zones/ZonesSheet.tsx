import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconCaption } from "@/components/ui/IconCaption";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RequestErrorState } from "@/components/ui/RequestErrorState";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonCards } from "@/components/ui/Skeleton";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useZones } from "@/hooks/zones/useZones";
import type { Zone } from "@/lib/api/types";
import { formatCount, joinDetails } from "@/lib/format/text";
import { findZoneAgent } from "@/lib/zones/division";
import { describeZoneAgent } from "@/lib/zones/labels";

interface ZoneRowProps {
  zone: Zone;
  assignmentCount: number;
  onPress?(): void;
}

export function ZoneRow({
  zone,
  assignmentCount,
  onPress,
}: ZoneRowProps): ReactNode {
  const users = useOfflineState((state) => state.users);
  const agent = findZoneAgent(zone, users);
  return (
    <ListRow
      title={zone.name}
      subtitle={joinDetails(
        formatCount(assignmentCount, "order"),
        describeZoneAgent(zone, users),
      )}
      leading={
        agent ? (
          <Avatar name={agent.display_name} />
        ) : (
          <IconTile
            icon="person-remove"
            color="warning"
            shape="circle"
            size={42}
          />
        )
      }
      onPress={onPress}
    />
  );
}

interface ZonesSheetProps {
  countsByZoneId: Record<string, number>;
  onSelect(zone: Zone): void;
  onClose(): void;
}

function ZoneList({ countsByZoneId, onSelect }: ZonesSheetProps): ReactNode {
  const { zones, isLoaded, error, refreshZones } = useZones();
  if (!isLoaded) {
    return error ? (
      <RequestErrorState error={error} onRetry={refreshZones} />
    ) : (
      <SkeletonCards count={2} />
    );
  }
  if (zones.length === 0) {
    return (
      <EmptyState
        icon="map"
        title="No zones yet"
        message="Tap the map to select an area, then save it as a zone. Its agent is offered for every new order there."
      />
    );
  }
  return (
    <>
      <ListCard>
        {zones.map((zone) => (
          <ZoneRow
            key={zone.id}
            zone={zone}
            assignmentCount={countsByZoneId[zone.id] ?? 0}
            onPress={() => onSelect(zone)}
          />
        ))}
      </ListCard>
      <IconCaption
        icon="information-circle"
        text="Where zones overlap, the smaller one gets the order. If they’re the same size, the nearer one does."
      />
    </>
  );
}

export function ZonesSheet(props: ZonesSheetProps): ReactNode {
  return (
    <Sheet title="Zones" onClose={props.onClose}>
      <ZoneList {...props} />
    </Sheet>
  );
}
