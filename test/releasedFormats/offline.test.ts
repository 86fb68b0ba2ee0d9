import { normalizeAssignment } from "@/lib/store/recordNormalization";
import type { QueuedOperation } from "@/lib/store/types";
import {
  CAPTURE_TIME,
  createReleasedPhone,
  readReleasedEntries,
  type Role,
} from "@/test/releasedFormats/releasedPhone";

beforeEach(() => jest.useFakeTimers({ now: CAPTURE_TIME }));
afterEach(() => jest.useRealTimers());

async function startReleasedPhone(role: Role) {
  const phone = createReleasedPhone(role);
  await phone.restartApp();
  return phone;
}

/** Migrations renumber the queue, and rewrite the payload of a run list update. */
function omitMigratedValues({ sequence, ...queued }: QueuedOperation) {
  const { operation } = queued;
  return operation.table === "run_lists" && operation.op === "update"
    ? { ...queued, operation: { ...operation, payload: {} } }
    : queued;
}

describe.each([
  {
    role: "agent",
    username: "owen",
    counts: { pending: 26, rejected: 2, drafts: 11 },
    statuses: {
      "FX-103": "Recovered",
      "FX-104": "OnHold",
      "FX-106": "Recovered",
      "FX-107": "Open",
      "FX-108": "OnHold",
      "FX-109": "Open",
      "FX-111": "Open",
      "FX-112": "Open",
    },
  },
  {
    role: "manager",
    username: "nora",
    counts: { pending: 7, rejected: 1, drafts: 2 },
    statuses: {
      "FX-103": "Recovered",
      "FX-104": "OnHold",
      "FX-105": "Open",
      "FX-106": "Open",
      "FX-107": "Open",
      "FX-108": "Open",
      "FX-109": "OnHold",
      "FX-111": "Closed",
      "FX-112": "Open",
      "FX-113": "Open",
      "FX-114": "Open",
      "FX-115": "Open",
      "FX-117": "Open",
    },
  },
] as const)(
  "the $role's phone of 1.0.0, updated offline",
  ({ role, username, counts, statuses }) => {
    test("stays signed in", async () => {
      const { state } = await startReleasedPhone(role);

      expect(state.user.username).toBe(username);
      expect(state.company?.name).toBe("Fictional Recovery Co.");
      expect(state.hasCompletedFirstSync).toBe(true);
    });

    test("shows its assignments with the pending operations applied", async () => {
      const { state } = await startReleasedPhone(role);

      const entries = [...state.assignments.values()].map(
        ({ case_number, status }) => [case_number, status],
      );
      expect(Object.fromEntries(entries)).toEqual(statuses);
    });

    test("has only normalized assignments, which needs a new CACHE_FORMAT after any new default", async () => {
      const { state } = await startReleasedPhone(role);

      const assignments = [...state.assignments.values()];
      const copies = JSON.parse(JSON.stringify(assignments));
      expect(copies.map(normalizeAssignment)).toEqual(assignments);
    });

    test("shows every stored value of a recovered assignment", async () => {
      const { state } = await startReleasedPhone(role);

      const assignment = [...state.assignments.values()].find(
        ({ case_number }) => case_number === "FX-103",
      )!;
      expect(assignment).toMatchObject(
        readReleasedEntries<object>(role, "assignments").get(assignment.id)!,
      );
    });

    test("keeps its hold alerts", async () => {
      const { state } = await startReleasedPhone(role);

      expect(new Set(state.holdAlerts.keys())).toEqual(
        new Set(readReleasedEntries(role, "hold_alerts").keys()),
      );
      expect([...state.holdAlerts.values()]).toContainEqual(
        expect.objectContaining({
          case_number: "FX-104",
          reason: "on_hold",
          acknowledged_at: null,
        }),
      );
    });

    test.each(["pending", "rejected"] as const)(
      "keeps its %s operations in order",
      async (operationState) => {
        const hasState = ({ state }: QueuedOperation) =>
          state === operationState;
        const expected = [
          ...readReleasedEntries<QueuedOperation>(role, "operations").values(),
        ]
          .filter(hasState)
          .sort((first, second) => first.sequence - second.sequence)
          .map(omitMigratedValues);

        const { state } = await startReleasedPhone(role);

        expect(expected).toHaveLength(counts[operationState]);
        expect(state.queuedOperations.filter(hasState)).toMatchObject(expected);
        expect(state.unreadableOperationKeys).toEqual([]);
      },
    );

    test("counts every queued operation as possibly sent", async () => {
      const { state } = await startReleasedPhone(role);

      const flags = state.queuedOperations.map(({ is_unsent }) => is_unsent);
      expect(new Set(flags)).toEqual(new Set([false]));
    });

    test("keeps its drafts", async () => {
      const expectedDrafts = readReleasedEntries<object>(role, "drafts");

      const { session } = await startReleasedPhone(role);

      expect(expectedDrafts.size).toBe(counts.drafts);
      for (const [key, values] of expectedDrafts)
        expect(session.drafts.getDraft(key)).toMatchObject(values);
    });
  },
);

test("the agent's phone shows its run lists with the pending saves and deletion", async () => {
  const { state } = await startReleasedPhone("agent");

  const entries = [...state.runLists.values()].map(({ name, stops }) => [
    name,
    stops.length,
  ]);
  expect(Object.fromEntries(entries)).toEqual({
    "Mesa late run": 3,
    "Tomorrow’s run": 2,
  });
});

test("the agent's phone keeps its unsent photos with their files", async () => {
  const { state, adapters } = await startReleasedPhone("agent");

  const paths = [...state.photoUploads.values()].flatMap((upload) => [
    upload.local_uri,
    upload.local_thumbnail_uri,
  ]);
  expect(state.photoUploads.size).toBe(6);
  expect([...adapters.photoFiles.files.keys()]).toEqual(
    expect.arrayContaining(paths),
  );
});
