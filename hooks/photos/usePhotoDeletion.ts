import { useSession } from "@/context/SessionContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import { useToast } from "@/hooks/useToast";
import type { Photo } from "@/lib/api/types";

const DELETION_PROMPT = {
  title: "Delete this photo?",
  message: "It hasn’t been sent yet, so the office will never get it.",
  confirmLabel: "Delete",
  isDestructive: true,
} as const;

/** Returns `deletePhoto`, which prompts and deletes the photo only if it is still unsent. */
export function usePhotoDeletion(
  onDeleted: () => void,
): (photo: Photo) => Promise<void> {
  const { store } = useSession();
  const requestConfirmation = useConfirmation();
  const saveOperations = useSaveOperations();
  const showToast = useToast();

  return async function deletePhoto({ id, assignment_id }) {
    if (!(await requestConfirmation(DELETION_PROMPT))) return;

    // The upload continues while the prompt is open.
    const photos = store.getState().assignments.get(assignment_id)?.photos;
    if (photos?.find((photo) => photo.id === id)?.remote_id) {
      showToast({
        message:
          "This photo was just sent, so it stays in the record. You can withdraw it.",
        tone: "warning",
      });
      return;
    }
    const isDeleted = await saveOperations(
      [
        {
          table: "photos",
          op: "delete",
          record_id: id,
          payload: { assignment_id },
        },
      ],
      "Photo deleted",
    );
    if (isDeleted) onDeleted();
  };
}
