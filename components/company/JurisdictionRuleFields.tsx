import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { ChoiceField } from "@/components/form/ChoiceField";
import { FormSection } from "@/components/form/FormSection";
import { TextField } from "@/components/form/TextField";
import { Text } from "@/components/ui/Text";
import type {
  RuleFormValues,
  RuleValues,
} from "@/lib/accounts/jurisdictionRules";

const DEADLINE_PROPS = {
  placeholder: "Not required",
  inputMode: "numeric",
} as const;
const EXTENSION_OPTIONS = [
  { value: true, label: "Add time" },
  { value: false, label: "Add no time" },
];

export function JurisdictionRuleFields({
  control,
}: {
  control: Control<RuleFormValues, unknown, RuleValues>;
}): ReactNode {
  return (
    <>
      <FormSection title="Police" caption="Empty if not required">
        <TextField
          control={control}
          name="police_deadline_minutes"
          label="Call, in minutes"
          icon="alarm"
          {...DEADLINE_PROPS}
        />
        <TextField
          control={control}
          name="police_notice_business_days"
          label="Written notice, in business days"
          icon="shield"
          {...DEADLINE_PROPS}
        />
      </FormSection>
      <FormSection title="Debtor" caption="Empty if not required">
        <TextField
          control={control}
          name="seizure_notice_hours"
          label="Seizure notice, in hours"
          icon="mail"
          {...DEADLINE_PROPS}
        />
        <TextField
          control={control}
          name="inventory_notice_hours"
          label="Inventory notice, in hours"
          icon="cube"
          {...DEADLINE_PROPS}
        />
        <ChoiceField
          control={control}
          name="has_weekend_extension"
          label="Weekends and postal holidays"
          hint="Adds 24 hours if the period includes either, and 48 if it includes both."
          options={EXTENSION_OPTIONS}
        />
      </FormSection>
      <FormSection title="Personal property">
        <TextField
          control={control}
          name="property_retention_days"
          label="Days to keep it"
          hint="Counted from the inventory."
          icon="hourglass"
          inputMode="numeric"
        />
      </FormSection>
      <FormSection title="Printed on notices">
        <Text variant="caption">
          Hookline prints the facts of the tow and supplies no legal wording.
          Paste the statements and charges that the state requires.
        </Text>
        <TextField
          control={control}
          name="licence_number"
          label="License number in this state"
          hint="If empty, your company’s number is printed."
          icon="ribbon"
          isIdentifier
        />
        <TextField
          control={control}
          name="seizure_notice_text"
          label="Seizure notice wording"
          multiline
        />
        <TextField
          control={control}
          name="inventory_notice_text"
          label="Inventory notice wording"
          multiline
        />
        <TextField
          control={control}
          name="police_notice_text"
          label="Police notice wording"
          multiline
        />
      </FormSection>
    </>
  );
}
