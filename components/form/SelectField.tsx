import type { ReactNode } from "react";
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";

import { Field, type BoundFieldProps } from "@/components/form/Field";
import { OptionPicker } from "@/components/form/OptionPicker";
import type { IconName } from "@/components/ui/Icon";
import type { SheetOption } from "@/components/ui/OptionSheet";

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> extends BoundFieldProps<Values, Output, Name> {
  options: SheetOption<FieldPathValue<Values, Name>>[];
  icon?: IconName;
  placeholder?: string;
}

/** A single-select field whose options open in a sheet. */
export function SelectField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  hint,
  options,
  ...buttonProps
}: SelectFieldProps<Values, Output, Name>): ReactNode {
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
      <OptionPicker
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        hasError={fieldState.invalid}
        {...buttonProps}
      />
    </Field>
  );
}
