import type { ReactNode } from "react";

import type { AssignmentProps } from "@/components/assignments/AssignmentRoute";
import { Banner } from "@/components/ui/Banner";
import { MAX_PROPERTY_ITEMS } from "@/constants/limits";
import { formatCount } from "@/lib/format/text";
import {
  countRemainingItems,
  listReportedProperty,
  type ItemInput,
} from "@/lib/lots/inventoryForm";
import { describeItem } from "@/lib/lots/labels";
import { listHeldItems } from "@/lib/rules/property";
import { hasRecord } from "@/lib/store/pending/childRecords";

export function InventoryNotices({
  assignment,
  items,
}: AssignmentProps & { items: ItemInput[] }): ReactNode {
  const unlistedItems = listHeldItems(assignment).filter(
    ({ id }) => !hasRecord(items, id),
  );
  return (
    <>
      {countRemainingItems(assignment, items) <= 0 && (
        <Banner
          tone="warning"
          title={`An inventory holds ${MAX_PROPERTY_ITEMS} items at most`}
          message="List similar things as one item with a quantity."
        />
      )}
      {unlistedItems.length > 0 && (
        <Banner
          tone="warning"
          title={`Someone else has listed ${formatCount(unlistedItems.length, "item")} meanwhile`}
          message={`Remove any of yours that repeat these: ${unlistedItems.map(describeItem).join("; ")}.`}
        />
      )}
      {listReportedProperty(assignment).length > 0 && (
        <Banner
          tone="info"
          title="Started from the condition report. Check each item."
        />
      )}
    </>
  );
}
