import { useState, type ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { VinScanner } from "@/components/vin/VinScanner";

/** Opens the scanner from the trailing slot of a search bar or VIN field. */
export function VinScanButton({
  onScan,
}: {
  onScan(vin: string): void;
}): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <IconButton
        icon="barcode-outline"
        accessibilityLabel="Scan VIN"
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <VinScanner onScan={onScan} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}
