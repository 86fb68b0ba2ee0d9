import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { PhotoImage } from "@/components/photos/PhotoImage";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Pill, type PillProps } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { useOfflineState } from "@/hooks/useOfflineState";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { TABLE_ICONS } from "@/lib/syncQueue/operationLabels";
import type { QueueItem, QueueItemState } from "@/lib/syncQueue/queueItems";

const STATE_PILLS: Record<QueueItemState, PillProps> = {
  waiting: { label: "Waiting", tone: "warning", icon: "time" },
  uploading: { label: "Sending", tone: "info", icon: "cloud-upload" },
  failed: { label: "Failed", tone: "danger", icon: "warning" },
  rejected: { label: "Rejected", tone: "danger", icon: "alert-circle" },
  unreadable: { label: "Unreadable", tone: "danger", icon: "help-circle" },
};

function getStatePill({
  state,
  isPossiblyApplied,
  source,
}: QueueItem): PillProps {
  return isPossiblyApplied && source.type === "operation"
    ? { ...STATE_PILLS[state], label: "No answer" }
    : STATE_PILLS[state];
}

/** The item's title, which links to its assignment if that is in the local store. */
export function QueueItemHeading({
  item,
  pill = getStatePill(item),
}: {
  item: QueueItem;
  pill?: PillProps;
}): ReactNode {
  const { source, title, subjectLabel, aggregateId, photoId } = item;
  const styles = useStyles();
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const hasAssignment = useOfflineState(
    ({ assignments }) => aggregateId !== null && assignments.has(aggregateId),
  );
  const queued = source.type === "operation" ? source.queued : null;
  const subtitle = joinDetails(
    queued?.operation.table === "property_items" &&
      queued.operation.payload.description,
    subjectLabel,
    queued && formatDateTime(queued.enqueued_at),
  );

  const heading = (
    <Row>
      {photoId ? (
        <PhotoImage
          photo={{ id: photoId, remote_id: null }}
          style={styles.thumbnail}
        />
      ) : (
        <IconTile
          icon={queued ? TABLE_ICONS[queued.operation.table] : "document"}
          size={SIZES.touchTarget}
        />
      )}
      <Column gap={1} fill>
        <Row gap={6} justify="space-between" wrap={hasLargeText}>
          <Text variant="bodyStrong">{title}</Text>
          <Pill {...pill} />
        </Row>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
    </Row>
  );
  if (!hasAssignment) return heading;
  return (
    <Touchable
      accessibilityLabel={joinDetails(title, subtitle, pill.label)}
      accessibilityHint="Opens the assignment"
      onPress={() => router.push(`/assignments/${aggregateId}`)}
    >
      {heading}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
