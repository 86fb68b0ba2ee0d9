import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { FormIntroduction } from "@/components/auth/FormIntroduction";
import { NewPasswordField } from "@/components/auth/NewPasswordField";
import { FormSection } from "@/components/form/FormSection";
import { SubmitFooter } from "@/components/form/SubmitFooter";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useSessionManager } from "@/context/SessionContext";
import { useLeavePrompt } from "@/hooks/useDiscardPrompt";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import {
  acceptInvitation,
  INVITATION_ACCEPTANCE_FIELD_ERRORS,
  invitationAcceptanceSchema,
} from "@/lib/accounts/invitationAcceptance";
import type { Schemas } from "@/lib/api/types";

export function AcceptInvitationScreen(): ReactNode {
  const router = useRouter();
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const { form, submission } = useRequestForm({
    schema: invitationAcceptanceSchema,
    defaultValues: { code: "", username: "", password: "" },
    serverFieldErrors: INVITATION_ACCEPTANCE_FIELD_ERRORS,
    sendRequest: async (values) =>
      startSession(await acceptInvitation(sessionManager.publicApi, values)),
  });
  const allowLeaving = useLeavePrompt(
    form.formState.isDirty,
    submission.leavePrompt,
  );

  async function startSession(login: Schemas["LoginResponse"]): Promise<void> {
    try {
      await sessionManager.startSession(login);
    } catch (error) {
      console.warn(`Cannot start a session for user ${login.user.id}`, error);
      showToast({
        message:
          "Your account was created, but this phone couldn’t sign in. It may be out of space.",
        tone: "warning",
      });
      allowLeaving();
      router.dismissTo("/sign-in");
    }
  }

  return (
    <Screen
      title="Accept invitation"
      footer={
        <SubmitFooter
          label="Create account"
          errorTitle="Couldn’t finish"
          unknownOutcomeText={{
            title: "Your account may have been created",
            message:
              "Try signing in with this username and password. If that fails, enter the code again.",
          }}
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
