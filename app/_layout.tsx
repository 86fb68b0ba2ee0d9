import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { RootNavigator } from "@/components/root/RootNavigator";
import { ThemeProvider } from "@/context/ThemeContext";

export { CrashScreen as ErrorBoundary } from "@/components/root/CrashScreen";

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <RootNavigator />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
