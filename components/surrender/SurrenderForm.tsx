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
import { IconCaption } from "@/components/ui/IconCaption";
import { Text } from "@/components/ui/Text";
import { useSurrenderForm } from "@/hooks/signatures/useSurrenderForm";
import type { Company } from "@/lib/api/types";
import {
  KEY_COUNT_LABELS,
  PROPERTY_STATE_LABELS,
} from "@/lib/evidence/surrenderForm";
import { createOptions } from "@/lib/forms/options";

const KEY_COUNT_OPTIONS = createOptions(KEY_COUNT_LABELS);
const PROPERTY_OPTIONS = createOptions(PROPERTY_STATE_LABELS);

export function SurrenderForm({
  assignment,
  company,
}: AssignmentProps & { company: Company }): ReactNode {
  const canvasRef = useRef<View>(null);
  const {
    form: { control, setValue, formState },
    statement,
    submitForm,
  } = useSurrenderForm(assignment, company, canvasRef);
  const [strokes, ...answers] = useWatch({
    control,
    name: ["strokes", "key_count", "property_state"],
  });
  const [isDrawing, setIsDrawing] = useState(false);
  const handleDrawingChange = useCallback(
    (isStrokeActive: boolean) => {
      setValue("image_photo_id", null);
      setIsDrawing(isStrokeActive);
    },
    [setValue],
  );

  return (
    <Screen
      title="Surrender form"
      navigationButton="close"
      footer={
        <>
          <Button
            label="Clear"
            icon="refresh"
            variant="secondary"
            disabled={strokes.length === 0 || formState.isSubmitting}
            onPress={() => setValue("strokes", [])}
          />
          <Button
            label="Save form"
            fill
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent scrollEnabled={!isDrawing}>
        <FieldWorkNotice assignment={assignment} />
        <ChoiceField
          control={control}
          name="key_count"
          label="Keys handed over"
          options={KEY_COUNT_OPTIONS}
          columnCount={4}
        />
        <ChoiceField
          control={control}
          name="property_state"
          label="Personal property"
          options={PROPERTY_OPTIONS}
        />
        <Card title="For the signer to read">
          <Text>{statement}</Text>
        </Card>
        {answers.every(Boolean) ? (
          <Card>
            <TextField
              control={control}
              name="signer_name"
              label="Signer’s name"
              icon="person"
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
            <SignatureField
              control={control}
              name="strokes"
              label="Signature"
              canvasRef={canvasRef}
              onDrawingChange={handleDrawingChange}
            />
          </Card>
        ) : (
          <IconCaption
            icon="pencil"
            text="Answer both questions, then they sign here."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
