import { useState } from "react";

import { usePinPosition } from "@/hooks/addresses/usePinPosition";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSaveOperations } from "@/hooks/useSave";
import {
  getAddressDistanceMiles,
  isFarFromAddress,
} from "@/lib/addresses/addresses";
import {
  buildAddressDeletion,
  buildAddressUpdate,
  type AddressChanges,
} from "@/lib/addresses/addressForm";
import type { AssignmentAddress } from "@/lib/api/types";
import { formatMiles } from "@/lib/location/distance";

interface AddressCommands {
  isLocating: boolean;
  saveChanges(changes: AddressChanges, successMessage: string): Promise<void>;
  setPin(): Promise<void>;
  removeAddress(): Promise<void>;
}

export function useAddressCommands(
  address: AssignmentAddress,
  onSaved: () => void,
): AddressCommands {
  const saveOperations = useSaveOperations();
  const requestConfirmation = useConfirmation();
  const findPinPosition = usePinPosition();
  const [isLocating, setIsLocating] = useState(false);

  async function saveChanges(
    changes: AddressChanges,
    successMessage: string,
  ): Promise<void> {
    const operation = buildAddressUpdate(address, changes);
    if (await saveOperations([operation], successMessage)) onSaved();
  }

  async function setPin(): Promise<void> {
    setIsLocating(true);
    const position = await findPinPosition();
    setIsLocating(false);
    if (!position) return;
    const miles = getAddressDistanceMiles(address, position);
    const isConfirmed =
      !isFarFromAddress(address, position) ||
      (await requestConfirmation({
        title: "Are you at this address?",
        message: `You are ${formatMiles(miles, true)} from where the map has it. Everyone will be sent to where you stand now.`,
        confirmLabel: "Set pin here",
      }));
    if (isConfirmed) await saveChanges(position, "Pin saved");
  }

  async function removeAddress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove this address?",
      message:
        "Its attempts stay in the history. If it’s a dead end, mark it bad instead, so nobody adds it again.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    const operations = [buildAddressDeletion(address)];
    if (isConfirmed && (await saveOperations(operations, "Address removed")))
      onSaved();
  }

  return { isLocating, saveChanges, setPin, removeAddress };
}
