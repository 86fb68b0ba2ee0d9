import type { ReactNode } from "react";

import {
  DamageNumber,
  SEVERITY_TONES,
} from "@/components/reports/damage/DamageNumber";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useLayout } from "@/hooks/useLayout";
import type { Photo } from "@/lib/api/types";
import type { DamageEntry } from "@/lib/evidence/damage";
import { DAMAGE_SEVERITY_LABELS } from "@/lib/evidence/reportLabels";
import { joinDetails } from "@/lib/format/text";

interface DamageListProps {
  items: DamageEntry[];
  photos: Photo[];
  onSelectItem(item: DamageEntry): void;
}

export function DamageList({
  items,
  photos,
  onSelectItem,
}: DamageListProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map((item, index) => (
        <DamageRow
          key={item.id}
          item={item}
          number={index + 1}
          hasPhoto={photos.some(({ id }) => id === item.photo_id)}
          onPress={() => onSelectItem(item)}
        />
      ))}
    </ListCard>
  );
}

interface DamageRowProps {
  item: DamageEntry;
  number: number;
  hasPhoto: boolean;
  onPress(): void;
}

function DamageRow({
  item: { area, severity, note },
  number,
  hasPhoto,
  onPress,
}: DamageRowProps): ReactNode {
  const { hasLargeText } = useLayout();
  const severityLabel = DAMAGE_SEVERITY_LABELS[severity];
  const details = joinDetails(note, hasPhoto && "1 photo");
  return (
    <ListRow
      title={area}
      subtitle={joinDetails(hasLargeText && severityLabel, details)}
      accessibilityLabel={joinDetails(
        `Damage ${number}`,
        area,
        severityLabel,
        details,
      )}
      leading={<DamageNumber number={number} severity={severity} />}
      trailing={
        hasLargeText ? undefined : (
          <Pill label={severityLabel} tone={SEVERITY_TONES[severity]} />
        )
      }
      onPress={onPress}
    />
  );
}
