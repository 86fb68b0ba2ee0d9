import { useRouter } from "expo-router";
import { useState, type ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { CarryOverSheet } from "@/components/runLists/CarryOverSheet";
import { ContinueRunListButton } from "@/components/runLists/ContinueRunListButton";
import { EditableStopList } from "@/components/runLists/EditableStopList";
import { EditRunListSheet } from "@/components/runLists/EditRunListSheet";
import { RunListMenu } from "@/components/runLists/RunListMenu";
import type { RunListProps } from "@/components/runLists/RunListRoute";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { useRunListProgress } from "@/hooks/runLists/useRunListProgress";
import { useLayout } from "@/hooks/useLayout";
import { isUnfinished } from "@/lib/runLists/progress";

/** Below this width, both footer buttons fit on one line only without the first icon. */
const MIN_WIDTH_FOR_BOTH_ICONS = 360;

export function RunListScreen({ runList }: RunListProps): ReactNode {
  const router = useRouter();
  const { contentWidth } = useLayout();
  const progress = useRunListProgress(runList);
  const { stops, nextAssignment } = progress;
  const canCarryOver = stops.some(isUnfinished);
  const [sheetName, setSheetName] = useState<
    "menu" | "edit" | "carryOver" | null
  >(null);
  const closeSheet = (): void => setSheetName(null);
  const openCarryOverSheet = (): void => setSheetName("carryOver");

  return (
    <Screen
      title={runList.name}
      headerAction={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="List options"
          onPress={() => setSheetName("menu")}
        />
      }
      footer={
        <>
          <Button
            label="Add stops"
            icon={contentWidth < MIN_WIDTH_FOR_BOTH_ICONS ? undefined : "add"}
            variant={canCarryOver ? "secondary" : "primary"}
            fill
            onPress={() =>
              router.navigate(`/run-lists/${runList.id}/add-stops`)
            }
          />
          {nextAssignment && <ContinueRunListButton runListId={runList.id} />}
          {!nextAssignment && canCarryOver && (
            <Button
              label="Carry over"
              icon="arrow-redo"
              fill
              onPress={openCarryOverSheet}
            />
          )}
        </>
      }
    >
      {stops.length > 0 ? (
        <EditableStopList progress={progress} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="trail-sign"
            title="No stops yet"
            message="Add the assignments you’ll work, then drag them into order or let Best order do it."
          />
        </ScrollContent>
      )}
      {sheetName === "menu" && (
        <RunListMenu
          progress={progress}
          onEdit={() => setSheetName("edit")}
          onCarryOver={openCarryOverSheet}
          onClose={closeSheet}
        />
      )}
      {sheetName === "edit" && (
        <EditRunListSheet runList={runList} onClose={closeSheet} />
      )}
      {sheetName === "carryOver" && (
        <CarryOverSheet progress={progress} onClose={closeSheet} />
      )}
    </Screen>
  );
}
