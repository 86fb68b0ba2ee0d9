/** The address form, and the operations on an address. */
import { z } from "zod";

import { MAX_ADDRESS_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import { ADDRESS_TYPE_LABELS } from "@/lib/addresses/labels";
import type {
  AssignmentAddress,
  OperationInput,
  Schemas,
} from "@/lib/api/types";
import {
  createRequiredTextSchema,
  createTextSchema,
} from "@/lib/forms/fieldSchemas";
import { createOptions } from "@/lib/forms/options";
import { containsAddress } from "@/lib/rules/addresses";

export type AddressFields = Pick<
  AssignmentAddress,
  "address_type" | "address_text" | "notes"
>;

export type AddressChanges = Omit<
  Schemas["AddressChanges"],
  "assignment_id" | "base_text"
>;

export const ADDRESS_TYPE_OPTIONS = createOptions(ADDRESS_TYPE_LABELS);

/** Rejects a text that one of `otherAddresses` already contains, unless it is `currentText`. */
export function createAddressFormSchema(
  otherAddresses: AssignmentAddress[],
  currentText: string,
): z.ZodType<AddressFields, AddressFields> {
  const isNewText = (text: string): boolean =>
    text === "" ||
    text === currentText ||
    !otherAddresses.some((row) => containsAddress(row.address_text, text));
  return z.object({
    address_type: z.enum(ADDRESS_TYPE_OPTIONS.map(({ value }) => value)),
    address_text: createRequiredTextSchema(
      MAX_ADDRESS_LENGTH,
      "Enter the address",
    ).refine(isNewText, "This order already has that address"),
    notes: createTextSchema(MAX_NOTE_LENGTH),
  });
}

export function buildAddressCreation(
  addressId: string,
  payload: Schemas["AddressPayload"],
): OperationInput {
  return {
    table: "assignment_addresses",
    op: "create",
    record_id: addressId,
    payload,
  };
}

export function buildAddressUpdate(
  { id, assignment_id, address_text }: AssignmentAddress,
  changes: AddressChanges,
): OperationInput {
  return {
    table: "assignment_addresses",
    op: "update",
    record_id: id,
    payload: { assignment_id, base_text: address_text, ...changes },
  };
}

export function buildAddressDeletion({
  id,
  assignment_id,
}: AssignmentAddress): OperationInput {
  return {
    table: "assignment_addresses",
    op: "delete",
    record_id: id,
    payload: { assignment_id },
  };
}
