import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";

import { BarChart } from "@/components/ui/BarChart";
import { Card } from "@/components/ui/Card";
import type { DateRange } from "@/lib/format/dateRanges";
import { formatCount } from "@/lib/format/text";
import { formatPeriod } from "@/lib/statistics/periods";
import type { Statistics } from "@/lib/statistics/requests";

interface MonthlyChartProps {
  months: Statistics["months"];
  /** The months that overlap it are highlighted. */
  period: DateRange;
}

export function MonthlyChart({ months, period }: MonthlyChartProps): ReactNode {
  const monthNames = months.map(({ start_date }) =>
    format(parseISO(start_date), "MMM yyyy"),
  );
  return (
    <Card title={`Recoveries, ${monthNames[0]} – ${monthNames.at(-1)}`}>
      <BarChart
        bars={months.map((month) => ({
          label: format(parseISO(month.start_date), "MMM"),
          accessibilityLabel: `${formatPeriod(month)}: ${formatCount(month.recovery_count, "recovery", "recoveries")}`,
          count: month.recovery_count,
          isHighlighted:
            month.start_date <= period.end_date &&
            month.end_date >= period.start_date,
        }))}
      />
    </Card>
  );
}
