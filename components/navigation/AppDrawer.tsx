import { usePathname } from "expo-router";
import { Drawer } from "expo-router/drawer";
import { memo, useContext, type ReactNode } from "react";

import { DrawerMenu } from "@/components/navigation/DrawerMenu";
import { SIZES } from "@/constants/theme";
import { IsDrawerPermanentContext } from "@/context/DrawerContext";
import { useTheme } from "@/context/ThemeContext";
import { useHasTableLayout } from "@/hooks/assignmentList/useHasTableLayout";
import { useLayout } from "@/hooks/useLayout";

/** Memoized, so that a new pathname does not render the navigator a second time. */
const DrawerNavigator = memo(function DrawerNavigator(): ReactNode {
  const { colors } = useTheme();
  const { contentWidth } = useLayout();
  const isPermanent = useContext(IsDrawerPermanentContext);
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: isPermanent ? "permanent" : "front",
        drawerStyle: {
          width: Math.min(SIZES.drawerWidth, contentWidth - SIZES.touchTarget),
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: "Close menu",
        // Edge swipes are reserved for the back gesture; a swipe still closes the drawer.
        swipeEdgeWidth: 0,
      }}
    />
  );
});

/** Wraps the whole stack, so that on a tablet it stays open beside the screens. */
export function AppDrawer(): ReactNode {
  const { isTablet } = useLayout();
  const hasTableLayout = useHasTableLayout();
  const pathname = usePathname();
  // The table and its map need the whole width.
  const isPermanent =
    isTablet && !(hasTableLayout && pathname === "/assignments");
  return (
    <IsDrawerPermanentContext value={isPermanent}>
      <DrawerNavigator />
    </IsDrawerPermanentContext>
  );
}
