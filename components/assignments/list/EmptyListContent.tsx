import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { SkeletonBlock, SkeletonCards } from "@/components/ui/Skeleton";
import { SIZES } from "@/constants/theme";
import {
  useIsManager,
  useIsOffline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";
import { useSyncRefresh } from "@/hooks/useSyncRefresh";

function NoAssignmentsState(): ReactNode {
  const router = useRouter();
  const isManager = useIsManager();
  return (
    <EmptyState
      icon="car-sport"
      title="No assignments yet"
      message={
        isManager
          ? "Add your first assignment, or bring in a client’s spreadsheet."
          : "They show up here as soon as the office gives them to you."
      }
    >
      {isManager && (
        <>
          <Button
            label="New"
            icon="add"
            onPress={() => router.navigate("/assignments/new")}
          />
          <Button
            label="Import a spreadsheet"
            icon="document-attach"
            variant="secondary"
            onPress={() => router.navigate("/import")}
          />
        </>
      )}
    </EmptyState>
  );
}

/** The empty state while the local store has no assignment. */
export function EmptyListContent(): ReactNode {
  const refresh = useSyncRefresh();
  const { requirement } = useOfflineWording();
  const isOffline = useIsOffline();
  const hasCompletedFirstSync = useOfflineState(
    (state) => state.hasCompletedFirstSync,
  );

  function renderState(): ReactNode {
    if (hasCompletedFirstSync) return <NoAssignmentsState />;
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-offline"
          title={`Waiting for ${requirement}`}
          message="Your assignments aren’t on this phone yet. Once they download, they work offline."
        >
          <Button
            label="Try again"
            icon="refresh"
            isLoading={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <SkeletonBlock height={SIZES.control} />
        <SkeletonCards count={5} />
      </>
    );
  }

  return <ScrollContent refresh={refresh}>{renderState()}</ScrollContent>;
}
