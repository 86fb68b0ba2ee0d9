import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { PHONE_INPUT_PROPS } from "@/components/form/contactInputProps";
import { FormSection } from "@/components/form/FormSection";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import type {
  CompanyFormValues,
  CompanySettings,
} from "@/lib/accounts/companySettings";
import { createTimeZoneOptions } from "@/lib/accounts/timeZones";

interface CompanyDetailsSectionProps {
  control: Control<CompanyFormValues, unknown, CompanySettings>;
  savedTimeZone: string;
}

export function CompanyDetailsSection({
  control,
  savedTimeZone,
}: CompanyDetailsSectionProps): ReactNode {
  return (
    <FormSection title="Company">
      <TextField
        control={control}
        name="name"
        label="Company name"
        icon="business"
        wrapsText
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="office_phone"
        label="Office phone"
        hint="Agents call it to confirm an order by phone."
        {...PHONE_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        icon="location"
        wrapsText
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField
        control={control}
        name="licence_number"
        label="License number"
        icon="ribbon"
        isIdentifier
      />
      <SelectField
        control={control}
        name="time_zone"
        label="Time zone"
        hint="Reports and exports show times in this zone."
        icon="time"
        options={createTimeZoneOptions(savedTimeZone)}
      />
    </FormSection>
  );
}
