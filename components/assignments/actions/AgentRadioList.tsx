import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { SelectableRow } from "@/components/ui/ListRow";
import type { AgentOption } from "@/lib/assignments/options";

export function AgentOptionIcon({
  option,
}: {
  option: AgentOption;
}): ReactNode {
  return option.value ? (
    <Avatar name={option.label} />
  ) : (
    <IconTile icon="person-remove" shape="circle" size={42} />
  );
}

interface AgentRadioListProps {
  options: AgentOption[];
  /** Null selects the unassigned option, and undefined selects none. */
  selectedAgentId: string | null | undefined;
  onSelect(option: AgentOption): void;
}

export function AgentRadioList({
  options,
  selectedAgentId,
  onSelect,
}: AgentRadioListProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <ListCard>
      {options.map((option) => (
        <SelectableRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          leading={<AgentOptionIcon option={option} />}
          isSelected={option.value === selectedAgentId}
          onPress={() => onSelect(option)}
        />
      ))}
    </ListCard>
  );
}
