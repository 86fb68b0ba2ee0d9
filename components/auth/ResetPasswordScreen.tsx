import { useState, type ReactNode } from "react";

import { ResetCodeStep } from "@/components/auth/ResetCodeStep";
import { ResetRecipientStep } from "@/components/auth/ResetRecipientStep";
import type { ResetRecipient } from "@/lib/accounts/passwords";

export function ResetPasswordScreen(): ReactNode {
  const [step, setStep] = useState<"recipient" | "code">("recipient");
  const [recipient, setRecipient] = useState<ResetRecipient>({
    channel: "email",
    address: "",
  });

  function openCodeStep(newRecipient: ResetRecipient): void {
    setRecipient(newRecipient);
    setStep("code");
  }

  return step === "recipient" ? (
    <ResetRecipientStep
      initialRecipient={recipient}
      onContinue={openCodeStep}
    />
  ) : (
    <ResetCodeStep
      recipient={recipient}
      onEditRecipient={() => setStep("recipient")}
    />
  );
}
