import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { createStore, useStore } from "zustand";

import { ThemedRefreshControl } from "@/components/ui/ThemedRefreshControl";
import { SIZES, SPACING } from "@/constants/theme";
import { ScrollToViewContext } from "@/context/ScrollContext";
import { useScrollToView } from "@/hooks/useScrollToView";
import type { RefreshState } from "@/hooks/useSyncRefresh";

/** Reserves space above the footer for the focused field's error. */
const FOCUSED_FIELD_CLEARANCE = 48;

export const NO_FOOTER_STORE = createStore(() => 0);
/** A store, so that measuring the footer does not render the screen. */
export const FooterHeightContext = createContext(NO_FOOTER_STORE);

function InputScrollView({
  extraClearance,
  ...props
}: ScrollViewProps & {
  extraClearance: number;
  ref: Ref<KeyboardAwareScrollViewRef>;
}): ReactNode {
  const footerHeight = useStore(useContext(FooterHeightContext));
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE + extraClearance}
      {...props}
    />
  );
}

interface ScrollContentProps extends PropsWithChildren {
  /** False saves the cost of following the keyboard. Inputs in sheets do not count. */
  hasInputs?: boolean;
  /** The height of a button below the last field, to keep above the keyboard with it. */
  extraKeyboardClearance?: number;
  refresh?: RefreshState;
  scrollEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A padded column of readable width that keeps the focused field above the keyboard. */
export function ScrollContent({
  hasInputs = true,
  extraKeyboardClearance = 0,
  refresh,
  scrollEnabled,
  style,
  children,
}: ScrollContentProps): ReactNode {
  const { scrollViewRef, contentRef, scrollToView } =
    useScrollToView<KeyboardAwareScrollViewRef>();
  const scrollProps = {
    ref: scrollViewRef,
    keyboardShouldPersistTaps: "handled",
    scrollEnabled,
    refreshControl: refresh && <ThemedRefreshControl {...refresh} />,
    contentContainerStyle: styles.container,
  } as const;
  const column = (
    <View ref={contentRef} collapsable={false} style={[styles.column, style]}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </View>
  );

  return hasInputs ? (
    <InputScrollView {...scrollProps} extraClearance={extraKeyboardClearance}>
      {column}
    </InputScrollView>
  ) : (
    <ScrollView {...scrollProps}>{column}</ScrollView>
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
