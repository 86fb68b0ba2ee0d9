import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

import { usePhotoImportQueue } from "@/context/PhotoImportContext";
import { useSession } from "@/context/SessionContext";
import { useToast } from "@/hooks/useToast";

export interface DraftFormOptions<
  Input extends FieldValues,
  Output extends FieldValues,
> {
  /** Names the form and its record, such as `attempt:<assignment id>`. */
  draftKey: string;
  schema: ZodType<Output, Input>;
  /** Called once. Include the new record's id and the version shown, so a draft keeps them. */
  getDefaultValues(): DefaultValues<Input>;
  /** Distinguishes user input from prefilled values. By default, every change is user input. */
  hasUserInput?(values: Input): boolean;
  /** Returns the draft's user input over values prefilled anew, or null to ignore the draft. */
  restoreDraft?(draft: Input): DefaultValues<Input> | null;
  onDraftWrite?(result: "saved" | "failed"): void;
}

interface DraftForm<Input extends FieldValues, Output extends FieldValues> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Deletes the draft with its unqueued photos. Later changes are not stored. */
  deleteDraft(): Promise<void>;
}

/** A form whose input is stored as it is typed, and restored after a restart. */
export function useDraftForm<
  Input extends FieldValues,
  Output extends FieldValues,
>({
  draftKey,
  schema,
  getDefaultValues,
  hasUserInput = () => true,
  restoreDraft,
  onDraftWrite,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const { drafts, draftPhotos } = useSession();
  const photoImportQueue = usePhotoImportQueue();
  const isDeletedRef = useRef(false);
  const showToast = useToast();
  const [defaultValues] = useState(() => {
    const draft = drafts.getDraft<Input & DefaultValues<Input>>(draftKey);
    if (!draft || !hasUserInput(draft)) return getDefaultValues();
    return restoreDraft ? (restoreDraft(draft) ?? getDefaultValues()) : draft;
  });
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { subscribe } = form;
  const reportWrite = useEffectEvent((result: "saved" | "failed") =>
    onDraftWrite?.(result),
  );
  const writeDraft = useEffectEvent((values: Input) =>
    hasUserInput(values)
      ? drafts.saveDraft(draftKey, values)
      : drafts.deleteDraft(draftKey),
  );

  useEffect(() => {
    let hasReportedFailure = false;

    function reportFailure(error: unknown): void {
      reportWrite("failed");
      if (hasReportedFailure) return;
      hasReportedFailure = true;
      console.warn(`draft ${draftKey} could not be stored`, error);
      showToast({
        message: "Draft not saved. Your phone may be out of space.",
        tone: "danger",
      });
    }

    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isDeletedRef.current) return;
        void writeDraft(values).then(() => reportWrite("saved"), reportFailure);
      },
    });
  }, [draftKey, showToast, subscribe]);

  async function deleteDraft(): Promise<void> {
    isDeletedRef.current = true;
    photoImportQueue.cancelImports(draftKey);
    await Promise.all([
      draftPhotos.deleteFormPhotos(draftKey),
      drafts.deleteDraft(draftKey),
    ]);
  }

  return { form, deleteDraft };
}
