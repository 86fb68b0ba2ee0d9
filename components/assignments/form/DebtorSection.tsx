import { memo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormSection } from "@/components/form/FormSection";
import { TextField } from "@/components/form/TextField";
import { ZoneAgentOffer } from "@/components/zones/ZoneAgentOffer";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { getCoordinatesWarning } from "@/lib/assignments/formSchema";

/** Autofill is off, since it would offer the manager's own name and address. */
export const DebtorSection = memo(function DebtorSection({
  form,
}: AssignmentFormProps): ReactNode {
  const { control } = form;
  const coordinatesWarning = useWatch({
    control,
    compute: getCoordinatesWarning,
  });
  return (
    <FormSection title="Debtor">
      <TextField
        control={control}
        name="debtor_name"
        label="Debtor name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, city, state and ZIP"
        wrapsText
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint="Optional. Paste them from a map for an exact stop."
        warning={coordinatesWarning}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <ZoneAgentOffer form={form} />
    </FormSection>
  );
});
