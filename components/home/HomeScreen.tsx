import { format } from "date-fns/format";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { AppointmentsCard } from "@/components/home/AppointmentsCard";
import { RunListBanner } from "@/components/home/RunListBanner";
import { SearchShortcut } from "@/components/home/SearchShortcut";
import { StatusCountGrid } from "@/components/home/StatusCountGrid";
import { UrgentItemsCard } from "@/components/home/UrgentItemsCard";
import { DeferredContent } from "@/components/layout/DeferredContent";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { StartShiftStrip } from "@/components/shifts/ShiftStrip";
import { ActionTiles } from "@/components/ui/ActionTiles";
import { Banner } from "@/components/ui/Banner";
import { ListCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useLastSyncMessage } from "@/hooks/useLastSyncMessage";
import {
  useCurrentUser,
  useIsOffline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";
import { formatGreeting } from "@/lib/format/dates";

function Greeting(): ReactNode {
  const nowMs = useCurrentTimeMs();
  const { display_name } = useCurrentUser();
  return (
    <Column gap={0}>
      <Text variant="caption">{format(nowMs, "EEEE, MMMM d")}</Text>
      <Text variant="heading" role="heading" numberOfLines={2}>
        {formatGreeting(display_name, nowMs)}
      </Text>
    </Column>
  );
}

function OfflineBanner(): ReactNode {
  const { endCondition } = useOfflineWording();
  const lastSyncMessage = useLastSyncMessage();
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      title="Offline. Your work is saved on this phone."
      message={`${lastSyncMessage}. New holds won’t show until ${endCondition}.`}
    />
  );
}

function HomeContent(): ReactNode {
  const router = useRouter();
  const refresh = useSyncRefresh();
  const isOffline = useIsOffline();
  return (
    <ScrollContent refresh={refresh}>
      <Greeting />
      <UrgentItemsCard />
      <RunListBanner />
      {/* Rendered below the next stop, so that a connection change does not shift that touch target. */}
      {isOffline && <OfflineBanner />}
      <AppointmentsCard />
      <SearchShortcut />
      <ListCard>
        <ListRow
          title="Nearby"
          subtitle="See what’s closest, on a map"
          leading={<IconTile icon="map" />}
          onPress={() => router.navigate("/nearby")}
        />
      </ListCard>
      <Text variant="title" role="heading" style={{ marginTop: SPACING.tiny }}>
        Your assignments
      </Text>
      <DeferredContent>
        <StatusCountGrid />
        <ActionTiles
          actions={[
            {
              icon: "car-sport",
              label: "Assignments",
              onPress: () => router.navigate("/assignments"),
            },
            {
              icon: "list",
              label: "Run Lists",
              onPress: () => router.navigate("/run-lists"),
            },
            {
              icon: "person",
              label: "Profile",
              onPress: () => router.navigate("/profile"),
            },
          ]}
        />
      </DeferredContent>
    </ScrollContent>
  );
}

export function HomeScreen(): ReactNode {
  const isAwaitingFirstPage = useOfflineState(
    (state) => !state.hasCompletedFirstSync && state.assignments.size === 0,
  );
  return (
    <Screen title="Home" navigationButton="menu">
      <StartShiftStrip />
      {isAwaitingFirstPage ? <EmptyListContent /> : <HomeContent />}
    </Screen>
  );
}
