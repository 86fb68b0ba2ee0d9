import type { ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { COLORS } from "@/constants/theme";
import { ColorSchemeContext } from "@/context/ThemeContext";

/** Replaces the whole app, providers included, after a render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="warning"
            tone="warning"
            title="Something went wrong"
            message="Everything you saved is still on this phone, and will be sent when Hookline reopens."
          >
            <Button label="Reopen Hookline" icon="refresh" onPress={retry} />
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  content: { flexGrow: 1 },
});
