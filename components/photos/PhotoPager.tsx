import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
} from "react-native-zoom-toolkit";

import { PhotoImage } from "@/components/photos/PhotoImage";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import type { Photo } from "@/lib/api/types";

const DEFAULT_ASPECT_RATIO = 4 / 3;
/** The visible photo and its two neighbours. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

/** Swipe or use the arrows to page; pinch or double-tap to zoom. */
export function PhotoPager({
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });

  function showPhoto(newIndex: number): void {
    galleryRef.current?.setIndex(newIndex);
    onIndexChange(newIndex);
  }

  return (
    <View
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
      style={styles.container}
    >
      <Gallery
        // Gallery holds its own index, which an added or removed photo would invalidate.
        key={photos.map(({ id }) => id).join()}
        ref={galleryRef}
        data={photos}
        initialIndex={index}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={SPACING.screen}
        tapOnEdgeToItem={false}
        keyExtractor={({ id }) => id}
        onIndexChange={onIndexChange}
        renderItem={(photo, photoIndex) => (
          <FittedPhoto
            photo={photo}
            containerSize={containerSize}
            isVisible={photoIndex === index}
          />
        )}
      />
      {photos.length > 1 && (
        <Row justify="space-between" style={styles.arrows}>
          <IconButton
            icon="chevron-back"
            variant="secondary"
            accessibilityLabel="Previous photo"
            isRepeatable
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            accessibilityLabel="Next photo"
            isRepeatable
            disabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

interface FittedPhotoProps {
  photo: Photo;
  containerSize: Size<number>;
  /** Only the visible photo is downloaded at full size. */
  isVisible: boolean;
}

/** Sized to the picture, so that panning a zoomed photo stops at its edges. */
function FittedPhoto({
  photo,
  containerSize,
  isVisible,
}: FittedPhotoProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <PhotoImage
      photo={photo}
      size={isVisible ? "full" : "thumbnail"}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, containerSize)}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  arrows: {
    position: "absolute",
    left: SPACING.gap,
    right: SPACING.gap,
    bottom: SPACING.small,
    pointerEvents: "box-none",
  },
});
