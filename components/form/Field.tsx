import {
  useContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react";
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { TONE_ICONS } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACING, type Tone } from "@/constants/theme";
import { ScrollToViewContext } from "@/context/ScrollContext";
import { useLayout } from "@/hooks/useLayout";

/** The props that bind a field to a react-hook-form form. */
export interface BoundFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  hint?: string;
  /** Another field whose error depends on this value, and is validated again with it. */
  dependentName?: FieldPath<Values>;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  warning?: string;
  error?: string;
  /** Takes `field.ref`, so that the form scrolls here for its first error. */
  focusRef?: Ref<{ focus(): void }>;
}

/** Binds an input to its form. Spread `fieldProps` onto the `Field` around it. */
export function useBoundField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  label,
  hint,
  dependentName,
}: BoundFieldProps<Values, Output, Name>): Pick<
  ControllerRenderProps<Values, Name>,
  "value" | "onChange"
> & { hasError: boolean; fieldProps: FieldProps } {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name, rules: { deps: dependentName } });
  return {
    value,
    onChange,
    hasError: invalid,
    fieldProps: { label, hint, error: error?.message, focusRef: ref },
  };
}

/** A label above an input, and its error, warning or hint below it. */
export function Field({
  label,
  hint,
  warning,
  error,
  focusRef,
  children,
}: FieldProps): ReactNode {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(
    focusRef,
    () => ({
      focus: () => {
        if (viewRef.current) scrollToView?.(viewRef.current);
      },
    }),
    [scrollToView],
  );

  const validationMessage = error ?? warning;
  return (
    <View
      ref={viewRef}
      collapsable={false}
      testID={`field:${label}`}
      style={styles.field}
    >
      <Text variant="label">{label}</Text>
      {children}
      {validationMessage ? (
        <FieldMessage
          text={validationMessage}
          tone={error ? "danger" : "warning"}
        />
      ) : null}
      {hint && !validationMessage ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}

function FieldMessage({ text, tone }: { text: string; tone: Tone }): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Row gap={6} align="flex-start" role="alert" aria-live="polite">
      <View style={hasLargeText && styles.largeTextIcon}>
        <Icon name={TONE_ICONS[tone]} size={17} color={tone} />
      </View>
      <Text variant="captionStrong" color={tone}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  largeTextIcon: { marginTop: SPACING.small },
});
