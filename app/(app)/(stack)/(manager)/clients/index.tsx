import type { ReactNode } from "react";

import { ClientsScreen } from "@/components/clients/ClientsScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function ClientsRoute(): ReactNode {
  return (
    <FocusedStateProvider>
      <ClientsScreen />
    </FocusedStateProvider>
  );
}
