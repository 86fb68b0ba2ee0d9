/** The text of the toast for a batch of sync events. */
import { formatCount, summarizeNames } from "@/lib/format/text";
import { isWithdrawal } from "@/lib/store/operationRules";
import type { QueuedOperation } from "@/lib/store/types";
import { describeItemFailure } from "@/lib/syncQueue/itemActions";
import {
  createOperationItem,
  type QueueItem,
} from "@/lib/syncQueue/queueItems";
import { CONFLICT_MESSAGE } from "@/lib/timeline/describeNote";

interface Announcement {
  title: string;
  message: string;
}

function getSharedValue(values: (string | null)[]): string | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

/** "Hold for 27-01142", "3 items for 27-01142" or "3 items" */
function getItemsName(items: QueueItem[]): string {
  const [firstItem] = items;
  const name =
    firstItem && items.length === 1
      ? firstItem.title
      : formatCount(items.length, "item");
  const subjectLabel = getSharedValue(items.map((item) => item.subjectLabel));
  return subjectLabel ? `${name} for ${subjectLabel}` : name;
}

/** One message for a batch, with the subject and the reason where all items share them. */
export function describeRejections(items: QueueItem[]): string {
  const reason =
    getSharedValue(items.map(describeItemFailure)) ??
    "The sync queue says why.";
  const certainVerb = items.length === 1 ? "wasn’t" : "weren’t";
  const verb = items.some((item) => item.isPossiblyApplied)
    ? "may not have been"
    : certainVerb;
  return `${getItemsName(items)} ${verb} accepted. ${reason}`;
}

export function describeConflictCause(conflicts: QueuedOperation[]): string {
  return conflicts.some(({ operation }) => operation.previous_result)
    ? "Lost when the server was restored. Make the change again if it still applies."
    : CONFLICT_MESSAGE;
}

export function describeConflicts(conflicts: QueuedOperation[]): Announcement {
  const names = new Set(conflicts.map(({ subject_label }) => subject_label));
  return {
    title: `${summarizeNames([...names])} not changed`,
    message: describeConflictCause(conflicts),
  };
}

export function describeUnanswered(
  operations: QueuedOperation[],
): Announcement {
  const name = getItemsName(operations.map(createOperationItem));
  const advice = operations.some(({ operation }) => isWithdrawal(operation))
    ? " Call the agent if it can’t wait."
    : "";
  return operations.every(({ is_unsent }) => is_unsent)
    ? {
        title: `${name}: not sent yet`,
        message: `Saved on this phone, which keeps trying.${advice}`,
      }
    : {
        title: `${name}: no answer yet`,
        message: `This may not have arrived. Your phone keeps trying.${advice}`,
      };
}

export function mergeAnnouncements(
  parts: (Partial<Announcement> | false)[],
): Announcement {
  const joinField = (field: keyof Announcement, separator: string): string =>
    parts
      .map((part) => part && part[field])
      .filter(Boolean)
      .join(separator);
  return {
    title: joinField("title", ". "),
    message: joinField("message", "\n\n"),
  };
}
