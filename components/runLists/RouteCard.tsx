import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RouteMapPreview } from "@/components/runLists/RouteMapPreview";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconCaption } from "@/components/ui/IconCaption";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import type { RouteOptimization } from "@/hooks/runLists/useRouteOptimization";
import type { Coordinates } from "@/lib/device/adapters";
import { formatCount, joinDetails } from "@/lib/format/text";
import {
  describeLateness,
  describeRouteMiles,
  type RemainingRoute,
} from "@/lib/routing/remainingRoute";
import {
  describeOutcomes,
  describeRemainingStops,
  describeVisitedStops,
} from "@/lib/runLists/labels";
import { isRemaining, type ResolvedStop } from "@/lib/runLists/progress";

/** `children` show the end point, while a stop remains. */
interface RouteCardProps extends PropsWithChildren {
  title: string;
  stops: ResolvedStop[];
  route: RemainingRoute;
  origin: Coordinates | null;
  endPoint: Coordinates | null;
  /** Omitted for a read-only list. */
  optimization?: RouteOptimization;
}

export function RouteCard({
  title,
  stops,
  route,
  origin,
  endPoint,
  optimization,
  children,
}: RouteCardProps): ReactNode {
  const { approximateCount, unlocatedCount } = route;
  const milesText = describeRouteMiles(route);
  const distanceLabel =
    approximateCount > 0 ? "Straight-line estimate" : "Straight-line distance";
  const caption = milesText ? distanceLabel : describeOutcomes(stops);
  return (
    <Card
      title={title}
      accessory={<Text variant="label">{describeVisitedStops(stops)}</Text>}
      style={styles.card}
    >
      <RouteMapPreview stops={stops} origin={origin} endPoint={endPoint} />
      <Row gap={SPACING.small} justify="space-between" wrap>
        <Column gap={0} style={styles.summary}>
          <Text variant="title">
            {joinDetails(describeRemainingStops(stops), milesText)}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </Column>
        {optimization && stops.filter(isRemaining).length > 1 && (
          <Button
            label="Best order"
            icon="git-branch-outline"
            variant="secondary"
            size="small"
            fill
            isLoading={optimization.isOptimizing}
            onPress={optimization.startOptimization}
          />
        )}
      </Row>
      {route.lateCount > 0 && (
        <Banner tone="warning" icon="alarm" title={describeLateness(route)} />
      )}
      {stops.some(isRemaining) && children}
      {approximateCount > 0 && (
        <IconCaption
          icon="scan-circle-outline"
          text={`${formatCount(approximateCount, "stop is", "stops are")} approximate, placed by ZIP code`}
        />
      )}
      {unlocatedCount > 0 && (
        <IconCaption
          icon="help-circle-outline"
          text={`${formatCount(unlocatedCount, "stop has", "stops have")} no location to measure`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  // Has a larger flex-grow than the button, so that the button stretches only when it wraps.
  summary: { flexGrow: 100, maxWidth: "100%" },
});
