import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionBanner } from "@/components/ui/ActionBanner";
import { isRecoverable } from "@/lib/rules/statusRules";
import { getVinMismatch } from "@/lib/towing/vinVerifications";

/** Warns of the latest VIN check's mismatch while the vehicle can still be taken. */
export function VinMismatchBanner({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  if (!isRecoverable(assignment) || !getVinMismatch(assignment)) return null;
  return (
    <ActionBanner
      tone="danger"
      icon="close-circle"
      title="This may be the wrong vehicle"
      message="Its VIN didn’t match the order."
      action={{
        label: "Recheck",
        variant: "surface",
        onPress: () => router.push(`/assignments/${assignment.id}/vin`),
      }}
    />
  );
}
