import {
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from "expo-camera";
import * as Haptics from "expo-haptics";
import { useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { MAX_OVERLAY_FONT_SCALE } from "@/components/layout/DarkOverlay";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { extractVin } from "@/lib/rules/vin";

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["code39", "code128", "datamatrix", "qr"],
};
/**
 * About 2×, for lenses that cannot focus as close as a small barcode needs. iOS raises its
 * maximum zoom factor to this power, and Android multiplies its own by it.
 */
const CLOSE_UP_ZOOM = Platform.OS === "ios" ? 0.16 : 0.3;
const TARGET_HEIGHT = 150;
/** Reserves space for the hint or warning below the target in landscape. */
const COMPACT_TARGET_HEIGHT = 90;

export interface VinScannerProps {
  onScan(vin: string): void;
  onClose(): void;
}

export function VinViewfinder({ onScan, onClose }: VinScannerProps): ReactNode {
  const styles = useStyles();
  const { hasCompactHeight } = useLayout();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const [warning, setWarning] = useState<string | null>(null);
  // The camera reports a barcode on every frame until it unmounts.
  const hasScannedRef = useRef(false);

  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (hasScannedRef.current) return;
    const vin = extractVin(data);
    if (!vin) {
      setWarning("That barcode isn’t a VIN. Try another one on the label.");
      return;
    }
    hasScannedRef.current = true;
    void Haptics.selectionAsync();
    onClose();
    onScan(vin);
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          zoom={isZoomedIn ? CLOSE_UP_ZOOM : 0}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() =>
            setWarning("The camera didn’t start. Type the VIN instead.")
          }
        />
        <View style={styles.mask} />
        <View style={[styles.target, hasCompactHeight && styles.compactTarget]}>
          <View style={styles.guideLine} />
        </View>
        <View style={styles.mask}>
          <View style={styles.column}>
            {warning ? (
              <Banner tone="warning" title={warning} />
            ) : (
              <Text
                align="center"
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              >
                Line up the barcode on the driver’s door label or the dash. If
                it blurs, move back and zoom in.
              </Text>
            )}
          </View>
        </View>
      </View>
      <Row gap={10} wrap style={styles.column}>
        <Button
          label="Zoom"
          accessibilityLabel={isZoomedIn ? "Zoom out" : "Zoom in"}
          icon="search"
          variant={isZoomedIn ? "primary" : "secondary"}
          fill
          onPress={() => setIsZoomedIn(!isZoomedIn)}
        />
        <Button
          label="Flashlight"
          accessibilityLabel={
            isTorchOn ? "Turn flashlight off" : "Turn flashlight on"
          }
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          variant={isTorchOn ? "primary" : "secondary"}
          fill
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <Button
          label="Type it instead"
          variant="secondary"
          fill
          onPress={onClose}
        />
      </Row>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    backgroundColor: colors.inset,
  },
  mask: { flex: 1, backgroundColor: colors.backdrop },
  target: {
    height: TARGET_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: SPACING.large,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.text,
  },
  compactTarget: { height: COMPACT_TARGET_HEIGHT },
  guideLine: {
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.warningFill,
  },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.screen,
  },
}));
