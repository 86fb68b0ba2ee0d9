import countBy from "lodash/countBy";
import { useMemo, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { formatNumber } from "@/lib/format/text";
import { findEntryLot, type LotEntry } from "@/lib/lots/lotEntries";

interface LotChipsProps {
  entries: LotEntry[];
  lotId: string | null;
  onChange(lotId: string | null): void;
}

/** Filters by lot, when `entries` are in more than one. */
export function LotChips({
  entries,
  lotId,
  onChange,
}: LotChipsProps): ReactNode {
  const lots = useStorageLots();
  const countsByLotId = useMemo(
    () => countBy(entries, (entry) => findEntryLot(entry, lots)?.id),
    [entries, lots],
  );
  const listedLots = lots.filter(({ id }) => countsByLotId[id] || id === lotId);
  if (listedLots.length < 2 && !lotId) return null;
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Lot"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      style={styles.scrollView}
    >
      <Chip
        label="All lots"
        isSelected={!lotId}
        onPress={() => onChange(null)}
      />
      {listedLots.map(({ id, name }) => (
        <Chip
          key={id}
          label={`${name} ${formatNumber(countsByLotId[id] ?? 0)}`}
          isSelected={id === lotId}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding that gives each chip its touch target.
  scrollView: { marginVertical: -SPACING.tiny },
  chips: { gap: SPACING.small },
});
