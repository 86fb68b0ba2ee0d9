import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { NotesSheet } from "@/components/assignments/detail/NotesSheet";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { getNotesDraftKey } from "@/lib/assignments/updates";
import { canEditNotes } from "@/lib/rules/statusRules";

export function NotesRow({ assignment }: AssignmentProps): ReactNode {
  const { drafts } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = canEditNotes(assignment);
  const hasDraft =
    drafts.getDraft(getNotesDraftKey(assignment.id)) !== undefined;

  return (
    <Row gap={SPACING.small} align="flex-start" style={styles.row}>
      <Column gap={2} fill style={styles.text}>
        <Row gap={SPACING.small} wrap>
          <Text variant="caption">Notes</Text>
          {hasDraft && isEditable && !isEditing && (
            <Pill label="Unsaved draft" tone="warning" icon="pencil" />
          )}
        </Row>
        <Text color={assignment.notes ? "text" : "secondaryText"} selectable>
          {assignment.notes || "No notes"}
        </Text>
      </Column>
      {isEditable && (
        <IconButton
          icon="create-outline"
          variant="secondary"
          accessibilityLabel="Edit notes"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <NotesSheet
          assignment={assignment}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: 10, paddingLeft: SPACING.card },
  text: { paddingVertical: 2 },
});
