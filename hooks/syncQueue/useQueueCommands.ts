import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useLocalWrite } from "@/hooks/useSave";
import { useToast } from "@/hooks/useToast";
import { formatCount, joinDetails } from "@/lib/format/text";
import { discardItems, requeueItems } from "@/lib/syncQueue/itemActions";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

const DISCARD_WARNING =
  "What you discard is erased from this phone for good, and won’t be sent.";

interface QueueCommands {
  retryItems(items: QueueItem[]): Promise<void>;
  confirmDiscard(items: QueueItem[]): Promise<void>;
}

export function useQueueCommands(): QueueCommands {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const runLocalWrite = useLocalWrite();
  const showToast = useToast();

  async function retryItems(items: QueueItem[]): Promise<void> {
    if (!(await runLocalWrite(() => requeueItems(session, items)))) return;
    await session.syncNow();
    if (session.store.getState().connectionState === "offline") {
      showToast({
        message: "Still no signal. Your work stays saved on this phone.",
        tone: "warning",
      });
    }
  }

  async function confirmDiscard(items: QueueItem[]): Promise<void> {
    const singleItem = items.length === 1 ? items[0] : undefined;
    const countText = formatCount(items.length, "item");
    const isConfirmed = await requestConfirmation({
      title: singleItem ? "Discard this item?" : `Discard ${countText}?`,
      message: singleItem
        ? `${joinDetails(singleItem.title, singleItem.subjectLabel)}\n\n${DISCARD_WARNING}`
        : DISCARD_WARNING,
      confirmLabel: "Discard",
      cancelLabel: "Keep",
      isDestructive: true,
    });
    if (isConfirmed) await runLocalWrite(() => discardItems(session, items));
  }

  return { retryItems, confirmDiscard };
}
