import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { AgentOptionIcon } from "@/components/assignments/actions/AgentRadioList";
import { ClientSuggestions } from "@/components/assignments/form/ClientSuggestions";
import { FormSection } from "@/components/form/FormSection";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useOfflineState } from "@/hooks/useOfflineState";
import { describeFormerAgent, isActiveAgent } from "@/lib/accounts/users";
import { UNASSIGNED_OPTION } from "@/lib/assignments/options";

function AgentField({ form: { control } }: AssignmentFormProps): ReactNode {
  const agentId = useWatch({ control, name: "agent_id" });
  const agent = useOfflineState(({ users }) =>
    agentId ? users.get(agentId) : undefined,
  );
  const activeOptions = useAgentOptions();
  const agentOptions =
    agent && !isActiveAgent(agent)
      ? [
          ...activeOptions,
          {
            value: agent.id,
            label: agent.display_name,
            description: describeFormerAgent(agent),
          },
        ]
      : activeOptions;

  return (
    <SelectField
      control={control}
      name="agent_id"
      label="Assigned agent"
      icon="person"
      options={[UNASSIGNED_OPTION, ...agentOptions].map((option) => ({
        ...option,
        leading: <AgentOptionIcon option={option} />,
      }))}
    />
  );
}

export function CaseSection({ form }: AssignmentFormProps): ReactNode {
  const { control } = form;
  return (
    <FormSection title="Case">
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
