import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionTiles, type TileAction } from "@/components/ui/ActionTiles";
import { isRecoverable } from "@/lib/rules/statusRules";

export type ManagerSheetName = "reassign" | "hold" | "close";

export interface ManagerActionProps extends AssignmentProps {
  onOpenSheet(sheetName: ManagerSheetName): void;
}

/** The manager actions that the footer omits for the current status. */
export function ManagerActions({
  assignment,
  onOpenSheet,
}: ManagerActionProps): ReactNode {
  const router = useRouter();
  const isOnHold = assignment.status === "OnHold";
  const actions: TileAction[] = [
    {
      icon: "create-outline",
      label: "Edit",
      onPress: () => router.push(`/assignments/${assignment.id}/edit`),
    },
    {
      icon: "person-add",
      label: assignment.agent_id ? "Reassign" : "Assign",
      onPress: () => onOpenSheet("reassign"),
    },
    {
      icon: isOnHold ? "lock-closed" : "hand-left",
      label: isOnHold ? "Restrict" : "Put on hold",
      onPress: () => onOpenSheet("hold"),
    },
  ];
  if (isRecoverable(assignment))
    actions.push({
      icon: "archive",
      label: "Close",
      onPress: () => onOpenSheet("close"),
    });
  return <ActionTiles actions={actions} />;
}
