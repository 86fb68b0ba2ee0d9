import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

import { pressButton } from "@/test/support/pressButton";
import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";
import { renderApp } from "@/test/support/renderApp";
import { TestPhone } from "@/test/support/TestPhone";

const MAX_PROPAGATION_DELAY_MS = 5_000;

test("an attempt that locates the asset shows as Located for the manager within 5 seconds", async () => {
  const { server, manager, agent } = await createCompanyOnRealServer();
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

  await waitFor(
    () =>
      expect(managerPhone.state.assignments.get(id)?.status).toBe("Located"),
    { timeout: MAX_PROPAGATION_DELAY_MS },
  );
  expect(await screen.findByText("Located")).toBeVisible();

  screen.unmount();
  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  const row = await screen.findByRole("button", {
    name: new RegExp(case_number),
  });
  expect(within(row).getByText("Located")).toBeVisible();
});
