import type { ReactNode } from "react";

import {
  SAVE_FAILURE_PROPS,
  SubmitFooter,
  type SubmitFooterProps,
} from "@/components/form/SubmitFooter";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import type { Submission } from "@/hooks/useRequestForm";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";

interface RequestSheetProps extends Omit<SheetProps, "footer"> {
  submission: Submission;
  /** The failure texts default to `SAVE_FAILURE_PROPS`. Null hides the button. */
  submitProps: (Partial<SubmitFooterProps> & { label: string }) | null;
  hasUnsavedInput?: boolean;
}

/** The sheet of a `useRequestForm`. It prompts before it discards input or an unconfirmed request. */
export function RequestSheet({
  submission,
  submitProps,
  hasUnsavedInput = false,
  onClose,
  ...sheetProps
}: RequestSheetProps): ReactNode {
  const dismissSheet = useSheetDismissal(
    hasUnsavedInput || submission.isPending || submission.isOutcomeUnknown,
    onClose,
    submission.leavePrompt,
  );
  return (
    <Sheet
      {...sheetProps}
      onClose={dismissSheet}
      footer={
        submitProps && (
          <SubmitFooter
            {...SAVE_FAILURE_PROPS}
            {...submitProps}
            submission={submission}
          />
        )
      }
    />
  );
}
