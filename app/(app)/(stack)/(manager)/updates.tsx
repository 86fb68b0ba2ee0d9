import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { UpdatesScreen } from "@/components/clientUpdates/UpdatesScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";

export default function UpdatesRoute(): ReactNode {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return (
    <FocusedStateProvider>
      <UpdatesScreen initialView={view === "emails" ? "emails" : "drafts"} />
    </FocusedStateProvider>
  );
}
