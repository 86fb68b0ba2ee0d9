import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AuditExportsScreen } from "@/components/auditExports/AuditExportsScreen";
import { FocusedStateProvider } from "@/context/FocusedStateContext";
import { getInitialRequest } from "@/lib/assignments/auditExports";

export default function AuditExportRoute(): ReactNode {
  const parameters = useLocalSearchParams<{
    clientId?: string;
    startDate?: string;
    endDate?: string;
  }>();
  return (
    <FocusedStateProvider>
      <AuditExportsScreen initialRequest={getInitialRequest(parameters)} />
    </FocusedStateProvider>
  );
}
