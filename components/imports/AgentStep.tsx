import type { ReactNode } from "react";

import { AgentRadioList } from "@/components/assignments/actions/AgentRadioList";
import {
  IMPORT_STEP_TITLES,
  ImportFrame,
} from "@/components/imports/ImportFrame";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { IconCaption } from "@/components/ui/IconCaption";
import { StepHeading } from "@/components/ui/StepHeading";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { UNASSIGNED_OPTION } from "@/lib/assignments/options";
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
  // The selected agent may have been deactivated since the selection.
  const hasSelection =
    agentId === null || agentOptions.some(({ value }) => value === agentId);
  return (
    <ImportFrame
      onBack={onBack}
      footer={
        <Button
          label={`Import ${formatCount(newCount, "assignment")}`}
          fill
          disabled={!hasSelection}
          onPress={onConfirm}
        />
      }
    >
      <ScrollContent>
        <StepHeading titles={IMPORT_STEP_TITLES} stepIndex={3} />
        <AgentRadioList
          options={[UNASSIGNED_OPTION, ...agentOptions]}
          selectedAgentId={agentId}
          onSelect={({ value }) => onChangeAgentId(value)}
        />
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
