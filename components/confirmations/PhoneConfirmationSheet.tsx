import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { SuggestionField } from "@/components/form/SuggestionField";
import { Banner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useSession } from "@/context/SessionContext";
import { useUnreachableMessage } from "@/hooks/confirmations/useUnreachableMessage";
import { useInputDelay } from "@/hooks/useInputDelay";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  listContactNames,
  phoneConfirmationSchema,
} from "@/lib/towing/confirmAssignment";

interface PhoneConfirmationSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  onSubmit(contactName: string): Promise<void>;
  /** Replaces the submit button while the name is empty. */
  skipAction?: ButtonProps;
  onClose(): void;
}

/** Records a phone confirmation after the server confirmation request failed. */
export function PhoneConfirmationSheet({
  title,
  subtitle,
  submitLabel,
  onSubmit,
  skipAction,
  onClose,
}: PhoneConfirmationSheetProps): ReactNode {
  const unreachableMessage = useUnreachableMessage();
  const isInputDelayed = useInputDelay();
  const { store } = useSession();
  const [contactNames] = useState(() => listContactNames(store.getState()));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phoneConfirmationSchema),
    defaultValues: { contact_name: "" },
  });
  const contactName = useWatch({ control, name: "contact_name" }).trim();
  const hasName = contactName !== "";
  const dismissSheet = useSheetDismissal(
    hasName && !contactNames.includes(contactName),
    onClose,
  );
  const submitAction: ButtonProps = {
    label: submitLabel,
    isLoading: formState.isSubmitting,
    onPress: handleSubmit(({ contact_name }) => onSubmit(contact_name)),
  };

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={dismissSheet}
      footer={
        skipAction && !hasName ? (
          <Button fill disabled={isInputDelayed} {...skipAction} />
        ) : (
          <Button fill {...submitAction} />
        )
      }
    >
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={unreachableMessage}
        message="The order may have been put on hold since. Call the office to check."
      />
      <CallOfficeButton variant="secondary" />
      <SuggestionField
        suggestions={contactNames}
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
