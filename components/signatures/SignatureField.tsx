import { Stack } from "expo-router";
import {
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Keyboard, type View } from "react-native";

import { Field, type BoundFieldProps } from "@/components/form/Field";
import { SignaturePad } from "@/components/signatures/SignaturePad";
import type { Stroke } from "@/lib/evidence/signatures";

/** On iOS a stroke to the right would otherwise swipe back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface SignatureFieldProps<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  /** Receives the view whose snapshot becomes the signature's image. */
  canvasRef: RefObject<View | null>;
  /** Keep it stable. The screen must not scroll during a stroke. */
  onDrawingChange(isDrawing: boolean): void;
}

/** Its value is a list of strokes. */
export function SignatureField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  canvasRef,
  onDrawingChange,
}: SignatureFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value: strokes, onChange },
    fieldState,
  } = useController({ control, name });
  // Read through a ref, because a new `appendStroke` would restart a stroke in progress.
  const strokesRef = useRef<Stroke[]>(strokes);
  useEffect(() => {
    strokesRef.current = strokes;
  }, [strokes]);

  const startStroke = useCallback(
    () => onDrawingChange(true),
    [onDrawingChange],
  );
  const appendStroke = useCallback(
    (stroke: Stroke) => {
      // Dismissing the keyboard earlier would shift the pad during a stroke.
      Keyboard.dismiss();
      onDrawingChange(false);
      strokesRef.current = [...strokesRef.current, stroke];
      onChange(strokesRef.current);
    },
    [onChange, onDrawingChange],
  );

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SignaturePad
        strokes={strokes}
        hasError={fieldState.invalid}
        canvasRef={canvasRef}
        onStrokeStart={startStroke}
        onStrokeEnd={appendStroke}
      />
    </Field>
  );
}
