import { screen } from "@testing-library/react-native";

import { computeBoard } from "@/lib/dispatch/board";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { fakeLinking } from "@/test/support/mocks/linking";
import {
  buildAssignmentDeletion,
  buildAssignmentUpdate,
  buildAttemptCreation,
} from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { createTowRequestFixture } from "@/test/support/towRequestFixture";

jest.mock("@/lib/dispatch/board", () => {
  const boardModule = jest.requireActual("@/lib/dispatch/board");
  return { ...boardModule, computeBoard: jest.fn(boardModule.computeBoard) };
});

/** The agent holds an Open Civic, and an Accord is unassigned. */
async function renderDispatch(initialUrl = "/") {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  const assignment = server.addAssignment(agent, { model: "Civic" });
  server.addAssignment(manager, { model: "Accord" });
  server.addRunList(agent, [assignment.id], { name: "East Valley" });
  server.addRoute("GET /team", () => ({
    members: [
      {
        ...agent,
        active_assignment_count: 1,
        last_sync_at: new Date(Date.now() - 42.5 * 60_000).toISOString(),
      },
    ],
  }));
  const phone = await renderApp({ server, user: manager, initialUrl });
  return { server, phone, manager, agent, assignment };
}

afterEach(() => jest.restoreAllMocks());

test("an empty company is led to an invitation", async () => {
  const server = new FakeServer();
  await renderApp({ server, user: server.createCompany().manager });

  await pressButton(/^Invite another agent/);

  expect(await screen.findByText("Invite a teammate")).toBeOnTheScreen();
});

test.each([
  [null, 1],
  ["+14805550100", 0],
])(
  "with office_phone %s, a working company has %i set-up checklists",
  async (office_phone, expectedCount) => {
    const server = new FakeServer();
    const { manager, agent } = server.createCompany({ office_phone });
    server.addAssignment(agent);

    await renderApp({ server, user: manager });

    await screen.findByLabelText("1 Open");
    expect(screen.queryAllByText("Get started")).toHaveLength(expectedCount);
  },
);

describe("an agent on shift", () => {
  async function renderShift(is_reachable: boolean) {
    const server = new FakeServer();
    const { manager, agent } = server.createCompany();
    const assignment = server.addAssignment(agent);
    const time = new Date().toISOString();
    server.addRoute("GET /shifts", () => ({
      server_time: time,
      shifts: [
        {
          agent_id: agent.id,
          started_at: time,
          reported_at: time,
          is_reachable,
          can_alert: true,
          position: null,
        },
      ],
    }));
    await renderApp({ server, user: manager });
    return { server, manager, agent, assignment };
  }

  test("leaves Needs you clear while reachable", async () => {
    await renderShift(true);

    expect(await screen.findByText("All clear")).toBeOnTheScreen();
  });

  test("replaces All clear while unreachable", async () => {
    await renderShift(false);

    await screen.findByText("Holds can’t reach 1 agent on shift");
    expect(screen.queryByText("All clear")).toBeNull();
  });

  test("can be called while unreachable", async () => {
    const { agent } = await renderShift(false);

    await pressButton(/^Holds can’t reach/);
    await pressButton(`Call ${agent.display_name}`);

    expect(fakeLinking.getOpenedUrls()).toEqual([`tel:${agent.phone}`]);
  });

  test("is listed after an unacknowledged hold and before unassigned work", async () => {
    const { server, manager, assignment } = await renderShift(false);

    server.addAssignment(manager);
    server.applyOperations(manager, [
      buildAssignmentUpdate(assignment, { status: "OnHold" }),
    ]);

    await screen.findByText("1 hold not acknowledged");
    const titles = screen.getAllByText(
      /^(1 hold not|Holds can’t|1 unassigned)/,
    );
    expect(titles.map((title) => title.props.children)).toEqual([
      "1 hold not acknowledged",
      "Holds can’t reach 1 agent on shift",
      "1 unassigned",
    ]);
  });
});

test("an agent's attempt reaches the counts and the activity", async () => {
  const { server, agent, assignment } = await renderDispatch();

  server.applyOperations(agent, [
    buildAttemptCreation(assignment.id, { result: "asset_located" }),
  ]);

  expect(await screen.findByLabelText("1 Located")).toBeOnTheScreen();
  expect(screen.getByLabelText(/located, 2003 Honda Civic/)).toBeOnTheScreen();
});

test("a count under Needs you opens exactly its assignments", async () => {
  await renderDispatch();

  await pressButton(/^1 unassigned/);

  expect(await screen.findByLabelText(/^2003 Honda Accord/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^2003 Honda Civic/)).toBeNull();
});

test("the alert of a deleted assignment offers a call to its agent", async () => {
  const { server, manager, agent, assignment } = await renderDispatch();
  server.applyOperations(manager, [buildAssignmentDeletion(assignment.id)]);

  await pressButton(/^1 deletion not acknowledged/);
  await pressButton(`Call ${agent.display_name}`);

  expect(fakeLinking.getOpenedUrls()).toEqual([`tel:${agent.phone}`]);
});

test("the board is not computed under another screen, and is current on return", async () => {
  const { server, manager, assignment } = await renderDispatch();
  await pressButton("2 Open");
  await screen.findByLabelText("Open 2");
  jest.mocked(computeBoard).mockClear();

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });
  await screen.findByLabelText("Open 1");
  expect(computeBoard).not.toHaveBeenCalled();
  await pressButton("Go back");

  expect(await screen.findByLabelText("1 On hold")).toBeOnTheScreen();
  expect(computeBoard).toHaveBeenCalled();
});

test("the board opens offline from stored records", async () => {
  const { phone } = await renderDispatch();

  await phone.goOffline();
  await phone.restartApp("/");

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
  expect(screen.getByLabelText("2 Open")).toBeOnTheScreen();
});

test("an agent's row opens their run lists", async () => {
  await renderDispatch();

  await pressButton(/1 open, Synced 42 min ago$/);

  expect(await screen.findByLabelText(/^East Valley/)).toBeOnTheScreen();
});

test("a count on an agent's page opens only their assignments", async () => {
  await renderDispatch();
  await pressButton(/, 1 open/);

  await pressButton("1 Open");

  expect(await screen.findByLabelText(/^2003 Honda Civic/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^2003 Honda Accord/)).toBeNull();
});

test("an agent's page lists their truck request", async () => {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  const request = createTowRequestFixture({ created_by: agent.id });
  server.addAssignment(agent, { tow_requests: [request] });

  await renderApp({ server, user: manager, initialUrl: `/agents/${agent.id}` });

  expect(await screen.findByLabelText(/^Truck needed/)).toBeOnTheScreen();
});

test("an unknown agent is not found", async () => {
  await renderDispatch("/agents/unknown");

  expect(await screen.findByText("Not found")).toBeOnTheScreen();
});
