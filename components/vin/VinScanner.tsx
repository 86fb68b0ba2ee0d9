import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CameraDeniedState } from "@/components/camera/CameraDeniedState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { Text } from "@/components/ui/Text";
import {
  VinViewfinder,
  type VinScannerProps,
} from "@/components/vin/VinViewfinder";
import { COLORS, SPACING } from "@/constants/theme";
import { ColorSchemeContext } from "@/context/ThemeContext";
import { useCameraPermission } from "@/hooks/camera/useCameraPermission";

/** Covers the screen while it is mounted. A scan calls `onClose`, then `onScan`. */
export function VinScanner(props: VinScannerProps): ReactNode {
  return (
    <Overlay onRequestClose={props.onClose}>
      <ColorSchemeContext value="dark">
        <VinScannerPanel {...props} />
      </ColorSchemeContext>
    </Overlay>
  );
}

function VinScannerPanel({ onScan, onClose }: VinScannerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  return (
    <View
      role="dialog"
      aria-label="VIN scanner"
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <Row gap={SPACING.small} style={styles.header}>
        <IconButton
          icon="close"
          variant="secondary"
          accessibilityLabel="Close scanner"
          onPress={onClose}
        />
        <Text variant="title" role="heading">
          Scan VIN
        </Text>
      </Row>
      {permission.status === "granted" && (
        <VinViewfinder onScan={onScan} onClose={onClose} />
      )}
      {permission.status === "denied" && (
        <ScrollContent>
          <CameraDeniedState
            message="Allow the camera in Settings to scan barcodes. You can still type the VIN."
            onRequestAccess={permission.requestAccess}
          >
            <Button
              label="Type it instead"
              variant="secondary"
              onPress={onClose}
            />
          </CameraDeniedState>
        </ScrollContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: COLORS.dark.background },
  header: { paddingHorizontal: SPACING.gap, paddingVertical: 6 },
});
