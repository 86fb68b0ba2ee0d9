import { fireEvent, screen } from "@testing-library/react-native";

import { buildPhotoCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";

test("with 3 photos and no submitted report, Mark Recovered is rejected and lists what is missing", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await agent.pushOperations(
    Array.from({ length: 3 }, () => buildPhotoCreation(id)),
  );
  await renderApp({ server, user: agent, initialUrl: `/assignments/${id}` });

  await pressButton("Mark Recovered");
  fireEvent.changeText(
    await screen.findByLabelText("Storage destination"),
    "Main lot",
  );
  await pressButton("Confirm recovery");

  expect(
    await screen.findByText(
      "This recovery still needs: at least 4 photos, a submitted condition report, the agent’s signature.",
    ),
  ).toBeVisible();
  expect(screen.getByText("3 of 4 taken")).toBeVisible();
  await waitUntilSynced();
  expect(await manager.getAssignment(id)).toMatchObject({
    status: "Open",
    recovery: null,
  });
});
