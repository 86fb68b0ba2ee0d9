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
import { useInputDelay } from "@/hooks/useInputDelay";
import { formatCount } from "@/lib/format/text";

/** Import replaces Continue in the footer, and a double tap must not confirm. */
const INPUT_DELAY_MS = 500;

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
  const isInputDelayed = useInputDelay(INPUT_DELAY_MS);
  // The chosen agent can be deactivated meanwhile.
  const hasSelection =
    agentId === null || agentOptions.some(({ value }) => value === agentId);
  return (
    <ImportFrame
      onBack={onBack}
      footer={
        <Button
          label={`Import ${formatCount(newCount, "order")}`}
          fill
          disabled={isInputDelayed || !hasSelection}
          onPress={onConfirm}
        />
      }
    >
      <ScrollContent>
        <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={3} />
        <ListCard>
          <SelectableRow
            role="radio"
            title="Leave unassigned"
            subtitle="Split them between agents later"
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
