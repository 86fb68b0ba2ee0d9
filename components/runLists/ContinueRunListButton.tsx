import type { ReactNode } from "react";

import { NextStopButton } from "@/components/runLists/NextStopButton";
import { Button } from "@/components/ui/Button";
import { useCurrentRunList } from "@/hooks/runLists/useCurrentRunList";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { getNextSelectionTime } from "@/lib/runLists/currentRunList";

/** Leads to the next stop only on the current list, since a visit counts there first. */
export function ContinueRunListButton({
  runListId,
}: {
  runListId: string;
}): ReactNode {
  const current = useCurrentRunList();
  const updateRunList = useRunListUpdate();

  if (current?.runList.id === runListId && current.nextAssignment) {
    return (
      <NextStopButton
        nextAssignment={current.nextAssignment}
        navigationMethod="navigate"
      />
    );
  }
  return (
    <Button
      label="Use this list"
      icon="play"
      fill
      onPress={() =>
        updateRunList(
          runListId,
          { selected_at: getNextSelectionTime(current, Date.now()) },
          "Now on Home. Your visits count on this list.",
        )
      }
    />
  );
}
