import { useMemo } from "react";

import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import { describeFormerAgent } from "@/lib/accounts/users";
import {
  ACTION_REQUIRED_KINDS,
  ACTION_REQUIRED_LABELS,
  createActionRequiredPredicates,
  type ActionRequiredKind,
} from "@/lib/assignments/actionRequired";
import { listClients } from "@/lib/assignments/options";
import { formatCount } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";

interface FilterOptions {
  agents: Option<string | null>[];
  clients: Option<string | null>[];
  actionRequiredKinds: Option<ActionRequiredKind | null>[];
}

/** The options of a manager's filters. The first option of each disables the filter. */
export function useFilterOptions(): FilterOptions {
  const assignments = useOfflineState((state) => state.assignments);
  const holdAlerts = useOfflineState((state) => state.holdAlerts);
  const users = useOfflineState((state) => state.users);
  const serverNowMs = useServerTimeMs();
  const activeAgents = useAgentOptions();

  return useMemo(() => {
    const records = [...assignments.values()];
    const predicates = createActionRequiredPredicates({
      holdAlerts,
      users,
      serverNowMs,
    });
    const assigneeIds = new Set(records.map(({ agent_id }) => agent_id));
    const formerAgents = [...users.values()]
      .filter(({ id, role, active }) =>
        role === "agent" ? !active : assigneeIds.has(id),
      )
      .map((user) => ({
        value: user.id,
        label: user.display_name,
        description: describeFormerAgent(user),
      }));
    const clients = listClients(records).map(({ name, assignmentCount }) => ({
      value: name,
      label: name,
      description: formatCount(assignmentCount, "assignment"),
    }));
    const kinds = ACTION_REQUIRED_KINDS.map((kind) => ({
      value: kind,
      label: ACTION_REQUIRED_LABELS[kind],
      description: formatCount(
        records.filter(predicates[kind]).length,
        "assignment",
      ),
    }));
    return {
      agents: [
        { value: null, label: "Any agent" },
        ...activeAgents,
        ...formerAgents,
      ],
      clients: [{ value: null, label: "Any client" }, ...clients],
      actionRequiredKinds: [{ value: null, label: "Everything" }, ...kinds],
    };
  }, [activeAgents, assignments, holdAlerts, serverNowMs, users]);
}
