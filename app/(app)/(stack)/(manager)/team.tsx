import type { ReactNode } from "react";

import { TeamScreen } from "@/components/team/TeamScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function TeamRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <TeamScreen />
    </FocusedStateProvider>
  );
}
