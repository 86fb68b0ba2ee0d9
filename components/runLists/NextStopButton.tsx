import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useMapLink } from "@/hooks/useMapLink";
import type { Assignment } from "@/lib/api/types";

interface NextStopButtonProps {
  nextAssignment: Assignment;
  /** `replace` on an assignment, so that a night's stops do not accumulate in the stack. */
  navigationMethod: "navigate" | "replace";
}

/** Hands the address to the map app, and opens the assignment for the agent's return. */
export function NextStopButton({
  nextAssignment,
  navigationMethod,
}: NextStopButtonProps): ReactNode {
  const router = useRouter();
  const openMap = useMapLink();

  function openNextStop(): void {
    router[navigationMethod](`/assignments/${nextAssignment.id}`);
    openMap(nextAssignment);
  }

  return (
    <Button
      label="Go to next stop"
      icon="navigate"
      fill
      onPress={openNextStop}
    />
  );
}
