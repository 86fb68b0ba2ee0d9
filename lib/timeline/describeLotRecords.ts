/** Timeline entries for custody events and personal property. */
import { getLotName } from "@/lib/accounts/storageLots";
import type {
  Assignment,
  CustodyEvent,
  PropertyDisposition,
  PropertyInventory,
  PropertyItem,
} from "@/lib/api/types";
import { formatCount, joinDetails, quoteText } from "@/lib/format/text";
import {
  describeItem,
  describeKeys,
  describeRecipient,
  getDispositionTitle,
} from "@/lib/lots/labels";
import { applyCustodyEvent, isEventStale } from "@/lib/rules/lotState";
import { findRecord } from "@/lib/store/pending/childRecords";
import { getRecordMetadata } from "@/lib/timeline/describeEvidence";
import {
  describeAuthorizations,
  listHandoverDetails,
} from "@/lib/timeline/describeReleases";
import type { RecordDescription, TimelineContext } from "@/lib/timeline/types";

const TITLE_PREFIXES: Record<CustodyEvent["event_type"], string> = {
  check_in: "Checked in at",
  move: "Moved in",
  transfer: "Sent to",
  release: "Handed over from",
  reversal: "Check-in undone at",
};

function describeCustodyEvent(
  event: CustodyEvent,
  { custody_events, handovers }: Assignment,
  { lots = [] }: TimelineContext,
): RecordDescription {
  const { event_type, storage_lot_id, space, key_count, note } = event;
  const earlierEvents = custody_events.slice(0, custody_events.indexOf(event));
  const handover = findRecord(handovers, event.id);
  const placement = earlierEvents.reduce(applyCustodyEvent, null);
  return {
    ...getRecordMetadata(event),
    kind: "custody_event",
    title: `${TITLE_PREFIXES[event_type]} ${getLotName(lots, storage_lot_id)}`,
    details: [
      ...(handover ? listHandoverDetails(handover) : []),
      joinDetails(space && `Space ${space}`, describeKeys(key_count)),
      placement &&
        isEventStale(placement, event_type, storage_lot_id) &&
        "Not applied: another phone had already recorded where it is",
      note && quoteText(note),
    ],
    deviceTime: event.at,
  };
}

/** A phone queues an inventory after its items. */
function isItemOfInventory(
  item: PropertyItem,
  inventory: PropertyInventory,
): boolean {
  return (
    item.created_by === inventory.created_by &&
    Date.parse(item.received_at) <= Date.parse(inventory.received_at)
  );
}

function describeInventory(
  inventory: PropertyInventory,
  { property_items }: Assignment,
): RecordDescription {
  const itemCount = property_items.filter((item) =>
    isItemOfInventory(item, inventory),
  ).length;
  return {
    ...getRecordMetadata(inventory),
    kind: "property",
    title: "Property inventory taken",
    details: [itemCount > 0 ? formatCount(itemCount, "item") : "Nothing found"],
    deviceTime: inventory.taken_at,
  };
}

function describeAddedItem(item: PropertyItem): RecordDescription {
  return {
    ...getRecordMetadata(item),
    kind: "property",
    title: "Property item added",
    details: [describeItem(item)],
  };
}

function describeDisposition(
  disposition: PropertyDisposition,
  { property_items }: Assignment,
): RecordDescription {
  const { item_ids, note, at } = disposition;
  const items = property_items.filter(({ id }) => item_ids.includes(id));
  return {
    ...getRecordMetadata(disposition),
    kind: "property",
    title: getDispositionTitle(disposition),
    details: [
      describeRecipient(disposition),
      items.map(describeItem).join("; "),
      note && quoteText(note),
    ],
    deviceTime: at,
  };
}

export function describeLotRecords(
  assignment: Assignment,
  context: TimelineContext,
): RecordDescription[] {
  const { custody_events, property_inventories, property_dispositions } =
    assignment;
  const addedItems = assignment.property_items.filter((item) =>
    property_inventories.every((row) => !isItemOfInventory(item, row)),
  );
  return [
    ...custody_events.map((event) =>
      describeCustodyEvent(event, assignment, context),
    ),
    ...describeAuthorizations(assignment),
    ...property_inventories.map((row) => describeInventory(row, assignment)),
    ...addedItems.map(describeAddedItem),
    ...property_dispositions.map((row) => describeDisposition(row, assignment)),
  ];
}
