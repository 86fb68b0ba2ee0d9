import type { ReactNode } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";

import {
  Field,
  useBoundField,
  type BoundFieldProps,
} from "@/components/form/Field";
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
  options,
  icon,
  placeholder,
  ...props
}: SelectFieldProps<Values, Output, Name>): ReactNode {
  const { value, onChange, hasError, fieldProps } = useBoundField(props);
  return (
    <Field {...fieldProps}>
      <OptionPicker
        label={props.label}
        options={options}
        value={value}
        onChange={onChange}
        hasError={hasError}
        icon={icon}
        placeholder={placeholder}
      />
    </Field>
  );
}
