import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { ValueCells } from "@/components/ui/ValueCells";
import { VinScanButton } from "@/components/vin/VinScanButton";
import { ASSET_TYPE_LABELS, describeAsset } from "@/lib/assignments/labels";
import {
  createReadingSchema,
  getIdentifierLabel,
  type AssetCheck,
} from "@/lib/releases/assetCheck";

interface AssetCheckSheetProps extends AssignmentProps {
  onMatch(reading: Omit<AssetCheck, "at">): void;
  onClose(): void;
}

/** Does not show the expected identifier, so that it has to be read off the vehicle. */
export function AssetCheckSheet(props: AssetCheckSheetProps): ReactNode {
  const { vin, serial_number } = props.assignment;
  return vin || serial_number ? (
    <IdentifierSheet {...props} />
  ) : (
    <DescriptionSheet {...props} />
  );
}

function IdentifierSheet({
  assignment,
  onMatch,
  onClose,
}: AssetCheckSheetProps): ReactNode {
  const label = getIdentifierLabel(assignment);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createReadingSchema(assignment)),
    defaultValues: { reading: "" },
  });

  function submitReading(method: AssetCheck["method"]): void {
    void handleSubmit(({ reading }) =>
      onMatch({ method, observed_identifier: reading }),
    )();
  }

  function submitTypedReading(): void {
    submitReading(assignment.vin ? "vin_typed" : "serial_number");
  }

  function submitScannedVin(vin: string): void {
    setValue("reading", vin);
    submitReading("vin_scanned");
  }

  return (
    <Sheet
      title={`${label} check`}
      subtitle={describeAsset(assignment)}
      onClose={onClose}
      footer={<Button label="Compare" fill onPress={submitTypedReading} />}
    >
      <TextField
        control={control}
        name="reading"
        label={`${label} on the vehicle`}
        placeholder="Last 6 or more characters"
        hint="Read it from the vehicle that is about to leave."
        icon="keypad"
        isIdentifier
        returnKeyType="done"
        trailing={
          assignment.vin ? (
            <VinScanButton onScan={submitScannedVin} />
          ) : undefined
        }
        onSubmitEditing={submitTypedReading}
      />
    </Sheet>
  );
}

function DescriptionSheet({
  assignment,
  onMatch,
  onClose,
}: AssetCheckSheetProps): ReactNode {
  return (
    <Sheet
      title="Description check"
      subtitle={describeAsset(assignment)}
      onClose={onClose}
      footer={
        <Button
          label="It matches"
          fill
          onPress={() =>
            onMatch({ method: "description", observed_identifier: "" })
          }
        />
      }
    >
      <Text>
        This order has no VIN or serial number. Compare what is about to leave
        with these details. The receipt says how you checked it.
      </Text>
      <ValueCells
        cells={[
          { label: "Type", value: ASSET_TYPE_LABELS[assignment.asset_type] },
          { label: "Color", value: assignment.colour },
          { label: "Plate", value: assignment.plate, isIdentifier: true },
        ]}
      />
    </Sheet>
  );
}
