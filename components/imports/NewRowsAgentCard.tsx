import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow, SelectableRow } from "@/components/ui/ListRow";
import { ZoneRow } from "@/components/zones/ZonesSheet";
import { useZonePreview } from "@/hooks/imports/useZonePreview";
import { useZones } from "@/hooks/zones/useZones";
import { formatNumber, joinDetails } from "@/lib/format/text";

export interface NewRowsAgentControl {
  agentName: string | null;
  assignsByZone: boolean;
  onChooseAgent(): void;
  onToggleZones(): void;
}

interface NewRowsAgentCardProps extends NewRowsAgentControl {
  importId: string;
  rowCount: number;
}

/** Who gets an import's new rows: their zones' agents, one agent, or nobody yet. */
export function NewRowsAgentCard({
  importId,
  rowCount,
  agentName,
  assignsByZone,
  onChooseAgent,
  onToggleZones,
}: NewRowsAgentCardProps): ReactNode {
  const { zones } = useZones();
  const preview = useZonePreview(importId);
  const appliedPreview = assignsByZone ? preview : null;
  const {
    agentlessCount = 0,
    outsideCount = 0,
    unlocatedCount = 0,
  } = appliedPreview ?? {};
  return (
    <ListCard>
      {(zones.length > 0 || assignsByZone) && (
        <SelectableRow
          role="checkbox"
          title="Assign by zone"
          subtitle={
            preview
              ? `${formatNumber(preview.assignableCount)} of ${formatNumber(rowCount)} in a zone with an agent`
              : "Each to its zone’s default agent"
          }
          leading={<IconTile icon="map" />}
          isSelected={assignsByZone}
          onPress={onToggleZones}
        />
      )}
      <ListRow
        title={assignsByZone ? "Agent for the rest" : "Agent for new orders"}
        subtitle={joinDetails(
          agentName ?? "Unassigned",
          agentlessCount > 0 &&
            `${formatNumber(agentlessCount)} in a zone with no agent`,
          outsideCount > 0 && `${formatNumber(outsideCount)} in no zone`,
          unlocatedCount > 0 &&
            `${formatNumber(unlocatedCount)} not on the map`,
        )}
        leading={<IconTile icon="person" />}
        onPress={onChooseAgent}
      />
      {appliedPreview?.zoneCounts.map((item) => (
        <ZoneRow
          key={item.zone.id}
          zone={item.zone}
          assignmentCount={item.rowCount}
        />
      ))}
    </ListCard>
  );
}
