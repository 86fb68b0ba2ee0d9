import type { ReactNode } from "react";
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";

import {
  ChoiceGroup,
  type ChoiceGroupProps,
} from "@/components/form/ChoiceGroup";
import { Field, type BoundFieldProps } from "@/components/form/Field";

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
  control,
  name,
  label,
  hint,
  ...groupProps
}: ChoiceFieldProps<Values, Output, Name>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <ChoiceGroup
        label={label}
        value={value}
        onChange={onChange}
        {...groupProps}
      />
    </Field>
  );
}
