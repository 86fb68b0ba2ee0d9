import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import {
  usePhotoSource,
  type PhotoReference,
} from "@/hooks/photos/usePhotoSource";
import { useIsOffline } from "@/hooks/useOfflineState";
import type { PhotoSize } from "@/lib/device/adapters";

interface PhotoLayerProps extends Pick<ImageProps, "contentFit" | "onLoad"> {
  photo: PhotoReference;
  size?: PhotoSize;
}

interface PhotoImageProps extends PhotoLayerProps {
  /** Omit it inside a labelled control. */
  accessibilityLabel?: string;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

/** A full photo is drawn over its thumbnail, which shows while it loads or if it cannot. */
export function PhotoImage({
  size = "thumbnail",
  accessibilityLabel,
  style,
  ...layerProps
}: PhotoImageProps): ReactNode {
  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      role={accessibilityLabel ? "img" : undefined}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      <PhotoLayer {...layerProps} size="thumbnail" />
      {size === "full" && <PhotoLayer {...layerProps} size="full" />}
    </View>
  );
}

function PhotoLayer({
  photo,
  size = "thumbnail",
  contentFit = "cover",
  onLoad,
}: PhotoLayerProps): ReactNode {
  const source = usePhotoSource(photo, size);
  const isOffline = useIsOffline();
  // A failed load is repeated when the source or the connection changes.
  const loadKey = `${source?.uri}:${isOffline}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);

  if (!source || failedLoadKey === loadKey) {
    return size === "thumbnail" ? (
      <Icon
        name={source ? "cloud-offline-outline" : "hourglass-outline"}
        size={24}
        color="secondaryText"
      />
    ) : null;
  }
  return (
    <Image
      testID={`photo-${size}`}
      source={source}
      recyclingKey={photo.id}
      cachePolicy={size === "thumbnail" ? "memory-disk" : "disk"}
      // A full photo can be zoomed, so it is not downscaled to its view.
      allowDownscaling={size === "thumbnail"}
      contentFit={contentFit}
      accessibilityLabel=""
      onLoad={onLoad}
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
