import Constants from "expo-constants";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { CurrentUserSummary } from "@/components/profile/CurrentUserSummary";
import { ThemeCard } from "@/components/profile/ThemeCard";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useSignOut } from "@/hooks/useSignOut";
import { formatCount, formatPhoneNumber } from "@/lib/format/text";
import { countUnsentItems } from "@/lib/sync/queueCounts";

export function ProfileScreen(): ReactNode {
  const router = useRouter();
  const user = useCurrentUser();
  const unsentCount = useOfflineState(countUnsentItems);
  const signOut = useSignOut();
  return (
    <Screen title="Profile" navigationButton="menu">
      <ScrollContent>
        <Card>
          <CurrentUserSummary />
        </Card>
        <ListCard>
          <DetailRow label="Username" value={user.username} />
          <DetailRow label="E-mail" value={user.email} />
          <DetailRow label="Phone" value={formatPhoneNumber(user.phone)} />
        </ListCard>
        <ThemeCard />
        <ListCard>
          <ListRow
            title="Change password"
            leading={<IconTile icon="lock-closed" />}
            onPress={() => router.navigate("/change-password")}
          />
          <ListRow
            title="Sync queue"
            subtitle={
              unsentCount > 0
                ? `${formatCount(unsentCount, "item")} only on this phone`
                : "Everything is sent"
            }
            leading={
              <IconTile
                icon="cloud-upload"
                tone={unsentCount > 0 ? "warning" : "neutral"}
              />
            }
            onPress={() => router.navigate("/sync-queue")}
          />
        </ListCard>
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="destructiveSecondary"
          onPress={signOut}
        />
        <Text variant="caption" align="center">
          Hookline {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
