import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { OperationInput } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import {
  buildCreation,
  buildRecoveryWithEvidence,
  buildReportCreation,
} from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { suspendNextSave } from "@/test/support/suspendNextSave";
import { takeGuidedPhotos } from "@/test/support/takeGuidedPhotos";

async function renderWithEvidence(
  buildMoreEvidence: (assignmentId: string) => OperationInput[] = () => [],
) {
  const server = new FakeServer();
  const { agent, manager } = server.createCompany({
    storage_lots: ["Main lot", "East lot"],
  });
  const { id } = server.addAssignment(agent);
  server.applyOperations(agent, [
    ...buildRecoveryWithEvidence(id).evidence,
    ...buildMoreEvidence(id),
  ]);
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: `/assignments/${id}/recover`,
  });

  async function confirmRecovery() {
    fireEvent.press(await screen.findByLabelText("East lot"));
    await pressButton("Confirm recovery");
    await waitFor(() =>
      expect(server.getAssignment(id).status).toBe("Recovered"),
    );
    return server.getAssignment(id);
  }

  return { server, agent, manager, phone, id, confirmRecovery };
}

test("a selected storage lot becomes the destination", async () => {
  const { confirmRecovery } = await renderWithEvidence();

  const { recovery } = await confirmRecovery();

  expect(recovery?.storage_destination).toBe("East lot");
});

test("the tow event gives the recovery its time and position", async () => {
  const at = new Date(Date.now() - 20 * 60_000).toISOString();
  const coordinates = { lat: 12.5, lng: -34.5 };
  const { confirmRecovery } = await renderWithEvidence((assignment_id) => [
    buildCreation("tow_events", {
      assignment_id,
      event_type: "hooked" as const,
      at,
      ...coordinates,
    }),
  ]);

  const { recovery } = await confirmRecovery();

  expect(recovery).toMatchObject({ recovered_at: at, ...coordinates });
});

test("a tow event without a position is not given the phone's present one", async () => {
  await renderWithEvidence((assignment_id) => [
    buildCreation("tow_events", {
      assignment_id,
      event_type: "hooked" as const,
      at: new Date().toISOString(),
    }),
  ]);

  await pressButton("Confirm recovery");

  expect(
    await screen.findByText("Enter the address or nearest cross streets"),
  ).toBeVisible();
});

test("a restored draft takes its time and position from a later hook", async () => {
  const { server, agent, phone, id, confirmRecovery } =
    await renderWithEvidence();
  await screen.findByText("GPS");
  fireEvent.changeText(screen.getByLabelText("Tow reference"), "Truck 4");
  await phone.restartApp(`/assignments/${id}`);
  jest.setSystemTime(Date.now() + 20 * 60_000);
  const at = new Date().toISOString();
  const coordinates = { lat: 12.5, lng: -34.5 };
  server.applyOperations(agent, [
    buildCreation("tow_events", {
      assignment_id: id,
      event_type: "hooked" as const,
      at,
      ...coordinates,
    }),
  ]);
  await screen.findByText("Release vehicle");

  await pressButton("Mark Recovered");
  const { recovery } = await confirmRecovery();

  expect(recovery).toMatchObject({
    tow_reference: "Truck 4",
    recovered_at: at,
    ...coordinates,
  });
});

test("a recovery opens the correction of its report", async () => {
  const { server, agent, id, confirmRecovery } = await renderWithEvidence();
  await confirmRecovery();
  server.applyOperations(agent, [buildReportCreation(id, { odometer: 500 })]);
  await screen.findAllByText("500 mi · No damage");

  await pressButton(/^Condition at recovery/);

  expect(await screen.findByText("500 mi")).toBeVisible();
});

test("a hold blocks the recovery and keeps the input", async () => {
  const { server, manager, id } = await renderWithEvidence();
  fireEvent.changeText(
    await screen.findByLabelText("Tow reference"),
    "Truck 4",
  );

  server.updateAssignment(manager, id, { status: "OnHold" });
  await acknowledgeHoldAlert();

  expect(await screen.findByText("Do not recover")).toBeVisible();
  expect(screen.queryAllByLabelText("Confirm recovery")).toHaveLength(0);
  expect(screen.getByLabelText("Tow reference")).toHaveDisplayValue("Truck 4");
});

test("the checklist does not ask again for a photo that is being stored", async () => {
  const { phone } = await renderAssignmentScreen("/recover");
  suspendNextSave(phone.adapters.photoFiles);

  await pressButton("Add 4 photos");
  await takeGuidedPhotos(["Front"]);
  await pressButton("Done");

  expect(
    await screen.findByRole("button", { name: "Add 3 photos" }),
  ).toBeVisible();
});
