import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import type { DueView, LotView } from "@/lib/lots/lotBoard";

export const TILE_VIEWS: LotView[] = [
  "stored",
  "arriving",
  "releasable",
  "property",
];
export const DUE_VIEWS: DueView[] = ["inventory_due", "disposal_due"];

interface ViewAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
  emptyTitle: string;
  emptyMessage: string;
}

export const VIEW_APPEARANCE: Record<LotView, ViewAppearance> = {
  stored: {
    label: "Stored",
    icon: "business",
    tone: "neutral",
    emptyTitle: "No vehicles stored",
    emptyMessage: "Check a vehicle in when it reaches the lot.",
  },
  arriving: {
    label: "Arriving",
    icon: "navigate",
    tone: "info",
    emptyTitle: "Nothing is arriving",
    emptyMessage: "A vehicle shows here from its hook until it is checked in.",
  },
  releasable: {
    label: "Can leave",
    icon: "checkmark-circle",
    tone: "success",
    emptyTitle: "Nothing can leave yet",
    emptyMessage:
      "A vehicle shows here once a manager records the client’s authorization on its order.",
  },
  property: {
    label: "Property",
    icon: "cube",
    tone: "neutral",
    emptyTitle: "No property held",
    emptyMessage: "What an inventory finds shows here until it is collected.",
  },
  inventory_due: {
    label: "Inventory not taken",
    icon: "cube",
    tone: "warning",
    emptyTitle: "Every inventory is taken",
    emptyMessage: "Tap Stored to see the vehicles.",
  },
  disposal_due: {
    label: "Unclaimed",
    icon: "hourglass",
    tone: "warning",
    emptyTitle: "No unclaimed property",
    emptyMessage: "Property shows here once you no longer have to keep it.",
  },
};
