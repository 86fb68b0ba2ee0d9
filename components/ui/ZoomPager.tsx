import type { ImageProps } from "expo-image";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type Size,
} from "react-native-zoom-toolkit";

import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";

/** The visible item and its two neighbours. */
const MOUNTED_ITEM_COUNT = 3;

interface FittedImageProps extends Pick<ImageProps, "onLoad"> {
  style: Size<number>;
}

interface ZoomPagerProps<Item> {
  items: Item[];
  /** Names the arrows, as in "Next photo". */
  itemName: string;
  /** Applies until an image has loaded. */
  initialAspectRatio: number;
  index: number;
  onIndexChange(index: number): void;
  renderImage(item: Item, index: number, props: FittedImageProps): ReactNode;
}

/** Swipe or use the arrows to page; pinch or double-tap to zoom. */
export function ZoomPager<Item extends { id: string }>({
  items,
  itemName,
  initialAspectRatio,
  index,
  onIndexChange,
  renderImage,
}: ZoomPagerProps<Item>): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });

  function showItem(newIndex: number): void {
    galleryRef.current?.setIndex(newIndex);
    onIndexChange(newIndex);
  }

  return (
    <View
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
      style={styles.container}
    >
      <Gallery
        // Gallery holds its own index, which an added or removed item would invalidate.
        key={items.map(({ id }) => id).join()}
        ref={galleryRef}
        data={items}
        initialIndex={index}
        windowSize={MOUNTED_ITEM_COUNT}
        gap={SPACING.screen}
        tapOnEdgeToItem={false}
        keyExtractor={({ id }) => id}
        onIndexChange={onIndexChange}
        renderItem={(item, itemIndex) => (
          <FittedImage
            initialAspectRatio={initialAspectRatio}
            containerSize={containerSize}
            renderImage={(props) => renderImage(item, itemIndex, props)}
          />
        )}
      />
      {items.length > 1 && (
        <Row justify="space-between" style={styles.arrows}>
          <IconButton
            icon="chevron-back"
            variant="secondary"
            accessibilityLabel={`Previous ${itemName}`}
            isRepeatable
            disabled={index === 0}
            onPress={() => showItem(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            accessibilityLabel={`Next ${itemName}`}
            isRepeatable
            disabled={index === items.length - 1}
            onPress={() => showItem(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

/** Sized to the picture, so that panning a zoomed image stops at its edges. */
function FittedImage({
  initialAspectRatio,
  containerSize,
  renderImage,
}: {
  initialAspectRatio: number;
  containerSize: Size<number>;
  renderImage(props: FittedImageProps): ReactNode;
}): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(initialAspectRatio);
  return renderImage({
    onLoad: ({ source }) => setAspectRatio(source.width / source.height),
    style: fitContainer(aspectRatio, containerSize),
  });
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  arrows: {
    position: "absolute",
    left: SPACING.gap,
    right: SPACING.gap,
    bottom: SPACING.small,
    pointerEvents: "box-none",
  },
});
