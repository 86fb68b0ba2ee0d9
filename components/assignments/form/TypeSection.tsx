import { memo, type ReactNode } from "react";
import { useController } from "react-hook-form";

import { ChoiceGroup } from "@/components/form/ChoiceGroup";
import { DateTimeField } from "@/components/form/DateTimeField";
import { FormSection } from "@/components/form/FormSection";
import { Button } from "@/components/ui/Button";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import type { AssignmentType } from "@/lib/api/types";
import { ASSIGNMENT_TYPE_LABELS } from "@/lib/assignments/assignmentTypes";
import { createOptions } from "@/lib/forms/options";

const TYPE_OPTIONS = createOptions(ASSIGNMENT_TYPE_LABELS);

export const TypeSection = memo(function TypeSection({
  form: { control },
}: AssignmentFormProps): ReactNode {
  const nowMs = useCurrentTimeMs();
  const { field: type } = useController({ control, name: "assignment_type" });
  const { field: appointment } = useController({
    control,
    name: "appointment_at",
  });
  const isPast =
    appointment.value !== null && Date.parse(appointment.value) < nowMs;

  function selectType(newType: AssignmentType): void {
    type.onChange(newType);
    if (newType === "involuntary") appointment.onChange(null);
  }

  return (
    <FormSection title="Assignment type">
      <ChoiceGroup
        label="Assignment type"
        options={TYPE_OPTIONS}
        columnCount={3}
        value={type.value}
        onChange={selectType}
      />
      {(type.value !== "involuntary" || appointment.value !== null) && (
        <DateTimeField
          control={control}
          name="appointment_at"
          label="Appointment"
          mode="datetime"
          nullText="None yet"
          hint={
            isPast
              ? "This time has passed."
              : "At the address below. The agent’s route is planned around it."
          }
        />
      )}
      {appointment.value !== null && (
        <Button
          label="Clear appointment"
          variant="secondary"
          size="small"
          onPress={() => appointment.onChange(null)}
        />
      )}
    </FormSection>
  );
});
