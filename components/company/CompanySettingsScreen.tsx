import type { ReactNode } from "react";

import { CompanySettingsForm } from "@/components/company/CompanySettingsForm";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { EmptyState } from "@/components/ui/EmptyState";
import { SkeletonCards } from "@/components/ui/Skeleton";
import {
  useIsOffline,
  useOfflineState,
  useOfflineWording,
} from "@/hooks/useOfflineState";

export function CompanySettingsScreen(): ReactNode {
  const company = useOfflineState((state) => state.company);
  const { requirement, endCondition } = useOfflineWording();
  const isOffline = useIsOffline();
  if (company) return <CompanySettingsForm company={company} />;
  return (
    <Screen title="Company settings" navigationButton="menu">
      <ScrollContent>
        {isOffline ? (
          <EmptyState
            icon="cloud-offline"
            title={`This needs ${requirement}`}
            message={`Your settings appear as soon as ${endCondition}.`}
          />
        ) : (
          <SkeletonCards count={3} />
        )}
      </ScrollContent>
    </Screen>
  );
}
