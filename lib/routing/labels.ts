/** Routes in the users' words. */
import { formatCount } from "@/lib/format/text";
import { formatMiles } from "@/lib/routing/distance";
import type { RemainingRoute } from "@/lib/routing/remainingRoute";
import { isRemaining, type ResolvedStop } from "@/lib/runLists/progress";

/** Anything less rounds to zero. */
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
