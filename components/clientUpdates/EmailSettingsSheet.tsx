import { useState, type ReactNode } from "react";

import { ChoiceField } from "@/components/form/ChoiceField";
import { EMAIL_INPUT_PROPS } from "@/components/form/contactInputProps";
import { RequestSheet } from "@/components/form/RequestSheet";
import { TextField } from "@/components/form/TextField";
import { useSession } from "@/context/SessionContext";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { Client } from "@/lib/api/types";
import { updateClient } from "@/lib/assignments/clientForm";
import { describeInterval } from "@/lib/clientUpdates/emailLabels";
import { emailSettingsSchema } from "@/lib/clientUpdates/requests";
import { INVALID_EMAIL_MESSAGE } from "@/lib/accounts/users";
import { pickChangedValues } from "@/lib/forms/changedValues";

const INTERVAL_OPTIONS = [null, 1, 2, 3, 5, 7].map((value) => ({
  value,
  label: describeInterval(value),
}));
const OPT_IN_OPTIONS = [
  { value: false, label: "Off" },
  { value: true, label: "Automatic" },
];

interface EmailSettingsSheetProps {
  client: Client;
  onClose(): void;
}

export function EmailSettingsSheet({
  client,
  onClose,
}: EmailSettingsSheetProps): ReactNode {
  const session = useSession();
  const showToast = useToast();
  const [initialValues] = useState({
    email: client.email,
    update_interval_days: client.update_interval_days,
    gets_hook_emails: client.gets_hook_emails,
    gets_report_emails: client.gets_report_emails,
  });
  const {
    form: { control, formState },
    submission,
  } = useRequestForm({
    schema: emailSettingsSchema,
    defaultValues: { ...initialValues, email: initialValues.email ?? "" },
    serverFieldErrors: [
      {
        code: "validation_failed",
        field: "email",
        message: INVALID_EMAIL_MESSAGE,
      },
    ],
    sendRequest: (values) =>
      updateClient(
        session.api,
        client.id,
        pickChangedValues(values, initialValues),
      ),
    onSuccess: () => {
      void session.syncNow();
      showToast({ message: "Client saved" });
      onClose();
    },
  });

  return (
    <RequestSheet
      title="Updates and e-mails"
      subtitle={client.name}
      submission={submission}
      submitProps={{ label: "Save" }}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label="Contact e-mail"
        autoComplete="off"
        returnKeyType="done"
        {...EMAIL_INPUT_PROPS}
      />
      <ChoiceField
        control={control}
        name="update_interval_days"
        label="Update on each open order"
        hint="Drafted in Updates due, and sent when you approve."
        options={INTERVAL_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="gets_hook_emails"
        label="E-mail at the hook"
        hint="For hooks from now on, and again if the vehicle is released."
        options={OPT_IN_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="gets_report_emails"
        label="Recovery report"
        hint="For recoveries from now on, once their photos have arrived."
        options={OPT_IN_OPTIONS}
      />
    </RequestSheet>
  );
}
