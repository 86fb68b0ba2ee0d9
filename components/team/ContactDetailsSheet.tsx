import type { PropsWithChildren, ReactNode } from "react";

import {
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from "@/components/form/contactInputProps";
import { RequestSheet } from "@/components/form/RequestSheet";
import type { SubmitFooterProps } from "@/components/form/SubmitFooter";
import { TextField } from "@/components/form/TextField";
import { useTeamRefresh } from "@/hooks/team/useTeamRefresh";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import {
  CONTACT_FIELD_ERRORS,
  contactDetailsSchema,
} from "@/lib/accounts/users";
import type { Schemas } from "@/lib/api/types";

interface ContactDetailsSheetProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  submitLabel: string;
  successMessage: string;
  errorTitle: string;
  unknownOutcomeText: SubmitFooterProps["unknownOutcomeText"];
  defaultValues: Schemas["ContactDetails"];
  sendRequest(details: Schemas["ContactDetails"]): Promise<void>;
  onClose(): void;
}

/** The contact details form of a member or an invitation. `children` render after the fields. */
export function ContactDetailsSheet({
  submitLabel,
  successMessage,
  errorTitle,
  unknownOutcomeText,
  defaultValues,
  sendRequest,
  onClose,
  children,
  ...sheetProps
}: ContactDetailsSheetProps): ReactNode {
  const showToast = useToast();
  const refreshTeam = useTeamRefresh();
  const { form, submission } = useRequestForm({
    schema: contactDetailsSchema,
    defaultValues,
    serverFieldErrors: CONTACT_FIELD_ERRORS,
    sendRequest: (details) =>
      sendRequest(details).finally(() => void refreshTeam()),
    onSuccess: () => {
      showToast({ message: successMessage });
      onClose();
    },
  });

  // Autofill is off because it would offer the manager's own details.
  return (
    <RequestSheet
      {...sheetProps}
      submission={submission}
      submitProps={{ label: submitLabel, errorTitle, unknownOutcomeText }}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="display_name"
        label="Name"
        icon="person"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        autoComplete="off"
        {...EMAIL_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Mobile number"
        autoComplete="off"
        returnKeyType="done"
        {...PHONE_INPUT_PROPS}
      />
      {children}
    </RequestSheet>
  );
}
