import type { ReactNode } from "react";

import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconCaption } from "@/components/ui/IconCaption";
import { IconTile } from "@/components/ui/IconTile";
import { SelectableRow } from "@/components/ui/ListRow";
import { StepHeading } from "@/components/ui/StepHeading";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { formatCount } from "@/lib/format/text";

interface AgentStepProps {
  newCount: number;
  agentId: string | null;
  onChangeAgentId(agentId: string | null): void;
  onBack(): void;
  onConfirm(): void;
}

export function AgentStep({
  newCount,
  agentId,
  onChangeAgentId,
  onBack,
  onConfirm,
}: AgentStepProps): ReactNode {
  const agentOptions = useAgentOptions();
  // The chosen agent can be deactivated meanwhile.
  const hasSelection =
    agentId === null || agentOptions.some(({ value }) => value === agentId);
  return (
    <ImportFrame
      footer={
        <>
          <Button label="Back" variant="secondary" onPress={onBack} />
          <Button
            label={`Import ${formatCount(newCount, "order")}`}
            icon="checkmark"
            fill
            disabled={!hasSelection}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ScrollContent>
        <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={3} />
        <ListCard>
          <SelectableRow
            role="radio"
            title="Leave unassigned"
            subtitle="Hand them out from the list afterwards"
            leading={<IconTile icon="people" shape="circle" size={42} />}
            isSelected={agentId === null}
            onPress={() => onChangeAgentId(null)}
          />
          {agentOptions.map(({ value, label, description }) => (
            <SelectableRow
              key={value}
              role="radio"
              title={label}
              subtitle={description}
              leading={<Avatar name={label} />}
              isSelected={value === agentId}
              onPress={() => onChangeAgentId(value)}
            />
          ))}
        </ListCard>
        {agentOptions.length === 0 && (
          <IconCaption
            icon="information-circle"
            text="Agents show up here once they accept your invitation."
          />
        )}
      </ScrollContent>
    </ImportFrame>
  );
}
