import type { RefObject } from "react";
import type { UseFormReturn } from "react-hook-form";
import type { View } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useSignatureImage } from "@/hooks/signatures/useSignatureImage";
import { useFormScreen } from "@/hooks/useFormScreen";
import type { Assignment, PropertyItem } from "@/lib/api/types";
import {
  buildDispositionCreation,
  createDispositionFormValues,
  DISPOSITION_SCHEMAS,
  restoreDispositionDraft,
  type DispositionFormValues,
  type PropertyOutcome,
} from "@/lib/lots/dispositionForm";

export interface DispositionTarget {
  assignment: Assignment;
  outcome: PropertyOutcome;
  /** The items from which the user chooses. */
  items: PropertyItem[];
}

interface DispositionFormState {
  form: UseFormReturn<DispositionFormValues>;
  draftKey: string;
  submitForm(): Promise<void>;
}

export function useDispositionForm(
  { assignment, outcome, items }: DispositionTarget,
  canvasRef: RefObject<View | null>,
): DispositionFormState {
  const session = useSession();
  const { generateId } = useAdapters();
  const storeSignatureImage = useSignatureImage(assignment.id, canvasRef);
  const draftKey = `property_disposition:${assignment.id}:${outcome}`;

  async function saveDisposition(values: DispositionFormValues): Promise<void> {
    const photo_id =
      outcome === "returned"
        ? await storeSignatureImage(new Date().toISOString())
        : values.photo_id;
    await session.enqueueOperations([
      ...session.draftPhotos.buildCreations(values.photo_id),
      buildDispositionCreation(assignment.id, outcome, { ...values, photo_id }),
    ]);
  }

  const formScreen = useFormScreen<
    DispositionFormValues,
    DispositionFormValues
  >({
    draftKey,
    schema: DISPOSITION_SCHEMAS[outcome],
    getDefaultValues: () =>
      createDispositionFormValues(generateId(), assignment, outcome, items),
    restoreDraft: (draft) => restoreDispositionDraft(draft, items),
    saveValues: saveDisposition,
    successMessage: "Property list updated",
  });
  return { ...formScreen, draftKey };
}
