import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { NextStopPanel } from "@/components/home/NextStopPanel";
import { NewRunListButton } from "@/components/runLists/NewRunListButton";
import { StopSegments, VisitedCount } from "@/components/runLists/StopProgress";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { InverseCard } from "@/components/ui/InverseCard";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  describeOutcomes,
  describeVisitedStops,
  formatRunListDate,
} from "@/lib/runLists/labels";
import type { RunListProgress } from "@/lib/runLists/progress";

function BannerHeading({
  label,
  title,
}: {
  label: string;
  title: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={1} style={styles.heading}>
      <Text variant="label">{label}</Text>
      <Text variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
    </Column>
  );
}

function NextAction({
  runList,
  stops,
  nextAssignment,
}: RunListProgress): ReactNode {
  const router = useRouter();
  if (nextAssignment) return <NextStopPanel assignment={nextAssignment} />;
  if (stops.length === 0) {
    return (
      <Button
        label="Add stops"
        icon="add"
        onPress={() => router.navigate(`/run-lists/${runList.id}/add-stops`)}
      />
    );
  }
  if (stops.some(({ state }) => state === "unavailable")) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-download"
        title="Stops are still downloading"
      />
    );
  }
  return (
    <Banner
      tone="success"
      title="List finished"
      message={describeOutcomes(stops)}
    />
  );
}

function CurrentRunList(progress: RunListProgress): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { runList, stops } = progress;
  const label = `${formatRunListDate(runList)}’s run list`;
  return (
    <>
      <Touchable
        accessibilityLabel={[
          label,
          runList.name,
          describeVisitedStops(stops),
        ].join(", ")}
        onPress={() => router.navigate(`/run-lists/${runList.id}`)}
        style={styles.summary}
      >
        <Row justify="space-between">
          <BannerHeading label={label} title={runList.name} />
          <VisitedCount stops={stops} />
        </Row>
        <StopSegments stops={stops} />
      </Touchable>
      <NextAction {...progress} />
    </>
  );
}

function MissingRunList(): ReactNode {
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  if (!hasCompletedFirstSync)
    return <BannerHeading label="Today’s run list" title="Still downloading" />;
  return (
    <>
      <Column gap={SPACING.tiny}>
        <BannerHeading label="Today’s run list" title="No list for today" />
        <Text variant="caption">
          Line up your stops, and the next one shows here.
        </Text>
      </Column>
      <NewRunListButton />
    </>
  );
}

export function RunListBanner(): ReactNode {
  const styles = useStyles();
  const progress = useCurrentRunList();
  return (
    <InverseCard style={styles.banner}>
      {progress ? <CurrentRunList {...progress} /> : <MissingRunList />}
    </InverseCard>
  );
}

const useStyles = createStylesHook(() => ({
  banner: { padding: SPACING.screen, borderRadius: RADII.pill },
  summary: { gap: SPACING.gap, minHeight: SIZES.touchTarget },
  heading: { flexShrink: 1 },
  title: { fontSize: 20, lineHeight: 25 },
}));
