import * as Haptics from "expo-haptics";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useSaveOperations } from "@/hooks/useSave";
import { isVinMatch, type VinComparison } from "@/lib/towing/vinVerifications";

type VinReading = Omit<VinComparison, "expected_vin">;

interface VinVerificationControls {
  /** Shown even when it could not be saved. */
  comparison: VinComparison | null;
  verifyVin(
    observedVin: string,
    method: VinComparison["method"],
  ): Promise<void>;
  clearComparison(): void;
}

export function useVinVerification(
  assignmentId: string,
  expectedVin: string,
): VinVerificationControls {
  const { generateId } = useAdapters();
  const saveOperations = useSaveOperations();
  const [reading, setReading] = useState<VinReading | null>(null);

  async function verifyVin(
    observedVin: string,
    method: VinComparison["method"],
  ): Promise<void> {
    const comparison = {
      method,
      observed_vin: observedVin,
      expected_vin: expectedVin,
      at: new Date().toISOString(),
    };
    const isMatch = isVinMatch(comparison);
    setReading(comparison);
    AccessibilityInfo.announceForAccessibility(
      isMatch ? "VIN matches" : "VIN does not match",
    );
    void Haptics.notificationAsync(
      isMatch
        ? Haptics.NotificationFeedbackType.Success
        : Haptics.NotificationFeedbackType.Error,
    );
    await saveOperations([
      {
        table: "vin_verifications",
        op: "create",
        record_id: generateId(),
        payload: { assignment_id: assignmentId, ...comparison },
      },
    ]);
  }

  return {
    comparison: reading && { ...reading, expected_vin: expectedVin },
    verifyVin,
    clearComparison: () => setReading(null),
  };
}
