import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";
import {
  endStopDrag,
  startStopDrag,
  waitForStopOrder,
} from "@/test/support/runListScreen";

test("stop 3 dragged to the top is first when the list is reopened, with positions 1 to 3", async () => {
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
