import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import type { Submission } from "@/hooks/useRequestForm";
import { describeRequestError } from "@/lib/api/failureMessages";

interface SubmitFooterProps extends Omit<ButtonProps, "onPress" | "isLoading"> {
  submission: Submission;
  /** Says what did not happen, such as "Not saved". */
  errorTitle: string;
}

/** The button of a `useRequestForm`, below its error, which so needs no scrolling. */
export function SubmitFooter({
  submission,
  errorTitle,
  ...buttonProps
}: SubmitFooterProps): ReactNode {
  return (
    <Column fill>
      {submission.error && (
        <Banner
          tone="danger"
          title={errorTitle}
          message={describeRequestError(submission.error)}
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
