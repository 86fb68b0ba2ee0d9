import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { PhotoImage } from "@/components/photos/PhotoImage";
import {
  UploadPill,
  UploadRetryButton,
  useUploadAppearance,
} from "@/components/photos/UploadStatus";
import { TouchableCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { Photo } from "@/lib/api/types";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { getPhotoLabel } from "@/lib/photos/labels";

/** Half the gap between two tiles. */
export const TILE_MARGIN = 5;
const TILE_PADDING = 5;
const IMAGE_ASPECT_RATIO = 4 / 3;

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
    <View style={styles.cell}>
      <TouchableCard
        accessibilityLabel={joinDetails(getPhotoLabel(photo), uploadLabel)}
        onPress={() => onOpen(photo.id)}
        style={styles.card}
      >
        <PhotoImage photo={photo} style={styles.image} />
        <Column gap={0} style={styles.text}>
          <Text
            variant="bodyStrong"
            color={photo.caption ? "text" : "secondaryText"}
            numberOfLines={1}
          >
            {photo.caption || "No caption"}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {formatDateTime(photo.taken_at)}
          </Text>
        </Column>
      </TouchableCard>
      {/* A sibling of the card, since a screen reader cannot reach a nested button. */}
      <View style={styles.imageOverlay}>
        <View aria-hidden style={styles.pill}>
          <UploadPill photo={photo} />
        </View>
        <UploadRetryButton photo={photo} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { margin: TILE_MARGIN },
  card: { gap: 6, padding: TILE_PADDING },
  image: {
    aspectRatio: IMAGE_ASPECT_RATIO,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  text: { paddingHorizontal: 6, paddingBottom: SPACING.tiny },
  imageOverlay: {
    position: "absolute",
    width: "100%",
    aspectRatio: IMAGE_ASPECT_RATIO,
    justifyContent: "space-between",
    padding: 2 * TILE_PADDING,
    pointerEvents: "box-none",
  },
  pill: { pointerEvents: "none" },
}));
