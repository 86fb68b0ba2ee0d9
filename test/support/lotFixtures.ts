import { randomUUID } from "node:crypto";

import type {
  Assignment,
  CustodyEvent,
  PropertyDisposition,
  PropertyItem,
  StorageLot,
} from "@/lib/api/types";
import {
  createAssignmentFixture,
  createRecoveryFixture,
} from "@/test/support/fixtures";

function createRecordFields() {
  return {
    id: randomUUID(),
    assignment_id: randomUUID(),
    created_by: randomUUID(),
    received_at: new Date().toISOString(),
  };
}

export function createLotFixture(
  overrides: Partial<StorageLot> = {},
): StorageLot {
  const name = overrides.name ?? "Main lot";
  return {
    id: randomUUID(),
    name,
    label: name,
    address: "",
    phone: null,
    hours: "",
    lat: null,
    lng: null,
    active: true,
    ...overrides,
  };
}

export function createPropertyItemFixture(
  overrides: Partial<PropertyItem> = {},
): PropertyItem {
  return {
    ...createRecordFields(),
    description: "Blue gym bag",
    category: "other",
    quantity: 1,
    bin: "",
    photo_id: null,
    ...overrides,
  };
}

export function createReturnFixture(
  items: PropertyItem[],
): PropertyDisposition {
  return {
    ...createRecordFields(),
    outcome: "returned",
    item_ids: items.map(({ id }) => id),
    at: new Date().toISOString(),
    recipient_name: "Dana Whitfield",
    receipt_number: "",
    photo_id: randomUUID(),
    note: "",
  };
}

export function createCustodyEventFixture(
  overrides: Partial<CustodyEvent> = {},
): CustodyEvent {
  return {
    ...createRecordFields(),
    event_type: "check_in",
    at: new Date().toISOString(),
    tow_id: randomUUID(),
    storage_lot_id: "main",
    space: "",
    key_count: 1,
    note: "",
    ...overrides,
  };
}

/** A Recovered assignment whose `events` belong to the tow of its recovery. */
export function createTowedAssignmentFixture(
  events: Partial<CustodyEvent>[] = [],
  overrides: Partial<Assignment> = {},
): Assignment {
  const recovery = overrides.recovery ?? createRecoveryFixture();
  return createAssignmentFixture({
    status: "Recovered",
    recovery,
    custody_events: events.map((event) =>
      createCustodyEventFixture({ tow_id: recovery.id, ...event }),
    ),
    ...overrides,
  });
}
