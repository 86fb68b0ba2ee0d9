import type { ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { DateTimeField } from "@/components/form/DateTimeField";
import { LocationField } from "@/components/form/LocationField";
import { TextField } from "@/components/form/TextField";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Column } from "@/components/ui/Flex";
import { SPACING } from "@/constants/theme";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { TowEvent } from "@/lib/api/types";
import {
  describeLocation,
  type LocationValue,
} from "@/lib/location/locationValue";
import type { RecoveryFormValues } from "@/lib/recoveries/recoveryForm";
import { getActiveTowEvent } from "@/lib/towing/towEvents";

interface RecoveryControlProps {
  control: Control<RecoveryFormValues>;
}

function getLocationHint(
  towEvent: TowEvent | null,
  location: LocationValue,
): string | undefined {
  if (!towEvent) return undefined;
  const towLocation = describeLocation(towEvent);
  if (!towLocation)
    return "Type where it went on hook, or use GPS if you’re still there.";
  return towLocation === describeLocation(location)
    ? "Where it went on hook"
    : undefined;
}

export function RecoveryFields({
  assignment,
  control,
}: AssignmentProps & RecoveryControlProps): ReactNode {
  const currentTimeMs = useCurrentTimeMs();
  const [recoveredAt, location] = useWatch({
    control,
    name: ["recovered_at", "location"],
  });
  const towEvent = getActiveTowEvent(assignment);
  return (
    <>
      <DateTimeField
        control={control}
        name="recovered_at"
        label="Recovered at"
        hint={recoveredAt === towEvent?.at ? "When it went on hook" : undefined}
        mode="datetime"
        maximumDate={new Date(currentTimeMs)}
      />
      <LocationField
        control={control}
        name="location"
        label="Location"
        hint={getLocationHint(towEvent, location)}
        isPastLocation={towEvent !== null}
      />
      <StorageDestinationField control={control} />
      <TextField
        control={control}
        name="tow_reference"
        label="Tow reference"
        icon="pricetag"
        placeholder="Truck or ticket number (optional)"
        returnKeyType="done"
      />
    </>
  );
}

function StorageDestinationField({ control }: RecoveryControlProps): ReactNode {
  const storageLots = useOfflineState(({ company }) => company?.storage_lots);
  const {
    field: { value, onChange },
  } = useController({ control, name: "storage_destination" });
  return (
    <Column gap={SPACING.tiny}>
      <TextField
        control={control}
        name="storage_destination"
        label="Storage destination"
        icon="business"
        placeholder="Lot name or address"
        autoCapitalize="words"
      />
      {storageLots?.length ? (
        <ChipGroup
          labels={storageLots}
          selectedLabels={[value]}
          onSelect={onChange}
        />
      ) : null}
    </Column>
  );
}
