import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { KeyboardController } from "react-native-keyboard-controller";

import { Field, type BoundFieldProps } from "@/components/form/Field";
import { TextInput, type TextInputProps } from "@/components/ui/TextInput";

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    Omit<TextInputProps, "accessibilityLabel" | "value" | "ref"> {
  warning?: string;
}

const NEXT_FIELD_PROPS: Partial<TextInputProps> = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

/** The return key moves to the next field; give the last one a `returnKeyType`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  warning,
  dependentName,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  const movesToNextField = !inputProps.multiline && !inputProps.returnKeyType;
  return (
    <Field
      label={label}
      hint={hint}
      warning={warning}
      error={fieldState.error?.message}
    >
      <TextInput
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={fieldState.error?.message ?? warning ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...(movesToNextField && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </Field>
  );
}
