import type { ReactNode } from "react";

import { ValueCells } from "@/components/ui/ValueCells";
import type { Assignment } from "@/lib/api/types";
import { getVinSuffix } from "@/lib/assignments/labels";

/** What an agent checks from the curb. */
export function AssetCells({
  assignment,
}: {
  assignment: Assignment;
}): ReactNode {
  const { vin, serial_number } = assignment;
  const identifierCell =
    !vin && serial_number
      ? { label: "Serial ends", value: getVinSuffix(serial_number) }
      : { label: "VIN ends", value: vin && getVinSuffix(vin) };
  return (
    <ValueCells
      cells={[
        { label: "Plate", value: assignment.plate, isIdentifier: true },
        { ...identifierCell, isIdentifier: true },
        { label: "Color", value: assignment.colour },
      ]}
    />
  );
}
