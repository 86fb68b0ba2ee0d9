import { format } from "date-fns/format";
import sumBy from "lodash/sumBy";
import type { ReactNode } from "react";

import { BarChart } from "@/components/ui/BarChart";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { DailyRecoveryCount } from "@/lib/dispatch/statistics";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatCount, formatNumber } from "@/lib/format/text";

/** `days` ends with today, whose bar is highlighted. */
export function RecoveryChart({
  days,
}: {
  days: DailyRecoveryCount[];
}): ReactNode {
  const totalCount = sumBy(days, "recoveryCount");
  const bars = days.map(({ dayStartMs, recoveryCount }, index) => {
    const date = toDisplayDate(dayStartMs);
    const isToday = index === days.length - 1;
    return {
      label: format(date, "EEE"),
      accessibilityLabel: `${isToday ? "Today" : format(date, "EEEE")}: ${formatCount(recoveryCount, "recovery", "recoveries")}`,
      count: recoveryCount,
      isHighlighted: isToday,
    };
  });
  return (
    <Card
      title={`Recoveries, last ${days.length} days`}
      accessory={<Text variant="title">{formatNumber(totalCount)}</Text>}
    >
      <BarChart bars={bars} />
    </Card>
  );
}
