import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { ActionTiles, type TileAction } from "@/components/ui/ActionTiles";

export function FieldActions({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const { id } = assignment;

  const actions: TileAction[] = [
    {
      icon: "create",
      label: "Log Attempt",
      onPress: () => router.push(`/assignments/${id}/attempt`),
    },
    {
      icon: "camera",
      label: "Add Photos",
      onPress: () => router.push(`/assignments/${id}/camera`),
    },
    {
      icon: "clipboard",
      label: "Condition Report",
      onPress: () => router.push(`/assignments/${id}/report`),
    },
  ];

  return <ActionTiles actions={actions} />;
}
