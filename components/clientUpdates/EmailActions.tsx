import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useUpdatesRefetch } from "@/hooks/clientUpdates/useUpdateQueries";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useWriteRequest } from "@/hooks/useWriteRequest";
import type { EmailActionOption } from "@/lib/clientUpdates/emailActions";
import {
  applyEmailAction,
  type ClientEmail,
} from "@/lib/clientUpdates/requests";

interface EmailActionsProps {
  email: ClientEmail;
  options: EmailActionOption[];
}

export function EmailActions({ email, options }: EmailActionsProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const { runRequest, isPending } = useWriteRequest(useUpdatesRefetch());

  async function requestAction({
    action,
    label,
    warning,
    successMessage,
  }: EmailActionOption): Promise<void> {
    const isConfirmed =
      !warning ||
      (await requestConfirmation({
        title: `${label}?`,
        message: warning,
        confirmLabel: `Yes, ${label.toLowerCase()}`,
        cancelLabel: "Go back",
      }));
    if (!isConfirmed) return;
    runRequest({
      sendRequest: (api) => applyEmailAction(api, email, action),
      successMessage: ({ is_applied }) =>
        is_applied
          ? { message: successMessage }
          : {
              message: "Nothing was done, because its status had changed.",
              tone: "warning",
            },
      errorTitle: "Nothing was changed",
      unknownOutcomeMessage:
        "The server didn’t confirm this. Check the e-mail’s status.",
    });
  }

  return (
    <Column gap={SPACING.small} fill>
      {options.map((option, index) => (
        <Button
          key={option.action}
          label={option.label}
          variant={index === 0 ? "primary" : "secondary"}
          disabled={isPending}
          onPress={() => void requestAction(option)}
        />
      ))}
    </Column>
  );
}
