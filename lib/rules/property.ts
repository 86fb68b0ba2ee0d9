/** The server's rules for the personal property that was found in a vehicle. */
import { millisecondsInDay } from "date-fns/constants";
import max from "lodash/max";

import type {
  Assignment,
  Photo,
  PropertyDisposition,
  PropertyItem,
} from "@/lib/api/types";

export const DEFAULT_PROPERTY_RETENTION_DAYS = 60;

/** Two phones may both end an item. The first disposition to arrive is its outcome. */
export function findDisposition(
  { property_dispositions }: Assignment,
  itemId: string,
): PropertyDisposition | undefined {
  return property_dispositions.find(({ item_ids }) =>
    item_ids.includes(itemId),
  );
}

export function listHeldItems(assignment: Assignment): PropertyItem[] {
  return assignment.property_items.filter(
    ({ id }) => !findDisposition(assignment, id),
  );
}

/** These are in no gallery, count or client's document. */
export function getPropertyPhotos({ photos }: Assignment): Photo[] {
  return photos.filter(({ photo_type }) => photo_type === "property");
}

/** When `item` may be disposed of, by the server's clock. No correction of the state shortens it. */
export function getPropertyRetentionEndMs(
  { tow_jurisdictions }: Assignment,
  item: PropertyItem,
): number {
  const dayCount =
    max(tow_jurisdictions.map((row) => row.property_retention_days)) ??
    DEFAULT_PROPERTY_RETENTION_DAYS;
  return Date.parse(item.received_at) + dayCount * millisecondsInDay;
}

export function isDisposable(
  assignment: Assignment,
  item: PropertyItem,
  serverNowMs: number,
): boolean {
  return getPropertyRetentionEndMs(assignment, item) <= serverNowMs;
}
