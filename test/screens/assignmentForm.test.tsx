import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { fillAssignmentForm } from "@/test/support/assignmentForm";
import type { FakeNetwork } from "@/test/support/FakeNetwork";
import { fakeCamera } from "@/test/support/mocks/camera";
import { pressButton } from "@/test/support/pressButton";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";

async function renderForm(mode: "new" | "edit", { isOffline = false } = {}) {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  const { id } = server.addAssignment(agent, {
    case_number: "C-1",
    client_name: "Copper State",
  });
  const initialUrl =
    mode === "new" ? "/assignments/new" : `/assignments/${id}/edit`;
  const phone = await renderApp({
    server,
    user: manager,
    initialUrl,
    isOffline,
  });
  await screen.findByLabelText("Case number");
  return { server, manager, agent, id, phone };
}

function getSentOperations(network: FakeNetwork) {
  return network
    .getRequests("/sync/ops")
    .flatMap(({ data }) => JSON.parse(data).operations);
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test("a suggested client fills its field", async () => {
  await renderForm("new");
  enterText("Client name", "cop");

  await pressButton("Use client Copper State");

  expect(screen.getByLabelText("Client name")).toHaveDisplayValue(
    "Copper State",
  );
});

test("a scanned VIN fills its field", async () => {
  await renderForm("new");

  await pressButton("Scan VIN");
  await screen.findByTestId("camera-view");
  await fakeCamera.scanBarcode("I1HGCM82633A004352");

  expect(await screen.findByLabelText("VIN")).toHaveDisplayValue(
    "1HGCM82633A004352",
  );
});

test("Save tapped twice creates one assignment", async () => {
  const { phone } = await renderForm("new");
  await fillAssignmentForm();
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText("Assignment created");
  await waitUntilSynced();
  expect(getSentOperations(phone.network)).toHaveLength(1);
});

test("a full phone keeps the form open with its input", async () => {
  const { phone } = await renderForm("new");
  await fillAssignmentForm({ Plate: "CKT 4821" });
  const warning = jest.spyOn(console, "warn").mockImplementation();
  phone.adapters.storage.isFull = true;

  await pressButton("Save");

  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText("Plate")).toHaveDisplayValue("CKT 4821");
  warning.mockRestore();
});

test("after a restart, a draft returns on its own assignment only", async () => {
  const { phone, id } = await renderForm("edit");
  enterText("Plate", "CKT 4821");

  await phone.restartApp("/assignments/new");
  expect(await screen.findByLabelText("Plate")).toHaveDisplayValue("");
  await phone.restartApp(`/assignments/${id}/edit`);

  expect(await screen.findByLabelText("Plate")).toHaveDisplayValue("CKT 4821");
});

test("a reverted edit leaves no draft that hides a later change", async () => {
  const { server, agent, id, phone } = await renderForm("edit");
  enterText("Plate", "C");
  enterText("Plate", "");
  await phone.restartApp(`/assignments/${id}`);
  server.updateAssignment(agent, id, { notes: "Gate code 4471" });
  await screen.findByText("Gate code 4471");

  await phone.openUrl(`/assignments/${id}/edit`);

  expect(await screen.findByDisplayValue("Gate code 4471")).toBeOnTheScreen();
});

test("a restored draft shows a later change to a field that it did not edit", async () => {
  const { server, agent, id, phone } = await renderForm("edit");
  enterText("Plate", "CKT 4821");
  await phone.restartApp(`/assignments/${id}`);
  server.updateAssignment(agent, id, { notes: "Gate code 4471" });
  await screen.findByText("Gate code 4471");

  await phone.openUrl(`/assignments/${id}/edit`);

  expect(await screen.findByDisplayValue("Gate code 4471")).toBeOnTheScreen();
  expect(screen.getByLabelText("Plate")).toHaveDisplayValue("CKT 4821");
});

test("closing a form with input asks first", async () => {
  await renderForm("new");
  enterText("Plate", "CKT 4821");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Plate")).toHaveDisplayValue("CKT 4821");
});

test("the form is empty again after a save", async () => {
  const { phone } = await renderForm("new");
  await fillAssignmentForm();
  await pressButton("Save");
  await screen.findByText("Assignment created");

  await phone.openUrl("/assignments/new");

  expect(await screen.findByLabelText("Case number")).toHaveDisplayValue("");
});

test("an edit without changes sends nothing", async () => {
  const { phone } = await renderForm("edit");

  await pressButton("Save");

  await screen.findByText("No changes to save");
  await waitUntilSynced();
  expect(getSentOperations(phone.network)).toEqual([]);
});

test("an assignment that is closed meanwhile cannot be saved", async () => {
  const { server, manager, id } = await renderForm("edit");

  server.updateAssignment(manager, id, {
    status: "Closed",
    close_reason: "paid",
  });

  await screen.findByText(/is closed, so it can’t be edited/);
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

describe("when another user's change is pulled during an edit", () => {
  async function editConcurrently() {
    const setup = await renderForm("edit");
    enterText("Plate", "CKT 4821");
    setup.server.updateAssignment(setup.agent, setup.id, {
      notes: "Gate code 4471",
    });
    await screen.findByText(/^Changed since you started/);
    return setup;
  }

  test("Save sends the typed field with the version seen at the start", async () => {
    const { phone } = await editConcurrently();

    await pressButton("Save");

    await waitFor(() =>
      expect(getSentOperations(phone.network)).toEqual([
        expect.objectContaining({ version: 1, payload: { plate: "CKT 4821" } }),
      ]),
    );
  });

  test("a merge keeps both changes", async () => {
    const { server, id } = await editConcurrently();

    await pressButton("Merge changes");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Gate code 4471");
    await pressButton("Save");

    await waitFor(() =>
      expect(server.getAssignment(id)).toMatchObject({
        plate: "CKT 4821",
        notes: "Gate code 4471",
      }),
    );
  });
});

test.each(["new", "edit"] as const)(
  "a duplicate found at sync reopens the %s form with its input",
  async (mode) => {
    const { server, phone } = await renderForm(mode, {
      isOffline: true,
    });
    await fillAssignmentForm({ "Case number": "C-2", Plate: "CKT 4821" });
    await pressButton("Save");
    await screen.findByLabelText("Sync status: Offline · 1 pending");
    const stopRejecting = server.rejectOperations(
      { table: "assignments" },
      "duplicate_case_number",
      ["case_number"],
    );
    await phone.goOnline();

    await within(await screen.findByTestId("field:Case number")).findByText(
      /^Already used/,
    );
    stopRejecting();
    enterText("Case number", "C-3");
    await pressButton("Save");

    await waitUntilSynced();
    const { record_id } = getSentOperations(phone.network)[0];
    expect(server.getAssignment(record_id)).toMatchObject({
      case_number: "C-3",
      plate: "CKT 4821",
    });
  },
);

test("a duplicate found during other input waits for Fix", async () => {
  const { server, id, phone } = await renderForm("new", {
    isOffline: true,
  });
  await fillAssignmentForm({ "Case number": "C-2" });
  await pressButton("Save");
  await screen.findByLabelText("Sync status: Offline · 1 pending");
  server.rejectOperations({ table: "assignments" }, "duplicate_case_number", [
    "case_number",
  ]);
  await phone.openUrl(`/assignments/${id}/edit`);

  await phone.goOnline();
  await screen.findByRole("button", { name: "Fix" });
  expect(screen).toHavePathname(`/assignments/${id}/edit`);
  await pressButton("Fix");

  expect(screen).toHavePathname("/assignments/new");
});
