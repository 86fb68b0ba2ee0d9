import type { ReactNode } from "react";

import { NoticesScreen } from "@/components/notices/NoticesScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function NoticesRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <NoticesScreen />
    </FocusedStateProvider>
  );
}
