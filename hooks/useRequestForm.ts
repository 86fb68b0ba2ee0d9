import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { AccessibilityInfo, Keyboard } from "react-native";
import type { ZodType } from "zod";

import type { ConfirmationPrompt } from "@/context/OverlayContext";
import { DISCARD_PROMPT } from "@/hooks/useDiscardPrompt";
import { describeRequestError } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";
import {
  findServerFieldErrors,
  type ServerFieldError,
} from "@/lib/forms/serverFieldErrors";

const UNCONFIRMED_REQUEST_PROMPT: ConfirmationPrompt = {
  title: "Leave without a confirmation?",
  message: "This may already have gone through, and leaving won’t undo it.",
  confirmLabel: "Leave",
  cancelLabel: "Stay",
};

interface RequestFormOptions<
  Input extends FieldValues,
  Output extends FieldValues,
  Result,
> {
  schema: ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  serverFieldErrors?: ServerFieldError<FieldPath<NoInfer<Input>>>[];
  /** `isRepeat` is true when an earlier request of this form may have been applied. */
  sendRequest(values: NoInfer<Output>, isRepeat: boolean): Promise<Result>;
  onSuccess?(result: Result, values: NoInfer<Output>): void;
}

export interface Submission {
  submitForm(): Promise<void>;
  isPending: boolean;
  /** The last request's error, unless a field shows it. */
  error: Error | null;
  /** True from an `UnknownOutcomeError` until a request succeeds. */
  isOutcomeUnknown: boolean;
  /** The prompt to show before the form's input is discarded. */
  leavePrompt: ConfirmationPrompt;
}

/** A form that submits an API request. A failed request keeps the input. */
export function useRequestForm<
  Input extends FieldValues,
  Output extends FieldValues,
  Result,
>({
  schema,
  defaultValues,
  serverFieldErrors = [],
  sendRequest,
  onSuccess,
}: RequestFormOptions<Input, Output, Result>): {
  form: UseFormReturn<Input, unknown, Output>;
  submission: Submission;
  clearError(): void;
} {
  // `isPending` changes a render too late to stop a double tap or a second return key.
  const isSendingRef = useRef(false);
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function findFieldErrors(error: Error): ServerFieldError<FieldPath<Input>>[] {
    return findServerFieldErrors(getRequestFailure(error), serverFieldErrors);
  }

  function reportError(error: Error): void {
    if (error instanceof UnknownOutcomeError) setIsOutcomeUnknown(true);
    const fieldErrors = findFieldErrors(error);
    fieldErrors.forEach(({ field, message }, index) =>
      form.setError(field, { message }, { shouldFocus: index === 0 }),
    );
    // iOS has no live regions, so VoiceOver would not notice the error.
    AccessibilityInfo.announceForAccessibility(
      fieldErrors[0]?.message ?? describeRequestError(error),
    );
  }

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (values: Output) => sendRequest(values, isOutcomeUnknown),
    onSuccess: () => setIsOutcomeUnknown(false),
    onError: reportError,
    onSettled: () => {
      isSendingRef.current = false;
    },
  });

  function sendValues(values: Output): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    Keyboard.dismiss();
    // Passed here, `onSuccess` is skipped once the form has closed, so it navigates nowhere.
    mutate(values, { onSuccess });
  }

  return {
    form,
    submission: {
      submitForm: () => form.handleSubmit(sendValues)(),
      isPending,
      error: error && findFieldErrors(error).length === 0 ? error : null,
      isOutcomeUnknown,
      leavePrompt:
        isPending || isOutcomeUnknown
          ? UNCONFIRMED_REQUEST_PROMPT
          : DISCARD_PROMPT,
    },
    clearError: reset,
  };
}
