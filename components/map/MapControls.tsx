import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { CARD_SHADOW, RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from "@/lib/map/camera";
import { getScaleBar } from "@/lib/map/scale";

/** From this zoom, users expect the streets that the data lacks. */
const STREET_ZOOM = 13;

interface MapButtonsProps {
  zoom: number;
  onZoom(zoom: number): void;
  /** Omitted while the map is at its initial view. */
  onRecenter?(): void;
}

export const MapButtons = memo(function MapButtons({
  zoom,
  onZoom,
  onRecenter,
}: MapButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={SPACING.small} justify="flex-end" style={styles.buttons}>
      {onRecenter && (
        <View style={styles.buttonGroup}>
          <IconButton
            icon="scan"
            accessibilityLabel="Recenter map"
            onPress={onRecenter}
          />
        </View>
      )}
      <View style={styles.buttonGroup}>
        <IconButton
          icon="add"
          accessibilityLabel="Zoom in"
          isRepeatable
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom(Math.min(zoom + 1, MAX_ZOOM))}
        />
        <View style={styles.divider} />
        <IconButton
          icon="remove"
          accessibilityLabel="Zoom out"
          isRepeatable
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom(Math.max(zoom - 1, MIN_ZOOM))}
        />
      </View>
    </Column>
  );
});

/** The scale bar, and the credit that the license of the town names requires. */
export const MapLegend = memo(function MapLegend({
  viewport,
}: {
  viewport: Viewport;
}): ReactNode {
  const styles = useStyles();
  const { width, text } = getScaleBar(viewport);
  return (
    <Row aria-hidden gap={6} style={styles.legend}>
      <View style={[styles.scaleBar, { width }]} />
      <Text
        variant="caption"
        allowFontScaling={false}
        style={styles.legendText}
      >
        {text}
        {viewport.zoom >= STREET_ZOOM && " · Main roads only"} · © GeoNames
      </Text>
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  buttons: {
    position: "absolute",
    top: SPACING.small,
    right: SPACING.small,
    bottom: SPACING.small,
    flexWrap: "wrap-reverse",
    pointerEvents: "box-none",
  },
  buttonGroup: {
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  divider: { height: 1, backgroundColor: colors.border },
  legend: {
    position: "absolute",
    left: SPACING.small,
    bottom: SPACING.small,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  scaleBar: {
    height: 4,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.secondaryText,
  },
  legendText: { fontSize: 10, lineHeight: 16 },
}));
