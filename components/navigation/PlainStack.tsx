import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useStackOptions } from "@/hooks/useStackOptions";

export function PlainStack(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
