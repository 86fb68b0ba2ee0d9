import type { Assignment, RunList } from "@/lib/api/types";
import {
  attachRunList,
  findCurrentRunList,
  getNextSelectionTime,
} from "@/lib/runLists/currentRunList";
import {
  createAttemptAt,
  createDatedRunList,
  formatTimestamp,
  indexById,
} from "@/test/runLists/runListFixtures";
import {
  createAssignmentFixture,
  createUserFixture,
} from "@/test/support/fixtures";
import { buildAttemptCreation } from "@/test/support/operationInputs";

const DATES = { friday: "2027-01-08", saturday: "2027-01-09" };
const BEFORE_MIDNIGHT = "2027-01-08T23:35";
const AFTER_MIDNIGHT = "2027-01-09T00:20";

type ListId = keyof typeof DATES;
type Lists = Partial<
  Record<ListId, { stops: Assignment[]; selectedAt?: string }>
>;

const pending = createAssignmentFixture();

function createAttempted(listId: ListId, localTime = AFTER_MIDNIGHT) {
  return createAssignmentFixture({
    attempts: [createAttemptAt(localTime, listId)],
  });
}

function createState(lists: Lists) {
  const runLists = Object.entries(lists).map(
    ([id, { stops, selectedAt }]): RunList =>
      createDatedRunList(stops, {
        id,
        date: DATES[id as ListId],
        selected_at: selectedAt ? formatTimestamp(selectedAt) : null,
      }),
  );
  return {
    user: createUserFixture({ id: "agent" }),
    runLists: indexById(runLists),
    assignments: indexById(Object.values(lists).flatMap(({ stops }) => stops)),
  };
}

function findCurrentId(lists: Lists, localTime = AFTER_MIDNIGHT) {
  return findCurrentRunList("agent", createState(lists), Date.parse(localTime))
    ?.runList.id;
}

describe("the current list", () => {
  test.each([
    ["00:00", "friday"],
    ["11:59", "friday"],
    ["12:00", undefined],
  ])(
    "on Saturday at %s, after one was made at 23:35, is %s",
    (time, expectedId) => {
      const friday = { stops: [pending], selectedAt: BEFORE_MIDNIGHT };

      expect(findCurrentId({ friday }, `2027-01-09T${time}`)).toBe(expectedId);
    },
  );

  test("does not change at midnight between two lists made in advance", () => {
    const list = { stops: [pending] };

    expect(findCurrentId({ saturday: list, friday: list })).toBe("friday");
  });

  test.each([
    ["2027-01-09T00:10", "friday"],
    ["2027-01-09T00:30", "saturday"],
  ])(
    "after a visit on Friday's at 00:20 and a selection of Saturday's at %s is %s",
    (selectedAt, expectedId) => {
      const lists = {
        friday: { stops: [createAttempted("friday"), pending] },
        saturday: { stops: [pending], selectedAt },
      };

      expect(findCurrentId(lists, "2027-01-09T01:00")).toBe(expectedId);
    },
  );

  test("is the selected one even after a visit dated in the future", () => {
    const friday = {
      stops: [createAttempted("friday", "2027-01-09T09:00"), pending],
    };
    const nowMs = Date.parse(AFTER_MIDNIGHT);
    const current = findCurrentRunList("agent", createState({ friday }), nowMs);

    const selectedAt = getNextSelectionTime(current, nowMs);

    expect(
      findCurrentId({ friday, saturday: { stops: [pending], selectedAt } }),
    ).toBe("saturday");
  });

  test("is the next one once a list is finished", () => {
    expect(
      findCurrentId({
        friday: { stops: [createAttempted("friday")] },
        saturday: { stops: [pending] },
      }),
    ).toBe("saturday");
  });

  test.each([
    ["friday", undefined],
    ["saturday", "saturday"],
  ] as const)(
    "on Saturday, with only %s's finished list, is %s",
    (id, expectedId) => {
      expect(findCurrentId({ [id]: { stops: [createAttempted(id)] } })).toBe(
        expectedId,
      );
    },
  );

  test.each([
    [undefined, undefined],
    [BEFORE_MIDNIGHT, "saturday"],
  ])(
    "with only tomorrow's list, selected at %s, is %s",
    (selectedAt, expectedId) => {
      const saturday = { stops: [pending], selectedAt };

      expect(findCurrentId({ saturday }, BEFORE_MIDNIGHT)).toBe(expectedId);
    },
  );

  test("is never another agent's", () => {
    const state = createState({ saturday: { stops: [pending] } });

    expect(
      findCurrentRunList("manager", state, Date.parse(AFTER_MIDNIGHT)),
    ).toBeUndefined();
  });
});

describe("a visit", () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ["on both lists", [pending], AFTER_MIDNIGHT, "friday"],
    [
      "only on another started list",
      [createAssignmentFixture()],
      AFTER_MIDNIGHT,
      "saturday",
    ],
    [
      "only on tomorrow's list",
      [createAssignmentFixture()],
      BEFORE_MIDNIGHT,
      null,
    ],
  ])(
    "to a stop %s names one list at most",
    (_, fridayStops, localTime, expectedId) => {
      jest.useFakeTimers({ now: Date.parse(localTime) });
      const state = createState({
        friday: { stops: fridayStops },
        saturday: { stops: [pending] },
      });

      expect(
        attachRunList(buildAttemptCreation(pending.id), state),
      ).toMatchObject({
        payload: { run_list_id: expectedId },
      });
    },
  );
});
