import { z } from "zod";

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@/constants/limits";

interface PasswordRule {
  label: string;
  isSatisfied(password: string): boolean;
}

/** As on the server, length counts code points, and any script's letters and digits count. */
export const PASSWORD_RULES: PasswordRule[] = [
  {
    label: `${MIN_PASSWORD_LENGTH}+ characters`,
    isSatisfied: (password) => [...password].length >= MIN_PASSWORD_LENGTH,
  },
  { label: "A letter", isSatisfied: (password) => /\p{L}/u.test(password) },
  { label: "A digit", isSatisfied: (password) => /\p{Nd}/u.test(password) },
];

/** Unlike other text, a password is never trimmed. */
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const currentPasswordSchema = passwordSchema.min(
  1,
  "Enter your password",
);

export const newPasswordSchema = passwordSchema.refine(
  (password) => PASSWORD_RULES.every((rule) => rule.isSatisfied(password)),
  `Use at least ${MIN_PASSWORD_LENGTH} characters, with a letter and a digit`,
);
