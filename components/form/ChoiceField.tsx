import type { ReactNode } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";

import {
  ChoiceGroup,
  type ChoiceGroupProps,
} from "@/components/form/ChoiceGroup";
import {
  Field,
  useBoundField,
  type BoundFieldProps,
} from "@/components/form/Field";

type ChoiceFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> = BoundFieldProps<Values, Output, Name> &
  Pick<
    ChoiceGroupProps<FieldPathValue<Values, Name>>,
    "options" | "columnCount"
  >;

/** A `ChoiceGroup` that is bound to a form. */
export function ChoiceField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  options,
  columnCount,
  ...props
}: ChoiceFieldProps<Values, Output, Name>): ReactNode {
  const { value, onChange, fieldProps } = useBoundField(props);
  return (
    <Field {...fieldProps}>
      <ChoiceGroup
        label={props.label}
        value={value}
        onChange={onChange}
        options={options}
        columnCount={columnCount}
      />
    </Field>
  );
}
