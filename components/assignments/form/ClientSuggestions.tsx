import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useOfflineState } from "@/hooks/useOfflineState";
import { listClients, suggestClientNames } from "@/lib/assignments/clients";

export function ClientSuggestions({
  form: { control, setValue },
}: AssignmentFormProps): ReactNode {
  const assignments = useOfflineState((state) => state.assignments);
  const clients = useMemo(
    () => listClients(assignments.values()),
    [assignments],
  );
  const names = suggestClientNames(
    clients,
    useWatch({ control, name: "client_name" }),
  );
  if (names.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.suggestions}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <Chip
          key={name}
          role="button"
          label={name}
          accessibilityLabel={`Use client ${name}`}
          onPress={() =>
            setValue("client_name", name, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SPACING.card, marginVertical: -6 },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.card },
});
