import type { ReactNode } from "react";

import { RequestSheet } from "@/components/form/RequestSheet";
import { SelectField } from "@/components/form/SelectField";
import { Banner } from "@/components/ui/Banner";
import { useSession } from "@/context/SessionContext";
import { useClientAssignmentCounts } from "@/hooks/useClientAssignmentCounts";
import { useOfflineState } from "@/hooks/useOfflineState";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { Client } from "@/lib/api/types";
import { mergeClient, mergeSchema } from "@/lib/assignments/clientForm";
import { listCurrentClients } from "@/lib/assignments/clients";
import { formatCount, joinDetails, quoteText } from "@/lib/format/text";

interface MergeSheetProps {
  client: Client;
  onClose(): void;
}

export function MergeSheet({ client, onClose }: MergeSheetProps): ReactNode {
  const session = useSession();
  const showToast = useToast();
  const clients = useOfflineState((state) => state.clients);
  const countsByClientId = useClientAssignmentCounts();
  const { form, submission } = useRequestForm({
    schema: mergeSchema,
    defaultValues: { target_id: "" },
    sendRequest: (values) =>
      mergeClient(session.api, client.id, values).finally(
        () => void session.syncNow(),
      ),
    onSuccess: (target) => {
      showToast({ message: `Merged into ${target.name}` });
      onClose();
    },
  });
  const options = listCurrentClients(clients)
    .filter(({ id }) => id !== client.id)
    .map(({ id, name, active }) => ({
      value: id,
      label: name,
      description: joinDetails(
        !active && "Inactive",
        formatCount(countsByClientId[id] ?? 0, "current order"),
      ),
    }));

  return (
    <RequestSheet
      title="Merge into another client"
      subtitle={client.name}
      submission={submission}
      submitProps={{
        label: "Merge",
        icon: "git-merge",
        variant: "destructive",
        errorTitle: "Not merged",
        unknownOutcomeText: {
          title: "They may have been merged",
          message: "Tap Merge again to be sure.",
        },
      }}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="target_id"
        label="Client to keep"
        icon="briefcase"
        placeholder="Choose a client"
        options={options}
      />
      <Banner
        tone="warning"
        title="This can’t be undone"
        message={`Everything that belongs to ${quoteText(client.name)} moves to the client that you keep. Files with the old name still find their orders.`}
      />
    </RequestSheet>
  );
}
