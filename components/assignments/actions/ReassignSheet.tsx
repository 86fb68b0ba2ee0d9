import { useState, useTransition, type ReactNode } from "react";

import { BulkUpdateSheet } from "@/components/assignments/actions/BulkUpdateSheet";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { SelectableRow } from "@/components/ui/ListRow";
import {
  useBulkUpdate,
  type BulkUpdateProps,
} from "@/hooks/assignments/useBulkUpdate";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { joinDetails } from "@/lib/format/text";
import type { Option } from "@/lib/forms/options";

const UNASSIGNED_OPTION: Option<null> = {
  value: null,
  label: "Unassigned",
  description: "Decide later",
};

export function ReassignSheet(props: BulkUpdateProps): ReactNode {
  const { assignments, onClose } = props;
  const agentOptions = useAgentOptions();
  const [selection, setSelection] = useState<Option<string | null>>();
  const [isSaving, startSaving] = useTransition();
  const resultPhrase = selection?.value
    ? `assigned to ${selection.label}`
    : "unassigned";
  const { partition, saveUpdates } = useBulkUpdate(props, ({ agent_id }) =>
    agent_id === selection?.value ? `already ${resultPhrase}` : null,
  );
  const hasAgent = assignments.some(({ agent_id }) => agent_id !== null);
  const options = hasAgent
    ? [...agentOptions, UNASSIGNED_OPTION]
    : agentOptions;

  function submitSelection(): void {
    if (selection)
      startSaving(() =>
        saveUpdates(() => ({ agent_id: selection.value }), resultPhrase),
      );
  }

  function isCurrentAgent(agentId: string | null): boolean {
    return assignments.every(({ agent_id }) => agent_id === agentId);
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
      {options.length > 0 && (
        <ListCard>
          {options.map((option) => (
            <SelectableRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              subtitle={joinDetails(
                isCurrentAgent(option.value) && "Current",
                option.description,
              )}
              leading={
                option.value ? (
                  <Avatar name={option.label} />
                ) : (
                  <IconTile icon="person-remove" shape="circle" size={42} />
                )
              }
              isSelected={option.value === selection?.value}
              onPress={() => setSelection(option)}
            />
          ))}
        </ListCard>
      )}
    </BulkUpdateSheet>
  );
}

function getSubmitLabel(selection: Option<string | null> | undefined): string {
  if (!selection) return "Choose an agent";
  return selection.value ? `Assign to ${selection.label}` : "Unassign";
}
