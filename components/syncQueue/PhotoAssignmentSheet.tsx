import { useMemo, useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { SelectableRow } from "@/components/ui/ListRow";
import { SearchBar } from "@/components/ui/SearchBar";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useOfflineState } from "@/hooks/useOfflineState";
import type { Assignment } from "@/lib/api/types";
import { describeAsset } from "@/lib/assignments/labels";
import { searchAssignments } from "@/lib/assignments/search";
import { formatNumber, joinDetails } from "@/lib/format/text";

const MAX_ROW_COUNT = 5;

interface AssignmentSearchProps {
  selectedId: string | undefined;
  onSelect(assignment: Assignment): void;
}

/** Owns the search text, since a sheet's children get their props one render late. */
function AssignmentSearch({
  selectedId,
  onSelect,
}: AssignmentSearchProps): ReactNode {
  const assignments = useOfflineState((state) => state.assignments);
  const [searchText, setSearchText] = useState("");
  const matches = useMemo(
    () => searchAssignments([...assignments.values()], searchText),
    [assignments, searchText],
  );
  return (
    <>
      <SearchBar
        value={searchText}
        placeholder="Case, name, VIN or plate"
        onChangeText={setSearchText}
      />
      {matches.length === 0 ? (
        <Text color="secondaryText">No matches. Try another search.</Text>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((assignment) => (
            <SelectableRow
              key={assignment.id}
              role="radio"
              title={describeAsset(assignment)}
              subtitle={joinDetails(
                assignment.case_number,
                assignment.debtor_name,
              )}
              isSelected={assignment.id === selectedId}
              onPress={() => onSelect(assignment)}
            />
          ))}
        </ListCard>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="caption">
          {`Search to find the other ${formatNumber(matches.length - MAX_ROW_COUNT)}.`}
        </Text>
      )}
    </>
  );
}

interface PhotoAssignmentSheetProps {
  onSelect(assignmentId: string): void;
  onClose(): void;
}

export function PhotoAssignmentSheet({
  onSelect,
  onClose,
}: PhotoAssignmentSheetProps): ReactNode {
  const [selected, setSelected] = useState<Assignment | null>(null);

  function submitSelection(): void {
    onClose();
    if (selected) onSelect(selected.id);
  }

  return (
    <Sheet
      title="Which assignment is it for?"
      onClose={onClose}
      footer={
        <Button
          label={selected ? `Send to ${selected.case_number}` : "Send"}
          disabled={!selected}
          fill
          onPress={submitSelection}
        />
      }
    >
      <AssignmentSearch selectedId={selected?.id} onSelect={setSelected} />
    </Sheet>
  );
}
