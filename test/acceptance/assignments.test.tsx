import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

import { DrawerMenu } from "@/components/navigation/DrawerMenu";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { fillAssignmentForm } from "@/test/support/assignmentForm";
import { pullToRefresh } from "@/test/support/assignmentList";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import {
  createCompany,
  getRealServerUrl,
} from "@/test/support/realServer/devClient";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import {
  endStopDrag,
  startStopDrag,
  waitForStopOrder,
} from "@/test/support/runListScreen";
import { selectOption } from "@/test/support/selectOption";
import { TestPhone } from "@/test/support/TestPhone";

const VIN = "1HGCM82633A004352";
const MAX_PROPAGATION_DELAY_MS = 5_000;

test("check 1: the only manager of a new company sees an empty list", async () => {
  const { users } = await createCompany({ users: [{ role: "manager" }] });
  await renderApp({
    server: { apiBaseUrl: await getRealServerUrl(), httpAdapter: "http" },
    user: users[0],
  });

  await pressButton("Open menu");
  const drawer = within(screen.UNSAFE_getByType(DrawerMenu));
  fireEvent.press(await drawer.findByRole("button", { name: "Assignments" }));

  expect(await screen.findByText("No assignments yet")).toBeOnTheScreen();
  expect(screen).toHavePathname("/assignments");
  expect(screen.getByRole("button", { name: "New" })).toBeOnTheScreen();
});

test("check 2: an agent pulls to refresh and sees the manager's new assignment as Open", async () => {
  const { server, manager, agent } = await connectToRealServer();
  // Offline, the agent's phone cannot receive the assignment before the refresh.
  const agentPhone = await renderApp({
    server,
    user: agent,
    initialUrl: "/assignments",
    isOffline: true,
  });
  screen.unmount();

  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  await pressButton("New");
  await fillAssignmentForm({ "Case number": "27-01139", VIN });
  await pressButton(/^Assigned agent/);
  await selectOption(new RegExp(`^${agent.display_name},`));
  await pressButton("Save");
  await waitFor(async () =>
    expect((await manager.pullChanges()).assignments).toMatchObject([
      { vin: VIN, agent_id: agent.id },
    ]),
  );

  await agentPhone.restartApp("/assignments");
  await screen.findByLabelText("Sync status: Offline");
  expect(screen.getByText("No assignments yet")).toBeOnTheScreen();
  agentPhone.network.isOffline = false;
  await pullToRefresh();

  const card = await screen.findByRole("button", { name: /27-01139/ });
  expect(within(card).getByText("Open")).toBeOnTheScreen();
  expect(within(card).getByText("004352")).toBeOnTheScreen();
});

test("check 3: a VIN with the letter O blocks Save, with the error under its field", async () => {
  const { server, manager } = await connectToRealServer();
  const phone = await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments/new",
  });

  await fillAssignmentForm({ VIN: "1HGCM82633AO04352" });
  await pressButton("Save");

  expect(
    await within(screen.getByTestId("field:VIN")).findByText(
      /never has the letter I, O or Q/,
    ),
  ).toBeOnTheScreen();
  expect(screen).toHavePathname("/assignments/new");
  expect(phone.network.getRequests("/sync/ops")).toEqual([]);
  expect((await manager.pullChanges()).assignments).toEqual([]);
});

test("check 4: an attempt that locates the asset shows as Located for the manager", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id, case_number } = await manager.createAssignment({
    agent_id: agent.id,
  });
  // One app renders at a time, so the manager's phone syncs without screens meanwhile.
  const managerPhone = new TestPhone(server);
  const { username, password } = manager;
  const { data: login } = await managerPhone.sessionManager.publicApi.post(
    "/auth/login",
    { username, password },
  );
  await managerPhone.signIn(login);
  await renderApp({ server, user: agent, initialUrl: `/assignments/${id}` });

  await pressButton("Log Attempt");
  fireEvent.press(await screen.findByRole("radio", { name: "Asset located" }));
  await pressButton("Save attempt");

  await waitFor(() =>
    expect(managerPhone.state.assignments.get(id)?.status).toBe("Located"),
  );
  expect(await screen.findByText("Located")).toBeVisible();

  screen.unmount();
  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  const row = await screen.findByRole("button", {
    name: new RegExp(case_number),
  });
  expect(within(row).getByText("Located")).toBeVisible();
});

test("check 4: the manager's open list shows Located within 5 seconds, even without live updates", async () => {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  const { id } = server.addAssignment(agent, { case_number: "C-1" });
  await renderApp({
    server: { httpAdapter: server.httpAdapter },
    user: manager,
    initialUrl: "/assignments",
  });
  await waitUntilSynced();

  server.applyOperations(agent, [
    buildAttemptCreation(id, { result: "asset_located" }),
  ]);
  await act(() => jest.advanceTimersByTimeAsync(MAX_PROPAGATION_DELAY_MS));

  const row = screen.getByRole("button", { name: /C-1/ });
  expect(within(row).getByText("Located")).toBeVisible();
});

test("check 5: stop 3 dragged to the top is first when the list is reopened, with positions 1 to 3", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const models = ["Accord", "Civic", "Pilot"];
  const [accord, civic, pilot] = await Promise.all(
    models.map((model) =>
      manager.createAssignment({ agent_id: agent.id, model }),
    ),
  );
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: "/run-lists",
  });

  await pressButton("New list");
  fireEvent.changeText(await screen.findByLabelText("Name"), "East side");
  await pressButton("Create list");
  for (const model of models) {
    fireEvent.press(
      await screen.findByRole("checkbox", { name: new RegExp(model) }),
    );
  }
  await pressButton("Add 3 stops");
  await waitForStopOrder(models);

  await startStopDrag(3);
  endStopDrag(3, 1);

  await waitFor(async () =>
    expect((await agent.pullChanges()).run_lists[0]?.stops).toMatchObject([
      { assignment_id: pilot!.id, position: 1 },
      { assignment_id: accord!.id, position: 2 },
      { assignment_id: civic!.id, position: 3 },
    ]),
  );
  await phone.restartApp("/run-lists");
  await pressButton(/^East side/);
  await waitForStopOrder(["Pilot", "Accord", "Civic"]);
});
