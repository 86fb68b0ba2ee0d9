import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";

const EXPECTED_MESSAGE =
  "Updated by someone else; your change was saved as a note";

test("notes changed offline during a hold end up on the timeline", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: `/assignments/${id}`,
    isOffline: true,
  });

  await manager.updateAssignment(id, { status: "OnHold" });
  fireEvent.press(await screen.findByRole("button", { name: "Edit notes" }));
  fireEvent.changeText(await screen.findByLabelText("Notes"), "Gate code 4471");
  fireEvent.press(screen.getByRole("button", { name: "Save notes" }));
  await screen.findByLabelText("Sync status: Offline · 1 pending");
  await phone.goOnline();
  await acknowledgeHoldAlert();

  // Once in the toast, which waits for the hold alert, and once on the timeline.
  await waitFor(() =>
    expect(screen.getAllByText(EXPECTED_MESSAGE).length).toBe(2),
  );
  expect(screen.getByText("On hold")).toBeOnTheScreen();
  expect(screen.getByText("Notes: “Gate code 4471”")).toBeOnTheScreen();
  expect(await manager.getAssignment(id)).toMatchObject({
    status: "OnHold",
    notes: "",
    timeline_notes: [
      {
        kind: "conflict",
        by: agent.id,
        entries: [{ field: "notes", value: "Gate code 4471" }],
      },
    ],
  });
});
