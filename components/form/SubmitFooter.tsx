import type { ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import type { Submission } from "@/hooks/useRequestForm";
import { describeRequestError } from "@/lib/api/failureMessages";

interface SubmitFooterProps extends Omit<ButtonProps, "onPress" | "isLoading"> {
  submission: Submission;
  /** The error banner's title, such as "Not saved". */
  errorTitle: string;
}

/** The sticky submit button and error banner of a `useRequestForm`. */
export function SubmitFooter({
  submission,
  errorTitle,
  ...buttonProps
}: SubmitFooterProps): ReactNode {
  // The footer moves with the keyboard, and must not cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Column fill>
      {submission.error && (
        <Banner
          tone="danger"
          title={errorTitle}
          message={
            isKeyboardVisible
              ? undefined
              : describeRequestError(submission.error)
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
