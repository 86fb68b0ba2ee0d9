import { useState, type ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { DateTimeField } from "@/components/form/DateTimeField";
import { LocationField } from "@/components/form/LocationField";
import { SuggestionField } from "@/components/form/SuggestionField";
import { useSession } from "@/context/SessionContext";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { getBestAddressText } from "@/lib/addresses/destination";
import type { TowEvent } from "@/lib/api/types";
import { getActiveTowEvent } from "@/lib/assignments/towState";
import {
  getRecoverySuggestions,
  type RecoveryFormValues,
} from "@/lib/evidence/recoveryForm";
import { hasLocation, type LocationValue } from "@/lib/location/position";

function getLocationHint(
  towEvent: TowEvent | null,
  location: LocationValue,
): string | undefined {
  if (!towEvent) return undefined;
  if (!hasLocation(towEvent))
    return "Type where it went on hook, or use GPS if you’re still there.";
  const isTowLocation = location.location_text
    ? location.location_text === towEvent.location_text
    : hasLocation(location) &&
      location.lat === towEvent.lat &&
      location.lng === towEvent.lng;
  return isTowLocation ? "Where it went on hook" : undefined;
}

export function RecoveryFields({
  assignment,
  control,
}: AssignmentProps & { control: Control<RecoveryFormValues> }): ReactNode {
  const { store } = useSession();
  const [suggestions] = useState(() =>
    getRecoverySuggestions(store.getState()),
  );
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
        addresses={assignment.assignment_addresses}
        suggestedAddress={getBestAddressText(assignment)}
        isPastLocation={towEvent !== null}
      />
      <SuggestionField
        control={control}
        name="storage_destination"
        label="Storage destination"
        icon="business"
        placeholder="Lot name or address"
        wrapsText
        autoCapitalize="words"
        suggestions={suggestions.storageDestinations}
      />
      <SuggestionField
        control={control}
        name="tow_reference"
        label="Tow reference"
        icon="pricetag"
        placeholder="Truck or ticket number (optional)"
        returnKeyType="done"
        suggestions={suggestions.towReferences}
      />
    </>
  );
}
