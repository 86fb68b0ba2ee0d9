import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { IconButton } from "@/components/ui/IconButton";

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output> & {
    autoComplete: "current-password" | "new-password";
  },
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          accessibilityLabel={`${isVisible ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
