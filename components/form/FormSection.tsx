import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";

interface FormSectionProps extends PropsWithChildren {
  title?: string;
  caption?: string;
}

export function FormSection({
  title,
  caption,
  children,
}: FormSectionProps): ReactNode {
  return (
    <Card style={styles.section}>
      {title ? (
        <Row gap={SPACING.tiny} align="baseline" justify="space-between" wrap>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Row>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.card } });
