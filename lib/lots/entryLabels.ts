/** Display text for a towed vehicle's stay and property. */
import { format } from "date-fns/format";

import type { Assignment, PropertyItem } from "@/lib/api/types";
import { formatTimeAgo } from "@/lib/format/dates";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatCount, joinDetails, summarizeNames } from "@/lib/format/text";
import { describeKeys, PROPERTY_CATEGORY_LABELS } from "@/lib/lots/labels";
import { countStoredDays, type LotEntry } from "@/lib/lots/lotEntries";
import { getPropertyRetentionEndMs, isDisposable } from "@/lib/rules/property";

/** "2 keys · 3 items · day 1", or before the check-in "Recovered 3 hours ago" */
export function describeStay(
  { assignment, placement, towedAtMs, heldItems }: LotEntry,
  serverNowMs: number,
): string {
  if (placement)
    return joinDetails(
      describeKeys(placement.event.key_count),
      heldItems.length > 0 && formatCount(heldItems.length, "item"),
      `day\u00A0${countStoredDays(placement, serverNowMs)}`,
    );
  if (towedAtMs === null) return "";
  const timeAgo = formatTimeAgo(towedAtMs, serverNowMs);
  return `${assignment.recovery ? "Recovered" : "Hooked"} ${timeAgo}`;
}

/** "3 items in bin 14" */
export function describeHeldItems(items: PropertyItem[]): string {
  const bins = [...new Set(items.flatMap(({ bin }) => bin || []))];
  const countText = formatCount(items.length, "item");
  if (bins.length === 0) return countText;
  return `${countText} in ${bins.length === 1 ? "bin" : "bins"} ${summarizeNames(bins)}`;
}

export function describeProperty(entry: LotEntry): string {
  if (entry.heldItems.length > 0) return describeHeldItems(entry.heldItems);
  if (!entry.isInventoryTaken) return "Inventory not taken";
  return entry.assignment.property_items.length > 0
    ? "No property left"
    : "Nothing found";
}

/** "Tools · Bin 14" */
export function describeItemDetails({
  category,
  bin,
}: Pick<PropertyItem, "category" | "bin">): string {
  return joinDetails(
    category !== "other" && PROPERTY_CATEGORY_LABELS[category],
    bin && `Bin ${bin}`,
  );
}

/** "Keep until Mar 10" */
export function describeRetention(
  assignment: Assignment,
  item: PropertyItem,
  serverNowMs: number,
): string {
  if (isDisposable(assignment, item, serverNowMs)) return "May be disposed of";
  const endDate = toDisplayDate(getPropertyRetentionEndMs(assignment, item));
  return `Keep until ${format(endDate, "MMM d")}`;
}
