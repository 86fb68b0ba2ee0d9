import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useZones } from "@/hooks/zones/useZones";
import type { DivisionMethod } from "@/lib/zones/division";

export function DivisionMethodList({
  onSelect,
}: {
  onSelect(method: DivisionMethod): void;
}): ReactNode {
  const { zones } = useZones();
  return (
    <ListCard>
      <ListRow
        title="Divide by area"
        subtitle="An equal share for each agent"
        leading={<IconTile icon="grid" shape="circle" size={42} />}
        onPress={() => onSelect("area")}
      />
      {zones.length > 0 && (
        <ListRow
          title="Assign by zone"
          subtitle="Each to its zone’s default agent"
          leading={<IconTile icon="map" shape="circle" size={42} />}
          onPress={() => onSelect("zone")}
        />
      )}
    </ListCard>
  );
}
