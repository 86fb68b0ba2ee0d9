import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";

/** A text field above one chip per suggestion, which enters that text. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: TextFieldProps<Values, Output> & {
  suggestions: readonly string[];
}): ReactNode {
  const { control, name } = fieldProps;
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <Column gap={SPACING.tiny}>
      <TextField {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipGroup
          labels={[...new Set(suggestions)]}
          selectedLabels={[value]}
          onSelect={onChange}
        />
      )}
    </Column>
  );
}
