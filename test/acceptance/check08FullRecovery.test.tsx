import { screen } from "@testing-library/react-native";

import { completeRecovery } from "@/test/support/completeRecovery";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";

test("with 4 photos, a submitted report and a signature, Mark Recovered writes a Recovery and a StatusEvent", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  await renderApp({ server, user: agent, initialUrl: `/assignments/${id}` });

  await completeRecovery();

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
