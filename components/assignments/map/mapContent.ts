/** The pins and circles of the manager's map. */
import { millisecondsInMinute } from "date-fns/constants";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import type { MapCircle, MapPin } from "@/components/map/types";
import { describeAgentShift } from "@/components/shifts/AgentShiftStatus";
import { getInitials, getUserName } from "@/lib/accounts/users";
import type { Assignment, User, Zone } from "@/lib/api/types";
import type { AreaFilter } from "@/lib/assignments/filters";
import { describeAsset, STATUS_LABELS } from "@/lib/assignments/labels";
import { formatShortDuration } from "@/lib/format/dates";
import { formatNumber, joinDetails } from "@/lib/format/text";
import type { AgentShift } from "@/lib/shifts/agentShifts";
import { memoizeByRecord } from "@/lib/store/memoizeByRecord";
import { getAssignmentLocation } from "@/lib/zones/matching";

const MAX_CURRENT_POSITION_AGE_MS = 10 * millisecondsInMinute;

/** Null for an assignment that cannot be placed. */
export const getAssignmentPin = memoizeByRecord(
  (assignment: Assignment): MapPin | null => {
    const location = getAssignmentLocation(assignment);
    return (
      location && {
        id: assignment.id,
        lat: location.lat,
        lng: location.lng,
        isApproximate: location.isApproximate,
        accessibilityLabel: `${describeAsset(assignment)}, ${STATUS_LABELS[assignment.status]}`,
        ...STATUS_APPEARANCE[assignment.status],
      }
    );
  },
);

/** Null until the agent's phone has reported a position. */
export function createAgentPin(
  shift: AgentShift,
  users: ReadonlyMap<string, User>,
): MapPin | null {
  const { position, positionAgeMs } = shift;
  if (!position || positionAgeMs === null) return null;
  const name = getUserName(users, shift.agent_id);
  const isCurrent =
    shift.is_reachable && positionAgeMs <= MAX_CURRENT_POSITION_AGE_MS;
  return {
    id: shift.agent_id,
    lat: position.lat,
    lng: position.lng,
    text: getInitials(name),
    caption: formatShortDuration(positionAgeMs),
    accessibilityLabel: `${name}, ${describeAgentShift(shift)}`,
    tone: isCurrent ? "success" : "neutral",
    isStandalone: true,
  };
}

/** The selected area comes last, so that it is drawn on top. */
export function createCircles(
  zones: Zone[],
  countsByZoneId: Record<string, number>,
  area: AreaFilter | null,
): MapCircle[] {
  const zoneCircles = zones.map((zone): MapCircle => ({
    id: zone.id,
    centre: zone,
    radiusMiles: zone.radius_miles,
    label: joinDetails(zone.name, formatNumber(countsByZoneId[zone.id] ?? 0)),
    variant: "area",
  }));
  const selectedCircle =
    area?.kind === "circle"
      ? {
          id: "selection",
          centre: area.circle,
          radiusMiles: area.circle.radius_miles,
          label: `${area.circle.radius_miles} mi`,
        }
      : zoneCircles.find(({ id }) => id === area?.zoneId);
  const otherCircles = zoneCircles.filter(({ id }) => id !== area?.zoneId);
  return selectedCircle
    ? [...otherCircles, { ...selectedCircle, variant: "selectedArea" }]
    : otherCircles;
}
