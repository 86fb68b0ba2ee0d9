import { useState, type ReactNode } from "react";

import { StorageLotSheet } from "@/components/company/StorageLotSheet";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useIsManager } from "@/hooks/useOfflineState";

export function NoLotsState(): ReactNode {
  const isManager = useIsManager();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <ScrollContent>
      <EmptyState
        icon="business"
        title="No storage lot yet"
        message={
          isManager
            ? "Add one to keep track of each vehicle’s space, keys and personal property."
            : "Once a manager adds one, you can check your recoveries in here."
        }
      >
        {isManager && (
          <Button
            label="Add a storage lot"
            icon="add"
            onPress={() => setIsAdding(true)}
          />
        )}
      </EmptyState>
      {isAdding && <StorageLotSheet onClose={() => setIsAdding(false)} />}
    </ScrollContent>
  );
}
