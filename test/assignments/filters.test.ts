import {
  EMPTY_FILTERS,
  filterAssignments,
  listParamsSchema,
} from "@/lib/assignments/filters";
import { createAssignmentFixture } from "@/test/support/fixtures";

jest.useFakeTimers();

const CONTEXT = {
  holdAlerts: new Map(),
  users: new Map(),
  serverNowMs: Date.now(),
};

test("the agent and client filters both apply, in any letter case", () => {
  const expected = createAssignmentFixture({
    agent_id: "a",
    client_name: "COPPER STATE",
  });
  const assignments = [
    expected,
    createAssignmentFixture({ agent_id: "b", client_name: "Copper State" }),
    createAssignmentFixture({
      agent_id: "a",
      client_name: "Copper State Bank",
    }),
  ];

  const matches = filterAssignments(
    assignments,
    { ...EMPTY_FILTERS, agentId: "a", clientName: "Copper State" },
    CONTEXT,
  );

  expect(matches).toEqual([expected]);
});

test("invalid link parameters restrict nothing", () => {
  const params = listParamsSchema.parse({
    status: "constructor",
    agentId: "7",
    actionRequired: "x",
    search: ["a", "b"],
  });

  expect(params).toEqual({
    status: null,
    agentId: null,
    clientName: null,
    actionRequired: null,
    search: "",
    focusSearch: false,
  });
});
