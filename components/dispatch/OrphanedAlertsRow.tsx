import { useState, type ReactNode } from "react";

import { AlertDeliveryBanner } from "@/components/holds/AlertDeliveryBanners";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { HoldAlert } from "@/lib/api/types";
import { describeAlertedAgents } from "@/lib/dispatch/actionRequiredItems";
import { formatCount } from "@/lib/format/text";

/** A deleted assignment has no list row, so its pending alerts open in a sheet. */
export function OrphanedAlertsRow({
  alerts,
}: {
  alerts: HoldAlert[];
}): ReactNode {
  const users = useOfflineState((state) => state.users);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={`${formatCount(alerts.length, "deletion")} not acknowledged`}
        subtitle={describeAlertedAgents(alerts, users)}
        leading={<IconTile icon="trash" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Deleted assignments"
          subtitle="The agent may still be working these."
          onClose={() => setIsSheetOpen(false)}
        >
          {alerts.map((alert) => (
            <Card key={alert.id}>
              <Column gap={0}>
                <Text variant="title">{alert.asset_summary}</Text>
                <Text variant="caption">{alert.case_number}</Text>
              </Column>
              <AlertDeliveryBanner alert={alert} />
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
