import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AssignmentSummary } from "@/components/assignments/AssignmentSummary";
import { CallOfficeButton } from "@/components/confirmations/CallOfficeButton";
import { TextField } from "@/components/form/TextField";
import { DoNotRecoverBanner } from "@/components/holds/DoNotRecoverBanner";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { MissingVinScreen } from "@/components/vin/MissingVinScreen";
import { VinResult } from "@/components/vin/VinResult";
import { VinScanner } from "@/components/vin/VinScanner";
import { useGoBack } from "@/hooks/useGoBack";
import { useVinVerification } from "@/hooks/vin/useVinVerification";
import { describeAsset } from "@/lib/assignments/labels";
import {
  isVinMatch,
  typedVinSchema,
  type VinComparison,
} from "@/lib/towing/vinVerifications";

export function VinVerificationScreen({
  assignment,
}: AssignmentProps): ReactNode {
  return assignment.vin ? (
    <VinVerificationSteps
      assignment={assignment}
      expectedVin={assignment.vin}
    />
  ) : (
    <MissingVinScreen assignment={assignment} />
  );
}

function VinVerificationSteps({
  assignment,
  expectedVin,
}: AssignmentProps & { expectedVin: string }): ReactNode {
  const goBack = useGoBack();
  const { comparison, verifyVin, clearComparison } = useVinVerification(
    assignment.id,
    expectedVin,
  );
  if (!comparison)
    return <VinEntryStep assignment={assignment} onSubmit={verifyVin} />;

  const isMatch = isVinMatch(comparison);
  return (
    <Screen
      title="VIN check"
      footer={
        isMatch ? (
          <Button label="Done" fill onPress={goBack} />
        ) : (
          <>
            <CallOfficeButton variant="secondary" fill />
            <Button label="Check again" fill onPress={clearComparison} />
          </>
        )
      }
    >
      <ScrollContent>
        <DoNotRecoverBanner assignment={assignment} />
        <VinResult
          comparison={comparison}
          assetDescription={describeAsset(assignment)}
        />
      </ScrollContent>
    </Screen>
  );
}

interface VinEntryStepProps extends AssignmentProps {
  onSubmit(observedVin: string, method: VinComparison["method"]): void;
}

function VinEntryStep({ assignment, onSubmit }: VinEntryStepProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedVinSchema),
    defaultValues: { observed_vin: "" },
  });
  const submitTypedVin = handleSubmit(({ observed_vin }) =>
    onSubmit(observed_vin, "typed"),
  );

  return (
    <Screen
      title="VIN check"
      footer={
        <>
          <Button
            label="Scan barcode"
            icon="barcode-outline"
            variant={formState.isDirty ? "secondary" : "primary"}
            fill
            onPress={() => setIsScanning(true)}
          />
          {formState.isDirty && (
            <Button label="Check VIN" fill onPress={submitTypedVin} />
          )}
        </>
      }
    >
      <ScrollContent>
        <DoNotRecoverBanner assignment={assignment} />
        <Card>
          <AssignmentSummary assignment={assignment} />
        </Card>
        <TextField
          control={control}
          name="observed_vin"
          label="VIN on the vehicle"
          placeholder="Last 6 or 8 characters"
          hint="Read it through the windshield on the driver’s side, or scan the label on the driver’s door."
          icon="keypad"
          isIdentifier
          returnKeyType="done"
          onSubmitEditing={() => submitTypedVin()}
        />
      </ScrollContent>
      {isScanning && (
        <VinScanner
          onScan={(vin) => onSubmit(vin, "scanned")}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}
