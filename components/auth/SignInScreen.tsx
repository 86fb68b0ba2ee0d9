import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { SafeAreaView } from "react-native-safe-area-context";

import { PasswordField } from "@/components/form/PasswordField";
import { TextField } from "@/components/form/TextField";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useSessionManager, useSessionState } from "@/context/SessionContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { Schemas } from "@/lib/api/types";
import {
  describeSignInError,
  requestSignIn,
  signInSchema,
} from "@/lib/auth/signIn";

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const expiredUsername =
    sessionState.status === "signed_out" ? sessionState.expiredUsername : null;

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { username: expiredUsername ?? "", password: "" },
  });
  const signIn = useMutation({
    mutationFn: async (credentials: Schemas["LoginRequest"]) =>
      sessionManager.startSession(
        await requestSignIn(sessionManager.publicApi, credentials),
      ),
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent style={styles.content}>
        <Column align="center">
          <Logo />
          <Column gap={2} align="center">
            <Text variant="display">Hookline</Text>
            <Text variant="label" style={styles.tagline}>
              Recovery field app
            </Text>
          </Column>
        </Column>

        <Card style={styles.card}>
          <Text variant="heading" role="heading">
            Sign in
          </Text>
          {expiredUsername && signIn.isIdle ? (
            <Banner
              tone="info"
              title="Your session ended"
              message="Anything not sent yet is safe, and goes out when you sign in."
            />
          ) : null}
          <TextField
            control={control}
            name="username"
            label="Username"
            icon="person"
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
          />
          <PasswordField
            control={control}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
          {signIn.isError && (
            <Banner tone="danger" title={describeSignInError(signIn.error)} />
          )}
          <Column gap={SPACING.tiny}>
            <Button
              label="Sign in"
              isLoading={signIn.isPending}
              onPress={submitForm}
            />
            <Button
              label="Forgot password"
              variant="plain"
              size="small"
              onPress={() => router.push("/reset-password")}
            />
          </Column>
        </Card>

        <Touchable
          accessibilityLabel="Enter your invitation code"
          onPress={() => router.push("/accept-invitation")}
          style={styles.invitationLink}
        >
          <Text variant="caption" align="center">
            New here?{" "}
            <Text variant="captionStrong">Enter your invitation code</Text>
          </Text>
        </Touchable>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { justifyContent: "center", maxWidth: 440, padding: SPACING.large },
  tagline: { fontSize: 12, letterSpacing: 2.5 },
  card: {
    gap: SPACING.gap,
    marginTop: SPACING.screen,
    padding: SPACING.large,
    paddingBottom: SPACING.small,
    borderRadius: RADII.sheet,
  },
  invitationLink: { minHeight: SIZES.touchTarget, justifyContent: "center" },
}));
