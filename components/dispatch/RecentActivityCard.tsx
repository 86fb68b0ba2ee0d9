import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { TimelineRow } from "@/components/timeline/TimelineRow";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { describeAsset } from "@/lib/assignments/labels";
import type { ActivityItem } from "@/lib/dispatch/recentActivity";
import { joinDetails } from "@/lib/format/text";
import { describeAttribution } from "@/lib/timeline/buildTimeline";

export function RecentActivityCard({
  items,
}: {
  items: ActivityItem[];
}): ReactNode {
  const router = useRouter();
  return (
    <Card title="Recent activity" style={{ gap: SPACING.card }}>
      {items.map(({ assignment, entry }) => {
        const subject = joinDetails(
          describeAsset(assignment),
          assignment.case_number,
        );
        return (
          <Touchable
            key={entry.id}
            accessibilityLabel={`${entry.title}, ${subject}, ${describeAttribution(entry)}`}
            onPress={() => router.navigate(`/assignments/${assignment.id}`)}
          >
            <TimelineRow entry={entry} subject={subject} />
          </Touchable>
        );
      })}
      {items.length === 0 && (
        <Text variant="caption">
          Attempts, holds and recoveries show up here as they happen.
        </Text>
      )}
    </Card>
  );
}
