import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { joinDetails } from "@/lib/format/text";
import { isFieldWorkAllowed } from "@/lib/rules/statusRules";
import {
  describeVinReading,
  getLatestVinComparison,
  isVinMatch,
} from "@/lib/towing/vinVerifications";

/** The result of the latest VIN check, as a row of a `ListCard` that leads to a new one. */
export function VinVerificationRow({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const comparison = getLatestVinComparison(assignment);
  const onPress = isFieldWorkAllowed(assignment)
    ? () => router.push(`/assignments/${assignment.id}/vin`)
    : undefined;

  if (!comparison) {
    const instruction = assignment.vin
      ? "Scan it, or type the last 6"
      : "See what to compare instead";
    return (
      <ListRow
        title={assignment.vin ? "VIN not checked" : "No VIN on this order"}
        subtitle={onPress && instruction}
        leading={<IconTile icon="barcode-outline" shape="circle" />}
        onPress={onPress}
      />
    );
  }
  return isVinMatch(comparison) ? (
    <ListRow
      title="VIN matches"
      subtitle={describeVinReading(comparison)}
      leading={<IconTile icon="checkmark" tone="success" shape="circle" />}
      onPress={onPress}
    />
  ) : (
    <ListRow
      title="VIN does not match"
      titleColor="danger"
      subtitle={joinDetails(
        describeVinReading(comparison),
        comparison.observed_vin,
      )}
      leading={
        <IconTile
          icon="close"
          color="onAlert"
          backgroundColor="alert"
          shape="circle"
        />
      }
      onPress={onPress}
    />
  );
}
