import { useLocalSearchParams } from "expo-router";
import { useMemo, type ComponentType, type ReactNode } from "react";

import { EmptyListContent } from "@/components/assignments/list/EmptyListContent";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { useIsManager, useOfflineState } from "@/hooks/useOfflineState";
import type { RunList } from "@/lib/api/types";

export interface RunListProps {
  runList: RunList;
}

/** Shows `screen` with the run list that the route's `id` names. */
export function RunListRoute({
  screen: RunListScreen,
}: {
  screen: ComponentType<RunListProps>;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const runList = useOfflineState(({ runLists }) => runLists.get(id));
  const isManager = useIsManager();
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );
  // Memoized, because expo-router renders a route again as soon as it has opened.
  const screen = useMemo(
    () => runList && <RunListScreen key={id} runList={runList} />,
    [RunListScreen, id, runList],
  );

  if (screen) return screen;
  if (hasCompletedFirstSync) {
    return (
      <NotFoundScreen
        title="Run list"
        message="This run list isn’t on your phone. It may have been deleted."
        destination={
          isManager
            ? undefined
            : { label: "Go to Run Lists", href: "/run-lists" }
        }
      />
    );
  }
  return (
    <Screen title="Run list">
      <EmptyListContent />
    </Screen>
  );
}
