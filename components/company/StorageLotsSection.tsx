import type { ReactNode } from "react";
import { useFieldArray, type Control } from "react-hook-form";

import { FormSection } from "@/components/form/FormSection";
import { TextField } from "@/components/form/TextField";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { MAX_STORAGE_LOT_COUNT } from "@/constants/limits";
import type {
  CompanyFormValues,
  CompanySettings,
} from "@/lib/accounts/companySettings";

interface StorageLotsSectionProps {
  control: Control<CompanyFormValues, unknown, CompanySettings>;
}

export function StorageLotsSection({
  control,
}: StorageLotsSectionProps): ReactNode {
  const { fields, append, remove } = useFieldArray({
    control,
    name: "storage_lots",
  });
  return (
    <FormSection title="Storage lots" caption="Offered in Mark Recovered">
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          control={control}
          name={`storage_lots.${index}.name`}
          label={`Lot ${index + 1}`}
          placeholder="Name and address"
          autoCapitalize="words"
          trailing={
            <IconButton
              icon="trash-outline"
              color="secondaryText"
              accessibilityLabel={`Remove lot ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_STORAGE_LOT_COUNT ? (
        <Button
          label="Add a storage lot"
          icon="add"
          variant="dashed"
          size="small"
          onPress={() => append({ name: "", savedName: null })}
        />
      ) : (
        <Text variant="caption">
          You can list {MAX_STORAGE_LOT_COUNT} lots. Remove one to add another.
        </Text>
      )}
    </FormSection>
  );
}
