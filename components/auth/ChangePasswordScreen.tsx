import type { ReactNode } from "react";

import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { FormSection } from "@/components/form/FormSection";
import { PasswordField } from "@/components/form/PasswordField";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useSession } from "@/context/SessionContext";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useGoBack } from "@/hooks/useGoBack";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import {
  changePassword,
  PASSWORD_CHANGE_FIELD_ERRORS,
  passwordChangeSchema,
  repeatPasswordChange,
} from "@/lib/accounts/passwords";

export function ChangePasswordScreen(): ReactNode {
  const { api } = useSession();
  const goBack = useGoBack();
  const showToast = useToast();
  const { form, submission } = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: "", new_password: "" },
    serverFieldErrors: PASSWORD_CHANGE_FIELD_ERRORS,
    sendRequest: (values, isRepeat) =>
      isRepeat
        ? repeatPasswordChange(api, values)
        : changePassword(api, values),
    onSuccess: confirmAndLeave,
  });
  const allowLeaving = useLeavePrompt(
    form.formState.isDirty,
    submission.leavePrompt,
  );

  function confirmAndLeave(): void {
    showToast({ message: "Password changed" });
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title="Change password"
      footer={
        <SubmitFooter
          label="Save new password"
          errorTitle="Password not changed"
          unknownOutcomeText={{
            title: "Your password may have changed",
            message: "The server didn’t confirm it. Save again to be sure.",
          }}
          submission={submission}
        />
      }
    >
      <ScrollContent>
        <FormIntroduction
          icon="lock-closed"
          title="Choose a new password"
          message="You’ll stay signed in here, and be signed out on your other devices."
        />
        <FormSection>
          <PasswordField
            control={form.control}
            name="current_password"
            label="Current password"
            autoComplete="current-password"
          />
          <NewPasswordField
            control={form.control}
            name="new_password"
            label="New password"
            onSubmit={submission.submitForm}
          />
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}
