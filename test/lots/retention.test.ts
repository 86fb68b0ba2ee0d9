import { millisecondsInDay } from "date-fns/constants";

import {
  createCustodyEventFixture,
  createPropertyItemFixture,
  createReturnFixture,
} from "@/test/support/lotFixtures";
import { createSyncedPhone } from "@/test/support/TestPhone";

const property_items = [createPropertyItemFixture()];

test.each([
  ["a stored vehicle", 1, { custody_events: [createCustodyEventFixture()] }],
  ["held property", 1, { property_items }],
  [
    "returned property",
    0,
    {
      property_items,
      property_dispositions: [createReturnFixture(property_items)],
    },
  ],
])(
  "40 days after the close of an order with %s, the phone has %i orders",
  async (_, expectedCount, records) => {
    const { server, phone, agent, assignment } = await createSyncedPhone();
    server.addAssignment(agent, {
      id: assignment.id,
      status: "Closed",
      closed_at: new Date().toISOString(),
      ...records,
    });
    await phone.session.syncNow();

    server.clockOffsetMs = 40 * millisecondsInDay;
    await phone.session.syncNow();

    expect(phone.state.assignments.size).toBe(expectedCount);
  },
);
