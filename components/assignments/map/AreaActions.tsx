import { useMemo, useState, type ReactNode } from "react";

import { ReassignSheet } from "@/components/assignments/actions/ReassignSheet";
import { Button } from "@/components/ui/Button";
import { ZoneSheet, type ZoneEdit } from "@/components/zones/ZoneSheet";
import { useLayout } from "@/hooks/useLayout";
import type { Assignment, Zone } from "@/lib/api/types";
import type { AreaFilter } from "@/lib/assignments/filters";
import { formatNumber } from "@/lib/format/text";

interface AreaActionsProps {
  area: AreaFilter;
  zones: Zone[];
  assignments: Assignment[];
  onChangeArea(area: AreaFilter | null): void;
  onSelectAll(): void;
}

function findZoneEdit(area: AreaFilter, zones: Zone[]): ZoneEdit | undefined {
  const zone = zones.find(({ id }) => id === area.zoneId);
  const circle =
    area.kind === "circle" && area.circle.radius_miles > 0
      ? area.circle
      : undefined;
  return zone ? { zone, circle } : circle && { circle };
}

/** A manager's bottom bar while an area is selected. Assign takes nothing from an agent. */
export function AreaActions({
  area,
  zones,
  assignments,
  onChangeArea,
  onSelectAll,
}: AreaActionsProps): ReactNode {
  const { hasLargeText, isTablet } = useLayout();
  const [openEdit, setOpenEdit] = useState<ZoneEdit>();
  const [isAssigning, setIsAssigning] = useState(false);
  const unassignedAssignments = useMemo(
    () => assignments.filter(({ agent_id }) => agent_id === null),
    [assignments],
  );
  const unassignedCount = formatNumber(unassignedAssignments.length);
  const edit = findZoneEdit(area, zones);
  const [editLabel, shortEditLabel] = edit?.zone
    ? ["Edit zone", "Edit"]
    : ["Save as a zone", "Save"];
  const redrawnZone = edit?.circle && edit.zone;

  return (
    <>
      {redrawnZone ? (
        <>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() =>
              onChangeArea({ kind: "zone", zoneId: redrawnZone.id })
            }
          />
          <Button
            label="Use this area"
            fill
            onPress={() => setOpenEdit(edit)}
          />
        </>
      ) : (
        <>
          {edit && (
            <Button
              label={isTablet ? editLabel : shortEditLabel}
              accessibilityLabel={editLabel}
              variant="secondary"
              fill={hasLargeText}
              onPress={() => setOpenEdit(edit)}
            />
          )}
          <Button
            label="Select"
            variant="secondary"
            fill={hasLargeText || unassignedAssignments.length === 0}
            disabled={assignments.length === 0}
            onPress={onSelectAll}
          />
          {unassignedAssignments.length > 0 && (
            <Button
              label={`Assign ${unassignedCount}`}
              accessibilityLabel={`Assign ${unassignedCount} unassigned`}
              fill
              onPress={() => setIsAssigning(true)}
            />
          )}
        </>
      )}
      {isAssigning && (
        <ReassignSheet
          assignments={unassignedAssignments}
          onClose={() => setIsAssigning(false)}
        />
      )}
      {openEdit && (
        <ZoneSheet
          edit={openEdit}
          onChangeArea={onChangeArea}
          onClose={() => setOpenEdit(undefined)}
        />
      )}
    </>
  );
}
