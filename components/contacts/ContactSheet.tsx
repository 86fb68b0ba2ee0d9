import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { RemovalNotice } from "@/components/assignments/RemovalNotice";
import { ChoiceField } from "@/components/form/ChoiceField";
import { PHONE_INPUT_PROPS } from "@/components/form/contactInputProps";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/context/AdaptersContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import type { Contact } from "@/lib/api/types";
import {
  buildContactCreation,
  buildContactDeletion,
  buildContactUpdate,
  CONTACT_TYPE_LABELS,
  contactFormSchema,
  createContactFormValues,
} from "@/lib/assignments/contacts";
import { createOptions } from "@/lib/forms/options";

const TYPE_OPTIONS = createOptions(CONTACT_TYPE_LABELS);

interface ContactSheetProps extends AssignmentProps {
  /** The contact as it was when the sheet opened. Omitted for a new one. */
  contact?: Contact;
  onClose(): void;
}

export function ContactSheet({
  assignment,
  contact,
  onClose,
}: ContactSheetProps): ReactNode {
  const { generateId } = useAdapters();
  const saveOperations = useSaveOperations();
  const requestConfirmation = useConfirmation();
  const [newContactId] = useState(() => generateId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: createContactFormValues(contact),
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);

  const submitContact = handleSubmit(async (values) => {
    const operation = contact
      ? buildContactUpdate(contact, values)
      : buildContactCreation(newContactId, assignment.id, values);
    if (
      !formState.isDirty ||
      (await saveOperations([operation], "Contact saved"))
    )
      onClose();
  });

  async function removeContact(removedContact: Contact): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove this contact?",
      message: `${removedContact.name} stays in the assignment’s history.`,
      confirmLabel: "Remove contact",
      isDestructive: true,
    });
    const deletion = buildContactDeletion(removedContact);
    if (isConfirmed && (await saveOperations([deletion], "Contact removed")))
      onClose();
  }

  return (
    <Sheet
      title={contact ? "Edit contact" : "Add a contact"}
      onClose={dismissSheet}
      footer={
        <>
          {contact && (
            <Button
              label="Remove"
              variant="destructiveSecondary"
              onPress={() => removeContact(contact)}
            />
          )}
          <Button
            label="Save contact"
            fill
            isLoading={formState.isSubmitting}
            onPress={submitContact}
          />
        </>
      }
    >
      <RemovalNotice assignment={assignment} />
      <ChoiceField
        control={control}
        name="contact_type"
        label="Relationship"
        options={TYPE_OPTIONS}
        columnCount={3}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="person"
        wrapsText
        placeholder="Person or business"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        autoComplete="off"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Extension, best time to call"
        wrapsText
        hint="Only your company sees contacts."
      />
    </Sheet>
  );
}
