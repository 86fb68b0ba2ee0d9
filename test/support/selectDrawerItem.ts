import { pressButton } from "@/test/support/pressButton";

export async function selectDrawerItem(label: string) {
  await pressButton("Open menu");
  await pressButton(label);
}
