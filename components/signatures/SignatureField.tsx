import { Stack } from "expo-router";
import {
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from "react";
import type { FieldValues } from "react-hook-form";
import { Keyboard, type View } from "react-native";

import {
  Field,
  useBoundField,
  type BoundFieldProps,
} from "@/components/form/Field";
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
  canvasRef,
  onDrawingChange,
  ...props
}: SignatureFieldProps<Values, Output>): ReactNode {
  const {
    value: strokes,
    onChange,
    hasError,
    fieldProps,
  } = useBoundField(props);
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
    <Field {...fieldProps}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SignaturePad
        strokes={strokes}
        hasError={hasError}
        canvasRef={canvasRef}
        onStrokeStart={startStroke}
        onStrokeEnd={appendStroke}
      />
    </Field>
  );
}
