import type { ReactNode } from "react";
import {
  useController,
  useWatch,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";

import { createAddressOptions } from "@/components/addresses/addressOptions";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Field } from "@/components/form/Field";
import {
  LocationField,
  type LocationFieldProps,
} from "@/components/form/LocationField";
import { OptionPicker } from "@/components/form/OptionPicker";
import { IconTile } from "@/components/ui/IconTile";
import { useAddressSelection } from "@/hooks/addresses/useAddressSelection";
import { isPoBox } from "@/lib/addresses/addresses";
import { findRecord } from "@/lib/store/pending/childRecords";

interface AddressLocationFieldsProps<Values extends FieldValues, Output>
  extends
    AssignmentProps,
    Omit<LocationFieldProps<Values, Output>, "addresses" | "suggestedAddress"> {
  /** The field of the address's id. `name` is that of the location. */
  addressName: FieldPath<Values>;
}

/** One of the assignment's addresses, by default the one at the location, and a `LocationField`. */
export function AddressLocationFields<Values extends FieldValues, Output>({
  assignment,
  addressName,
  ...locationProps
}: AddressLocationFieldsProps<Values, Output>): ReactNode {
  const { control, name } = locationProps;
  const addresses = assignment.assignment_addresses;
  const getAddressId = useAddressSelection(assignment);
  const {
    field: { value, onChange },
  } = useController({ control, name: addressName });
  const location = useWatch({ control, name });
  const addressId = getAddressId({ address_id: value, location });
  return (
    <>
      <Field label="Address">
        <OptionPicker<string | null>
          label="Address"
          icon="home"
          options={[
            ...createAddressOptions(
              assignment,
              addresses.filter((address) => !isPoBox(address)),
            ),
            {
              value: null,
              label: "Somewhere else",
              leading: <IconTile icon="compass" />,
            },
          ]}
          value={addressId}
          onChange={onChange}
        />
      </Field>
      <LocationField
        {...locationProps}
        addresses={addresses}
        suggestedAddress={
          findRecord(addresses, addressId)?.address_text ?? assignment.address
        }
      />
    </>
  );
}
