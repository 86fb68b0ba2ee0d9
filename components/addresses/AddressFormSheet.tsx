import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { SelectableRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useAdapters } from "@/context/AdaptersContext";
import { usePinPosition } from "@/hooks/addresses/usePinPosition";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useSaveOperations } from "@/hooks/useSave";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import {
  ADDRESS_TYPE_OPTIONS,
  buildAddressCreation,
  buildAddressUpdate,
  createAddressFormSchema,
  type AddressFields,
} from "@/lib/addresses/addressForm";
import { truncateHeading } from "@/lib/addresses/labels";
import type { AssignmentAddress } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { pickChangedValues } from "@/lib/forms/changedValues";
import { canRewriteAddress } from "@/lib/rules/addresses";

interface AddressFormSheetProps extends AssignmentProps {
  /** Omitted for a new address. */
  address?: AssignmentAddress;
  onClose(): void;
}

export function AddressFormSheet({
  assignment,
  address: currentAddress,
  onClose,
}: AddressFormSheetProps): ReactNode {
  const { generateId } = useAdapters();
  const user = useCurrentUser();
  const saveOperations = useSaveOperations();
  const findPinPosition = usePinPosition();
  // An edit is based on the address as it was when the form opened.
  const [address] = useState(currentAddress);
  const [addressId] = useState(() => address?.id ?? generateId());
  const [hasPin, setHasPin] = useState(false);
  const defaultValues: AddressFields = {
    address_type: address?.address_type ?? "other",
    address_text: address?.address_text ?? "",
    notes: address?.notes ?? "",
  };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createAddressFormSchema(
        assignment.assignment_addresses.filter(({ id }) => id !== addressId),
        defaultValues.address_text,
      ),
    ),
    defaultValues,
  });
  const dismissSheet = useSheetDismissal(formState.isDirty, onClose);
  const canEditText = !address || canRewriteAddress(user, address);

  async function saveAddress(fields: AddressFields): Promise<boolean> {
    if (address) {
      const changes = pickChangedValues(fields, defaultValues);
      if (Object.keys(changes).length === 0) return true;
      const update = buildAddressUpdate(address, changes);
      return saveOperations([update], "Address saved");
    }
    const pin = hasPin ? await findPinPosition() : null;
    if (hasPin && !pin) return false;
    const payload = { assignment_id: assignment.id, ...fields, ...pin };
    const creation = buildAddressCreation(addressId, payload);
    return saveOperations([creation], "Address saved");
  }

  const submitForm = handleSubmit(async (fields) => {
    if (await saveAddress(fields)) onClose();
  });

  return (
    <Sheet
      title={address ? "Edit address" : "Add an address"}
      subtitle={
        canEditText
          ? describeAsset(assignment)
          : truncateHeading(address.address_text)
      }
      onClose={dismissSheet}
      footer={
        <Button
          label="Save address"
          fill
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {canEditText && (
        <TextField
          control={control}
          name="address_text"
          label="Address"
          icon="location"
          placeholder="Street, city, state and ZIP"
          wrapsText
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!address}
          returnKeyType="done"
        />
      )}
      <ChoiceField
        control={control}
        name="address_type"
        label="Type"
        options={ADDRESS_TYPE_OPTIONS}
        columnCount={4}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gate code, hours, where it parks (optional)"
        hint="Only your company sees this."
        multiline
      />
      {!address && user.role === "agent" && (
        <ListCard>
          <SelectableRow
            role="checkbox"
            title="I’m here now"
            subtitle="Sets its pin where you stand"
            leading={<IconTile icon="pin" />}
            isSelected={hasPin}
            onPress={() => setHasPin(!hasPin)}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
