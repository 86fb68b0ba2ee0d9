import type { IconName } from "@/components/ui/Icon";
import type { PropertyItem } from "@/lib/api/types";
import type { PropertyOutcome } from "@/lib/lots/dispositionForm";

export const CATEGORY_ICONS: Record<PropertyItem["category"], IconName> = {
  clothing: "shirt",
  documents: "document-text",
  electronics: "phone-portrait",
  tools: "hammer",
  valuables: "cash",
  medication: "medkit",
  weapon: "warning",
  other: "cube",
};

interface OutcomeAppearance {
  icon: IconName;
  actionLabel: string;
  description: string;
  submitLabel: string;
}

export const OUTCOME_APPEARANCE: Record<PropertyOutcome, OutcomeAppearance> = {
  returned: {
    icon: "person",
    actionLabel: "Return property",
    description: "Against a signature",
    submitLabel: "Save return",
  },
  handed_to_police: {
    icon: "shield",
    actionLabel: "Hand to police",
    description: "With their receipt",
    submitLabel: "Save police receipt",
  },
  disposed: {
    icon: "trash",
    actionLabel: "Dispose of items",
    description: "Once you no longer have to keep it",
    submitLabel: "Save disposal",
  },
  voided: {
    icon: "close-circle",
    actionLabel: "Remove a mistake",
    description: "An item listed twice or never found",
    submitLabel: "Remove from the list",
  },
};
