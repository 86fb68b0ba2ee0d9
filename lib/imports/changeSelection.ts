/** The manager's selection, stored as its differences from the server's preselection. */
import xor from "lodash/xor";

import type {
  ChangeSelection,
  ImportChange,
  ImportCounts,
} from "@/lib/imports/importRequests";

export const DEFAULT_SELECTION: ChangeSelection = {
  selected_numbers: [],
  deselected_numbers: [],
};

export function isChangeSelected(
  { number, is_preselected }: ImportChange,
  selection: ChangeSelection,
): boolean {
  return is_preselected
    ? !selection.deselected_numbers.includes(number)
    : selection.selected_numbers.includes(number);
}

export function toggleChange(
  { number, is_preselected }: ImportChange,
  selection: ChangeSelection,
): ChangeSelection {
  const listName = is_preselected ? "deselected_numbers" : "selected_numbers";
  return { ...selection, [listName]: xor(selection[listName], [number]) };
}

export function countSelectedChanges(
  preview: ImportCounts,
  { selected_numbers, deselected_numbers }: ChangeSelection,
): number {
  return (
    preview.pending_change_count +
    selected_numbers.length -
    deselected_numbers.length
  );
}
