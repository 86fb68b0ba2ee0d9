import type { ReactNode } from "react";

import { NearbyScreen } from "@/components/nearby/NearbyScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function NearbyRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <NearbyScreen />
    </FocusedStateProvider>
  );
}
