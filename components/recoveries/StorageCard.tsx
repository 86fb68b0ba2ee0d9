import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Column } from "@/components/ui/Flex";
import { InverseCard } from "@/components/ui/InverseCard";
import { Text } from "@/components/ui/Text";
import { formatTimePhrase } from "@/lib/format/dates";

export function StorageCard({ assignment }: AssignmentProps): ReactNode {
  const { recovery } = assignment;
  if (!recovery) return null;
  return (
    <InverseCard>
      <Column gap={1}>
        <Text variant="label">Stored at</Text>
        <Text variant="title" selectable>
          {recovery.storage_destination}
        </Text>
        <Text variant="caption">
          Recovered {formatTimePhrase(recovery.recovered_at)}
        </Text>
      </Column>
    </InverseCard>
  );
}
