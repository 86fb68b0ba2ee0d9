import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { ReleaseAuthorization } from "@/lib/api/types";
import { createOptions } from "@/lib/forms/options";
import { idCheckSchema, type IdCheck } from "@/lib/releases/handoverForm";
import { ID_DOCUMENT_LABELS } from "@/lib/releases/labels";

const DOCUMENT_OPTIONS = createOptions(ID_DOCUMENT_LABELS);

interface IdCheckSheetProps {
  authorization: ReleaseAuthorization;
  idCheck: IdCheck | null;
  onSubmit(idCheck: IdCheck): void;
  onClose(): void;
}

/** A debtor's name is the authorization's, so nobody else can be recorded in their place. */
export function IdCheckSheet({
  authorization,
  idCheck,
  onSubmit,
  onClose,
}: IdCheckSheetProps): ReactNode {
  const { recipient_name: authorizedName, recipient_type } = authorization;
  const isDebtor = recipient_type === "debtor";
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(idCheckSchema),
    defaultValues: {
      id_document_type: idCheck?.id_document_type ?? null,
      recipient_name: isDebtor
        ? authorizedName
        : (idCheck?.recipient_name ?? ""),
    },
  });
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.recipient_name),
    onClose,
  );

  return (
    <Sheet
      title="Photo ID check"
      subtitle={
        isDebtor
          ? `The photo and name must be ${authorizedName}’s.`
          : `The driver’s papers must show ${authorizedName}.`
      }
      onClose={dismissSheet}
      footer={
        <Button label="ID matches" fill onPress={handleSubmit(onSubmit)} />
      }
    >
      <ChoiceField
        control={control}
        name="id_document_type"
        label="ID shown"
        hint="Only the name and the kind of ID are kept."
        options={DOCUMENT_OPTIONS}
      />
      {!isDebtor && (
        <TextField
          control={control}
          name="recipient_name"
          label="Driver’s name"
          icon="person"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </Sheet>
  );
}
