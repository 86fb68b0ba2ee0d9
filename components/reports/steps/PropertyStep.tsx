import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";

import { ChoiceField } from "@/components/form/ChoiceField";
import { TextField } from "@/components/form/TextField";
import { Card } from "@/components/ui/Card";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import { YES_NO_OPTIONS } from "@/lib/evidence/reportLabels";
import { AUDIENCE_HINTS } from "@/lib/forms/audienceHints";

export function PropertyStep({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactNode {
  const hasProperty = useWatch({ control, name: "personal_property" });
  return (
    <>
      <Card>
        <ChoiceField
          control={control}
          name="personal_property"
          label="Personal property found"
          options={YES_NO_OPTIONS}
        />
        {hasProperty && (
          <TextField
            control={control}
            name="property_list"
            label="What you found"
            placeholder={"Child seat, back row\nToolbox, trunk"}
            hint={`One item per line. ${AUDIENCE_HINTS.debtor}`}
            multiline
          />
        )}
      </Card>
      <Card>
        <TextField
          control={control}
          name="notes"
          label="General notes"
          placeholder="Anything else about its condition (optional)"
          hint={AUDIENCE_HINTS.client}
          multiline
        />
      </Card>
    </>
  );
}
