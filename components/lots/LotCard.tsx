import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { LotButtons } from "@/components/lots/LotButtons";
import { LotContactRow } from "@/components/lots/LotContactRow";
import { PlacementCells } from "@/components/lots/PlacementCells";
import { LOT_STATUS_PILLS } from "@/components/lots/statusPills";
import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { describeProperty } from "@/lib/lots/entryLabels";
import {
  findEntryLot,
  getLotEntry,
  getLotStatus,
  isInventoryDue,
} from "@/lib/lots/lotEntries";
import { isRemoved } from "@/lib/rules/statusRules";

/** Where a recovered vehicle and its personal property are. */
export function LotCard({ assignment }: AssignmentProps): ReactNode {
  const { recovery, custody_events, property_items } = assignment;
  const isShown =
    recovery !== null || custody_events.length + property_items.length > 0;
  if (!isShown || isRemoved(assignment)) return null;
  return <LotCardContent assignment={assignment} />;
}

function LotCardContent({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const lots = useStorageLots();
  const serverNowMs = useServerTimeMs();
  const entry = getLotEntry(assignment);
  const status = getLotStatus(entry, serverNowMs);
  const lot = findEntryLot(entry, lots);
  // A company without lots only sees where the recovery went.
  const usesLots = lots.length > 0;
  // An inventory notice leads to an inventory even without lots.
  const hasPropertyRow = usesLots || assignment.property_items.length > 0;

  function renderLocation(): ReactNode {
    if (status === "released")
      return <Text variant="title">No longer in your custody</Text>;
    if (lot) return <LotContactRow lot={lot} />;
    return (
      <Text variant="title">
        {assignment.recovery?.storage_destination ?? "Not checked in"}
      </Text>
    );
  }

  return (
    <ListCard
      title="Storage"
      accessory={usesLots && <Pill {...LOT_STATUS_PILLS[status]} />}
    >
      <Column gap={10} style={styles.location}>
        {renderLocation()}
        {entry.placement && (
          <PlacementCells
            placement={entry.placement}
            serverNowMs={serverNowMs}
          />
        )}
        {usesLots && <LotButtons assignment={assignment} status={status} />}
      </Column>
      {hasPropertyRow && (
        <ListRow
          title="Personal property"
          subtitle={describeProperty(entry)}
          leading={
            <IconTile
              icon="cube"
              tone={isInventoryDue(entry, serverNowMs) ? "warning" : "neutral"}
            />
          }
          onPress={() => router.push(`/assignments/${assignment.id}/property`)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  location: { padding: SPACING.card, paddingTop: SPACING.tiny },
});
