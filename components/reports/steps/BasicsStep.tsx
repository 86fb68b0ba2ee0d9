import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { ChoiceField } from "@/components/form/ChoiceField";
import { FuelField } from "@/components/reports/steps/FuelField";
import { OdometerField } from "@/components/reports/steps/OdometerField";
import { Card } from "@/components/ui/Card";
import type { ReportFormValues } from "@/lib/evidence/reportForm";
import { ODOMETER_UNITS, YES_NO_OPTIONS } from "@/lib/evidence/reportLabels";

export function BasicsStep({
  control,
}: {
  control: Control<ReportFormValues>;
}): ReactNode {
  return (
    <>
      <Card>
        <OdometerField control={control} />
        <ChoiceField
          control={control}
          name="odometer_unit"
          label="Meter shows"
          options={Object.values(ODOMETER_UNITS)}
        />
      </Card>
      <Card>
        <FuelField control={control} />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="keys_present"
          label="Keys present"
          options={YES_NO_OPTIONS}
        />
      </Card>
    </>
  );
}
