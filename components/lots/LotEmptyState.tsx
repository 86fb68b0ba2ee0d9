import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { VIEW_APPEARANCE } from "@/components/lots/viewAppearance";
import { FirstSyncGuard } from "@/components/sync/FirstSyncGuard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { LotView } from "@/lib/lots/lotBoard";

interface LotEmptyStateProps {
  view: LotView;
  search: string;
  onNavigate?(): void;
}

export function LotEmptyState({
  view,
  search,
  onNavigate,
}: LotEmptyStateProps): ReactNode {
  const router = useRouter();

  function searchAllAssignments(): void {
    onNavigate?.();
    router.push({ pathname: "/assignments", params: { search } });
  }

  if (!search) {
    const { icon, emptyTitle, emptyMessage } = VIEW_APPEARANCE[view];
    return (
      <FirstSyncGuard>
        <EmptyState icon={icon} title={emptyTitle} message={emptyMessage} />
      </FirstSyncGuard>
    );
  }
  return (
    <FirstSyncGuard>
      <EmptyState
        icon="search"
        title="No towed vehicle matches"
        message="Its recovery may not have synced yet, or its order closed over 30 days ago."
      >
        <Button
          label="Search all assignments"
          variant="secondary"
          onPress={searchAllAssignments}
        />
      </EmptyState>
    </FirstSyncGuard>
  );
}
