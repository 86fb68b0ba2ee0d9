import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { ResendCodeButton } from "@/components/auth/ResendCodeButton";
import { FormSection } from "@/components/form/FormSection";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useSessionManager } from "@/context/SessionContext";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useRequestForm } from "@/hooks/useRequestForm";
import {
  PASSWORD_RESET_FIELD_ERRORS,
  passwordResetSchema,
  RESET_CODE_SENT_MESSAGE,
  resetPassword,
  type ResetRecipient,
} from "@/lib/accounts/passwords";
import { formatPhoneNumber } from "@/lib/format/text";

interface ResetCodeStepProps {
  recipient: ResetRecipient;
  /** False when the user already had a code, so that none was requested. */
  wasCodeRequested: boolean;
  onEditRecipient(): void;
}

export function ResetCodeStep({
  recipient,
  wasCodeRequested,
  onEditRecipient,
}: ResetCodeStepProps): ReactNode {
  const router = useRouter();
  const { publicApi } = useSessionManager();
  const isEmail = recipient.channel === "email";
  const { form, submission } = useRequestForm({
    schema: passwordResetSchema,
    defaultValues: { code: "", new_password: "" },
    serverFieldErrors: PASSWORD_RESET_FIELD_ERRORS,
    sendRequest: (values) =>
      resetPassword(publicApi, { ...recipient, ...values }),
    onSuccess: returnToSignIn,
  });
  const allowLeaving = useLeavePrompt(
    form.formState.isDirty,
    submission.leavePrompt,
  );

  function returnToSignIn(resetUsername: string): void {
    allowLeaving();
    router.dismissTo({ pathname: "/sign-in", params: { resetUsername } });
  }

  return (
    <Screen
      title="Reset Password"
      footer={
        <SubmitFooter
          label="Set new password"
          errorTitle="Password not changed"
          unknownOutcomeText={{
            title: "Your password may have changed",
            message:
              "Try signing in with the new one. If that fails, enter the code again.",
          }}
          submission={submission}
        />
      }
    >
      <ScrollContent>
        <Banner
          tone="info"
          icon={isEmail ? "mail" : "chatbubble"}
          title={
            wasCodeRequested
              ? RESET_CODE_SENT_MESSAGE
              : "Enter the code you have"
          }
          message={`Look for ${isEmail ? "an e-mail" : "a text"} to ${formatPhoneNumber(recipient.address)}. The code works for 10 minutes.`}
        />
        <FormSection>
          <TextField
            control={form.control}
            name="code"
            label="6-digit code"
            hint="Use the newest one. You can ask for 3 an hour."
            icon="keypad"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            isIdentifier
          />
          <NewPasswordField
            control={form.control}
            name="new_password"
            label="New password"
            onSubmit={submission.submitForm}
          />
        </FormSection>
        <ResendCodeButton recipient={recipient} />
        <Button
          label={isEmail ? "Use a different address" : "Use a different number"}
          variant="plain"
          size="small"
          onPress={onEditRecipient}
        />
      </ScrollContent>
    </Screen>
  );
}
