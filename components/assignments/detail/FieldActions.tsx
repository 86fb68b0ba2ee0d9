import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { AddToRunListSheet } from "@/components/runLists/AddToRunListSheet";
import { ActionTiles, type TileAction } from "@/components/ui/ActionTiles";
import { useIsManager } from "@/hooks/useOfflineState";
import { isRecoverable } from "@/lib/rules/statusRules";

export function FieldActions({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const isManager = useIsManager();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id } = assignment;

  const actions: TileAction[] = [
    {
      icon: "create",
      label: "Log\nAttempt",
      onPress: () => router.push(`/assignments/${id}/attempt`),
    },
    {
      icon: "camera",
      label: "Add\nPhotos",
      onPress: () => router.push(`/assignments/${id}/camera`),
    },
    {
      icon: "clipboard",
      label: "Condition\nReport",
      onPress: () => router.push(`/assignments/${id}/report`),
    },
  ];
  if (!isManager && isRecoverable(assignment)) {
    actions.push({
      icon: "list",
      label: "Add to\nRun List",
      onPress: () => setIsSheetOpen(true),
    });
  }

  return (
    <>
      <ActionTiles actions={actions} />
      {isSheetOpen && (
        <AddToRunListSheet
          assignment={assignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
