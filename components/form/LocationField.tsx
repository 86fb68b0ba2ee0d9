import { useEffect, useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Field, type BoundFieldProps } from "@/components/form/Field";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { InputFrame } from "@/components/ui/InputFrame";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import {
  useDeviceLocation,
  type DeviceLocation,
} from "@/hooks/useDeviceLocation";
import { describePosition } from "@/lib/addresses/locationLabels";
import type { AssignmentAddress } from "@/lib/api/types";
import type { Coordinates } from "@/lib/device/adapters";
import { openAppSettings } from "@/lib/device/externalLinks";
import { formatCoordinates } from "@/lib/format/text";
import {
  EMPTY_LOCATION,
  getCoordinates,
  type LocationValue,
} from "@/lib/location/position";

const LOCATING_TEXT = "Finding your location…";

const TEXT_INPUT_HINTS: Record<DeviceLocation["status"], string | undefined> = {
  locating: undefined,
  found: undefined,
  denied: "Location is off for Hookline, so type where you are.",
  approximate: "Precise location is off for Hookline, so type where you are.",
  unavailable: "No GPS signal, so type where you are.",
};

export interface LocationFieldProps<
  Values extends FieldValues,
  Output,
> extends BoundFieldProps<Values, Output> {
  /** A GPS position at one of these is named after it. */
  addresses: AssignmentAddress[];
  /** A suggestion, shown while the field is in text mode and empty. */
  suggestedAddress: string;
  /** Replaces earlier coordinates, such as a restored draft's, with the device's present ones. */
  followsDevice?: boolean;
  /**
   * For a past event, whose location may differ from the current one: GPS is used only on
   * request.
   */
  isPastLocation?: boolean;
}

/** Holds a `LocationValue`. GPS replaces typed text only on the user's request. */
export function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  addresses,
  suggestedAddress,
  followsDevice = false,
  isPastLocation = false,
}: LocationFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const location: LocationValue = value;
  const { status, coordinates, refreshLocation } = useDeviceLocation({
    canPrompt: true,
  });
  const [isGpsMode, setIsGpsMode] = useState(
    !isPastLocation && location.location_text === "",
  );
  const [shouldFocusInput, setShouldFocusInput] = useState(false);
  const storedCoordinates = getCoordinates(location);
  const needsCoordinates = isGpsMode && storedCoordinates === null;
  const isOutdated =
    followsDevice &&
    storedCoordinates !== null &&
    (location.lat !== coordinates?.lat || location.lng !== coordinates?.lng);

  useEffect(() => {
    if (isOutdated || (needsCoordinates && coordinates))
      onChange({ ...EMPTY_LOCATION, ...coordinates });
  }, [coordinates, isOutdated, needsCoordinates, onChange]);

  function switchToTextInput(): void {
    setIsGpsMode(false);
    setShouldFocusInput(true);
    onChange({ ...location, lat: null, lng: null });
  }

  function switchToGps(): void {
    refreshLocation();
    setIsGpsMode(true);
    setShouldFocusInput(false);
  }

  function changeText(text: string): void {
    setIsGpsMode(false);
    onChange({ ...EMPTY_LOCATION, location_text: text });
  }

  if (
    storedCoordinates ||
    (needsCoordinates && (status === "locating" || status === "found"))
  ) {
    return (
      <Field
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        focusRef={ref}
      >
        <GpsPosition
          coordinates={storedCoordinates}
          addresses={addresses}
          onEdit={switchToTextInput}
        />
      </Field>
    );
  }
  return (
    <>
      <Field
        label={label}
        hint={isPastLocation ? hint : (TEXT_INPUT_HINTS[status] ?? hint)}
        error={fieldState.error?.message}
      >
        <TextInput
          ref={ref}
          accessibilityLabel={label}
          icon="location"
          placeholder="Address or cross streets"
          wrapsText
          autoCapitalize="words"
          autoFocus={shouldFocusInput}
          returnKeyType="done"
          value={location.location_text}
          hasError={fieldState.invalid}
          onFocus={() => setIsGpsMode(false)}
          onChangeText={changeText}
          onBlur={onBlur}
          trailing={
            <IconButton
              icon="locate"
              accessibilityLabel="Use GPS"
              onPress={switchToGps}
            />
          }
        />
        {location.location_text === "" && (
          <ChipGroup
            labels={[suggestedAddress]}
            selectedLabels={[]}
            onSelect={changeText}
          />
        )}
      </Field>
      {!isPastLocation && (status === "denied" || status === "approximate") && (
        <Button
          label="Open settings"
          icon="settings"
          variant="secondary"
          size="small"
          onPress={openAppSettings}
        />
      )}
    </>
  );
}

interface GpsPositionProps {
  /** Null while the lookup runs. */
  coordinates: Coordinates | null;
  addresses: AssignmentAddress[];
  onEdit(): void;
}

function GpsPosition({
  coordinates,
  addresses,
  onEdit,
}: GpsPositionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <InputFrame
      icon="locate"
      trailing={
        <>
          {coordinates ? (
            <Pill label="GPS" tone="success" />
          ) : (
            <ActivityIndicator color={colors.secondaryText} />
          )}
          <IconButton
            icon="create-outline"
            accessibilityLabel="Type the location instead"
            onPress={onEdit}
          />
        </>
      }
    >
      <Column gap={0} fill style={styles.position}>
        {coordinates ? (
          <>
            <Text>{describePosition(coordinates, addresses)}</Text>
            <Text variant="caption">{formatCoordinates(coordinates)}</Text>
          </>
        ) : (
          <Text color="secondaryText">{LOCATING_TEXT}</Text>
        )}
      </Column>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  position: { paddingVertical: SPACING.small },
});
