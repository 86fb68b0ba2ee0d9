import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SIZES, SPACING } from "@/constants/theme";
import { ScrollToViewContext } from "@/context/ScrollContext";
import type { RefreshState } from "@/hooks/useSyncRefresh";

/** Leaves room for a focused field's error above the footer. */
const FOCUSED_FIELD_CLEARANCE = 48;

export const FooterHeightContext = createContext(0);

interface ScrollContentProps extends PropsWithChildren {
  refresh?: RefreshState;
  scrollEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A padded column of readable width that keeps the focused field above the keyboard. */
export function ScrollContent({
  refresh,
  scrollEnabled,
  style,
  children,
}: ScrollContentProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const columnRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!columnRef.current) return;
    view.measureLayout(columnRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.screen }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={scrollEnabled}
      refreshControl={refresh && <ThemedRefreshControl {...refresh} />}
      contentContainerStyle={styles.container}
    >
      <View ref={columnRef} collapsable={false} style={[styles.column, style]}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center" },
  column: {
    flexGrow: 1,
    gap: SPACING.gap,
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    padding: SPACING.screen,
  },
});
