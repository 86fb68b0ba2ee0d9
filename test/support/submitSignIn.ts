import type { Schemas } from "@/lib/api/types";
import { fillFields } from "@/test/support/fillFields";
import { pressButton } from "@/test/support/pressButton";

export async function submitSignIn({
  username,
  password,
}: Schemas["LoginRequest"]) {
  await fillFields({ Password: password, Username: username });
  await pressButton("Sign in");
}
