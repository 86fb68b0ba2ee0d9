import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ClientScreen } from "@/components/clients/ClientScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function ClientRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FocusedStateProvider>
      <ClientScreen clientId={id} />
    </FocusedStateProvider>
  );
}
