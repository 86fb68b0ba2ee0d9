import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { PhotoImage } from "@/components/photos/PhotoImage";
import {
  UploadPill,
  UploadProgressBar,
  UploadRetryButton,
  useUploadAppearance,
} from "@/components/photos/UploadStatus";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { Photo } from "@/lib/api/types";
import { getPhotoLabel } from "@/lib/evidence/photoCaptions";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";

/** Half the gap between two tiles. */
export const TILE_MARGIN = 5;

interface PhotoTileProps {
  photo: Photo;
  onOpen(photoId: string): void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  onOpen,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const uploadLabel = useUploadAppearance(photo)?.label;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={joinDetails(getPhotoLabel(photo), uploadLabel)}
        onPress={() => onOpen(photo.id)}
      >
        <View>
          <PhotoImage photo={photo} style={styles.image} />
          <View style={styles.uploadStatus}>
            <UploadPill photo={photo} />
            <UploadProgressBar photo={photo} />
          </View>
        </View>
        <View style={styles.text}>
          <Text
            variant="bodyStrong"
            color={photo.caption ? "text" : "secondaryText"}
            numberOfLines={1}
          >
            {photo.caption || "No caption"}
          </Text>
          <Text variant="caption">{formatDateTime(photo.taken_at)}</Text>
        </View>
      </Touchable>
      <UploadRetryButton photo={photo} />
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.tiny, margin: TILE_MARGIN, padding: 5 },
  image: {
    aspectRatio: 4 / 3,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  uploadStatus: {
    position: "absolute",
    inset: 6,
    justifyContent: "space-between",
  },
  text: { padding: 6, paddingBottom: SPACING.tiny },
}));
