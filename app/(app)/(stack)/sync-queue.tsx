import type { ReactNode } from "react";

import { SyncQueueScreen } from "@/components/syncQueue/SyncQueueScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function SyncQueueRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <SyncQueueScreen />
    </FocusedStateProvider>
  );
}
