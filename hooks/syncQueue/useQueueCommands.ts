import type { ConfirmationPrompt } from "@/context/OverlayContext";
import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useLocalWrite, useSubmitOperations } from "@/hooks/useSave";
import { useToast } from "@/hooks/useToast";
import { getOfflineWording } from "@/lib/api/failureMessages";
import { formatCount, joinDetails } from "@/lib/format/text";
import {
  buildReplacementHolds,
  canDiscardItem,
  discardItem,
  isHoldReleaseItem,
  requeueItems,
} from "@/lib/syncQueue/itemActions";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

interface QueueCommands {
  retryItems(items: QueueItem[]): Promise<void>;
  confirmDiscard(items: QueueItem[]): Promise<void>;
}

function getDiscardPrompt(items: QueueItem[]): ConfirmationPrompt {
  const singleItem = items.length === 1 ? items[0] : undefined;
  const countText = formatCount(items.length, "item");
  const name = singleItem
    ? joinDetails(singleItem.title, singleItem.subjectLabel)
    : countText;
  const text = items.some(({ isPossiblyApplied }) => isPossiblyApplied)
    ? {
        title: "This may already have been sent",
        message: `${name}\n\nWhat you discard is erased from this phone for good. Whatever has reached the office may stay on the record.`,
      }
    : {
        title: `Discard ${singleItem ? "this item" : "these items"}?`,
        message: `${name}\n\nWhat you discard is erased from this phone for good, and won’t be sent.`,
      };
  return {
    ...text,
    confirmLabel: "Discard",
    cancelLabel: "Keep",
    isDestructive: true,
  };
}

const HOLD_AGAIN_PROMPT: ConfirmationPrompt = {
  title: "This release can’t be discarded",
  message:
    "It may already have reached the server, so the agent may see the order as active. Hold it again to be sure that it stays stopped.",
  confirmLabel: "Hold again",
  cancelLabel: "Leave it",
  isDestructive: true,
};

export function useQueueCommands(): QueueCommands {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const runLocalWrite = useLocalWrite();
  const submitOperations = useSubmitOperations();
  const showToast = useToast();

  async function retryItems(items: QueueItem[]): Promise<void> {
    if (!(await runLocalWrite(() => requeueItems(session, items)))) return;
    await session.syncNow();
    const { connectionState, pullFailureCode } = session.store.getState();
    if (connectionState === "offline") {
      showToast({
        message: `${getOfflineWording(pullFailureCode).reason}. Your work stays saved on this phone.`,
        tone: "warning",
      });
    }
  }

  /** Tells the user that discarding did not keep `items` from the server. */
  async function reportSentItems(items: QueueItem[]): Promise<void> {
    const holds = buildReplacementHolds(items, session.store.getState());
    if (holds.length === 0) {
      showToast({
        title: "Too late to discard",
        message:
          "This may already have been sent. Check the record once you’re synced, and change it there.",
        tone: "warning",
      });
    } else if (await requestConfirmation(HOLD_AGAIN_PROMPT)) {
      await submitOperations(
        holds,
        (acceptedCount) =>
          `${formatCount(acceptedCount, "assignment")} put on hold`,
      );
    }
  }

  async function confirmDiscard(items: QueueItem[]): Promise<void> {
    if (!items.some(canDiscardItem)) return reportSentItems(items);
    if (!(await requestConfirmation(getDiscardPrompt(items)))) return;
    // An item may have been sent while the prompt was open.
    const sentItems: QueueItem[] = [];
    await runLocalWrite(async () => {
      for (const item of items) {
        const result = await discardItem(session, item);
        const isExpected =
          result === "possibly_applied" &&
          item.isPossiblyApplied &&
          !isHoldReleaseItem(item);
        if (result !== "discarded" && !isExpected) sentItems.push(item);
      }
    });
    if (sentItems.length > 0) await reportSentItems(sentItems);
  }

  return { retryItems, confirmDiscard };
}
