import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ClientSuggestions } from "@/components/assignments/form/ClientSuggestions";
import { FormSection } from "@/components/form/FormSection";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { Avatar } from "@/components/ui/Avatar";
import { IconTile } from "@/components/ui/IconTile";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useOfflineState } from "@/hooks/useOfflineState";

function AgentField({ form: { control } }: AssignmentFormProps): ReactNode {
  const agentId = useWatch({ control, name: "agent_id" });
  const agent = useOfflineState(({ users }) =>
    agentId ? users.get(agentId) : undefined,
  );
  const activeOptions = useAgentOptions();
  const agentOptions =
    agent && !agent.active
      ? [
          ...activeOptions,
          {
            value: agent.id,
            label: agent.display_name,
            description: "Deactivated",
          },
        ]
      : activeOptions;

  return (
    <SelectField
      control={control}
      name="agent_id"
      label="Assigned agent"
      icon="person"
      options={[
        {
          value: null,
          label: "Unassigned",
          description: "Decide later",
          leading: <IconTile icon="person-remove" shape="circle" size={42} />,
        },
        ...agentOptions.map((option) => ({
          ...option,
          leading: <Avatar name={option.label} />,
        })),
      ]}
    />
  );
}

export function OrderSection({ form }: AssignmentFormProps): ReactNode {
  const { control } = form;
  return (
    <FormSection title="Order">
      <TextField
        control={control}
        name="case_number"
        label="Case number"
        isIdentifier
        autoComplete="off"
      />
      <TextField
        control={control}
        name="client_name"
        label="Client name"
        placeholder="Lender or forwarder"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <ClientSuggestions form={form} />
      <AgentField form={form} />
    </FormSection>
  );
}
