/** The locations at which an agent's run list can end. */
import { format } from "date-fns/format";

import type { EndPoint, RunList, StorageLot } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { formatTime } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";

const MAX_RECENT_END_POINT_COUNT = 3;

export function getLotEndPoint({
  name,
  lat,
  lng,
}: StorageLot): EndPoint | null {
  return lat === null || lng === null ? null : { name, lat, lng };
}

export function createPositionEndPoint(
  position: Coordinates,
  nowMs: number,
): EndPoint {
  const day = format(toDisplayDate(nowMs), "MMM d");
  return { ...position, name: `Spot saved ${day}, ${formatTime(nowMs)}` };
}

/** The end points of `runList` and the newest of `runLists` that are not among `lots`. */
export function listRecentEndPoints(
  runList: RunList,
  runLists: Iterable<RunList>,
  lots: StorageLot[],
): EndPoint[] {
  const newestLists = [...runLists].sort(
    (first, second) =>
      Date.parse(second.created_at) - Date.parse(first.created_at),
  );
  const endPointsByName = new Map<string, EndPoint>();
  for (const { end_point } of [runList, ...newestLists]) {
    if (end_point) endPointsByName.set(end_point.name, end_point);
  }
  for (const { name } of lots) endPointsByName.delete(name);
  return [...endPointsByName.values()].slice(0, MAX_RECENT_END_POINT_COUNT);
}
