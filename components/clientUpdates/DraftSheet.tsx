import type { ReactNode } from "react";

import { RequestSheet } from "@/components/form/RequestSheet";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useUpdatesRefetch } from "@/hooks/clientUpdates/useUpdateQueries";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { DraftItem } from "@/lib/clientUpdates/drafts";
import { draftSchema, saveDraftText } from "@/lib/clientUpdates/requests";
import { joinDetails } from "@/lib/format/text";

interface DraftSheetProps {
  draft: DraftItem;
  onClose(): void;
}

export function DraftSheet({ draft, onClose }: DraftSheetProps): ReactNode {
  const { api } = useSession();
  const showToast = useToast();
  const refetchUpdates = useUpdatesRefetch();
  const { form, submission } = useRequestForm({
    schema: draftSchema,
    defaultValues: { text: draft.text },
    serverFieldErrors: [
      {
        code: "not_found",
        field: "text",
        message: "This update was already approved, or is no longer due.",
      },
    ],
    sendRequest: ({ text }) =>
      saveDraftText(api, draft, text).finally(refetchUpdates),
    onSuccess: () => {
      showToast({ message: "Update saved" });
      onClose();
    },
  });

  return (
    <RequestSheet
      title="Edit update"
      subtitle={joinDetails(draft.case_number, draft.asset_description)}
      submission={submission}
      submitProps={{ label: "Save" }}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label="Update"
        hint={`${draft.client.name} reads this once you send it.`}
        multiline
      />
      {draft.text !== draft.generated_text && (
        <Card title="From the order as it is now">
          <Text selectable>{draft.generated_text}</Text>
          <Button
            label="Use this text"
            variant="secondary"
            size="small"
            onPress={() =>
              form.setValue("text", draft.generated_text, { shouldDirty: true })
            }
          />
        </Card>
      )}
    </RequestSheet>
  );
}
