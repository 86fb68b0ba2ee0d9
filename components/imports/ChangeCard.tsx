import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getChangePill } from "@/components/imports/answerAppearance";
import { ListCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { SelectionMark } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import type { ChangeGroup } from "@/hooks/imports/usePreviewItems";
import { useOfflineState } from "@/hooks/useOfflineState";
import { describeAsset } from "@/lib/assignments/labels";
import { joinDetails } from "@/lib/format/text";
import {
  describeBlocker,
  describeChangeContext,
  describeClosingWarning,
  describeEdits,
  getChangeKindTitle,
  type EditText,
} from "@/lib/imports/changeMessages";
import { isChangeSelected, toggleChange } from "@/lib/imports/changeSelection";
import type {
  ChangeSelection,
  ImportChange,
} from "@/lib/imports/importRequests";

export interface SelectionControl {
  selection: ChangeSelection;
  onChange(selection: ChangeSelection): void;
}

interface ChangeRowProps {
  change: ImportChange;
  /** Absent once the import has been applied. */
  control?: SelectionControl;
}

function EditLine({
  label,
  previousText,
  text,
  isIdentifier,
}: EditText): ReactNode {
  const variant = isIdentifier ? "identifier" : "caption";
  return (
    <Text variant="caption">
      {label}{" "}
      {previousText ? (
        <>
          <Text
            variant={variant}
            color="secondaryText"
            style={styles.previousValue}
          >
            {previousText}
          </Text>
          {" → "}
        </>
      ) : null}
      <Text variant={variant} color="text">
        {text}
      </Text>
    </Text>
  );
}

function ChangeRow({ change, control }: ChangeRowProps): ReactNode {
  const { assignment_id, case_number, debtor_name } = change;
  const router = useRouter();
  const assignment = useOfflineState(({ assignments }) =>
    assignments.get(assignment_id ?? ""),
  );
  const context = useOfflineState(({ users }) =>
    describeChangeContext(change, assignment, users),
  );
  const title = joinDetails(
    assignment ? describeAsset(assignment) : debtor_name,
    case_number,
  );
  const edits = describeEdits(change);
  const isApplicable = control ? !change.blocker : change.is_applied;
  const pill = isApplicable ? getChangePill(change) : null;
  const warning = isApplicable
    ? describeClosingWarning(change, assignment)
    : describeBlocker(change) || "Not selected.";
  const accessibilityLabel = joinDetails(
    title,
    pill?.label,
    context,
    ...edits.map(({ label, text, previousText }) =>
      previousText
        ? `${label} ${text}, was ${previousText}`
        : `${label} ${text}`,
    ),
    warning,
  );
  const content = (
    <Column gap={1} fill>
      <Row gap={SPACING.tiny} justify="space-between" wrap>
        <Text variant="bodyStrong">{title}</Text>
        {pill && <Pill {...pill} />}
      </Row>
      {context ? (
        <Text variant="caption" numberOfLines={4}>
          {context}
        </Text>
      ) : null}
      {edits.map((edit) => (
        <EditLine key={edit.label} {...edit} />
      ))}
      {warning ? (
        <Text variant="captionStrong" color="warning">
          {warning}
        </Text>
      ) : null}
    </Column>
  );

  if (control && isApplicable) {
    const isSelected = isChangeSelected(change, control.selection);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={accessibilityLabel}
        onPress={() =>
          control.onChange(toggleChange(change, control.selection))
        }
        style={styles.row}
      >
        <SelectionMark isSelected={isSelected} />
        {content}
      </Touchable>
    );
  }
  if (!assignment_id) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => router.push(`/assignments/${assignment_id}`)}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={16} color="secondaryText" />
    </Touchable>
  );
}

export function ChangeCard({
  kind,
  changes,
  control,
}: ChangeGroup & Pick<ChangeRowProps, "control">): ReactNode {
  return (
    <ListCard
      title={getChangeKindTitle(kind, { isApplied: !control })}
      titleColor={kind === "stop" ? "danger" : undefined}
      style={styles.card}
    >
      {changes.map((change) => (
        <ChangeRow key={change.number} change={change} control={control} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  previousValue: { textDecorationLine: "line-through" },
});
