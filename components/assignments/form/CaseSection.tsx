import { memo, type ReactNode } from "react";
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
import {
  getClientWarning,
  getReferenceWarning,
} from "@/lib/assignments/formSchema";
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

function ClientFields({ form }: AssignmentFormProps): ReactNode {
  const { control } = form;
  const clientName = useWatch({ control, name: "client_name" });
  const clients = useOfflineState((state) => state.clients);
  const referenceWarning = useWatch({ control, compute: getReferenceWarning });
  return (
    <>
      <TextField
        control={control}
        name="client_name"
        label="Client name"
        placeholder="Lender or forwarder"
        warning={getClientWarning(clients, clientName)}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <ClientSuggestions form={form} />
      <TextField
        control={control}
        name="client_reference"
        label="Client’s account number"
        placeholder="Same as the case number"
        hint="The client’s files and holds find the order by this."
        warning={referenceWarning}
        isIdentifier
        autoComplete="off"
      />
      <TextField
        control={control}
        name="lienholder_name"
        label="Lienholder"
        placeholder="Only if it isn’t the client"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
    </>
  );
}

export const CaseSection = memo(function CaseSection({
  form,
}: AssignmentFormProps): ReactNode {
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
      <ClientFields form={form} />
      <AgentField form={form} />
    </FormSection>
  );
});
