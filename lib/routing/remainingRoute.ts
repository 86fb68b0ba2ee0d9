/** The route through a run list's remaining stops. Without `origin`, it starts at the first. */
import type { Coordinates } from "@/lib/device/adapters";
import { formatCount } from "@/lib/format/text";
import {
  formatMiles,
  getDistanceMiles,
  getRouteMiles,
} from "@/lib/location/distance";
import { optimizeRoute } from "@/lib/routing/optimizeRoute";
import { createWaypoints } from "@/lib/routing/waypoints";
import { isRemaining, type ResolvedStop } from "@/lib/runLists/progress";

export interface RouteLeg {
  /** From the previous remaining stop or the origin. Null for the first without an origin. */
  miles: number | null;
  isApproximate: boolean;
}

export interface RemainingRoute {
  legsByAssignmentId: ReadonlyMap<string, RouteLeg>;
  totalMiles: number;
  approximateCount: number;
  unlocatedCount: number;
}

interface OptimizedStops {
  assignmentIds: string[];
  savedMiles: number;
}

export function measureRemainingRoute(
  stops: ResolvedStop[],
  origin: Coordinates | null,
): RemainingRoute {
  const remainingStops = stops.filter(isRemaining);
  const waypoints = createWaypoints(remainingStops);
  const legsByAssignmentId = new Map<string, RouteLeg>();
  let totalMiles = 0;
  waypoints.forEach((waypoint, index) => {
    const previous = waypoints[index - 1] ?? origin;
    const miles = previous && getDistanceMiles(previous, waypoint);
    totalMiles += miles ?? 0;
    legsByAssignmentId.set(waypoint.stop.assignmentId, {
      miles,
      isApproximate: waypoint.isApproximate,
    });
  });
  return {
    legsByAssignmentId,
    totalMiles,
    approximateCount: waypoints.filter(({ isApproximate }) => isApproximate)
      .length,
    unlocatedCount: remainingStops.length - waypoints.length,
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
): OptimizedStops {
  const remainingStops = stops.filter(isRemaining);
  const waypoints = createWaypoints(remainingStops);
  const start = origin ?? waypoints[0];
  const route = start ? optimizeRoute(start, waypoints) : [];
  const routedStops = new Set(route.map(({ stop }) => stop));
  return {
    assignmentIds: [
      ...stops.filter((stop) => !isRemaining(stop) && !isDeferred(stop)),
      ...routedStops,
      ...stops.filter(isDeferred),
      ...remainingStops.filter((stop) => !routedStops.has(stop)),
    ].map((stop) => stop.assignmentId),
    savedMiles: start
      ? getRouteMiles(start, waypoints) - getRouteMiles(start, route)
      : 0,
  };
}

/** Smaller distances round to zero. */
const MIN_DISPLAYED_MILES = 0.05;

export function describeRouteMiles({
  totalMiles,
}: RemainingRoute): string | null {
  return totalMiles < MIN_DISPLAYED_MILES ? null : formatMiles(totalMiles);
}

export function describeLeg(
  stop: ResolvedStop,
  { legsByAssignmentId }: RemainingRoute,
): string | null {
  if (!isRemaining(stop)) return null;
  const leg = legsByAssignmentId.get(stop.assignmentId);
  if (!leg) return "no location";
  // Two stops that share a ZIP centre are not at the same address.
  if (leg.isApproximate && (leg.miles ?? 0) < MIN_DISPLAYED_MILES)
    return "approx.";
  return leg.miles === null ? null : formatMiles(leg.miles, leg.isApproximate);
}

export function describeOptimization({
  savedMiles,
  hasOrigin,
  route: { approximateCount, unlocatedCount },
}: {
  savedMiles: number;
  hasOrigin: boolean;
  route: RemainingRoute;
}): string {
  return [
    savedMiles < MIN_DISPLAYED_MILES
      ? "Stops reordered."
      : `Saved ${formatMiles(savedMiles, approximateCount > 0)} in a straight line.`,
    !hasOrigin && "No GPS position, so it starts from your first stop.",
    unlocatedCount > 0 &&
      `${formatCount(unlocatedCount, "stop")} with no location went last.`,
  ]
    .filter(Boolean)
    .join(" ");
}
