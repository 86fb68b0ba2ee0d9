import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSession } from "@/context/SessionContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  buildAssignmentUpdate,
  getNotesDraftKey,
  notesSchema,
} from "@/lib/assignments/updates";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";
import { canEditNotes } from "@/lib/rules/statusRules";

export function NotesSheet({
  assignment,
  onClose,
}: AssignmentProps & { onClose(): void }): ReactNode {
  const { drafts } = useSession();
  const user = useCurrentUser();
  const saveOperations = useSaveOperations();
  const draftKey = getNotesDraftKey(assignment.id);
  const {
    form: { control, handleSubmit, formState },
    deleteDraft,
  } = useDraftForm({
    draftKey,
    schema: notesSchema,
    getDefaultValues: () => ({
      notes: assignment.notes,
      version: assignment.version,
    }),
    hasUserInput: ({ notes }) => notes.trim() !== assignment.notes,
  });
  const [typedNotes, version] = useWatch({
    control,
    name: ["notes", "version"],
  });
  const hasChanges =
    typedNotes.trim() !== assignment.notes &&
    drafts.getDraft(draftKey) !== undefined;
  const dismissSheet = useSheetDismissal(hasChanges, closeAndDeleteDraft);

  async function closeAndDeleteDraft(): Promise<void> {
    onClose();
    await deleteDraft();
  }

  function getWarning(): string | undefined {
    if (!canEditNotes(assignment))
      return "This assignment was closed, so its notes can’t be changed.";
    if (version < assignment.version && assignment.updated_by !== user.id)
      return "Someone else has updated this assignment. Your text will go into its history.";
    return undefined;
  }

  const submitNotes = handleSubmit(async ({ notes }) => {
    const operation = buildAssignmentUpdate(
      { id: assignment.id, version },
      { notes },
    );
    if (!hasChanges || (await saveOperations([operation], "Notes saved")))
      await closeAndDeleteDraft();
  });

  return (
    <Sheet
      title="Edit notes"
      onClose={dismissSheet}
      footer={
        <Button
          label="Save notes"
          fill
          disabled={!canEditNotes(assignment)}
          isLoading={formState.isSubmitting}
          onPress={submitNotes}
        />
      }
    >
      <RemovalNotice assignment={assignment} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gate code, work hours, where it parks"
        hint={AUDIENCE_HINTS.internal}
        warning={getWarning()}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
