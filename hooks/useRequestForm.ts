import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { AccessibilityInfo, Keyboard } from "react-native";
import type { ZodType } from "zod";

import { describeRequestError } from "@/lib/api/failureMessages";
import { getRequestFailure } from "@/lib/api/requestFailure";
import {
  findServerFieldErrors,
  type ServerFieldError,
} from "@/lib/forms/serverFieldErrors";

interface RequestFormOptions<
  Input extends FieldValues,
  Output extends FieldValues,
  Result,
> {
  schema: ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  serverFieldErrors?: ServerFieldError<FieldPath<NoInfer<Input>>>[];
  sendRequest(values: NoInfer<Output>): Promise<Result>;
  onSuccess?(result: Result, values: NoInfer<Output>): void;
}

export interface Submission {
  submitForm(): Promise<void>;
  isPending: boolean;
  /** The last request's error, unless a field shows it. */
  error: Error | null;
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
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function findFieldErrors(error: Error): ServerFieldError<FieldPath<Input>>[] {
    return findServerFieldErrors(getRequestFailure(error), serverFieldErrors);
  }

  function reportError(error: Error): void {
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
    mutationFn: sendRequest,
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
    },
    clearError: reset,
  };
}
