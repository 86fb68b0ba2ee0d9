import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { completeRecovery } from "@/test/support/completeRecovery";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { buildPhotoCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";

const CAPTIONS = ["Front", "Rear", "Left side", "Right side"];
const UPLOAD_TIMEOUT_MS = 30_000;
/** Four photos of the asset, and the signature's image. */
const PHOTO_COUNT = 5;

test("check 6: photos and a draft report made offline are pending, then upload when the network returns", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: `/assignments/${id}`,
    isOffline: true,
  });

  await pressButton("Add Photos");
  await takeGuidedPhotos(CAPTIONS);
  await pressButton("Done");
  await pressButton("Condition Report");
  fireEvent.changeText(await screen.findByLabelText("Odometer"), "84210");
  await pressButton("Close");
  await screen.findByLabelText("Sync status: Offline · 5 pending");
  expect(await manager.getAssignment(id)).toMatchObject({
    photos: [],
    condition_reports: [],
  });

  await phone.goOnline();

  await waitUntilSynced();
  expect(await manager.getAssignment(id)).toMatchObject({
    photos: CAPTIONS.map((caption) => ({ caption, upload_state: "done" })),
    condition_reports: [{ state: "draft", odometer: 84_210 }],
  });
});

test("check 7: with 3 photos and no submitted report, Mark Recovered is rejected and lists what is missing", async () => {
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

test("check 8: with 4 photos, a submitted report and a signature, Mark Recovered writes a Recovery and a StatusEvent", async () => {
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

const CONFLICT_MESSAGE =
  "Updated by someone else; your change was saved as a note";

test("check 9: notes changed offline during a hold end up on the timeline", async () => {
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
    expect(screen.getAllByText(CONFLICT_MESSAGE).length).toBe(2),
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
