import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { MAX_OVERLAY_FONT_SCALE } from "@/components/layout/DarkOverlay";
import { MaxFontScaleContext } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

const SENSOR_ASPECT_RATIO = 4 / 3;
const SIDE_PANEL_WIDTH = 240;

interface CameraLayoutProps extends PropsWithChildren {
  header: ReactNode;
  guide: ReactNode;
  leadingControls: ReactNode;
  shutter: ReactNode;
  trailingControls: ReactNode;
}

/** Arranges the camera for either orientation. Its children, the viewfinder, never remount. */
export function CameraLayout({
  header,
  guide,
  leadingControls,
  shutter,
  trailingControls,
  children,
}: CameraLayoutProps): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const controlsDirection = !isLandscape && styles.horizontal;
  return (
    <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
      <View style={[styles.layout, isLandscape && styles.horizontal]}>
        <View style={isLandscape && styles.sidePanel}>
          {header}
          {isLandscape && guide}
        </View>
        <View style={styles.viewfinderArea}>
          <View
            style={[
              styles.viewfinder,
              isLandscape
                ? styles.landscapeViewfinder
                : styles.portraitViewfinder,
            ]}
          >
            {children}
          </View>
        </View>
        {!isLandscape && guide}
        <View style={[styles.controls, !isLandscape && styles.bottomControls]}>
          <View style={[styles.controlGroup, controlsDirection]}>
            {leadingControls}
          </View>
          {shutter}
          <View style={[styles.controlGroup, controlsDirection]}>
            {trailingControls}
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  layout: { flex: 1 },
  horizontal: { flexDirection: "row" },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  viewfinderArea: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.small,
  },
  viewfinder: {
    borderRadius: RADII.sheet,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  portraitViewfinder: { flex: 1 },
  // iOS crops a photo to the viewfinder's shape.
  landscapeViewfinder: {
    width: "100%",
    maxHeight: "100%",
    aspectRatio: SENSOR_ASPECT_RATIO,
  },
  controls: { alignItems: "center", paddingHorizontal: SPACING.small },
  bottomControls: { flexDirection: "row", paddingVertical: SPACING.screen },
  controlGroup: {
    flex: 1,
    alignItems: "center",
    justifyContent: "space-evenly",
  },
}));
