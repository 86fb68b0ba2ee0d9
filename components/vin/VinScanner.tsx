import type { ReactNode } from "react";

import { CameraDeniedState } from "@/components/camera/CameraDeniedState";
import {
  DarkOverlay,
  DarkOverlayHeader,
} from "@/components/layout/DarkOverlay";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import {
  VinViewfinder,
  type VinScannerProps,
} from "@/components/vin/VinViewfinder";
import { useCameraPermission } from "@/hooks/camera/useCameraPermission";

/** Covers the screen while it is mounted. A scan calls `onClose`, then `onScan`. */
export function VinScanner({ onScan, onClose }: VinScannerProps): ReactNode {
  const permission = useCameraPermission();
  return (
    <DarkOverlay accessibilityLabel="VIN scanner" onClose={onClose}>
      <DarkOverlayHeader
        title="Scan VIN"
        closeLabel="Close scanner"
        onClose={onClose}
      />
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
    </DarkOverlay>
  );
}
