/** The route through a run list's remaining stops. Without `origin`, it starts at the first. */
import { getAppointmentMinutes } from "@/lib/assignments/assignmentTypes";
import type { Coordinates } from "@/lib/device/adapters";
import { formatCount, joinDetails } from "@/lib/format/text";
import {
  formatMiles,
  getDistanceMiles,
  roundMiles,
} from "@/lib/location/distance";
import { optimizeRoute } from "@/lib/routing/optimizeRoute";
import { getDepartureMinutes, getDriveMinutes } from "@/lib/routing/travelTime";
import { createWaypoints } from "@/lib/routing/waypoints";
import { isRemaining, type ResolvedStop } from "@/lib/runLists/progress";

interface RouteConstraints {
  endPoint?: Coordinates | null;
  /** When the route starts. Without it, appointments are ignored. */
  nowMs?: number;
}

export interface RouteLeg {
  /** From the previous remaining stop or the origin. Null for the first without an origin. */
  miles: number | null;
  isApproximate: boolean;
  /** The estimated arrival is after the appointment. */
  isLate: boolean;
}

export interface RemainingRoute {
  legsByAssignmentId: ReadonlyMap<string, RouteLeg>;
  /** Includes the leg to the end point. */
  totalMiles: number;
  approximateCount: number;
  unlocatedCount: number;
  lateCount: number;
}

interface OptimizedStops {
  assignmentIds: string[];
  /** Negative if appointments lengthen the route. */
  savedMiles: number;
  /** The stops that went last because they have no location. */
  unlocatedCount: number;
  route: RemainingRoute;
}

function getStopAppointmentMinutes(
  { assignment }: ResolvedStop,
  nowMs: number | undefined,
): number | undefined {
  return assignment && nowMs !== undefined
    ? getAppointmentMinutes(assignment, nowMs)
    : undefined;
}

export function measureRemainingRoute(
  stops: ResolvedStop[],
  origin: Coordinates | null,
  { endPoint, nowMs }: RouteConstraints = {},
): RemainingRoute {
  const remainingStops = stops.filter(isRemaining);
  const waypoints = createWaypoints(remainingStops);
  const legsByAssignmentId = new Map<string, RouteLeg>();
  let totalMiles = 0;
  let departureMinutes = 0;
  waypoints.forEach((waypoint, index) => {
    const previous = waypoints[index - 1] ?? origin;
    const miles = previous && getDistanceMiles(previous, waypoint);
    const arrivalMinutes = departureMinutes + getDriveMinutes(miles ?? 0);
    const appointmentMinutes = getStopAppointmentMinutes(waypoint.stop, nowMs);
    departureMinutes = getDepartureMinutes(arrivalMinutes, appointmentMinutes);
    totalMiles += miles ?? 0;
    legsByAssignmentId.set(waypoint.stop.assignmentId, {
      miles,
      isApproximate: waypoint.isApproximate,
      isLate: arrivalMinutes > (appointmentMinutes ?? Infinity),
    });
  });
  const lastWaypoint = waypoints.at(-1);
  if (lastWaypoint && endPoint)
    totalMiles += getDistanceMiles(lastWaypoint, endPoint);
  const legs = [...legsByAssignmentId.values()];
  return {
    legsByAssignmentId,
    totalMiles,
    approximateCount: legs.filter(({ isApproximate }) => isApproximate).length,
    unlocatedCount: remainingStops.length - waypoints.length,
    lateCount: legs.filter(({ isLate }) => isLate).length,
  };
}

/** The stop may become a remaining one, after a release, a pull or a new address. */
function isDeferred({ state }: ResolvedStop): boolean {
  return ["on_hold", "unavailable", "unroutable"].includes(state);
}

/** Visited and done stops, then the optimized route, then held stops, then those with no location. */
export function optimizeStops(
  stops: ResolvedStop[],
  origin: Coordinates | null,
  constraints: RouteConstraints = {},
): OptimizedStops {
  const remainingStops = stops.filter(isRemaining);
  const start = origin ?? createWaypoints(remainingStops)[0] ?? null;
  const waypoints = remainingStops.flatMap((stop) => {
    const appointmentMinutes = getStopAppointmentMinutes(
      stop,
      constraints.nowMs,
    );
    // An appointment without a location still needs its time.
    const fallback = appointmentMinutes === undefined ? null : start;
    const location = createWaypoints([stop])[0] ?? fallback;
    return location ? { ...location, stop, appointmentMinutes } : [];
  });
  const route = start
    ? optimizeRoute(start, waypoints, constraints.endPoint)
    : [];
  const routedStops = route.map(({ stop }) => stop);
  const unlocatedStops = remainingStops.filter(
    (stop) => !routedStops.includes(stop),
  );
  const previousRoute = measureRemainingRoute(stops, start, constraints);
  const newRoute = measureRemainingRoute(routedStops, start, constraints);
  return {
    assignmentIds: [
      ...stops.filter((stop) => !isRemaining(stop) && !isDeferred(stop)),
      ...routedStops,
      ...stops.filter(isDeferred),
      ...unlocatedStops,
    ].map((stop) => stop.assignmentId),
    savedMiles: previousRoute.totalMiles - newRoute.totalMiles,
    unlocatedCount: unlocatedStops.length,
    route: newRoute,
  };
}

/** Smaller distances round to zero. */
const MIN_DISPLAYED_MILES = 0.05;

export function describeRouteMiles({
  totalMiles,
}: RemainingRoute): string | null {
  return totalMiles < MIN_DISPLAYED_MILES ? null : formatMiles(totalMiles);
}

function describeLegDistance(leg: RouteLeg): string | null {
  // Two stops that share a ZIP centre are not at the same address.
  if (leg.isApproximate && (leg.miles ?? 0) < MIN_DISPLAYED_MILES)
    return "approx.";
  return leg.miles === null ? null : formatMiles(leg.miles, leg.isApproximate);
}

export function describeLeg(
  stop: ResolvedStop,
  { legsByAssignmentId }: RemainingRoute,
): string | null {
  if (!isRemaining(stop)) return null;
  const leg = legsByAssignmentId.get(stop.assignmentId);
  if (!leg) return "no location";
  return (
    joinDetails(describeLegDistance(leg), leg.isLate && "you may be late") ||
    null
  );
}

export function describeLateness({ lateCount }: RemainingRoute): string {
  return `You may be late for ${formatCount(lateCount, "appointment")}`;
}

function describeSavedMiles({ savedMiles, route }: OptimizedStops): string {
  // The user compares the saving with the two totals, which are displayed rounded.
  const differenceMiles =
    roundMiles(route.totalMiles + savedMiles) - roundMiles(route.totalMiles);
  if (differenceMiles === 0) return "Stops reordered.";
  const milesText = formatMiles(
    Math.abs(differenceMiles),
    route.approximateCount > 0,
  );
  return differenceMiles > 0
    ? `Saved ${milesText} in a straight line.`
    : `Ordered around your appointments, which adds ${milesText}.`;
}

export function describeOptimization(
  result: OptimizedStops & { hasOrigin: boolean },
): string {
  const { hasOrigin, route, unlocatedCount } = result;
  return [
    describeSavedMiles(result),
    route.lateCount > 0 && `${describeLateness(route)}.`,
    !hasOrigin && "No GPS position, so it starts from your first stop.",
    unlocatedCount > 0 &&
      `${formatCount(unlocatedCount, "stop")} with no location went last.`,
  ]
    .filter(Boolean)
    .join(" ");
}
