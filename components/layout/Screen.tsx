import { useIsFocused } from "expo-router";
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStore } from "zustand";

import { Header, type HeaderProps } from "@/components/layout/Header";
import {
  FooterHeightContext,
  NO_FOOTER_STORE,
} from "@/components/layout/ScrollContent";
import { ToastSlot, ToastView } from "@/components/root/ToastView";
import { ShiftStrip } from "@/components/shifts/ShiftStrip";
import { SyncBadge } from "@/components/sync/SyncBadge";
import { Row } from "@/components/ui/Flex";
import { MaxFontScaleContext } from "@/components/ui/Text";
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { UserSessionContext } from "@/context/SessionContext";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";

/** One element, so that the memoized header receives an unchanged prop. */
const SYNC_BADGE = <SyncBadge />;

interface ScreenProps extends PropsWithChildren, HeaderProps {
  /** The primary actions: a button row at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  /**
   * How wide `children` grow on a tablet. The footer and the toast line up with them;
   * under `fullWidth` the footer keeps to the right edge.
   */
  contentLayout?: "column" | "twoColumns" | "fullWidth";
}

/** A separate component, so that a focus change does not render the screen. */
function FocusedToastSlot({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && <ToastSlot>{children}</ToastSlot>;
}

/** The layout of every screen. `children` is a `ScrollContent` or a list. */
export function Screen({
  badge,
  footer,
  contentLayout = "column",
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasCompactHeight, hasTwoColumns } = useLayout();
  const isSignedIn = useContext(UserSessionContext) !== null;
  const [footerHeightStore] = useState(() => createStore(() => 0));
  const footerPadding = Math.max(insets.bottom, SPACING.gap);
  const isFooterSticky = Boolean(footer) && !hasCompactHeight;
  const keyboardOffset = {
    opened: footer ? footerPadding - SPACING.gap : insets.bottom,
  };
  const maxWidth = {
    column: SIZES.maxContentWidth,
    twoColumns: hasTwoColumns ? SIZES.maxTwoColumnWidth : SIZES.maxContentWidth,
    fullWidth: undefined,
  }[contentLayout];

  return (
    <View style={styles.screen}>
      <Header {...headerProps} badge={badge ?? (isSignedIn && SYNC_BADGE)} />
      {isSignedIn && (
        <ShiftStrip isWarningOnly={headerProps.navigationButton !== "menu"} />
      )}
      <FooterHeightContext
        value={isFooterSticky ? footerHeightStore : NO_FOOTER_STORE}
      >
        <View
          style={[
            styles.content,
            {
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingBottom: footer ? 0 : insets.bottom,
            },
          ]}
        >
          {children}
          <FocusedToastSlot>
            <KeyboardStickyView offset={keyboardOffset} style={styles.toast}>
              <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
                <ToastView variant="bar" maxWidth={maxWidth} />
              </MaxFontScaleContext>
            </KeyboardStickyView>
          </FocusedToastSlot>
        </View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={keyboardOffset}
          onLayout={(event) =>
            footerHeightStore.setState(event.nativeEvent.layout.height)
          }
          style={[
            styles.footer,
            {
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingBottom: footerPadding,
            },
          ]}
        >
          <Row
            gap={10}
            wrap
            style={[
              styles.footerButtons,
              maxWidth ? { maxWidth } : styles.trailingButtons,
            ]}
          >
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              {footer}
            </MaxFontScaleContext>
          </Row>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  toast: { marginTop: "auto" },
  footer: {
    alignItems: "center",
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerButtons: { width: "100%", paddingHorizontal: SPACING.screen },
  trailingButtons: { alignSelf: "flex-end", maxWidth: SIZES.maxContentWidth },
}));
