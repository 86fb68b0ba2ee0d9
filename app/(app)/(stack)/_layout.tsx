import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useIsManager } from "@/hooks/useOfflineState";

export const unstable_settings = { anchor: "index" };

export default function StackLayout(): ReactNode {
  const isManager = useIsManager();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isManager}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
      <Stack.Protected guard={!isManager}>
        <Stack.Screen name="(agent)" />
      </Stack.Protected>
    </Stack>
  );
}
