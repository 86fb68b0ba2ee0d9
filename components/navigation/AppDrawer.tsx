import { Drawer } from "expo-router/drawer";
import type { ReactNode } from "react";

import { DrawerMenu } from "@/components/navigation/DrawerMenu";
import { SIZES } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useIsDrawerPermanent } from "@/hooks/navigation/useIsDrawerPermanent";
import { useLayout } from "@/hooks/useLayout";

/** Wraps the whole stack, so that on a tablet it stays open beside the screens. */
export function AppDrawer(): ReactNode {
  const { colors } = useTheme();
  const { contentWidth } = useLayout();
  const isPermanent = useIsDrawerPermanent();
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
}
