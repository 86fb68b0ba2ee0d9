import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useSaveOperations } from "@/hooks/useSave";
import type { Notice, Schemas } from "@/lib/api/types";

type EventFields = Omit<
  Schemas["NoticeEventPayload"],
  "assignment_id" | "notice_id" | "at"
> & { at?: string | null };

/** Returns `saveEvents`, which queues the same event for each notice. */
export function useNoticeEvents(): (
  notices: Notice[],
  fields: EventFields,
  successMessage: string,
) => Promise<boolean> {
  const { generateId } = useAdapters();
  const { store } = useSession();
  const saveOperations = useSaveOperations();
  return function saveEvents(notices, fields, successMessage) {
    // Server time, because the server selects the sent file by the times of its prints.
    const serverNow = new Date(
      Date.now() + store.getState().serverClockOffsetMs,
    );
    return saveOperations(
      notices.map(({ id, assignment_id }) => ({
        table: "notice_events",
        op: "create",
        record_id: generateId(),
        payload: {
          ...fields,
          assignment_id,
          notice_id: id,
          at: fields.at ?? serverNow.toISOString(),
        },
      })),
      successMessage,
    );
  };
}
