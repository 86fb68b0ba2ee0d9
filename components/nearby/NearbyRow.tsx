import { useRouter } from "expo-router";
import upperFirst from "lodash/upperFirst";
import { memo, type ReactNode } from "react";

import { STATUS_APPEARANCE } from "@/components/assignments/StatusPill";
import { IncidentWarningLine } from "@/components/incidents/IncidentWarnings";
import { Column, Row } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING, type Tone } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useStopNavigation } from "@/hooks/runLists/useStopNavigation";
import { useLayout } from "@/hooks/useLayout";
import {
  describeDestination,
  getDestinationIcon,
  NO_DESTINATION_TEXT,
  UNLOCATED_LABEL,
} from "@/lib/addresses/labels";
import { describeAsset } from "@/lib/assignments/labels";
import { getWarningTitle } from "@/lib/evidence/incidents";
import { joinDetails } from "@/lib/format/text";
import type { NearbyAssignment } from "@/lib/nearby/nearbyAssignments";

const NO_BREAK_SPACE = "\u00A0";

export function getNearbyAppearance({
  assignment: { status },
  destination,
}: NearbyAssignment): { icon: IconName; tone: Tone } {
  const { icon, tone } = STATUS_APPEARANCE[status];
  return destination && status !== "OnHold"
    ? { icon: getDestinationIcon(destination), tone }
    : { icon, tone };
}

const NavigateButton = memo(function NavigateButton({
  assignment,
  destination,
  isPrimary,
}: NearbyAssignment & { isPrimary: boolean }): ReactNode {
  const navigateToStop = useStopNavigation("navigate");
  if (!destination) return null;
  return (
    <IconButton
      icon="navigate"
      variant={isPrimary ? "primary" : "secondary"}
      accessibilityLabel={`Navigate to ${describeAsset(assignment)}`}
      onPress={() => navigateToStop(assignment, destination)}
    />
  );
});

interface NearbyRowProps extends NearbyAssignment {
  distanceText: string | null;
  isFirst: boolean;
  nowMs: number;
}

export const NearbyRow = memo(function NearbyRow({
  distanceText,
  isFirst,
  nowMs,
  ...item
}: NearbyRowProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const { assignment, destination } = item;
  const isHeld = assignment.status === "OnHold";
  const warningTitle = getWarningTitle(assignment);
  const title = describeAsset(assignment);
  const caption = upperFirst(
    joinDetails(
      isHeld && "On hold · Do not recover",
      destination?.location ? distanceText : UNLOCATED_LABEL,
      !isHeld && destination && describeDestination(destination, nowMs),
      !destination && NO_DESTINATION_TEXT,
    ),
  );
  // Without a distance, only the address says where it is.
  const addressText = distanceText ? null : destination?.title;

  return (
    <Row gap={SPACING.small} style={[styles.row, !isFirst && styles.divided]}>
      <Touchable
        accessibilityLabel={[
          warningTitle,
          title,
          assignment.plate,
          caption,
          addressText,
        ]
          .filter(Boolean)
          .join(", ")}
        onPress={() => router.navigate(`/assignments/${assignment.id}`)}
        style={styles.content}
      >
        {!hasLargeText && <IconTile {...getNearbyAppearance(item)} size={40} />}
        <Column gap={1} fill>
          <IncidentWarningLine title={warningTitle} />
          <Text variant="bodyStrong">
            {title}
            {assignment.plate ? (
              <>
                {" · "}
                <Text variant="identifier">
                  {assignment.plate.replaceAll(" ", NO_BREAK_SPACE)}
                </Text>
              </>
            ) : null}
          </Text>
          <Text
            variant={isHeld ? "captionStrong" : "caption"}
            color={isHeld ? "danger" : undefined}
          >
            {caption}
          </Text>
          {addressText ? (
            <Text variant="caption" numberOfLines={2}>
              {addressText}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {!isHeld && <NavigateButton {...item} isPrimary={isFirst} />}
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { marginHorizontal: SPACING.screen },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
}));
