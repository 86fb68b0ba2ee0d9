import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

interface FormIntroductionProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntroduction({
  icon,
  title,
  message,
}: FormIntroductionProps): ReactNode {
  const { hasIllustrationSpace } = useLayout();
  return (
    <Column align="center" style={hasIllustrationSpace && styles.container}>
      {hasIllustrationSpace && (
        <IconTile
          icon={icon}
          size={60}
          color="onPrimary"
          backgroundColor="primary"
        />
      )}
      <Column gap={SPACING.tiny} style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.gap },
  text: { width: "100%", maxWidth: 330 },
});
