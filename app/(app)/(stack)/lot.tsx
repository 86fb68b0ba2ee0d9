import type { ReactNode } from "react";

import { LotScreen } from "@/components/lots/LotScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function LotRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <LotScreen />
    </FocusedStateProvider>
  );
}
