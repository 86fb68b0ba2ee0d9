import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { buildAssignmentDeletion } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { selectOption } from "@/test/support/selectOption";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";

const NOTICE_TITLE = "No longer yours. Do not recover";

async function renderScreen(subpath: string) {
  const context = await renderAssignmentScreen(subpath);
  const { server, manager, otherAgent, assignmentId } = context;
  return {
    ...context,
    async reassignToOtherAgent() {
      server.updateAssignment(manager, assignmentId, {
        agent_id: otherAgent.id,
      });
      await acknowledgeHoldAlert();
    },
    waitForSentOperation: (table: string) =>
      waitFor(() =>
        expect(
          context.phone.network
            .getRequests("/sync/ops")
            .flatMap(({ data }) => JSON.parse(data).operations),
        ).toContainEqual(expect.objectContaining({ table })),
      ),
  };
}

test.each([
  ["/report", "Odometer", "Close", "condition_reports"],
  ["/recover", "Storage destination", "Save and tell the office", "recoveries"],
])(
  "%s keeps its input after a reassignment, and saving sends it",
  async (subpath, fieldLabel, buttonLabel, expectedTable) => {
    const { reassignToOtherAgent, waitForSentOperation } =
      await renderScreen(subpath);
    fireEvent.changeText(await screen.findByLabelText(fieldLabel), "842");

    await reassignToOtherAgent();
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("842");
    await pressButton(buttonLabel);

    await waitForSentOperation(expectedTable);
  },
);

test("an attempt typed before a reassignment is saved offline, then sent and kept", async () => {
  const { phone, reassignToOtherAgent, waitForSentOperation } =
    await renderScreen("/attempt");
  await selectOption("No contact");
  await reassignToOtherAgent();
  await phone.goOffline();

  await pressButton("Save attempt");
  await screen.findByText("Attempt saved");
  await phone.goOnline();

  await waitForSentOperation("attempts");
  expect(
    await screen.findByLabelText("Sync status: 1 rejected"),
  ).toBeOnTheScreen();
});

test("an attempt typed before a deletion restores the assignment on hold", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await renderApp({
    server,
    user: agent,
    initialUrl: `/assignments/${id}/attempt`,
  });
  await selectOption("No contact");
  await manager.pushOperations([buildAssignmentDeletion(id)]);
  await acknowledgeHoldAlert();

  await pressButton("Save attempt");

  await waitFor(async () =>
    expect(await manager.getAssignment(id)).toMatchObject({
      status: "OnHold",
      attempts: [{}],
    }),
  );
});

test("the camera stays open after a reassignment, and keeps its photos", async () => {
  const { reassignToOtherAgent, waitForSentOperation } =
    await renderScreen("/camera");
  await reassignToOtherAgent();

  await takeGuidedPhotos(["Front"]);

  await waitForSentOperation("photos");
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText("1 photo")).toBeOnTheScreen();
});

test("an open sheet keeps its text after a reassignment, and saving sends it", async () => {
  const { reassignToOtherAgent, waitForSentOperation } = await renderScreen("");
  await pressButton("Edit notes");
  fireEvent.changeText(await screen.findByLabelText("Notes"), "Gate code 4821");

  await reassignToOtherAgent();
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Gate code 4821");
  await pressButton("Save notes");

  await waitForSentOperation("assignments");
});

test("the assignment screen shows Not found and no field action after a reassignment", async () => {
  const { reassignToOtherAgent } = await renderScreen("");
  await screen.findByText("Log Attempt");

  await reassignToOtherAgent();

  expect(screen.getByText("Not found")).toBeVisible();
  expect(
    screen.queryAllByText(
      /^(Log Attempt|Add Photos|Condition Report|Mark Recovered|On hook)$/,
    ),
  ).toHaveLength(0);
});
