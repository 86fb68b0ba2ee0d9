import { useRef, type RefObject } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { View } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useReleaseCheck } from "@/hooks/releases/useReleaseCheck";
import { useSignatureImage } from "@/hooks/signatures/useSignatureImage";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useFormScreen } from "@/hooks/useFormScreen";
import type { Assignment } from "@/lib/api/types";
import {
  buildHandoverCreation,
  createHandoverFormValues,
  handoverFormSchema,
  restoreHandoverDraft,
  type HandoverFormInput,
  type HandoverFormValues,
  type HandoverTarget,
} from "@/lib/releases/handoverForm";
import { findPropertyWarning } from "@/lib/releases/propertyWarning";
import { hasRecord } from "@/lib/store/pending/childRecords";

export interface HandoverFormProps extends HandoverTarget {
  assignment: Assignment;
  onSaved(handoverId: string): void;
}

interface HandoverFormState {
  form: UseFormReturn<HandoverFormInput, unknown, HandoverFormValues>;
  draftKey: string;
  submitForm(): Promise<void>;
}

export function useHandoverForm(
  { assignment, onSaved, ...target }: HandoverFormProps,
  canvasRef: RefObject<View | null>,
): HandoverFormState {
  const { authorization } = target;
  const session = useSession();
  const { generateId } = useAdapters();
  const requestConfirmation = useConfirmation();
  const requestApproval = useReleaseCheck(authorization);
  const storeSignatureImage = useSignatureImage(assignment.id, canvasRef);
  const confirmedAtRef = useRef<string | null>(null);
  const draftKey = `handover:${assignment.id}`;

  /** The server's check comes last, so that no prompt can make it stale. */
  async function confirmSave(): Promise<boolean> {
    const warning = findPropertyWarning(
      assignment,
      authorization.recipient_type,
    );
    const isWarningAccepted =
      !warning ||
      (await requestConfirmation({
        ...warning.prompt,
        confirmLabel: "Hand over anyway",
        cancelLabel: "Go back",
      }));
    const approval = isWarningAccepted ? await requestApproval() : null;
    confirmedAtRef.current = approval?.confirmed_at ?? null;
    return approval !== null;
  }

  async function saveHandover(values: HandoverFormValues): Promise<void> {
    const signature_photo_id = await storeSignatureImage(
      new Date().toISOString(),
    );
    await session.enqueueOperations([
      ...values.photo_ids.flatMap((id) =>
        session.draftPhotos.buildCreations(id),
      ),
      buildHandoverCreation(target, values, {
        signature_photo_id,
        confirmed_at: confirmedAtRef.current,
      }),
    ]);
  }

  const formScreen = useFormScreen<HandoverFormInput, HandoverFormValues>({
    draftKey,
    schema: handoverFormSchema,
    getDefaultValues: () =>
      createHandoverFormValues(generateId(), authorization.id),
    restoreDraft: (draft) =>
      hasRecord(assignment.handovers, draft.id)
        ? null
        : restoreHandoverDraft(draft, authorization.id),
    confirmSave,
    saveValues: saveHandover,
    onSaved: ({ id }) => onSaved(id),
  });
  return { ...formScreen, draftKey };
}
