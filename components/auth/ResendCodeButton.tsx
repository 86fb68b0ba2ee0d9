import { useMutation } from "@tanstack/react-query";
import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useSessionManager } from "@/context/SessionContext";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useToast } from "@/hooks/useToast";
import {
  requestResetCode,
  RESET_CODE_SENT_MESSAGE,
  type ResetRecipient,
} from "@/lib/accounts/passwords";
import { describeRequestError } from "@/lib/api/failureMessages";

/** A new code invalidates the previous one, and each account is limited to three per hour. */
const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({
  recipient,
}: {
  recipient: ResetRecipient;
}): ReactNode {
  const { publicApi } = useSessionManager();
  const showToast = useToast();
  const nowMs = useCurrentTimeMs(millisecondsInSecond);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSeconds =
    RESEND_DELAY_SECONDS - differenceInSeconds(nowMs, sentAtMs);
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestResetCode(publicApi, recipient),
    onSuccess: () => {
      setSentAtMs(nowMs);
      showToast({ message: RESET_CODE_SENT_MESSAGE });
    },
    onError: (error) =>
      showToast({ message: describeRequestError(error), tone: "danger" }),
  });

  return (
    <Button
      label={
        remainingSeconds > 0
          ? `Send a new code in ${remainingSeconds} sec`
          : "Send a new code"
      }
      variant="secondary"
      size="small"
      icon="refresh"
      disabled={remainingSeconds > 0}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
