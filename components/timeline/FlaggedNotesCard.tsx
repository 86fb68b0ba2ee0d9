import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { VoidRecoveryButton } from "@/components/recoveries/VoidRecoveryButton";
import { TimelineRow } from "@/components/timeline/TimelineRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useTimelineContext } from "@/hooks/timeline/useTimelineContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSubmitOperations } from "@/hooks/useSave";
import { formatCount } from "@/lib/format/text";
import {
  buildFlagResolution,
  getUnresolvedFlags,
} from "@/lib/rules/statusRules";
import { createTimelineEntry } from "@/lib/timeline/buildTimeline";
import { describeNote } from "@/lib/timeline/describeNote";

const COLLAPSED_NOTE_COUNT = 2;

/**
 * The unresolved flagged notes, newest first. A late recovery creates one note per photo, so
 * they are resolved together, once all are visible.
 */
export function FlaggedNotesCard({ assignment }: AssignmentProps): ReactNode {
  const styles = useStyles();
  const context = useTimelineContext(assignment.id);
  const requestConfirmation = useConfirmation();
  const submitOperations = useSubmitOperations();
  const [isExpanded, setIsExpanded] = useState(false);
  const notes = getUnresolvedFlags(assignment).reverse();
  if (notes.length === 0) return null;
  const visibleNotes = isExpanded
    ? notes
    : notes.slice(0, COLLAPSED_NOTE_COUNT);
  const suggestsVoid =
    assignment.recovery !== null &&
    notes.some(({ kind }) => kind === "released_recovery");

  async function resolveFlags(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Has this been dealt with?",
      message:
        "The flag clears for every manager. The history keeps what happened.",
      confirmLabel: "Mark resolved",
    });
    if (isConfirmed)
      await submitOperations(
        notes.map(buildFlagResolution),
        (acceptedCount) => `${formatCount(acceptedCount, "flag")} resolved`,
      );
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="danger" role="heading">
        Needs you
      </Text>
      {visibleNotes.map((note) => (
        <TimelineRow
          key={note.id}
          entry={createTimelineEntry(describeNote(note, context), context)}
        />
      ))}
      {suggestsVoid && (
        <>
          <Text variant="caption">
            It counts as recovered until you void the recovery.
          </Text>
          <VoidRecoveryButton assignment={assignment} />
        </>
      )}
      {visibleNotes.length < notes.length ? (
        <Button
          label={`Show all ${notes.length} flags`}
          icon="chevron-down"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <Button
          label={notes.length === 1 ? "Resolve" : "Resolve all"}
          icon="checkmark"
          variant={suggestsVoid ? "secondary" : undefined}
          size="small"
          onPress={resolveFlags}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderWidth: 2, borderColor: colors.danger },
}));
