import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { DateTimeField } from "@/components/form/DateTimeField";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { SPACING } from "@/constants/theme";
import { useCurrentTimeMs } from "@/hooks/useCurrentTime";
import { useSheetDismissal } from "@/hooks/useSheetDismissal";
import { formatRunListDate } from "@/lib/runLists/labels";
import {
  getDefaultRunListName,
  runListFormSchema,
  type RunListFields,
} from "@/lib/runLists/runListOperations";
import { getLocalDate } from "@/lib/runLists/shifts";

interface RunListFormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Defaults to no name and today. */
  initialFields?: RunListFields;
  onSubmit(fields: RunListFields): Promise<void>;
  onClose(): void;
}

export function RunListFormSheet({
  submitLabel,
  initialFields,
  onSubmit,
  onClose,
  ...sheetProps
}: RunListFormSheetProps): ReactNode {
  const nowMs = useCurrentTimeMs();
  const today = getLocalDate(nowMs);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(runListFormSchema),
    defaultValues: initialFields ?? { name: "", date: today },
  });
  const selectedDate = useWatch({ control, name: "date" });
  const dismissSheet = useSheetDismissal(
    Boolean(formState.dirtyFields.name),
    onClose,
  );
  const submitForm = handleSubmit(onSubmit);

  return (
    <Sheet
      {...sheetProps}
      onClose={dismissSheet}
      footer={
        <Button
          label={submitLabel}
          fill
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder={getDefaultRunListName(selectedDate)}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <DateTimeField control={control} name="date" label="Date" mode="date" />
      <Row gap={SPACING.small} wrap role="radiogroup" aria-label="Common dates">
        {[today, getLocalDate(nowMs, 1)].map((date) => (
          <Chip
            key={date}
            label={formatRunListDate({ date })}
            isSelected={date === selectedDate}
            onPress={() => setValue("date", date)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
