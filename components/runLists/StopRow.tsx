import { useRouter } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { StatusPill } from "@/components/assignments/StatusPill";
import { IncidentWarningLine } from "@/components/incidents/IncidentWarnings";
import { STOP_APPEARANCE } from "@/components/runLists/stopAppearance";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { describeAssignmentType } from "@/lib/assignments/assignmentTypes";
import { STATUS_LABELS } from "@/lib/assignments/labels";
import { getWarningTitle } from "@/lib/evidence/incidents";
import { joinDetails } from "@/lib/format/text";
import { describeStop, getStopTitle } from "@/lib/runLists/labels";
import { isUnfinished, type ResolvedStop } from "@/lib/runLists/progress";

const BADGE_SIZE = 30;
/** A larger number would stretch the badge into an oval. */
const MAX_BADGE_FONT_SCALE = 1.5;
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

export interface StopCommands {
  openMenu(assignmentId: string): void;
  moveToPosition(assignmentId: string, position: number): void;
}

/** The stop is spread, so that a row renders only when one of its own values changes. */
interface StopRowProps extends ResolvedStop {
  legText: string | null;
  /** Omitted for a read-only list. */
  commands?: StopCommands;
  isDragged?: boolean;
  onDragStart?(): void;
}

function StopBadge({ state, position }: ResolvedStop): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { badgeColor, badgeContentColor, badgeIcon } = STOP_APPEARANCE[state];
  return (
    <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>
      {badgeIcon ? (
        <Icon name={badgeIcon} size={17} color={badgeContentColor} />
      ) : (
        <Text
          variant="captionStrong"
          color={badgeContentColor}
          maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
        >
          {position}
        </Text>
      )}
    </View>
  );
}

export const StopRow = memo(function StopRow({
  legText,
  commands,
  isDragged,
  onDragStart,
  ...stop
}: StopRowProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { assignmentId, position, state } = stop;
  const warningTitle = stop.assignment && getWarningTitle(stop.assignment);
  const title = getStopTitle(stop.assignment);
  const caption = joinDetails(describeStop(stop), legText);
  const typeText =
    stop.assignment &&
    isUnfinished(stop) &&
    describeAssignmentType(stop.assignment);
  const labelParts = [
    `Stop ${position}`,
    warningTitle,
    title,
    state === "next" && "Next",
    state === "on_hold" && STATUS_LABELS.OnHold,
    caption,
    typeText,
  ];

  return (
    <Card style={[styles.card, isDragged && styles.dragged]}>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(", ")}
        accessibilityActions={commands && MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          commands?.moveToPosition(
            assignmentId,
            actionName === "moveUp" ? position - 1 : position + 1,
          )
        }
        onPress={() => router.navigate(`/assignments/${assignmentId}`)}
        style={[styles.content, commands && styles.contentBesideControls]}
      >
        <StopBadge {...stop} />
        <Column gap={0} fill>
          <IncidentWarningLine title={warningTitle} />
          <Text variant="button" numberOfLines={3}>
            {title}
          </Text>
          {state === "on_hold" ? (
            <Row gap={6} wrap style={styles.holdLine}>
              <StatusPill status="OnHold" />
              <Text variant="caption">{caption}</Text>
            </Row>
          ) : (
            <Text variant="caption">{caption}</Text>
          )}
          {typeText ? <Text variant="captionStrong">{typeText}</Text> : null}
        </Column>
      </Touchable>
      {commands && (
        <>
          <Touchable
            accessibilityLabel={`Options for stop ${position}`}
            onPress={() => commands.openMenu(assignmentId)}
            style={[styles.control, styles.menuControl]}
          >
            <Icon name="ellipsis-vertical" size={16} color="secondaryText" />
          </Touchable>
          {/* A screen reader cannot drag; it gets the row's actions and the menu instead. */}
          <Touchable
            aria-hidden
            accessible={false}
            focusable={false}
            accessibilityLabel={`Drag stop ${position}`}
            onPressIn={onDragStart}
            style={styles.control}
          >
            <Icon name="reorder-three" size={24} color="secondaryText" />
          </Touchable>
        </>
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: "row", gap: 0, marginBottom: 10, padding: 0 },
  dragged: {
    borderColor: colors.primary,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.2)",
    transform: [{ scale: 1.03 }],
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 11,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  contentBesideControls: { paddingRight: 0 },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.tiny,
    borderRadius: BADGE_SIZE,
  },
  holdLine: { marginTop: 2 },
  control: {
    width: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  // The text may overlap the transparent part of this touch target.
  menuControl: { marginLeft: -SPACING.large, paddingLeft: SPACING.large },
}));
