import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** Screens draw their own header with `Screen`. */
export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
