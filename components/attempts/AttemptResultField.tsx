import * as Haptics from "expo-haptics";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { ATTEMPT_APPEARANCE } from "@/components/attempts/attemptAppearance";
import { Field } from "@/components/form/Field";
import { TouchableCard } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/createStylesHook";
import { useLayout } from "@/hooks/useLayout";
import type { AssignmentStatus } from "@/lib/api/types";
import {
  ATTEMPT_RESULT_OPTIONS,
  type AttemptFormInput,
  type AttemptFormOutput,
  type AttemptResult,
} from "@/lib/evidence/attempts";

const LABEL = "What happened?";
/** The two most frequent results share the first row, and the other three the second. */
const WIDE_TILE_COUNT = 2;

interface AttemptResultFieldProps {
  control: Control<AttemptFormInput, unknown, AttemptFormOutput>;
  status: AssignmentStatus;
}

export function AttemptResultField({
  control,
  status,
}: AttemptResultFieldProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const {
    field: { ref, value: selectedResult, onChange },
    fieldState,
  } = useController({ control, name: "result" });
  const changesStatus = status === "Open" && selectedResult === "asset_located";

  function selectResult(result: AttemptResult): void {
    void Haptics.selectionAsync();
    onChange(result);
  }

  return (
    <Field
      label={LABEL}
      hint={changesStatus ? "Saving changes the status to Located." : undefined}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <Row
        role="radiogroup"
        aria-label={LABEL}
        gap={SPACING.small}
        align="stretch"
        wrap
      >
        {ATTEMPT_RESULT_OPTIONS.map(({ value, label }, index) => {
          const isSelected = value === selectedResult;
          const color = isSelected ? "onPrimary" : "text";
          return (
            <TouchableCard
              key={value}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={label}
              onPress={() => selectResult(value)}
              style={[
                styles.tile,
                index < WIDE_TILE_COUNT && styles.wideTile,
                hasLargeText && styles.fullWidthTile,
                isSelected && styles.selected,
              ]}
            >
              <Icon
                name={ATTEMPT_APPEARANCE[value].icon}
                size={24}
                color={color}
              />
              <Text variant="bodyStrong" color={color} align="center">
                {label}
              </Text>
            </TouchableCard>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.gap,
  },
  wideTile: { flexBasis: "45%", paddingVertical: 18 },
  fullWidthTile: {
    flexBasis: "100%",
    flexDirection: "row",
    paddingVertical: SPACING.gap,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
