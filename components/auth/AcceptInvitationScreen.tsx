import type { ReactNode } from "react";

import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { FormSection } from "@/components/form/FormSection";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useSessionManager } from "@/context/SessionContext";
import { useDiscardPrompt } from "@/hooks/useDiscardPrompt";
import { useRequestForm } from "@/hooks/useRequestForm";
import {
  acceptInvitation,
  INVITATION_ACCEPTANCE_FIELD_ERRORS,
  invitationAcceptanceSchema,
} from "@/lib/accounts/invitationAcceptance";

export function AcceptInvitationScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const { form, submission } = useRequestForm({
    schema: invitationAcceptanceSchema,
    defaultValues: { code: "", username: "", password: "" },
    serverFieldErrors: INVITATION_ACCEPTANCE_FIELD_ERRORS,
    sendRequest: async (values) =>
      sessionManager.startSession(
        await acceptInvitation(sessionManager.publicApi, values),
      ),
  });
  useDiscardPrompt(form.formState.isDirty);

  return (
    <Screen
      title="Accept invitation"
      footer={
        <SubmitFooter
          label="Create account"
          errorTitle="Couldn’t finish"
          submission={submission}
        />
      }
    >
      <ScrollContent>
        <FormIntroduction
          icon="people"
          title="Join your team"
          message="Your manager sent you a code by e-mail and text. Enter it, then choose how you’ll sign in."
        />
        <FormSection>
          <TextField
            control={form.control}
            name="code"
            label="Invitation code"
            icon="ticket"
            autoComplete="one-time-code"
            isIdentifier
          />
          <TextField
            control={form.control}
            name="username"
            label="Choose a username"
            icon="person"
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
          />
          <NewPasswordField
            control={form.control}
            name="password"
            label="Choose a password"
            onSubmit={submission.submitForm}
          />
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}
