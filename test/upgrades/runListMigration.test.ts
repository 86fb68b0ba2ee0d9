import { randomUUID } from "node:crypto";

import { migrateRunListOperation } from "@/lib/store/runListMigration";
import type { MigrationContext, QueuedOperation } from "@/lib/store/types";

function createWholeList(stopIds: string[], date = "2027-01-08") {
  const stops = stopIds.map((assignment_id) => ({ assignment_id }));
  return { name: "Night run", date, stops };
}

function createSave(
  payload: Record<string, unknown>,
  state: QueuedOperation["state"] = "pending",
) {
  const target = { table: "run_lists", op: "update", record_id: "friday" };
  return { operation: { id: randomUUID(), ...target, payload }, state };
}

/** The cache has stops a and b on Friday's list, and a on Saturday's. */
function migrateLastPayload(...queue: MigrationContext["queue"]) {
  const [operation] = migrateRunListOperation(queue.at(-1)!.operation, {
    userId: "agent",
    generateId: randomUUID,
    queue,
    cachedRunLists: [
      { id: "saturday", value: createWholeList(["a"], "2027-01-09") },
      { id: "friday", value: createWholeList(["a", "b"]) },
    ],
  });
  return operation?.payload;
}

test.each([
  [{ ...createWholeList(["a", "b"]), name: "East" }, { name: "East" }],
  [createWholeList(["a", "b", "c"]), { added_assignment_ids: ["c"] }],
  [createWholeList(["b"]), { removed_assignment_ids: ["a"] }],
  [
    createWholeList(["b", "a"]),
    {
      moves: [
        { assignment_id: "b", position: 1 },
        { assignment_id: "a", position: 2 },
      ],
    },
  ],
])(
  "whole list %# becomes its changes from the cached one",
  (wholeList, expected) => {
    expect(migrateLastPayload(createSave(wholeList))).toEqual(expected);
  },
);

test.each([
  ["pending", "pending", ["d"]],
  ["rejected", "rejected", ["d"]],
  ["pending", "rejected", ["c", "d"]],
] as const)(
  "a %s save after a %s one that added c adds %j",
  (state, earlierState, expectedIds) => {
    const payload = migrateLastPayload(
      createSave(createWholeList(["a", "b", "c"]), earlierState),
      createSave(createWholeList(["a", "b", "c", "d"]), state),
    );

    expect(payload).toEqual({ added_assignment_ids: expectedIds });
  },
);

test.each([
  ["2027-01-07T23:00", null],
  ["2027-01-09T00:20", "friday"],
  ["2027-01-09T12:00", "saturday"],
])("an attempt queued at %s names the list %s", (localTime, expectedId) => {
  const operation = {
    id: randomUUID(),
    table: "attempts",
    op: "create",
    record_id: randomUUID(),
    payload: { assignment_id: "a", at: new Date(localTime).toISOString() },
  };

  expect(migrateLastPayload({ operation, state: "pending" })).toEqual({
    ...operation.payload,
    run_list_id: expectedId,
  });
});
