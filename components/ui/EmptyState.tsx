import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING, type Tone } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Describes the user's next step. */
  message: string;
  tone?: Tone;
}

/** A full-screen empty state. `children` are the action buttons. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactNode {
  const { hasIllustrationSpace } = useLayout();
  return (
    <Column gap={20} align="center" justify="center" style={styles.container}>
      {hasIllustrationSpace && <IconTile icon={icon} tone={tone} size={92} />}
      <Column gap={SPACING.small}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      <Column style={styles.actions}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    padding: SPACING.large,
  },
  actions: { alignSelf: "stretch" },
});
