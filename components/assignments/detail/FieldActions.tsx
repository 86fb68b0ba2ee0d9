import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { MarkRecoveredButton } from "@/components/assignments/detail/RecoveryButtons";
import { AddToRunListSheet } from "@/components/runLists/AddToRunListSheet";
import { ActionTiles, type TileAction } from "@/components/ui/ActionTiles";
import { Row } from "@/components/ui/Flex";
import { useCurrentUser } from "@/hooks/useOfflineState";
import { isRecoverable } from "@/lib/rules/statusRules";
import { canRequestTow } from "@/lib/rules/towRequests";

export function FieldActions({ assignment }: AssignmentProps): ReactNode {
  const router = useRouter();
  const user = useCurrentUser();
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
  if (user.role === "agent" && isRecoverable(assignment)) {
    actions.push({
      icon: "list",
      label: "Add to\nRun List",
      onPress: () => setIsSheetOpen(true),
    });
  }

  return (
    <>
      <ActionTiles actions={actions} />
      {/* The bottom bar then has the tow request button instead. */}
      {canRequestTow(user, assignment) && (
        <Row>
          <MarkRecoveredButton assignment={assignment} />
        </Row>
      )}
      {isSheetOpen && (
        <AddToRunListSheet
          assignment={assignment}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
