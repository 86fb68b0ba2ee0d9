import type {
  CustodyEvent,
  PropertyDisposition,
  PropertyItem,
} from "@/lib/api/types";
import { formatCount, joinDetails } from "@/lib/format/text";

export const CUSTODY_EVENT_LABELS: Record<CustodyEvent["event_type"], string> =
  {
    check_in: "Check-in",
    move: "Move in the lot",
    transfer: "Transfer to another lot",
    release: "Handover",
    reversal: "Undone check-in",
  };

export const PROPERTY_CATEGORY_LABELS: Record<
  PropertyItem["category"],
  string
> = {
  clothing: "Clothing and bags",
  documents: "Documents",
  electronics: "Electronics",
  tools: "Tools",
  valuables: "Cash and valuables",
  medication: "Medication",
  weapon: "Weapon",
  other: "Other",
};

export const PROPERTY_OUTCOME_LABELS: Record<
  PropertyDisposition["outcome"],
  string
> = {
  returned: "Returned",
  handed_to_police: "Handed to police",
  disposed: "Disposed of",
  voided: "Entered by mistake",
};

/** "Property returned" */
export function getDispositionTitle({
  outcome,
}: Pick<PropertyDisposition, "outcome">): string {
  return `Property ${PROPERTY_OUTCOME_LABELS[outcome].toLowerCase()}`;
}

/** "To Mesa Police · Receipt 27-118" */
export function describeRecipient({
  recipient_name,
  receipt_number,
}: PropertyDisposition): string {
  return joinDetails(
    recipient_name && `To ${recipient_name}`,
    receipt_number && `Receipt ${receipt_number}`,
  );
}

export function describeKeys(keyCount: number): string {
  return keyCount === 0 ? "No keys" : formatCount(keyCount, "key");
}

/** "Umbrella" or "3 × Umbrella" */
export function describeItem({
  quantity,
  description,
}: Pick<PropertyItem, "quantity" | "description">): string {
  return quantity === 1 ? description : `${quantity} × ${description}`;
}
