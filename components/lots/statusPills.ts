import type { PillProps } from "@/components/ui/Pill";
import type { LotStatus } from "@/lib/lots/lotEntries";

export const LOT_STATUS_PILLS: Record<LotStatus, PillProps> = {
  arriving: { label: "Arriving", icon: "navigate", tone: "info" },
  stored: { label: "Stored", icon: "business" },
  untracked: { label: "No check-in", icon: "help-circle" },
  released: { label: "Left", icon: "exit" },
};
