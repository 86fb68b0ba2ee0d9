import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { FilterProps } from "@/components/assignments/list/FilterSheet";
import { Chip } from "@/components/ui/Chip";
import { SPACING } from "@/constants/theme";
import { useOfflineState } from "@/hooks/useOfflineState";
import { ACTION_REQUIRED_LABELS } from "@/lib/assignments/actionRequired";
import {
  DEFAULT_SORT_ORDER,
  SORT_ORDER_LABELS,
} from "@/lib/assignments/sortOrders";

function RemovableChip({
  label,
  onRemove,
}: {
  label: string;
  onRemove(): void;
}): ReactNode {
  return (
    <Chip
      role="button"
      icon="close"
      label={label}
      accessibilityLabel={`Remove ${label}`}
      isSelected
      onPress={onRemove}
    />
  );
}

/** One chip per active filter or sort order other than the status. Renders nothing by default. */
export function ActiveFilterChips({
  filters,
  sortOrder,
  onChangeFilters,
  onChangeSortOrder,
  areaLabel,
}: FilterProps & { areaLabel: string | null }): ReactNode {
  const { actionRequired, agentId, clientName } = filters;
  const agentName = useOfflineState(
    ({ users }) => agentId && (users.get(agentId)?.display_name ?? "Agent"),
  );
  const isSorted = sortOrder !== DEFAULT_SORT_ORDER;
  if (!actionRequired && !agentName && !clientName && !areaLabel && !isSorted)
    return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {areaLabel && (
        <RemovableChip
          label={areaLabel}
          onRemove={() => onChangeFilters({ area: null })}
        />
      )}
      {actionRequired && (
        <RemovableChip
          label={ACTION_REQUIRED_LABELS[actionRequired]}
          onRemove={() => onChangeFilters({ actionRequired: null })}
        />
      )}
      {agentName && (
        <RemovableChip
          label={agentName}
          onRemove={() => onChangeFilters({ agentId: null })}
        />
      )}
      {clientName && (
        <RemovableChip
          label={clientName}
          onRemove={() => onChangeFilters({ clientName: null })}
        />
      )}
      {isSorted && (
        <RemovableChip
          label={SORT_ORDER_LABELS[sortOrder]}
          onRemove={() => onChangeSortOrder(DEFAULT_SORT_ORDER)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
});
