import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import {
  useStopNavigation,
  type NavigationMethod,
} from "@/hooks/runLists/useStopNavigation";
import type { Assignment } from "@/lib/api/types";

interface NextStopButtonProps {
  nextAssignment: Assignment;
  navigationMethod: NavigationMethod;
}

export function NextStopButton({
  nextAssignment,
  navigationMethod,
}: NextStopButtonProps): ReactNode {
  const navigateToStop = useStopNavigation(navigationMethod);
  return (
    <Button
      label="Go to next stop"
      icon="navigate"
      fill
      onPress={() => navigateToStop(nextAssignment)}
    />
  );
}
