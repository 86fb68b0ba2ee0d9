import type { ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import type { Submission } from "@/hooks/useRequestForm";
import { describeRequestError } from "@/lib/api/failureMessages";
import { UnknownOutcomeError } from "@/lib/api/writeRequests";

export interface SubmitFooterProps extends Omit<
  ButtonProps,
  "onPress" | "isLoading"
> {
  submission: Submission;
  /** The banner's title after an unsent or rejected request, such as "Not saved". */
  errorTitle: string;
  /** The banner after a request that may have been applied. */
  unknownOutcomeText: { title: string; message: string };
}

/** For a save that is safe to repeat. */
export const SAVE_FAILURE_PROPS = {
  errorTitle: "Not saved",
  unknownOutcomeText: {
    title: "This may have been saved",
    message: "The server didn’t confirm it. Save again to be sure.",
  },
};

/** The sticky submit button and error banner of a `useRequestForm`. */
export function SubmitFooter({
  submission,
  errorTitle,
  unknownOutcomeText,
  ...buttonProps
}: SubmitFooterProps): ReactNode {
  // The footer moves with the keyboard, and must not cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { error, isOutcomeUnknown } = submission;
  const errorMessage =
    error && !(error instanceof UnknownOutcomeError)
      ? describeRequestError(error)
      : null;
  // A failed repeat says nothing about the earlier request, so its title stays.
  return (
    <Column fill>
      {(error || isOutcomeUnknown) && (
        <Banner
          tone={isOutcomeUnknown ? "warning" : "danger"}
          title={isOutcomeUnknown ? unknownOutcomeText.title : errorTitle}
          message={
            isKeyboardVisible
              ? undefined
              : (errorMessage ?? unknownOutcomeText.message)
          }
        />
      )}
      <Button
        isLoading={submission.isPending}
        onPress={submission.submitForm}
        {...buttonProps}
      />
    </Column>
  );
}
