import { useMemo, useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { TimelineRow } from "@/components/timeline/TimelineRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useTimelineContext } from "@/hooks/timeline/useTimelineContext";
import { buildTimeline } from "@/lib/timeline/buildTimeline";

const COLLAPSED_ENTRY_COUNT = 4;
const PAGE_SIZE = 50;

export function TimelineCard({
  assignment,
  collapsedCount = COLLAPSED_ENTRY_COUNT,
}: AssignmentProps & { collapsedCount?: number }): ReactNode {
  const context = useTimelineContext(assignment.id);
  const entries = useMemo(
    () => buildTimeline(assignment, context),
    [assignment, context],
  );
  const [entryLimit, setEntryLimit] = useState(collapsedCount);
  // A single hidden row would be no taller than the expand button, so it is shown.
  const visibleEntries =
    entries.length > entryLimit + 1 ? entries.slice(0, entryLimit) : entries;
  const hiddenCount = entries.length - visibleEntries.length;

  return (
    <Card title="History">
      {visibleEntries.map((entry) => (
        <TimelineRow key={entry.id} entry={entry} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show earlier (${hiddenCount})`}
          icon="chevron-down"
          variant="secondary"
          size="small"
          onPress={() => setEntryLimit(entryLimit + PAGE_SIZE)}
        />
      )}
      {hiddenCount === 0 && entryLimit > collapsedCount && (
        <Button
          label="Show less"
          icon="chevron-up"
          variant="secondary"
          size="small"
          onPress={() => setEntryLimit(COLLAPSED_ENTRY_COUNT)}
        />
      )}
    </Card>
  );
}
