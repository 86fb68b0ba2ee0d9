import { randomUUID } from "node:crypto";

import type { ClientHold } from "@/lib/api/types";
import { computeBoard } from "@/lib/dispatch/board";
import { listPendingHolds } from "@/lib/holdLinks/clientHolds";
import { describeStatusEvents } from "@/lib/timeline/describeLifecycle";
import { createBoardState } from "@/test/dispatch/boardState";
import {
  createAssignmentFixture,
  createClientFixture,
} from "@/test/support/fixtures";
import { createStatusEventFixture } from "@/test/timeline/timelineFixtures";

function createHoldFixture(overrides: Partial<ClientHold> = {}): ClientHold {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    account_or_vin: "0048-2210",
    reason: "Paid",
    clerk_name: "Joan Reyes",
    assignment_ids: [],
    closed_assignment_id: null,
    is_pending: true,
    created_at: "2027-01-08T09:00:00Z",
    seen_at: null,
    change_sequence: 1,
    ...overrides,
  };
}

test("Dispatch lists only the unseen holds", () => {
  const unseenHold = createHoldFixture();
  const seenHold = createHoldFixture({ seen_at: "2027-01-08T10:00:00Z" });
  const state = createBoardState({ clientHolds: [unseenHold, seenHold] });

  expect(computeBoard(state, 0).unseenClientHolds).toEqual([unseenHold]);
});

test("an agent's page lists no client hold", () => {
  const state = createBoardState({ clientHolds: [createHoldFixture()] });

  expect(computeBoard(state, 0, randomUUID()).unseenClientHolds).toEqual([]);
});

test("a pending hold follows its client into a merge", () => {
  const target = createClientFixture();
  const source = createClientFixture({ merged_into_id: target.id });
  const hold = createHoldFixture({ client_id: source.id });
  const { clientHolds } = createBoardState({
    clientHolds: [hold, createHoldFixture()],
  });
  const clients = new Map([source, target].map((row) => [row.id, row]));

  expect(listPendingHolds({ clientHolds, clients }, target.id)).toEqual([hold]);
});

test("History names the clerk and the link, and no author", () => {
  const event = createStatusEventFixture({
    is_automatic: true,
    clerk_name: "Joan Reyes",
  });

  const [entry] = describeStatusEvents(
    createAssignmentFixture({ status_events: [event] }),
  );

  expect(entry).toMatchObject({
    title: "Put on hold by the client",
    authorId: null,
  });
  expect(entry?.details).toContain("Joan Reyes, through the hold link");
});
