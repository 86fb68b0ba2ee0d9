import { Stack } from "expo-router";
import { useCallback, useRef, useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { Keyboard, type View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import { ChoiceField } from "@/components/form/ChoiceField";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SignaturePad } from "@/components/signatures/SignaturePad";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useSignatureForm } from "@/hooks/signatures/useSignatureForm";
import { useLayout } from "@/hooks/useLayout";
import { describeAsset } from "@/lib/assignments/labels";
import { SIGNER_ROLE_LABELS, type Stroke } from "@/lib/evidence/signatures";
import { joinDetails } from "@/lib/format/text";
import { createOptions } from "@/lib/forms/options";

const ROLE_OPTIONS = createOptions(SIGNER_ROLE_LABELS);
/** On iOS a stroke to the right would otherwise swipe back. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function SignatureScreen({ assignment }: AssignmentProps): ReactNode {
  const { isLandscape } = useLayout();
  const canvasRef = useRef<View>(null);
  const { form, submitForm } = useSignatureForm(assignment, canvasRef);
  const {
    control,
    getValues,
    setValue,
    formState: { isSubmitting },
  } = form;
  const {
    field: { ref, value: strokes, onChange },
    fieldState,
  } = useController({ control, name: "strokes" });
  const [isDrawing, setIsDrawing] = useState(false);

  const replaceStrokes = useCallback(
    (newStrokes: Stroke[]) => {
      setValue("image_photo_id", null);
      onChange(newStrokes);
    },
    [onChange, setValue],
  );
  const startStroke = useCallback(() => setIsDrawing(true), []);
  const appendStroke = useCallback(
    (stroke: Stroke) => {
      // Dismissing the keyboard earlier would shift the pad during a stroke.
      Keyboard.dismiss();
      setIsDrawing(false);
      replaceStrokes([...getValues("strokes"), stroke]);
    },
    [getValues, replaceStrokes],
  );

  return (
    <Screen
      title="Signature"
      navigationButton="close"
      footer={
        <>
          <Button
            label="Clear"
            icon="refresh"
            variant="secondary"
            disabled={strokes.length === 0 || isSubmitting}
            onPress={() => replaceStrokes([])}
          />
          <Button
            label="Save"
            fill
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ScrollContent scrollEnabled={!isDrawing}>
        <FieldWorkNotice assignment={assignment} />
        <ChoiceField
          control={control}
          name="signer_role"
          label="Role"
          options={ROLE_OPTIONS}
          columnCount={isLandscape ? 4 : 2}
        />
        <TextField
          control={control}
          name="signer_name"
          label="Signer’s name"
          icon="person"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Card>
          <Field
            label="Signature"
            hint={joinDetails(
              assignment.case_number,
              describeAsset(assignment),
            )}
            error={fieldState.error?.message}
            focusRef={ref}
          >
            <SignaturePad
              strokes={strokes}
              hasError={fieldState.invalid}
              canvasRef={canvasRef}
              onStrokeStart={startStroke}
              onStrokeEnd={appendStroke}
            />
          </Field>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
