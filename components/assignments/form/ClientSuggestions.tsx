import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";
import type { AssignmentFormProps } from "@/hooks/assignments/useAssignmentForm";
import { useOfflineState } from "@/hooks/useOfflineState";
import {
  listSuggestedClientNames,
  suggestClientNames,
} from "@/lib/assignments/options";

interface ClientNameChipsProps {
  text: string;
  onSelect(name: string): void;
}

/** Known clients that match `text`, in a line that scrolls to the edges of its card. */
export function ClientNameChips({
  text,
  onSelect,
}: ClientNameChipsProps): ReactNode {
  const assignments = useOfflineState((state) => state.assignments);
  const clients = useOfflineState((state) => state.clients);
  const allNames = useMemo(
    () => listSuggestedClientNames(clients, assignments.values()),
    [clients, assignments],
  );
  const names = suggestClientNames(allNames, text);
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
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

export function ClientSuggestions({
  form: { control, setValue },
}: AssignmentFormProps): ReactNode {
  const text = useWatch({ control, name: "client_name" });
  return (
    <ClientNameChips
      text={text}
      onSelect={(name) =>
        setValue("client_name", name, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SPACING.card, marginVertical: -6 },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.card },
});
