import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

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
  /** Return false to start from the default values although a draft is stored. */
  canRestoreDraft?(values: Input): boolean;
  onDraftWrite?(result: "saved" | "failed"): void;
}

/** A form whose input is stored as it is typed, and restored after a restart. */
export function useDraftForm<
  Input extends FieldValues,
  Output extends FieldValues,
>({
  draftKey,
  schema,
  getDefaultValues,
  canRestoreDraft = () => true,
  onDraftWrite,
}: DraftFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const { drafts } = useSession();
  const showToast = useToast();
  const [defaultValues] = useState(() => {
    const draft = drafts.getDraft<Input & DefaultValues<Input>>(draftKey);
    return draft && canRestoreDraft(draft) ? draft : getDefaultValues();
  });
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { subscribe } = form;
  const reportWrite = useEffectEvent((result: "saved" | "failed") =>
    onDraftWrite?.(result),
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
      callback: ({ values }) =>
        void drafts
          .saveDraft(draftKey, values)
          .then(() => reportWrite("saved"), reportFailure),
    });
  }, [draftKey, drafts, showToast, subscribe]);

  return form;
}
