import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { IncidentWarningLine } from "@/components/incidents/IncidentWarnings";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useStopDestination } from "@/hooks/addresses/useStopDestination";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useRouteOrigin } from "@/hooks/runLists/useRouteOrigin";
import { useStopNavigation } from "@/hooks/runLists/useStopNavigation";
import { describeDistance } from "@/lib/addresses/labels";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import { describeAsset } from "@/lib/assignments/labels";
import { getWarningTitle } from "@/lib/evidence/incidents";
import { joinDetails } from "@/lib/format/text";

export function NextStopPanel({ assignment }: AssignmentProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const navigateToStop = useStopNavigation("navigate");
  const { origin } = useRouteOrigin();
  const destination = useStopDestination(assignment);
  const label = joinDetails(
    "Next stop",
    describeDistance(destination?.location ?? null, origin),
  );
  const warningTitle = getWarningTitle(assignment);
  const title = describeAsset(assignment);
  const address = destination?.title;
  const typeText = describeAssignmentType(assignment);
  return (
    <Row gap={0} style={styles.panel}>
      <Touchable
        accessibilityLabel={[
          joinDetails(label, warningTitle),
          title,
          joinDetails(address, typeText),
        ].join(", ")}
        onPress={() => router.navigate(`/assignments/${assignment.id}`)}
        style={styles.stop}
      >
        <Text variant="label" color="warning">
          {label}
        </Text>
        <IncidentWarningLine title={warningTitle} />
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {address}
        </Text>
        {typeText ? <Text variant="captionStrong">{typeText}</Text> : null}
      </Touchable>
      <IconButton
        icon="navigate"
        variant="primary"
        accessibilityLabel="Navigate to next stop"
        onPress={() => navigateToStop(assignment)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingRight: SPACING.gap,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  stop: { flex: 1, paddingHorizontal: SPACING.gap, paddingVertical: 10 },
}));
