import { usePathname } from "expo-router";
import {
  getDrawerStatusFromState,
  type DrawerContentComponentProps,
} from "expo-router/drawer";
import {
  createContext,
  memo,
  useContext,
  useDeferredValue,
  type ReactNode,
} from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  DESTINATION_GROUPS,
  findDestination,
  type Destination,
} from "@/components/navigation/destinations";
import { CurrentUserSummary } from "@/components/profile/CurrentUserSummary";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/theme";
import { IsDrawerPermanentContext } from "@/context/DrawerContext";
import { useHasEmailSubscriptions } from "@/hooks/clientUpdates/useUpdateQueries";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { useMainStackReset } from "@/hooks/navigation/useMainStackReset";
import { useLayout } from "@/hooks/useLayout";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { useSignOut } from "@/hooks/useSignOut";
import { useStableCallback } from "@/hooks/useStableCallback";

const CurrentDestinationContext = createContext<Destination | undefined>(
  undefined,
);

interface DestinationRowProps {
  destination: Destination;
  onOpen(destination: Destination): void;
}

const DestinationRow = memo(function DestinationRow({
  destination,
  isCurrent,
  onOpen,
}: DestinationRowProps & { isCurrent: boolean }): ReactNode {
  return (
    <ListRow
      title={destination.label}
      isCurrent={isCurrent}
      leading={
        <IconTile
          icon={destination.icon}
          size={34}
          color={isCurrent ? "onPrimary" : "text"}
          backgroundColor={isCurrent ? "primary" : "surface"}
        />
      }
      onPress={() => onOpen(destination)}
    />
  );
});

/** Reads the context for its row, which renders only when it becomes or stops being current. */
function DestinationItem(props: DestinationRowProps): ReactNode {
  const isCurrent = useContext(CurrentDestinationContext) === props.destination;
  return <DestinationRow {...props} isCurrent={isCurrent} />;
}

/** Memoized, because the drawer renders twice for every navigation. */
const MenuContent = memo(function MenuContent({
  onOpen,
}: Pick<DestinationRowProps, "onOpen">): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasCompactHeight } = useLayout();
  const user = useCurrentUser();
  const isFeatureUsed = {
    lots: useStorageLots().length > 0,
    clientUpdates: useHasEmailSubscriptions(),
  };
  const signOut = useSignOut();

  function renderDestination(destination: Destination): ReactNode {
    return (
      <DestinationItem
        key={destination.label}
        destination={destination}
        onOpen={onOpen}
      />
    );
  }

  return (
    <>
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
        {DESTINATION_GROUPS[user.role].map((destinations, index) => (
          <ListCard key={index} style={styles.group}>
            {destinations
              .filter(({ feature }) => !feature || isFeatureUsed[feature])
              .map(renderDestination)}
          </ListCard>
        ))}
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
    </>
  );
});

export function DrawerMenu({
  navigation,
  state,
}: DrawerContentComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const resetMainStack = useMainStackReset();
  const pathname = usePathname();
  const isPermanent = useContext(IsDrawerPermanentContext);
  const { role } = useCurrentUser();
  // Deferred, so that the highlight moves after the new screen's first frame.
  const currentDestination = useDeferredValue(findDestination(role, pathname));
  const isVisible = isPermanent || getDrawerStatusFromState(state) === "open";
  const openDestination = useStableCallback((destination: Destination) => {
    navigation.closeDrawer();
    if (destination.pathname !== pathname) resetMainStack(destination.route);
  });

  return (
    <View
      role="navigation"
      aria-hidden={!isVisible}
      style={[styles.drawer, { paddingLeft: insets.left }]}
    >
      <CurrentDestinationContext value={currentDestination}>
        <MenuContent onOpen={openDestination} />
      </CurrentDestinationContext>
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
