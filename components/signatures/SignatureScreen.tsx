import { useCallback, useRef, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { View } from "react-native";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { FieldWorkNotice } from "@/components/assignments/FieldWorkNotice";
import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { SignatureField } from "@/components/signatures/SignatureField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useSignatureForm } from "@/hooks/signatures/useSignatureForm";
import { useLayout } from "@/hooks/useLayout";
import { describeAsset } from "@/lib/assignments/labels";
import { SIGNER_ROLE_LABELS } from "@/lib/evidence/signatures";
import { joinDetails } from "@/lib/format/text";
import { createOptions } from "@/lib/forms/options";

const ROLE_OPTIONS = createOptions(SIGNER_ROLE_LABELS);

export function SignatureScreen({ assignment }: AssignmentProps): ReactNode {
  const { isLandscape } = useLayout();
  const canvasRef = useRef<View>(null);
  const { form, submitForm } = useSignatureForm(assignment, canvasRef);
  const {
    control,
    setValue,
    formState: { isSubmitting },
  } = form;
  const strokes = useWatch({ control, name: "strokes" });
  const [isDrawing, setIsDrawing] = useState(false);

  const handleDrawingChange = useCallback(
    (isStrokeActive: boolean) => {
      setValue("image_photo_id", null);
      setIsDrawing(isStrokeActive);
    },
    [setValue],
  );

  function clearSignature(): void {
    setValue("image_photo_id", null);
    setValue("strokes", [], { shouldDirty: true });
  }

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
            onPress={clearSignature}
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
          <SignatureField
            control={control}
            name="strokes"
            label="Signature"
            hint={joinDetails(
              assignment.case_number,
              describeAsset(assignment),
            )}
            canvasRef={canvasRef}
            onDrawingChange={handleDrawingChange}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
