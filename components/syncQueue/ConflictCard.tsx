import type { ReactNode } from "react";

import { OperationInputPanel } from "@/components/syncQueue/OperationInputPanel";
import { QueueItemHeading } from "@/components/syncQueue/QueueItemHeading";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useLocalWrite } from "@/hooks/useSave";
import { joinDetails } from "@/lib/format/text";
import type { OperationConflict } from "@/lib/store/types";
import { describeConflictCause } from "@/lib/syncQueue/announcements";
import { createOperationItem } from "@/lib/syncQueue/queueItems";

export function ConflictCard({
  conflict,
}: {
  conflict: OperationConflict;
}): ReactNode {
  const session = useSession();
  const runLocalWrite = useLocalWrite();
  const item = createOperationItem(conflict);
  return (
    <Card>
      <QueueItemHeading
        item={item}
        pill={{ label: "Not applied", tone: "warning", icon: "git-merge" }}
      />
      <Text variant="captionStrong" color="warning">
        {describeConflictCause([conflict])}
      </Text>
      <OperationInputPanel operation={conflict.operation} />
      <Button
        label="Dismiss"
        accessibilityLabel={`Dismiss ${joinDetails(item.title, item.subjectLabel)}`}
        variant="secondary"
        size="small"
        onPress={() =>
          runLocalWrite(() => session.dismissConflicts([conflict.id]))
        }
      />
    </Card>
  );
}
