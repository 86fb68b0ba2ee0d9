import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";

import type { BoundFieldProps } from "@/components/form/Field";
import { PasswordField } from "@/components/form/PasswordField";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MIN_PASSWORD_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { PASSWORD_RULES } from "@/lib/accounts/passwords";

interface NewPasswordFieldProps<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  onSubmit(): void;
}

/** The last field of its form, above the password rules, which update on each keystroke. */
export function NewPasswordField<Values extends FieldValues, Output>({
  onSubmit,
  ...fieldProps
}: NewPasswordFieldProps<Values, Output>): ReactNode {
  const password = useWatch({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  return (
    <Column gap={SPACING.small}>
      <PasswordField
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; required: lower, upper; required: digit;`}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        {...fieldProps}
      />
      <Row wrap style={{ rowGap: SPACING.tiny }}>
        {PASSWORD_RULES.map((rule) => (
          <RuleStatus
            key={rule.label}
            label={rule.label}
            isSatisfied={rule.isSatisfied(password)}
          />
        ))}
      </Row>
    </Column>
  );
}

function RuleStatus({
  label,
  isSatisfied,
}: {
  label: string;
  isSatisfied: boolean;
}): ReactNode {
  const color = isSatisfied ? "success" : "secondaryText";
  return (
    <Row
      gap={5}
      accessible
      aria-label={`${label}: ${isSatisfied ? "done" : "still needed"}`}
    >
      <Icon
        name={isSatisfied ? "checkmark-circle" : "ellipse-outline"}
        size={17}
        color={color}
      />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}
