import { useMemo } from "react";

import { useOfflineState } from "@/hooks/useOfflineState";
import { createAgentOptions } from "@/lib/assignments/options";
import type { Option } from "@/lib/forms/options";

export function useAgentOptions(): Option<string>[] {
  const users = useOfflineState((state) => state.users);
  const assignments = useOfflineState((state) => state.assignments);
  return useMemo(
    () => createAgentOptions(users, assignments),
    [assignments, users],
  );
}
