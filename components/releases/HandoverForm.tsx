import { useRef, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { LotHeading } from "@/components/lots/LotHeading";
import { PlacementCells } from "@/components/lots/PlacementCells";
import { ActiveHoldBanner } from "@/components/releases/ActiveHoldBanner";
import { AssetCheckSheet } from "@/components/releases/AssetCheckSheet";
import { HandoverChecklist } from "@/components/releases/HandoverChecklist";
import { HandoverPhotosSheet } from "@/components/releases/HandoverPhotosSheet";
import { IdCheckSheet } from "@/components/releases/IdCheckSheet";
import { ReleaseBanner } from "@/components/releases/ReleaseBanner";
import { SignatureField } from "@/components/signatures/SignatureField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { usePendingImportCount } from "@/hooks/photos/usePhotoImports";
import {
  useHandoverForm,
  type HandoverFormProps,
} from "@/hooks/releases/useHandoverForm";
import { useServerTimeMs } from "@/hooks/useCurrentTime";
import { describeAsset } from "@/lib/assignments/labels";
import { describeKeys } from "@/lib/lots/labels";
import type { AssetCheck } from "@/lib/releases/assetCheck";
import {
  listMissingSteps,
  type HandoverFormInput,
  type HandoverStep,
  type IdCheck,
} from "@/lib/releases/handoverForm";
import { findLotPlacement } from "@/lib/rules/lotState";
import { getReleaseState } from "@/lib/rules/releaseState";

const USER_INPUT_OPTIONS = { shouldDirty: true };

export function HandoverForm(props: HandoverFormProps): ReactNode {
  const { assignment, authorization, placementEvent } = props;
  const serverNowMs = useServerTimeMs();
  const canvasRef = useRef<View>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const [openSheet, setOpenSheet] = useState<HandoverStep | null>(null);
  const isStoringPhoto = usePendingImportCount(assignment.id) > 0;
  const { form, draftKey, submitForm } = useHandoverForm(props, canvasRef);
  const { control, formState, setFocus, setValue } = form;
  const values = useWatch({
    control,
    compute: (input: HandoverFormInput) => input,
  });
  const placement = findLotPlacement(assignment);
  const state = getReleaseState(assignment, authorization.id, serverNowMs);
  const isValid = state === "valid";
  const [missingStep] = listMissingSteps(assignment, values);
  const closeSheet = (): void => setOpenSheet(null);

  function openStep(step: HandoverStep): void {
    if (step === "signature") setFocus("strokes");
    else setOpenSheet(step);
  }

  /** A missing signature shows its error beside the pad. */
  function submitOrOpenStep(): void {
    if (missingStep && missingStep !== "signature") setOpenSheet(missingStep);
    else void submitForm();
  }

  function saveAssetCheck(reading: Omit<AssetCheck, "at">): void {
    setValue(
      "asset_check",
      { ...reading, at: new Date().toISOString() },
      USER_INPUT_OPTIONS,
    );
    closeSheet();
  }

  /** A signature stands only for the person who was named when it was drawn. */
  function saveIdCheck(idCheck: IdCheck): void {
    if (idCheck.recipient_name !== values.id_check?.recipient_name)
      setValue("strokes", []);
    setValue("id_check", idCheck, USER_INPUT_OPTIONS);
    closeSheet();
  }

  const releaseBanner = (
    <ReleaseBanner
      assignment={assignment}
      authorization={authorization}
      state={state}
    />
  );

  return (
    <Screen
      title="Hand over"
      navigationButton="close"
      footer={
        <Button
          label={isValid ? "Hand over and share receipt" : "Do not hand over"}
          fill
          disabled={!isValid}
          isLoading={formState.isSubmitting || isStoringPhoto}
          onPress={submitOrOpenStep}
        />
      }
    >
      <ScrollContent scrollEnabled={!isDrawing}>
        {isValid ? <ActiveHoldBanner assignment={assignment} /> : releaseBanner}
        <Card>
          <LotHeading assignment={assignment} />
          {placement && (
            <PlacementCells placement={placement} serverNowMs={serverNowMs} />
          )}
        </Card>
        {isValid && releaseBanner}
        <HandoverChecklist
          assignment={assignment}
          recipientType={authorization.recipient_type}
          values={values}
          onOpenStep={openStep}
        />
        {values.id_check && (
          <Card>
            <SignatureField
              control={control}
              name="strokes"
              label={`Signature of ${values.id_check.recipient_name}`}
              hint={`I have received the ${describeAsset(assignment)}, with ${describeKeys(placementEvent.key_count).toLowerCase()}.`}
              canvasRef={canvasRef}
              onDrawingChange={setIsDrawing}
            />
            <Button
              label="Clear signature"
              icon="refresh"
              variant="plain"
              size="small"
              onPress={() => setValue("strokes", [])}
            />
          </Card>
        )}
      </ScrollContent>
      {openSheet === "asset_check" && (
        <AssetCheckSheet
          assignment={assignment}
          onMatch={saveAssetCheck}
          onClose={closeSheet}
        />
      )}
      {openSheet === "id_check" && (
        <IdCheckSheet
          authorization={authorization}
          idCheck={values.id_check}
          onSubmit={saveIdCheck}
          onClose={closeSheet}
        />
      )}
      {openSheet === "photos" && (
        <HandoverPhotosSheet
          assignment={assignment}
          control={control}
          draftKey={draftKey}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
