import { useState, type ReactNode } from "react";
import type { z } from "zod";

import { ChoiceField } from "@/components/form/ChoiceField";
import { PHONE_INPUT_PROPS } from "@/components/form/contactInputProps";
import { RequestSheet } from "@/components/form/RequestSheet";
import { TextField } from "@/components/form/TextField";
import { useSession } from "@/context/SessionContext";
import { useRequestForm } from "@/hooks/useRequestForm";
import { useToast } from "@/hooks/useToast";
import {
  createStorageLot,
  createStorageLotFormValues,
  STORAGE_LOT_FIELD_ERRORS,
  storageLotSchema,
  updateStorageLot,
} from "@/lib/accounts/storageLots";
import type { StorageLot } from "@/lib/api/types";
import { pickChangedValues } from "@/lib/forms/changedValues";

const ACTIVE_OPTIONS = [
  { value: true, label: "In use" },
  { value: false, label: "No longer used" },
];

interface StorageLotSheetProps {
  /** Undefined for a new lot. */
  lot?: StorageLot;
  onClose(): void;
}

export function StorageLotSheet({
  lot,
  onClose,
}: StorageLotSheetProps): ReactNode {
  const session = useSession();
  const showToast = useToast();
  const [defaultValues] = useState(() => createStorageLotFormValues(lot));

  async function saveLot(
    values: z.output<typeof storageLotSchema>,
  ): Promise<void> {
    if (lot) {
      const savedValues = storageLotSchema.parse(defaultValues);
      const changes = pickChangedValues(values, savedValues);
      await updateStorageLot(session.api, lot.id, changes);
    } else {
      await createStorageLot(session.api, values);
    }
    void session.syncNow();
  }

  const { form, submission } = useRequestForm({
    schema: storageLotSchema,
    defaultValues,
    serverFieldErrors: STORAGE_LOT_FIELD_ERRORS,
    sendRequest: saveLot,
    onSuccess: () => {
      showToast({ message: lot ? "Lot saved" : "Lot added" });
      onClose();
    },
  });
  const { control, formState } = form;

  return (
    <RequestSheet
      title={lot ? "Edit storage lot" : "New storage lot"}
      submission={submission}
      submitProps={{ label: lot ? "Save lot" : "Add lot" }}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Lot name"
        placeholder="Main lot"
        wrapsText
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="address"
        label="Lot address"
        hint="Include the ZIP code, so that a run list can end here."
        icon="location"
        wrapsText
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="phone"
        label="Lot phone"
        autoComplete="off"
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="hours"
        label="Hours"
        hint="Debtors read the address, phone and hours on their property list."
        placeholder="Mon–Fri, 8 AM–5 PM"
        icon="time"
        wrapsText
        returnKeyType="done"
      />
      {lot && (
        <ChoiceField
          control={control}
          name="active"
          label="Status"
          hint="A lot that is no longer used isn’t offered for new vehicles. Those in it stay listed."
          options={ACTIVE_OPTIONS}
        />
      )}
    </RequestSheet>
  );
}
