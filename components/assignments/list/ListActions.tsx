import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import type { ListExport } from "@/hooks/assignmentList/useListExport";
import { useLayout } from "@/hooks/useLayout";

interface ListActionsProps {
  listExport: ListExport;
  canSelect: boolean;
  onStartSelection(): void;
}

/** A manager's bottom bar outside selection mode. */
export function ListActions({
  listExport,
  canSelect,
  onStartSelection,
}: ListActionsProps): ReactNode {
  const router = useRouter();
  const { hasLargeText } = useLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exportActions: SheetAction[] = [
    {
      icon: "share-outline",
      label: "Export this list",
      description: listExport.description,
      onPress: () => listExport.exportList(false),
    },
    {
      icon: "lock-open",
      label: "Export with internal notes",
      description: "The same list, with each order’s notes",
      onPress: () => listExport.exportList(true),
    },
  ];
  const importAction: SheetAction = {
    icon: "document-attach",
    label: "Import a spreadsheet",
    description: "Add a client’s list from CSV or Excel",
    onPress: () => router.navigate("/import"),
  };

  return (
    <>
      <Button
        label="More"
        variant="secondary"
        fill={hasLargeText}
        onPress={() => setIsMenuOpen(true)}
      />
      <Button
        label="Select"
        variant="secondary"
        fill={hasLargeText}
        disabled={!canSelect}
        onPress={onStartSelection}
      />
      <Button
        label="New"
        icon="add"
        fill
        onPress={() => router.navigate("/assignments/new")}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Spreadsheets"
          actions={
            listExport.canExport
              ? [...exportActions, importAction]
              : [importAction]
          }
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
