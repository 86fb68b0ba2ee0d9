import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { UploadRetryButton } from "@/components/photos/UploadStatus";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { Text } from "@/components/ui/Text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { getUserName } from "@/lib/accounts/users";
import { describeGps, describePosition } from "@/lib/addresses/locationLabels";
import { describeFailure } from "@/lib/api/failureMessages";
import type { Photo } from "@/lib/api/types";
import { CAPTURE_SOURCE_LABELS } from "@/lib/evidence/photoCaptions";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { getCoordinates } from "@/lib/location/position";

interface PhotoDetailsProps {
  photo: Photo;
  onEditCaption(): void;
}

/** The viewer's panel: caption, time, position, source and upload state. */
export function PhotoDetails({
  photo,
  onEditCaption,
}: PhotoDetailsProps): ReactNode {
  const styles = useStyles();
  const { isLandscape, hasLargeText } = useLayout();
  const isAuthor = useCurrentUser().id === photo.created_by;
  const users = useOfflineState((state) => state.users);
  const uploadFailure = useOfflineState((state) => {
    const upload = state.photoUploads.get(photo.id);
    return upload?.upload_state === "failed" ? upload.last_error : null;
  });
  const addresses = useOfflineState(
    (state) => state.assignments.get(photo.assignment_id)?.assignment_addresses,
  );
  const coordinates = getCoordinates(photo);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={isLandscape ? styles.sideContainer : styles.bottomContainer}
      contentContainerStyle={styles.content}
    >
      <Column gap={6} style={styles.panel}>
        <Row justify="space-between" style={styles.captionRow}>
          <Text
            variant="title"
            color={photo.caption ? "text" : "secondaryText"}
          >
            {photo.caption || "No caption"}
          </Text>
          {isAuthor && (
            <Button
              label={photo.caption ? "Edit" : "Add"}
              accessibilityLabel={
                photo.caption ? "Edit caption" : "Add caption"
              }
              icon="create-outline"
              variant="secondary"
              size="small"
              onPress={onEditCaption}
            />
          )}
        </Row>
        {photo.withdrawn_at && photo.withdrawn_by && (
          <Banner
            tone="warning"
            icon="eye-off"
            title={`Withdrawn: ${photo.withdrawal_reason}`}
            message={joinDetails(
              getUserName(users, photo.withdrawn_by),
              formatDateTime(photo.withdrawn_at),
            )}
          />
        )}
        {uploadFailure && (
          <Row justify="space-between" wrap={hasLargeText}>
            <Text variant="captionStrong" color="danger">
              {describeFailure(uploadFailure)}
            </Text>
            <UploadRetryButton photo={photo} />
          </Row>
        )}
        <IconCaption icon="time" text={formatDateTime(photo.taken_at)} />
        <IconCaption
          icon="location"
          text={
            coordinates
              ? `${describePosition(coordinates, addresses)}\n${describeGps(coordinates)}`
              : "No location recorded"
          }
        />
        <IconCaption
          icon={photo.capture_source === "camera" ? "camera" : "images"}
          text={joinDetails(
            CAPTURE_SOURCE_LABELS[photo.capture_source],
            getUserName(users, photo.created_by),
          )}
        />
      </Column>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bottomContainer: { flexGrow: 0, maxHeight: "42%" },
  sideContainer: { flexGrow: 0, width: 280 },
  content: {
    alignItems: "center",
    padding: SPACING.gap,
    paddingTop: SPACING.tiny,
  },
  panel: {
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.card,
    paddingTop: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  captionRow: { minHeight: SIZES.touchTarget },
}));
