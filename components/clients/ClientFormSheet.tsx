import { useState, type ReactNode } from "react";
import type { z } from "zod";

import { ChoiceField } from "@/components/form/ChoiceField";
import {
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from "@/components/form/contactInputProps";
import { RequestSheet } from "@/components/form/RequestSheet";
import { TextField } from "@/components/form/TextField";
import { useSession } from "@/context/SessionContext";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import type { Client } from "@/lib/api/types";
import {
  CLIENT_FIELD_ERRORS,
  clientSchema,
  createClient,
  createClientFormValues,
  updateClient,
} from "@/lib/assignments/clientForm";
import { pickChangedValues } from "@/lib/forms/changedValues";

const ACTIVE_OPTIONS = [
  { value: true, label: "Active" },
  { value: false, label: "Inactive" },
];

const CREATION_SUBMIT_PROPS = {
  label: "Add client",
  unknownOutcomeText: {
    title: "This may have been saved",
    message: "Look for it in the list before you add it again.",
  },
};

interface ClientFormSheetProps {
  /** Undefined for a new client. */
  client?: Client;
  onClose(): void;
}

export function ClientFormSheet({
  client,
  onClose,
}: ClientFormSheetProps): ReactNode {
  const session = useSession();
  const showToast = useToast();
  const [defaultValues] = useState(() => createClientFormValues(client));

  async function saveClient(
    values: z.output<typeof clientSchema>,
  ): Promise<void> {
    if (client) {
      const changes = pickChangedValues(
        values,
        clientSchema.parse(defaultValues),
      );
      await updateClient(session.api, client.id, changes);
    } else {
      await createClient(session.api, values);
    }
    void session.syncNow();
  }

  const { form, submission } = useRequestForm({
    schema: clientSchema,
    defaultValues,
    serverFieldErrors: CLIENT_FIELD_ERRORS,
    sendRequest: saveClient,
    onSuccess: () => {
      showToast({ message: client ? "Client saved" : "Client added" });
      onClose();
    },
  });
  const { control } = form;

  // Autofill is off because it would offer the manager's own details.
  return (
    <RequestSheet
      title={client ? "Edit client" : "New client"}
      submission={submission}
      submitProps={client ? { label: "Save" } : CREATION_SUBMIT_PROPS}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        hint={
          client &&
          "A new name shows on all of its orders. Files with the old one still match."
        }
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="address"
        label="Legal owner’s address"
        icon="location"
        wrapsText
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="phone"
        label="Legal owner’s phone"
        hint="Agents read the address and phone to the police."
        autoComplete="off"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="email"
        label="Contact e-mail"
        autoComplete="off"
        returnKeyType="done"
        {...EMAIL_INPUT_PROPS}
      />
      {client && (
        <ChoiceField
          control={control}
          name="active"
          label="Status"
          hint="An inactive client isn’t suggested for new orders. Its orders and holds work as before."
          options={ACTIVE_OPTIONS}
        />
      )}
    </RequestSheet>
  );
}
