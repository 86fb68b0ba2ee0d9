import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { completeRecovery } from "@/test/support/completeRecovery";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";

const UPLOAD_TIMEOUT_MS = 30_000;
/** Four photos of the asset, and the signature's image. */
const PHOTO_COUNT = 5;

async function verifyVin() {
  await pressButton(/^VIN not checked/);
  fireEvent.changeText(
    await screen.findByLabelText("VIN on the vehicle"),
    "004352",
  );
  await pressButton("Check VIN");
  await pressButton("Done");
}

async function notifyPolice() {
  await pressButton("Notify police");
  fireEvent.changeText(await screen.findByLabelText("Agency"), "Mesa Police");
  await pressButton("Save notification");
}

test("an offline tow event on a held assignment reaches the manager flagged, with all its evidence", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const initialUrl = `/assignments/${id}`;
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl,
    isOffline: true,
  });
  await manager.updateAssignment(id, { status: "OnHold" });

  await verifyVin();
  await pressButton("On hook");
  await pressButton("Hook without confirmation");
  await notifyPolice();
  await completeRecovery();
  await screen.findByText("Police notified");
  await phone.goOnline();

  await screen.findByText("You have it on hook. Call the office now.");
  await waitFor(
    async () =>
      expect(await manager.getAssignment(id)).toMatchObject({
        status: "OnHold",
        recovery: null,
        timeline_notes: [
          { kind: "late_tow_event", is_flagged: true, by: agent.id },
          { kind: "rejected_recovery", is_flagged: true, by: agent.id },
        ],
        tow_events: [
          {
            event_type: "hooked",
            confirmation_id: null,
            ...DEFAULT_COORDINATES,
          },
        ],
        vin_verifications: [{ is_match: true }],
        police_notifications: [{ agency: "Mesa Police" }],
        condition_reports: [{ state: "submitted" }],
        signatures: [{ signer_role: "agent" }],
        photos: Array(PHOTO_COUNT).fill({ upload_state: "done" }),
      }),
    { timeout: UPLOAD_TIMEOUT_MS },
  );

  screen.unmount();
  await renderApp({ server, user: manager, initialUrl });
  expect(
    await screen.findAllByText("Reported on hook after a hold or close"),
  ).not.toHaveLength(0);
  expect(
    screen.getByText("Marcus Okafor · Order not confirmed"),
  ).toBeOnTheScreen();
});
