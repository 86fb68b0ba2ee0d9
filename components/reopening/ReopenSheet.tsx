import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { AgentOptionIcon } from "@/components/assignments/actions/AgentRadioList";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RequestSheet } from "@/components/form/RequestSheet";
import { SelectField } from "@/components/form/SelectField";
import { Banner } from "@/components/ui/Banner";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/context/AdaptersContext";
import { useSession } from "@/context/SessionContext";
import { useAgentOptions } from "@/hooks/useAgentOptions";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { Assignment } from "@/lib/api/types";
import { describeSelection } from "@/lib/assignments/bulkUpdates";
import { UNASSIGNED_OPTION } from "@/lib/assignments/options";
import {
  listReopeningWarnings,
  reopenAssignment,
  reopeningSchema,
} from "@/lib/assignments/reopening";
import { findLotPlacement } from "@/lib/rules/lotState";

const SUBMIT_PROPS = {
  label: "Reopen as a new order",
  icon: "refresh",
  errorTitle: "Not reopened",
  unknownOutcomeText: {
    title: "It may have been reopened",
    message: "Tap again to be sure. That never adds a second order.",
  },
} as const;

function describeResult(
  { id, case_number, status }: Assignment,
  requestedId: string,
): string {
  if (id !== requestedId) return `Already reopened as ${case_number}`;
  return `Reopened as ${case_number}${status === "OnHold" ? ", on hold" : ""}`;
}

export function ReopenSheet({
  assignment,
  onClose,
}: AssignmentProps & { onClose(): void }): ReactNode {
  const router = useRouter();
  const session = useSession();
  const showToast = useToast();
  const agentOptions = useAgentOptions();
  const [successorId] = useState(useAdapters().generateId);
  const { form, submission } = useRequestForm({
    schema: reopeningSchema,
    defaultValues: {
      agent_id:
        agentOptions.find(({ value }) => value === assignment.agent_id)
          ?.value ?? null,
    },
    sendRequest: ({ agent_id }) =>
      reopenAssignment(session, assignment.id, { id: successorId, agent_id }),
    onSuccess: (successor) => {
      showToast({ message: describeResult(successor, successorId) });
      onClose();
      router.replace(`/assignments/${successor.id}`);
    },
  });
  const canReopen = findLotPlacement(assignment) === null;

  return (
    <RequestSheet
      title="Reopen this account"
      subtitle={describeSelection([assignment])}
      submission={submission}
      submitProps={canReopen ? SUBMIT_PROPS : null}
      onClose={onClose}
    >
      {listReopeningWarnings(assignment).map((warning) => (
        <Banner key={warning.title} tone="warning" {...warning} />
      ))}
      <Text color="secondaryText">
        This order stays closed. A new one gets its details, addresses, contacts
        and warnings, and its agent can read this one’s history.
      </Text>
      {canReopen && (
        <SelectField
          control={form.control}
          name="agent_id"
          label="Agent for the new order"
          icon="person"
          options={[UNASSIGNED_OPTION, ...agentOptions].map((option) => ({
            ...option,
            leading: <AgentOptionIcon option={option} />,
          }))}
        />
      )}
    </RequestSheet>
  );
}
