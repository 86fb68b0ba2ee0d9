import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { TextField } from "@/components/form/TextField";
import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useInputDelay } from "@/hooks/useInputDelay";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { phoneConfirmationSchema } from "@/lib/confirmations/phoneConfirmation";

const DOUBLE_TAP_INTERVAL_MS = 600;

interface PhoneConfirmationSheetProps {
  title: string;
  submitLabel: string;
  onSubmit(contactName: string): Promise<void>;
  /** Replaces the submit button for as long as no name is typed. */
  skipAction?: ButtonProps;
  onClose(): void;
}

/** Records who confirmed the order by phone when the server gave no answer. */
export function PhoneConfirmationSheet({
  title,
  submitLabel,
  onSubmit,
  skipAction,
  onClose,
}: PhoneConfirmationSheetProps): ReactNode {
  const lastSyncMessage = useLastSyncMessage();
  const isInputDelayed = useInputDelay(DOUBLE_TAP_INTERVAL_MS);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phoneConfirmationSchema),
    defaultValues: { contact_name: "" },
  });
  const hasName = useWatch({ control, name: "contact_name" }).trim() !== "";
  const dismissSheet = useSheetDismissal(hasName, onClose);
  const submitAction: ButtonProps = {
    label: submitLabel,
    isLoading: formState.isSubmitting,
    onPress: handleSubmit(({ contact_name }) => onSubmit(contact_name)),
  };

  return (
    <Sheet
      title={title}
      onClose={dismissSheet}
      footer={
        <Button
          fill
          disabled={isInputDelayed}
          {...(skipAction && !hasName ? skipAction : submitAction)}
        />
      }
    >
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={`No connection. ${lastSyncMessage}.`}
        message="The order may have been put on hold since. Call the office to check."
      />
      <CallOfficeButton variant="secondary" />
      <TextField
        control={control}
        name="contact_name"
        label="Who confirmed by phone?"
        placeholder="Their name"
        icon="person"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
