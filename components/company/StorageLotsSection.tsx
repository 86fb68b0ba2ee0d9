import { useState, type ReactNode } from "react";

import { StorageLotSheet } from "@/components/company/StorageLotSheet";
import { FormSection } from "@/components/form/FormSection";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { MAX_STORAGE_LOT_COUNT } from "@/constants/limits";
import { useStorageLots } from "@/hooks/lots/useStorageLots";
import { listActiveLots } from "@/lib/accounts/storageLots";
import type { StorageLot } from "@/lib/api/types";

/** Each lot is saved from its own sheet, apart from the settings form. */
export function StorageLotsSection(): ReactNode {
  const lots = useStorageLots();
  const [sheet, setSheet] = useState<{ lot?: StorageLot } | null>(null);
  return (
    <FormSection title="Storage lots" caption="Optional">
      <ListCard>
        {lots.map((lot) => (
          <ListRow
            key={lot.id}
            title={lot.name}
            subtitle={
              lot.active ? lot.address || "No address yet" : "No longer used"
            }
            leading={<IconTile icon="business" />}
            onPress={() => setSheet({ lot })}
          />
        ))}
        {listActiveLots(lots).length < MAX_STORAGE_LOT_COUNT ? (
          <ListRow
            title="Add a storage lot"
            leading={<IconTile icon="add" />}
            onPress={() => setSheet({})}
          />
        ) : (
          <ListRow
            title={`${MAX_STORAGE_LOT_COUNT} lots is the limit`}
            subtitle="Mark one as no longer used to add another."
          />
        )}
      </ListCard>
      {sheet && (
        <StorageLotSheet lot={sheet.lot} onClose={() => setSheet(null)} />
      )}
    </FormSection>
  );
}
