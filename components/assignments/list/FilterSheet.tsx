import type { ReactNode } from "react";

import { Field } from "@/components/form/Field";
import {
  OptionPicker,
  type OptionPickerProps,
} from "@/components/form/OptionPicker";
import { Button } from "@/components/ui/Button";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Sheet } from "@/components/ui/Sheet";
import { useFilterOptions } from "@/hooks/assignmentList/useFilterOptions";
import { useLayout } from "@/hooks/useLayout";
import { useIsManager } from "@/hooks/useOfflineState";
import { EMPTY_FILTERS, type ListFilters } from "@/lib/assignments/filters";
import {
  DEFAULT_SORT_ORDER,
  SORT_ORDER_LABELS,
  type SortOrder,
} from "@/lib/assignments/sortOrders";
import { formatCount } from "@/lib/format/text";
import { createOptions } from "@/lib/forms/options";

const SORT_OPTIONS = createOptions(SORT_ORDER_LABELS);

export interface FilterProps {
  filters: ListFilters;
  sortOrder: SortOrder;
  onChangeFilters(changes: Partial<ListFilters>): void;
  onChangeSortOrder(sortOrder: SortOrder): void;
}

interface FilterSheetProps extends FilterProps {
  resultCount: number;
  onClose(): void;
}

function FilterField<Value>(props: OptionPickerProps<Value>): ReactNode {
  return (
    <Field label={props.label}>
      <OptionPicker {...props} />
    </Field>
  );
}

function ManagerFilterSheet({
  filters,
  sortOrder,
  resultCount,
  onChangeFilters,
  onChangeSortOrder,
  onClose,
}: FilterSheetProps): ReactNode {
  const { hasLargeText } = useLayout();
  const { agents, clients, actionRequiredKinds } = useFilterOptions();

  function resetChoices(): void {
    onChangeFilters(EMPTY_FILTERS);
    onChangeSortOrder(DEFAULT_SORT_ORDER);
  }

  return (
    <Sheet
      title="Filter and sort"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Reset"
            variant="secondary"
            fill={hasLargeText}
            onPress={resetChoices}
          />
          <Button
            label={`Show ${formatCount(resultCount, "assignment")}`}
            fill
            onPress={onClose}
          />
        </>
      }
    >
      <FilterField
        label="Show"
        icon="flag"
        options={actionRequiredKinds}
        value={filters.actionRequired}
        onChange={(actionRequired) => onChangeFilters({ actionRequired })}
      />
      <FilterField
        label="Agent"
        icon="person"
        options={agents}
        value={filters.agentId}
        onChange={(agentId) => onChangeFilters({ agentId })}
      />
      <FilterField
        label="Client"
        icon="briefcase"
        options={clients}
        value={filters.clientName}
        onChange={(clientName) => onChangeFilters({ clientName })}
      />
      <FilterField
        label="Sort"
        icon="swap-vertical"
        options={SORT_OPTIONS}
        value={sortOrder}
        onChange={onChangeSortOrder}
      />
    </Sheet>
  );
}

/** Each change applies immediately. Agents get only the sort options. */
export function FilterSheet(props: FilterSheetProps): ReactNode {
  return useIsManager() ? (
    <ManagerFilterSheet {...props} />
  ) : (
    <OptionSheet
      title="Sort"
      options={SORT_OPTIONS}
      selectedValue={props.sortOrder}
      onSelect={props.onChangeSortOrder}
      onClose={props.onClose}
    />
  );
}
