import { fireEvent, screen } from "@testing-library/react-native";

import { drawSignature } from "@/test/support/drawSignature";
import { pressButton } from "@/test/support/pressButton";
import { createCompanyOnRealServer } from "@/test/support/realServer/testCompany";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";

async function submitReport() {
  fireEvent.changeText(await screen.findByLabelText("Odometer"), "84,210");
  await selectOption("1/2 tank");
  await selectOption("Yes");
  await pressButton("Next: Damage");
  await pressButton("Next: Property");
  await selectOption("No");
  await pressButton("Next: Review");
  await pressButton("Submit report");
  await pressButton("Submit");
}

test("with 4 photos, a submitted report and a signature, Mark Recovered writes a Recovery and a StatusEvent", async () => {
  const { server, manager, agent } = await createCompanyOnRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await renderApp({ server, user: agent, initialUrl: `/assignments/${id}` });

  await pressButton("Mark Recovered");
  await pressButton("Add 4 photos");
  await takeGuidedPhotos(["Front", "Rear", "Left side", "Right side"]);
  await pressButton("Done");
  await pressButton("Start the condition report");
  await submitReport();
  await pressButton("Sign");
  await drawSignature();
  await pressButton("Save");
  fireEvent.changeText(
    await screen.findByLabelText("Storage destination"),
    "Main lot",
  );
  await pressButton("Confirm recovery");

  await screen.findByText("Police not notified");
  await waitUntilSynced();
  const { status, recovery, status_events, condition_reports, signatures } =
    await manager.getAssignment(id);
  expect(status).toBe("Recovered");
  expect(recovery).toMatchObject({
    storage_destination: "Main lot",
    report_id: condition_reports[0]!.id,
    agent_signature_id: signatures[0]!.id,
  });
  expect(status_events.at(-1)).toMatchObject({
    from_status: "Open",
    to_status: "Recovered",
    by: agent.id,
  });
});
