import type { ReactNode } from "react";

import {
  DamageNumber,
  SEVERITY_TONES,
} from "@/components/reports/damage/DamageNumber";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { joinDetails } from "@/lib/format/text";
import type { DamageEntry } from "@/lib/reports/damageForm";
import { DAMAGE_SEVERITY_LABELS } from "@/lib/reports/labels";

interface DamageListProps {
  items: DamageEntry[];
  onSelectItem(item: DamageEntry): void;
}

export function DamageList({
  items,
  onSelectItem,
}: DamageListProps): ReactNode {
  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map((item, index) => (
        <ListRow
          key={item.id}
          title={item.area}
          subtitle={joinDetails(item.note, item.photo_id && "1 photo")}
          leading={<DamageNumber number={index + 1} severity={item.severity} />}
          trailing={
            <Pill
              label={DAMAGE_SEVERITY_LABELS[item.severity]}
              tone={SEVERITY_TONES[item.severity]}
            />
          }
          onPress={() => onSelectItem(item)}
        />
      ))}
    </ListCard>
  );
}
