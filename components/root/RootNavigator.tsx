import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { SystemTheme } from "@/components/root/SystemTheme";
import { FONT_ASSETS } from "@/constants/fonts";
import { useSessionManager, useSessionState } from "@/context/SessionContext";
import { useSignInRedirect } from "@/hooks/navigation/useSignInRedirect";

/** Opens the stored session, and keeps the splash screen visible until then. */
export function RootNavigator(): ReactNode {
  const sessionManager = useSessionManager();
  const { status } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady =
    status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => void sessionManager.restoreSession(), [sessionManager]);
  useSignInRedirect();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SystemTheme>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={status === "signed_in"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signed_out"}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </SystemTheme>
  );
}
