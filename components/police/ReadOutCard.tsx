import type { ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { ReadOutItem } from "@/lib/towing/policeNotification";

const NUMBER_SIZE = 28;
/** Keeps 17 characters on one line. */
const MAX_VIN_FONT_SCALE = 1.6;

export function ReadOutCard({ items }: { items: ReadOutItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <ListCard title="Read this out">
      {items.map(({ label, value, detail, isIdentifier }, index) => (
        <Row key={label} align="flex-start" accessible style={styles.row}>
          <View style={styles.number}>
            <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Column gap={1} fill>
            <Text variant="label">{label}</Text>
            <Text
              variant={isIdentifier ? "identifier" : "title"}
              selectable
              style={isIdentifier && styles.identifier}
            >
              {value}
            </Text>
            {detail ? (
              <Text
                variant={isIdentifier ? "identifier" : "caption"}
                color="secondaryText"
                maxFontSizeMultiplier={
                  isIdentifier ? MAX_VIN_FONT_SCALE : MAX_FONT_SCALE
                }
                selectable
              >
                {detail}
              </Text>
            ) : null}
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.card, paddingVertical: 10 },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    marginTop: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: NUMBER_SIZE / 2,
    backgroundColor: colors.inset,
  },
  identifier: { fontSize: 22, lineHeight: 28, letterSpacing: 2 },
}));
