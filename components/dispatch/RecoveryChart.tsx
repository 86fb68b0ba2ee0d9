import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { FONTS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import type { DailyRecoveryCount } from "@/lib/dispatch/statistics";
import { toDisplayDate } from "@/lib/format/displayTimeZone";
import { formatCount, formatNumber } from "@/lib/format/text";

const MAX_BAR_HEIGHT = 58;
const MIN_BAR_HEIGHT = 3;
/** Seven columns share one line, so their labels cannot grow to 200%. */
const MAX_LABEL_FONT_SCALE = 1.25;

/** `days` ends with today, whose bar is highlighted. */
export function RecoveryChart({
  days,
}: {
  days: DailyRecoveryCount[];
}): ReactNode {
  const styles = useStyles();
  const counts = days.map(({ recoveryCount }) => recoveryCount);
  const totalCount = counts.reduce((sum, count) => sum + count);
  const unitHeight = MAX_BAR_HEIGHT / Math.max(1, ...counts);
  return (
    <Card
      title={`Recoveries, last ${days.length} days`}
      accessory={<Text variant="title">{formatNumber(totalCount)}</Text>}
    >
      <Row gap={0} align="flex-end" style={styles.columns}>
        {days.map(({ dayStartMs, recoveryCount }, index) => {
          const date = toDisplayDate(dayStartMs);
          const isToday = index === days.length - 1;
          return (
            <Column
              key={dayStartMs}
              gap={SPACING.tiny}
              fill
              accessible
              role="img"
              aria-label={`${isToday ? "Today" : format(date, "EEEE")}: ${formatCount(recoveryCount, "recovery", "recoveries")}`}
            >
              <Text
                variant="badge"
                align="center"
                color={recoveryCount > 0 ? "text" : "secondaryText"}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {formatNumber(recoveryCount)}
              </Text>
              <View
                style={[
                  styles.bar,
                  isToday && styles.todayBar,
                  {
                    height: Math.max(
                      MIN_BAR_HEIGHT,
                      recoveryCount * unitHeight,
                    ),
                  },
                ]}
              />
              <Text
                variant="badge"
                align="center"
                color={isToday ? "text" : "secondaryText"}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.dayLabel}
              >
                {format(date, "EEE")}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  columns: { marginHorizontal: -5 },
  bar: { marginHorizontal: 5, borderRadius: 6, backgroundColor: colors.border },
  todayBar: { backgroundColor: colors.primary },
  dayLabel: { fontFamily: FONTS.semibold },
}));
