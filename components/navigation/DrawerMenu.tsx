import { usePathname, useRouter, type Href } from "expo-router";
import {
  getDrawerStatusFromState,
  type DrawerContentComponentProps,
} from "expo-router/drawer";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useSignOut } from "@/hooks/useSignOut";
import type { User } from "@/lib/api/types";
import { joinDetails } from "@/lib/format/text";
import { ROLE_LABELS } from "@/lib/users/labels";

interface Destination {
  path: Href;
  label: string;
  icon: IconName;
}

const WORK_DESTINATIONS: Record<User["role"], Destination[]> = {
  agent: [
    { path: "/", label: "Home", icon: "home" },
    { path: "/assignments", label: "Assignments", icon: "car-sport" },
    { path: "/run-lists", label: "Run Lists", icon: "list" },
  ],
  manager: [
    { path: "/", label: "Dispatch", icon: "grid" },
    { path: "/assignments", label: "Assignments", icon: "car-sport" },
    { path: "/team", label: "Team", icon: "people" },
    { path: "/company", label: "Company settings", icon: "business" },
  ],
};

const ACCOUNT_DESTINATIONS: Destination[] = [
  { path: "/sync-queue", label: "Sync queue", icon: "cloud-upload" },
  { path: "/profile", label: "Profile", icon: "person" },
];

export function DrawerMenu({
  navigation,
  state,
}: DrawerContentComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const pathname = usePathname();
  const { isTablet } = useLayout();
  const user = useCurrentUser();
  const companyName = useOfflineState(
    (offlineState) => offlineState.company?.name,
  );
  const signOut = useSignOut();
  const isVisible = isTablet || getDrawerStatusFromState(state) === "open";

  /** Leaves only the home screen below, so that Android's back button returns to it. */
  function openDestination(path: Href): void {
    navigation.closeDrawer();
    if (path === pathname) return;
    router.dismissTo("/");
    if (path !== "/") router.push(path);
  }

  function renderDestination({ path, label, icon }: Destination): ReactNode {
    const isCurrent = path === pathname;
    return (
      <ListRow
        key={label}
        title={label}
        leading={
          <IconTile
            icon={icon}
            size={34}
            color={isCurrent ? "onPrimary" : "text"}
            backgroundColor={isCurrent ? "primary" : "surface"}
          />
        }
        onPress={() => openDestination(path)}
      />
    );
  }

  return (
    <View role="navigation" aria-hidden={!isVisible} style={styles.drawer}>
      <Row
        gap={SPACING.card}
        style={[styles.header, { paddingTop: insets.top + SPACING.large }]}
      >
        <Avatar name={user.display_name} size={54} />
        <Column gap={0} fill>
          <Text variant="title" numberOfLines={2}>
            {user.display_name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(ROLE_LABELS[user.role], companyName)}
          </Text>
        </Column>
      </Row>
      <ScrollView
        contentContainerStyle={[
          styles.menu,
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
