import type { ReactNode } from "react";

import { AgentOptionIcon } from "@/components/assignments/actions/AgentRadioList";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { UNASSIGNED_OPTION } from "@/lib/assignments/options";

interface ImportAgentSheetProps {
  agentId: string | null;
  onSelect(agentId: string | null): void;
  onClose(): void;
}

export function ImportAgentSheet({
  agentId,
  ...props
}: ImportAgentSheetProps): ReactNode {
  const agentOptions = useAgentOptions();
  return (
    <OptionSheet
      {...props}
      title="Who gets the new orders?"
      subtitle={
        agentOptions.length === 0
          ? "Agents show up here once they accept your invitation."
          : undefined
      }
      options={[UNASSIGNED_OPTION, ...agentOptions].map((option) => ({
        ...option,
        leading: <AgentOptionIcon option={option} />,
      }))}
      selectedValue={agentId}
    />
  );
}
