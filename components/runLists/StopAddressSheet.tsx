import type { ReactNode } from "react";

import { createAddressOptions } from "@/components/addresses/addressOptions";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useRunListUpdate } from "@/hooks/runLists/useRunListUpdate";
import { isRoutable } from "@/lib/addresses/addresses";
import { getStopTitle } from "@/lib/runLists/labels";
import type { ResolvedStop } from "@/lib/runLists/progress";

interface StopAddressSheetProps {
  runListId: string;
  stop: ResolvedStop;
  onClose(): void;
}

export function StopAddressSheet({
  runListId,
  stop: { assignment, destination },
  onClose,
}: StopAddressSheetProps): ReactNode {
  const updateRunList = useRunListUpdate();
  if (!assignment) return null;
  const addresses = assignment.assignment_addresses.filter(isRoutable);
  return (
    <OptionSheet
      title="Which address?"
      subtitle={getStopTitle(assignment)}
      options={createAddressOptions(assignment, addresses)}
      selectedValue={destination?.address?.id}
      onSelect={(address_id) =>
        updateRunList(
          runListId,
          { stop_addresses: [{ assignment_id: assignment.id, address_id }] },
          "Address changed",
        )
      }
      onClose={onClose}
    />
  );
}
