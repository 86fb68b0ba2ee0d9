import { usePathname } from "expo-router";
import {
  getDrawerStatusFromState,
  type DrawerContentComponentProps,
} from "expo-router/drawer";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  ACCOUNT_DESTINATIONS,
  WORK_DESTINATIONS,
  type Destination,
} from "@/components/navigation/destinations";
import { CurrentUserSummary } from "@/components/profile/CurrentUserSummary";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useIsDrawerPermanent } from "@/hooks/navigation/useIsDrawerPermanent";
import { useMainStackReset } from "@/hooks/navigation/useMainStackReset";
import { useLayout } from "@/hooks/useLayout";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useSignOut } from "@/hooks/useSignOut";

export function DrawerMenu({
  navigation,
  state,
}: DrawerContentComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const resetMainStack = useMainStackReset();
  const pathname = usePathname();
  const { hasCompactHeight } = useLayout();
  const isPermanent = useIsDrawerPermanent();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const isVisible = isPermanent || getDrawerStatusFromState(state) === "open";

  function openDestination(destination: Destination): void {
    navigation.closeDrawer();
    if (destination.pathname !== pathname) resetMainStack(destination.route);
  }

  function renderDestination(destination: Destination): ReactNode {
    const { label, icon } = destination;
    const isCurrent =
      pathname === destination.pathname ||
      pathname.startsWith(`${destination.pathname}/`);
    return (
      <ListRow
        key={label}
        title={label}
        isCurrent={isCurrent}
        leading={
          <IconTile
            icon={icon}
            size={34}
            color={isCurrent ? "onPrimary" : "text"}
            backgroundColor={isCurrent ? "primary" : "surface"}
          />
        }
        onPress={() => openDestination(destination)}
      />
    );
  }

  return (
    <View
      role="navigation"
      aria-hidden={!isVisible}
      style={[styles.drawer, { paddingLeft: insets.left }]}
    >
      {!hasCompactHeight && (
        <View
          style={[styles.header, { paddingTop: insets.top + SPACING.large }]}
        >
          <CurrentUserSummary numberOfLines={2} />
        </View>
      )}
      <ScrollView
        contentContainerStyle={[
          styles.menu,
          hasCompactHeight && { paddingTop: insets.top + SPACING.gap },
          { paddingBottom: insets.bottom + SPACING.gap },
        ]}
      >
        <ListCard style={styles.group}>
          {WORK_DESTINATIONS[user.role].map(renderDestination)}
        </ListCard>
        <ListCard style={styles.group}>
          {ACCOUNT_DESTINATIONS.map(renderDestination)}
        </ListCard>
        <ListCard style={styles.group}>
          <ListRow
            title="Sign out"
            titleColor="danger"
            leading={
              <IconTile icon="log-out-outline" tone="danger" size={34} />
            }
            onPress={signOut}
          />
        </ListCard>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  drawer: { flex: 1, backgroundColor: colors.surface },
  header: {
    paddingHorizontal: 20,
    paddingBottom: SPACING.large,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  menu: { gap: SPACING.gap, padding: SPACING.gap },
  group: { borderWidth: 0, backgroundColor: colors.inset, boxShadow: "none" },
}));
