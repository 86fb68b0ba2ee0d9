import { useState, useTransition, type ReactNode } from "react";

import { AgentRadioList } from "@/components/assignments/actions/AgentRadioList";
import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { KeepAssignedCheckbox } from "@/components/assignments/actions/KeepAssignedCheckbox";
import { Banner } from "@/components/ui/Banner";
import { DivisionMethodList } from "@/components/zones/DivisionMethodList";
import { DivisionSheet } from "@/components/zones/DivisionSheet";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { UNASSIGNED_OPTION, type AgentOption } from "@/lib/assignments/options";
import { joinDetails } from "@/lib/format/text";
import {
  getDivisionSkipReason,
  type DivisionMethod,
} from "@/lib/zones/division";

/** Gives the assignments to one agent, or divides them among several. */
export function ReassignSheet(props: BulkUpdateProps): ReactNode {
  const [method, setMethod] = useState<DivisionMethod>();
  return method ? (
    <DivisionSheet {...props} method={method} />
  ) : (
    <SingleAgentSheet {...props} onSelectMethod={setMethod} />
  );
}

function SingleAgentSheet({
  onSelectMethod,
  ...props
}: BulkUpdateProps & {
  onSelectMethod(method: DivisionMethod): void;
}): ReactNode {
  const { assignments, onClose } = props;
  const agentOptions = useAgentOptions();
  const [selection, setSelection] = useState<AgentOption>();
  const [keepsAssigned, setKeepsAssigned] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const resultPhrase = selection?.value
    ? `assigned to ${selection.label}`
    : "unassigned";
  const { partition, saveUpdates } = useBulkUpdate(props, ({ agent_id }) => {
    if (keepsAssigned && agent_id) return "with an agent";
    return agent_id === selection?.value ? `already ${resultPhrase}` : null;
  });
  const hasAgent = assignments.some(({ agent_id }) => agent_id !== null);
  const options = hasAgent
    ? [...agentOptions, UNASSIGNED_OPTION]
    : agentOptions;
  const canDivide =
    assignments.length > 1 &&
    agentOptions.length > 1 &&
    !assignments.every(getDivisionSkipReason);

  function submitSelection(): void {
    if (selection)
      startSaving(() =>
        saveUpdates(() => ({ agent_id: selection.value }), resultPhrase),
      );
  }

  function markCurrentAgent(option: AgentOption): AgentOption {
    return assignments.every(({ agent_id }) => agent_id === option.value)
      ? { ...option, description: joinDetails("Current", option.description) }
      : option;
  }

  return (
    <BulkUpdateSheet
      title={hasAgent ? "Reassign" : "Assign"}
      assignments={assignments}
      partition={partition}
      submitButton={{
        label: getSubmitLabel(selection),
        disabled: !selection,
        isLoading: isSaving,
        onPress: submitSelection,
      }}
      overrideLabel="Reassign anyway"
      onClose={onClose}
    >
      {agentOptions.length === 0 && (
        <Banner
          tone="neutral"
          title="No active agents"
          message="Invite one from Team, then assign this work."
        />
      )}
      {canDivide && <DivisionMethodList onSelect={onSelectMethod} />}
      <KeepAssignedCheckbox
        assignments={assignments}
        isChecked={keepsAssigned}
        onChange={setKeepsAssigned}
      />
      <AgentRadioList
        options={options.map(markCurrentAgent)}
        selectedAgentId={selection?.value}
        onSelect={setSelection}
      />
    </BulkUpdateSheet>
  );
}

function getSubmitLabel(selection: AgentOption | undefined): string {
  if (!selection) return "Choose an agent";
  return selection.value ? `Assign to ${selection.label}` : "Unassign";
}
