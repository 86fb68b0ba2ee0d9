import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { DeactivationBanner } from "@/components/auth/DeactivationBanner";
import { SignInErrorBanner } from "@/components/auth/SignInErrorBanner";
import { PasswordField } from "@/components/form/PasswordField";
import { TextField } from "@/components/form/TextField";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useSessionManager, useSessionState } from "@/context/SessionContext";
import { useRequestForm } from "@/hooks/useRequestForm";
import {
  getDeactivation,
  requestSignIn,
  signInSchema,
} from "@/lib/accounts/signIn";

interface SignInFormProps {
  /** The account whose password was just reset. */
  resetUsername: string | undefined;
}

export function SignInForm({ resetUsername }: SignInFormProps): ReactNode {
  const router = useRouter();
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const endedSession =
    sessionState.status === "signed_out" ? sessionState : null;
  const expiredUsername = endedSession?.expiredUsername;
  const { form, submission, clearError } = useRequestForm({
    schema: signInSchema,
    defaultValues: {
      username: resetUsername ?? expiredUsername ?? "",
      password: "",
    },
    sendRequest: async (credentials) =>
      sessionManager.startSession(
        await requestSignIn(sessionManager.publicApi, credentials),
      ),
  });

  function openPasswordReset(): void {
    clearError();
    form.resetField("password");
    router.navigate("/reset-password");
  }

  function renderNotice(): ReactNode {
    // The error banner, beside the button, supersedes every notice.
    if (getDeactivation(submission.error)) return null;
    if (resetUsername) {
      return (
        <Banner
          tone="success"
          title="Password changed"
          message="Sign in with your new password."
        />
      );
    }
    if (endedSession?.deactivation)
      return <DeactivationBanner {...endedSession.deactivation} />;
    if (endedSession?.isErased) {
      return (
        <Banner
          tone="warning"
          icon="phone-portrait"
          title="A manager signed this phone out"
          message="Its orders were erased. Anything unsent is still here. Sign in to send it."
        />
      );
    }
    if (!expiredUsername) return null;
    return (
      <Banner
        tone="info"
        title="Your session ended"
        message="Anything unsent is still on this phone. Sign in to send it."
      />
    );
  }

  return (
    <>
      {renderNotice()}
      <TextField
        control={form.control}
        name="username"
        label="Username"
        icon="person"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      {submission.error && <SignInErrorBanner error={submission.error} />}
      <Column gap={SPACING.tiny}>
        <Button
          label="Sign in"
          isLoading={submission.isPending}
          onPress={submission.submitForm}
        />
        <Button
          label="Forgot password"
          variant="plain"
          size="small"
          onPress={openPasswordReset}
        />
      </Column>
    </>
  );
}
