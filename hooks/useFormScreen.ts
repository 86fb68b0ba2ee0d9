import { useRef, useState } from "react";
import {
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";

import { useSession } from "@/context/SessionContext";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useDraftForm, type DraftFormOptions } from "@/hooks/useDraftForm";
import { useGoBack } from "@/hooks/useGoBack";
import { useLocalWrite } from "@/hooks/useSave";

interface FormScreenOptions<
  Input extends FieldValues,
  Output extends FieldValues,
> extends DraftFormOptions<Input, Output> {
  /** Runs after validation. If it resolves to false, the form stays open and unsaved. */
  confirmSave?(values: Output): Promise<boolean>;
  /** Writes to the phone, normally with `session.enqueueOperations`. */
  saveValues(values: Output): Promise<unknown>;
  /** Omit it when `saveValues` has the server's result reported. */
  successMessage?: string;
  /** Leaves the screen. Defaults to going back. */
  onSaved?(values: Output): void;
}

interface FormScreen<Input extends FieldValues, Output extends FieldValues> {
  form: UseFormReturn<Input, unknown, Output>;
  submitForm(): Promise<void>;
}

/** The state of an offline form screen: draft, discard prompt, single save and toast. */
export function useFormScreen<
  Input extends FieldValues,
  Output extends FieldValues,
>({
  confirmSave,
  saveValues,
  successMessage,
  onSaved,
  hasUserInput = () => true,
  ...draftOptions
}: FormScreenOptions<Input, Output>): FormScreen<Input, Output> {
  const { drafts } = useSession();
  const goBack = useGoBack();
  const runLocalWrite = useLocalWrite();
  const isSavedRef = useRef(false);
  const [isRestoredDraft] = useState(
    () => drafts.getDraft(draftOptions.draftKey) !== undefined,
  );
  const { form, deleteDraft } = useDraftForm({ ...draftOptions, hasUserInput });
  // react-hook-form tracks `isDirty` only if it was read before the first change.
  const { isDirty } = form.formState;
  const hasInput = useWatch({ control: form.control, compute: hasUserInput });
  const allowLeaving = useDiscardPrompt(
    hasInput && (isDirty || isRestoredDraft),
    deleteDraft,
  );

  async function saveAndLeave(values: Output): Promise<void> {
    // The button stays pressable during the exit transition.
    if (isSavedRef.current) return;
    if (confirmSave && !(await confirmSave(values))) return;
    if (!(await runLocalWrite(() => saveValues(values), successMessage)))
      return;
    isSavedRef.current = true;
    allowLeaving();
    (onSaved ?? goBack)(values);
    await deleteDraft();
  }

  return { form, submitForm: () => form.handleSubmit(saveAndLeave)() };
}
