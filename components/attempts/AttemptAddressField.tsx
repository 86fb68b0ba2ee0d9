import type { ReactNode } from "react";

import { createAddressOptions } from "@/components/addresses/addressOptions";
import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Field } from "@/components/form/Field";
import { OptionPicker } from "@/components/form/OptionPicker";
import { IconTile } from "@/components/ui/IconTile";
import { isPoBox } from "@/lib/addresses/addresses";

interface AttemptAddressFieldProps extends AssignmentProps {
  addressId: string | null;
  onChange(addressId: string | null): void;
}

export function AttemptAddressField({
  assignment,
  addressId,
  onChange,
}: AttemptAddressFieldProps): ReactNode {
  const addresses = assignment.assignment_addresses.filter(
    (address) => !isPoBox(address),
  );
  return (
    <Field label="Address">
      <OptionPicker<string | null>
        label="Address"
        icon="home"
        options={[
          ...createAddressOptions(assignment, addresses),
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
  );
}
