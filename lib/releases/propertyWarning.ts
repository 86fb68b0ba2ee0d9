import type { Assignment, Handover } from "@/lib/api/types";
import { formatCount } from "@/lib/format/text";
import { describeHeldItems } from "@/lib/lots/entryLabels";
import { isInventoryTaken } from "@/lib/rules/lotState";
import { listHeldItems } from "@/lib/rules/property";

interface PropertyWarning {
  summary: string;
  prompt: { title: string; message: string };
  /** `subpath` leads from the assignment to the screen that resolves the warning. */
  action: {
    label: string;
    subpath: "inventory" | "property" | "property-disposition";
  };
}

/** An item without a bin is taken to be in the vehicle. Only the debtor may collect any. */
export function findPropertyWarning(
  assignment: Assignment,
  recipientType: Handover["recipient_type"],
): PropertyWarning | null {
  if (!isInventoryTaken(assignment))
    return {
      summary: "Inventory not taken",
      prompt: {
        title: "Property may still be inside",
        message:
          "Nobody has taken its inventory. Whatever is in the vehicle leaves with it.",
      },
      action: { label: "List", subpath: "inventory" },
    };
  const items = listHeldItems(assignment);
  if (recipientType === "debtor" && items.length > 0)
    return {
      summary: describeHeldItems(items),
      prompt: {
        title: "Property not returned",
        message: `You still have ${describeHeldItems(items)}. The debtor can sign for their property now, or collect it later.`,
      },
      action: { label: "Return", subpath: "property-disposition" },
    };
  const unbinnedCount = items.filter(({ bin }) => !bin).length;
  if (unbinnedCount === 0) return null;
  const countText = formatCount(unbinnedCount, "item");
  return {
    summary: `${countText} not in a bin`,
    prompt: {
      title: "Property may still be inside",
      message: `The inventory has ${countText} with no bin. The debtor’s property must not leave with the transporter.`,
    },
    action: { label: "Review", subpath: "property" },
  };
}
