import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { describeAsset } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";

/** Names a vehicle in a lot, where its debtor and plate matter and its address does not. */
export function LotHeading({ assignment }: AssignmentProps): ReactNode {
  const { case_number, debtor_name, plate } = assignment;
  return (
    <Column gap={0}>
      <Text variant="heading">{describeAsset(assignment)}</Text>
      <Text variant="caption">
        {joinDetails(case_number, plate, debtor_name)}
      </Text>
    </Column>
  );
}
