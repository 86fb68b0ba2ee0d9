import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";

test("a hold interrupts an agent in the middle of a report, and the typed input is kept", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await renderApp({ server, user: agent, initialUrl: `/assignments/${id}` });
  await pressButton("Condition Report");
  fireEvent.changeText(await screen.findByLabelText("Odometer"), "84210");

  await manager.updateAssignment(id, {
    status: "OnHold",
    status_note: "Debtor paid this evening.",
  });

  await screen.findByLabelText("Hold alert");
  expect(screen.getByText("“Debtor paid this evening.”")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Odometer")).not.toBeOnTheScreen();

  await acknowledgeHoldAlert();

  expect(screen.getByLabelText("Odometer")).toHaveDisplayValue("84210");
  expect(screen.getByText(/Do not recover/)).toBeOnTheScreen();
  await waitFor(async () => {
    const { hold_alerts } = await manager.pullChanges();
    expect(hold_alerts).toMatchObject([
      { acknowledged_at: expect.any(String) },
    ]);
  });
});
