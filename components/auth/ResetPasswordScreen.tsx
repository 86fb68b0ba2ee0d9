import { useState, type ReactNode } from "react";

import { ResetCodeStep } from "@/components/auth/ResetCodeStep";
import { ResetRecipientStep } from "@/components/auth/ResetRecipientStep";
import type { ResetRecipient } from "@/lib/accounts/passwords";

export function ResetPasswordScreen(): ReactNode {
  const [step, setStep] = useState<"recipient" | "code">("recipient");
  const [wasCodeRequested, setWasCodeRequested] = useState(false);
  const [recipient, setRecipient] = useState<ResetRecipient>({
    channel: "email",
    address: "",
  });

  function openCodeStep(
    newRecipient: ResetRecipient,
    hasNewCode: boolean,
  ): void {
    setWasCodeRequested(hasNewCode);
    setRecipient(newRecipient);
    setStep("code");
  }

  return step === "recipient" ? (
    <ResetRecipientStep
      initialRecipient={recipient}
      onCodeRequested={(newRecipient) => openCodeStep(newRecipient, true)}
      onSkipRequest={(newRecipient) => openCodeStep(newRecipient, false)}
    />
  ) : (
    <ResetCodeStep
      recipient={recipient}
      wasCodeRequested={wasCodeRequested}
      onEditRecipient={() => setStep("recipient")}
    />
  );
}
