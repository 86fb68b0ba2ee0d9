import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useStopDestination } from "@/hooks/addresses/useStopDestination";
import { describeAsset, splitAddress } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";

/** The asset heading of an assignment's subscreens. `children` is a `Pill`, which wraps before the text does. */
export function AssignmentHeading({
  assignment,
  children,
}: PropsWithChildren<AssignmentProps>): ReactNode {
  const destination = useStopDestination(assignment);
  return (
    <Row gap={SPACING.small} align="flex-start" justify="space-between" wrap>
      <Column gap={0} style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {describeAsset(assignment)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(
            assignment.case_number,
            splitAddress(
              destination?.address?.address_text ?? assignment.address,
            ).street,
          )}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: "100%" } });
