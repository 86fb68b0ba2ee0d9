/** The rows of the sync queue screen. */
import groupBy from "lodash/groupBy";

import type { OperationConflict, PhotoFile } from "@/lib/store/types";
import type { DraftItem } from "@/lib/syncQueue/draftItems";
import { isActionRequired, type QueueItem } from "@/lib/syncQueue/queueItems";

export type SectionName =
  "action_required" | "orphaned_photos" | "conflicts" | "pending" | "drafts";

export type QueueEntry =
  | { type: "section"; key: SectionName; count: number }
  /** The rejected items of one aggregate, which `key` names. */
  | { type: "group"; key: string; items: QueueItem[]; isExpanded: boolean }
  | { type: "item"; key: string; item: QueueItem; groupItems?: QueueItem[] }
  | { type: "orphan_banner"; key: string; photos: PhotoFile[] }
  | { type: "orphan"; key: string; photo: PhotoFile }
  | { type: "conflict"; key: string; conflict: OperationConflict }
  | { type: "draft"; key: string; draft: DraftItem };

interface QueueContent {
  items: QueueItem[];
  orphanedPhotos: PhotoFile[];
  conflicts: OperationConflict[];
  drafts: DraftItem[];
  /** The key of the group whose items are listed. */
  expandedKey: string | null;
}

function createItemEntries(
  items: QueueItem[],
  groupItems?: QueueItem[],
): QueueEntry[] {
  return items.map((item) => ({
    type: "item",
    key: item.key,
    item,
    groupItems,
  }));
}

function createGroupedEntries(
  items: QueueItem[],
  expandedKey: string | null,
): QueueEntry[] {
  const groups = groupBy(items, (item) => item.aggregateId ?? item.key);
  return Object.entries(groups).flatMap(([key, groupItems]): QueueEntry[] => {
    if (groupItems.length === 1) return createItemEntries(groupItems);
    const isExpanded = key === expandedKey;
    return [
      { type: "group", key, items: groupItems, isExpanded },
      ...createItemEntries(isExpanded ? groupItems : [], groupItems),
    ];
  });
}

function createOrphanEntries(photos: PhotoFile[]): QueueEntry[] {
  return [
    { type: "orphan_banner", key: "orphan_banner", photos },
    ...photos.map((photo): QueueEntry => ({
      type: "orphan",
      key: `orphan:${photo.id}`,
      photo,
    })),
  ];
}

function createSection(
  key: SectionName,
  entries: QueueEntry[],
  count = entries.length,
): QueueEntry[] {
  return count > 0 ? [{ type: "section", key, count }, ...entries] : [];
}

export function createQueueEntries({
  items,
  orphanedPhotos,
  conflicts,
  drafts,
  expandedKey,
}: QueueContent): QueueEntry[] {
  const actionRequiredItems = items.filter(isActionRequired);
  return [
    ...createSection(
      "action_required",
      createGroupedEntries(actionRequiredItems, expandedKey),
      actionRequiredItems.length,
    ),
    ...createSection(
      "orphaned_photos",
      createOrphanEntries(orphanedPhotos),
      orphanedPhotos.length,
    ),
    ...createSection(
      "conflicts",
      conflicts.map((conflict) => ({
        type: "conflict",
        key: `conflict:${conflict.id}`,
        conflict,
      })),
    ),
    ...createSection(
      "pending",
      createItemEntries(items.filter((item) => !isActionRequired(item))),
    ),
    ...createSection(
      "drafts",
      drafts.map((draft) => ({ type: "draft", key: draft.key, draft })),
    ),
  ];
}
