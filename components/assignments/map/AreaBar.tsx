import type { ReactNode } from "react";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment, Zone } from "@/lib/api/types";
import type { AreaFilter } from "@/lib/assignments/filters";
import { formatCount, joinDetails } from "@/lib/format/text";
import { findLargerRadius, findSmallerRadius } from "@/lib/zones/circles";
import { describeArea, describeZoneAgent } from "@/lib/zones/labels";
import { getAssignmentLocation } from "@/lib/zones/matching";

const RADIUS_BUTTONS = [
  { icon: "contract", label: "Smaller area", findRadius: findSmallerRadius },
  { icon: "expand", label: "Larger area", findRadius: findLargerRadius },
] as const;

interface AreaBarProps {
  area: AreaFilter | null;
  zones: Zone[];
  /** Those in `area`, or all on the map without one. */
  assignments: Assignment[];
  onChangeArea(area: AreaFilter | null): void;
}

/** Names the selected area, and resizes or clears it. */
export function AreaBar({
  area,
  zones,
  assignments,
  onChangeArea,
}: AreaBarProps): ReactNode {
  const styles = useStyles();
  const users = useOfflineState((state) => state.users);

  function describeContent(): string {
    const [first] = assignments;
    if (!area) {
      return first
        ? "Then assign its orders, or save it as a zone"
        : "Only orders still to recover are shown";
    }
    if (area.kind === "unlocated")
      return "No usable address with a city or ZIP";
    const zone = zones.find(({ id }) => id === area.zoneId);
    if (zone && area.kind === "circle") return `Tap to move ${zone.name}`;
    const isAtCentroid =
      area.kind === "circle" &&
      area.circle.radius_miles === 0 &&
      first &&
      getAssignmentLocation(first)?.isApproximate;
    return joinDetails(
      formatCount(assignments.length, "order"),
      zone && describeZoneAgent(zone, users),
      isAtCentroid && "approximate",
    );
  }

  return (
    <Row gap={0} style={styles.bar}>
      <Column gap={0} fill aria-live="polite">
        <Text variant="bodyStrong" numberOfLines={1}>
          {area ? describeArea(area, zones) : "Tap the map to select an area"}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {describeContent()}
        </Text>
      </Column>
      {area?.kind === "circle" &&
        RADIUS_BUTTONS.map(({ icon, label, findRadius }) => {
          const radius_miles = findRadius(area.circle.radius_miles);
          return (
            <IconButton
              key={icon}
              icon={icon}
              variant="secondary"
              accessibilityLabel={label}
              isRepeatable
              disabled={!radius_miles}
              onPress={() => {
                if (radius_miles)
                  onChangeArea({
                    ...area,
                    circle: { ...area.circle, radius_miles },
                  });
              }}
            />
          );
        })}
      {area && (
        <IconButton
          icon="close"
          accessibilityLabel="Clear area"
          onPress={() => onChangeArea(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    minHeight: 56,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
