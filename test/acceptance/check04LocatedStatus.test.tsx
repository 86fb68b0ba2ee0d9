import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { TestPhone } from "@/test/support/TestPhone";

const MAX_PROPAGATION_DELAY_MS = 5_000;

test("an attempt that locates the asset shows as Located for the manager", async () => {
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

test("the manager's open list shows Located within 5 seconds, even without live updates", async () => {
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
