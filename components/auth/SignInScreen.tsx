import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { SignInForm } from "@/components/auth/SignInForm";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const SMALL_LOGO_SIZE = 36;

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const { hasIllustrationSpace } = useLayout();
  const router = useRouter();
  const { resetUsername } = useLocalSearchParams<{ resetUsername?: string }>();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent
        extraKeyboardClearance={SIZES.control}
        style={styles.content}
      >
        {hasIllustrationSpace ? (
          <Column align="center" style={styles.brand}>
            <Logo />
            <Column gap={2} align="center">
              <Text variant="display">Hookline</Text>
              <Text variant="label" style={styles.tagline}>
                Recovery field app
              </Text>
            </Column>
          </Column>
        ) : (
          <Row justify="center">
            <Logo size={SMALL_LOGO_SIZE} />
            <Text variant="heading">Hookline</Text>
          </Row>
        )}

        <Card style={styles.card}>
          <Text variant="heading" role="heading">
            Sign in
          </Text>
          <SignInForm key={resetUsername} resetUsername={resetUsername} />
        </Card>

        <Touchable
          accessibilityLabel="Enter your invitation code"
          onPress={() => router.navigate("/accept-invitation")}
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
  brand: { marginBottom: SPACING.screen },
  tagline: { fontSize: 12, letterSpacing: 2.5 },
  card: {
    gap: SPACING.gap,
    padding: SPACING.large,
    paddingBottom: SPACING.small,
    borderRadius: RADII.sheet,
  },
  invitationLink: { minHeight: SIZES.touchTarget, justifyContent: "center" },
}));
