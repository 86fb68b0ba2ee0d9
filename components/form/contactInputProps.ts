import type { TextInputProps } from "@/components/ui/TextInput";

export const EMAIL_INPUT_PROPS = {
  icon: "mail",
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const satisfies Partial<TextInputProps>;

export const PHONE_INPUT_PROPS = {
  icon: "call",
  inputMode: "tel",
} as const satisfies Partial<TextInputProps>;
