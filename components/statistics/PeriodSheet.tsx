import { zodResolver } from "@hookform/resolvers/zod";
import { monthsInYear } from "date-fns/constants";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateTimeField } from "@/components/form/DateTimeField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import {
  getMonthRange,
  isSameRange,
  type DateRange,
} from "@/lib/format/dateRanges";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { getPresetPeriods, periodSchema } from "@/lib/statistics/periods";

interface PeriodProps {
  period: DateRange;
  onSelect(period: DateRange): void;
}

function PeriodChoices({ period, onSelect }: PeriodProps): ReactNode {
  const [today] = useState(() => toDisplayDate(Date.now()));
  const periodAgeMonths = differenceInCalendarMonths(
    today,
    parseISO(period.end_date),
  );
  // Page 0 has the last 12 months.
  const [pageIndex, setPageIndex] = useState(
    Math.max(0, Math.floor(periodAgeMonths / monthsInYear)),
  );
  const months = Array.from({ length: monthsInYear }, (_, index) =>
    subMonths(today, pageIndex * monthsInYear + index),
  ).reverse();

  function renderChip(label: string, range: DateRange): ReactNode {
    return (
      <Chip
        label={label}
        isSelected={isSameRange(range, period)}
        onPress={() => onSelect(range)}
      />
    );
  }

  return (
    <>
      <Card>
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            variant="secondary"
            accessibilityLabel="Earlier months"
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text variant="title">Month</Text>
          <IconButton
            icon="chevron-forward"
            variant="secondary"
            accessibilityLabel="Later months"
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
        <View style={styles.grid}>
          {months.map((month) => (
            <View key={month.getTime()} style={styles.month}>
              {renderChip(format(month, "MMM yyyy"), getMonthRange(month))}
            </View>
          ))}
        </View>
      </Card>
      <View style={styles.grid}>
        {Object.entries(getPresetPeriods(today)).map(([label, range]) => (
          <View key={label} style={styles.preset}>
            {renderChip(label, range)}
          </View>
        ))}
      </View>
    </>
  );
}

export function PeriodSheet({
  period,
  onSelect,
  onClose,
}: PeriodProps & { onClose(): void }): ReactNode {
  const [isCustom, setIsCustom] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: period,
  });

  function selectPeriod(newPeriod: DateRange): void {
    onClose();
    onSelect(newPeriod);
  }

  return (
    <Sheet
      title="Period"
      onClose={onClose}
      footer={
        isCustom ? (
          <Button
            label="Show report"
            fill
            onPress={() => void handleSubmit(selectPeriod)()}
          />
        ) : (
          <Button
            label="Choose other dates"
            icon="calendar"
            variant="secondary"
            fill
            onPress={() => setIsCustom(true)}
          />
        )
      }
    >
      {isCustom ? (
        <>
          <DateTimeField
            control={control}
            name="start_date"
            dependentName="end_date"
            label="First day"
            mode="date"
          />
          <DateTimeField
            control={control}
            name="end_date"
            label="Last day"
            mode="date"
          />
        </>
      ) : (
        <PeriodChoices period={period} onSelect={selectPeriod} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.small },
  month: { flexGrow: 1, minWidth: "30%" },
  preset: { flexGrow: 1, minWidth: "45%" },
});
