import { millisecondsInSecond } from "date-fns/constants";
import type { ReactNode } from "react";

import { ProgressBar } from "@/components/ui/Progress";
import { Text } from "@/components/ui/Text";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import {
  useIsOffline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";
import { describeRetryDelay } from "@/lib/syncQueue/itemActions";
import type { QueueItem } from "@/lib/syncQueue/queueItems";

/** Shows a pending item's next retry time or upload progress. */
export function NextRetryCaption({
  item: { source, state },
}: {
  item: QueueItem;
}): ReactNode {
  const { requirement } = useOfflineWording();
  const isOffline = useIsOffline();
  const retryAtMs = useOfflineState(({ nextRetryAtMs }) =>
    source.type === "upload" ? source.upload.next_retry_at_ms : nextRetryAtMs,
  );

  if (source.type === "upload" && state === "uploading") {
    return (
      <ProgressBar
        progress={source.upload.progress}
        accessibilityLabel="Upload progress"
      />
    );
  }
  if (isOffline) return <Text variant="caption">{`Needs ${requirement}`}</Text>;
  if (retryAtMs === null)
    return <Text variant="caption">{describeRetryDelay(0)}</Text>;
  return <RetryCountdown retryAtMs={retryAtMs} />;
}

function RetryCountdown({ retryAtMs }: { retryAtMs: number }): ReactNode {
  const nowMs = useCurrentTimeMs(millisecondsInSecond);
  return <Text variant="caption">{describeRetryDelay(retryAtMs - nowMs)}</Text>;
}
