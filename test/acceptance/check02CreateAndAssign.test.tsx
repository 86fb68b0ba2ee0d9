import { screen, waitFor, within } from "@testing-library/react-native";

import { fillAssignmentForm } from "@/test/support/assignmentForm";
import { pullToRefresh } from "@/test/support/assignmentList";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";

const VIN = "1HGCM82633A004352";

test("an agent pulls to refresh and sees the manager's new assignment as Open", async () => {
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
