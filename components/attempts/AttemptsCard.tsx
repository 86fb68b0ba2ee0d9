import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ATTEMPT_APPEARANCE } from "@/components/attempts/attemptAppearance";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { IconCaption } from "@/components/ui/IconCaption";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { useCurrentUser, useOfflineState } from "@/hooks/useOfflineState";
import { useSubmitOperations } from "@/hooks/useSave";
import { getUserName } from "@/lib/accounts/users";
import type { Attempt } from "@/lib/api/types";
import {
  ATTEMPT_RESULT_LABELS,
  buildAttemptDeletion,
} from "@/lib/evidence/attempts";
import { formatDateTime } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";
import { describeAttemptLocation } from "@/lib/addresses/attemptAddress";
import { canDeleteAttempt } from "@/lib/rules/statusRules";

const COLLAPSED_ATTEMPT_COUNT = 3;

const DELETION_PROMPT = {
  title: "Delete this attempt?",
  message: "The history keeps a note of it, and the status doesn’t change.",
  confirmLabel: "Delete",
  isDestructive: true,
} as const;

/** The assignment's attempts, newest first. */
export function AttemptsCard({ assignment }: AssignmentProps): ReactNode {
  const user = useCurrentUser();
  const serverTimeMs = useServerTimeMs();
  const [isExpanded, setIsExpanded] = useState(false);
  const attempts = [...assignment.attempts].reverse();
  if (attempts.length === 0) return null;

  const visibleAttempts = isExpanded
    ? attempts
    : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);
  return (
    <ListCard title="Attempts">
      {visibleAttempts.map((attempt) => (
        <AttemptRow
          key={attempt.id}
          assignment={assignment}
          attempt={attempt}
          canDelete={canDeleteAttempt(user, attempt, serverTimeMs)}
        />
      ))}
      {visibleAttempts.length < attempts.length && (
        <Button
          label={`Show all ${attempts.length} attempts`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

interface AttemptRowProps extends AssignmentProps {
  attempt: Attempt;
  canDelete: boolean;
}

function AttemptRow({
  assignment,
  attempt,
  canDelete,
}: AttemptRowProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const submitOperations = useSubmitOperations();
  const authorName = useOfflineState((state) =>
    getUserName(state.users, attempt.agent_id),
  );
  const resultLabel = ATTEMPT_RESULT_LABELS[attempt.result];
  const locationText = describeAttemptLocation(assignment, attempt);

  async function deleteAttempt(): Promise<void> {
    if (!(await requestConfirmation(DELETION_PROMPT))) return;
    await submitOperations(
      [buildAttemptDeletion(attempt)],
      () => "Attempt deleted",
    );
  }

  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile {...ATTEMPT_APPEARANCE[attempt.result]} />
      <Column gap={6} fill>
        <Row gap={0} align="flex-start">
          <Column gap={1} fill>
            <Text variant="bodyStrong">{resultLabel}</Text>
            <Text variant="caption">
              {joinDetails(authorName, formatDateTime(attempt.at))}
            </Text>
          </Column>
          {canDelete && (
            <Column style={styles.deleteButton}>
              <IconButton
                icon="trash-outline"
                color="secondaryText"
                accessibilityLabel={`Delete attempt: ${resultLabel}`}
                onPress={deleteAttempt}
              />
            </Column>
          )}
        </Row>
        {attempt.note ? (
          <Text variant="caption" color="text" selectable>
            {attempt.note}
          </Text>
        ) : null}
        {locationText ? (
          <IconCaption icon="location" text={locationText} />
        ) : null}
        <PhotoThumbnail assignment={assignment} photoId={attempt.photo_id} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  deleteButton: { marginVertical: -SPACING.tiny, marginRight: -SPACING.gap },
});
