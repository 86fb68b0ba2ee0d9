import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MAX_IMPORT_FILE_BYTES } from "@/constants/limits";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";
import { buildCleanCsv } from "@/test/support/spreadsheets";

async function renderImport(content: BlobPart) {
  const company = await connectToRealServer();
  const phone = await renderApp({
    server: company.server,
    user: company.manager,
    initialUrl: "/import",
  });
  phone.adapters.documents.selectDocument("orders.csv", content);
  await pressButton("Choose file");
  return { ...company, phone };
}

async function submitMapping() {
  fireEvent.changeText(
    await screen.findByLabelText("Client name"),
    "Example Finance",
  );
  await pressButton("Check rows");
}

async function confirmImport() {
  await pressButton(/^Import \d+ assignment/);
}

test("imported assignments reach the chosen agent", async () => {
  const { agent } = await renderImport(buildCleanCsv(2));
  await submitMapping();
  await pressButton(/^Agent for new orders/);

  await selectOption(/^Marcus Okafor/);
  await pressButton("Import 2 assignments");
  await screen.findByText("2 assignments imported");

  expect((await agent.pullChanges()).assignments).toMatchObject([
    { case_number: "A-1", client_name: "Example Finance" },
    { case_number: "A-2", client_name: "Example Finance" },
  ]);
});

test("an oversized file is rejected without an upload", async () => {
  const { phone } = await renderImport(
    new Uint8Array(MAX_IMPORT_FILE_BYTES + 1),
  );

  expect(await screen.findByText("This file is over 10 MB")).toBeOnTheScreen();
  expect(phone.network.getRequests("/imports")).toEqual([]);
});

test("a rejection names its cause", async () => {
  await renderImport(`${buildCleanCsv(5)}\nA-6,"Ana Ruiz,12 Elm St`);

  expect(
    await screen.findByText("Row 7 has a stray quotation mark"),
  ).toBeOnTheScreen();
});

test("an invalid row shows its number and reason", async () => {
  await renderImport(`${buildCleanCsv(1)}\nA-2,Ana Ruiz,`);

  await submitMapping();

  expect(
    await screen.findByText("Address is empty. Fill it in."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Row 3")).toBeOnTheScreen();
});

test("a corrected mapping is suggested for the next file", async () => {
  await renderImport(buildCleanCsv(1, "Docket"));
  await screen.findByText("Choose a column for the case number");
  await pressButton("Docket: Not imported");
  await selectOption(/^Case number/);
  await submitMapping();
  await confirmImport();

  await pressButton("Another file");
  await pressButton("Choose file");

  expect(await screen.findByLabelText("Docket: Case number")).toBeOnTheScreen();
});

test("the chosen spelling is the one imported", async () => {
  const macRomanCsv = Buffer.from(
    buildCleanCsv(1).replace("Ruiz", "Pe\x96a"),
    "latin1",
  );
  const { manager } = await renderImport(macRomanCsv);

  await pressButton("No, fix the spelling");
  await selectOption("Peña, Saved on a Mac");
  await screen.findByText("Peña");
  await submitMapping();
  await confirmImport();
  await screen.findByText("1 assignment imported");

  expect((await manager.pullChanges()).assignments).toMatchObject([
    { debtor_name: "Ana Peña" },
  ]);
});

test("going back keeps the mapping", async () => {
  await renderImport(buildCleanCsv(1));
  await submitMapping();

  await pressButton("Back");

  expect(await screen.findByLabelText("Client name")).toHaveDisplayValue(
    "Example Finance",
  );
});

test("an agent deactivated before the confirmation can be replaced", async () => {
  const { phone, manager, agent } = await renderImport(buildCleanCsv(1));
  await submitMapping();
  await pressButton(/^Agent for new orders/);
  await selectOption(/^Marcus Okafor/);
  await phone.goOffline();
  await pressButton("Import 1 assignment");
  await manager.api.post(`/team/${agent.id}/deactivate`, {});
  await phone.goOnline();

  await pressButton("Choose another agent");
  await selectOption(/^Tess Rivera/);

  expect(await screen.findByText("Assigned to Tess Rivera.")).toBeOnTheScreen();
});

test("leaving an interrupted import does not claim that nothing was added", async () => {
  const { phone, manager, agent } = await renderImport(buildCleanCsv(1));
  await submitMapping();
  await pressButton(/^Agent for new orders/);
  await selectOption(/^Marcus Okafor/);
  await phone.goOffline();
  await pressButton("Import 1 assignment");
  await manager.api.post(`/team/${agent.id}/deactivate`, {});
  await phone.goOnline();
  await screen.findByText("Import paused");

  await pressButton("Close");

  expect(await screen.findByText(/added so far stay/)).toBeOnTheScreen();
});

test("leaving before the confirmation asks first and creates nothing", async () => {
  const { manager } = await renderImport(buildCleanCsv(1));
  await submitMapping();

  await pressButton("Close");
  await pressButton("Stop import");

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect((await manager.pullChanges()).assignments).toEqual([]);
});

describe("a file that marks existing assignments as paid", () => {
  async function submitPaidRows() {
    const { manager } = await renderImport(
      "Account #,Status\nA-1,Paid\nA-2,Paid",
    );
    const client_name = "Example Finance";
    const first = await manager.createAssignment({
      case_number: "A-1",
      client_name,
    });
    const second = await manager.createAssignment({
      case_number: "A-2",
      client_name,
    });
    await submitMapping();
    return { manager, first, second };
  }

  test("closes only the checked ones", async () => {
    const { manager, first, second } = await submitPaidRows();
    await pressButton("Review changes");

    fireEvent.press(await screen.findByRole("checkbox", { name: /A-2/ }));
    await pressButton("Apply 1 change");
    await screen.findByText("1 change applied");

    expect((await manager.getAssignment(first.id)).close_reason).toBe("paid");
    expect((await manager.getAssignment(second.id)).status).toBe("Open");
  });

  test("follows the manager's answer instead of the suggestion", async () => {
    const { manager, first } = await submitPaidRows();

    await selectOption("Hold");
    await pressButton(/^Reason for/);
    await selectOption(/^Tribal land/);
    await pressButton("Review changes");
    await pressButton("Apply 2 changes");
    await screen.findByText("2 changes applied");

    expect(await manager.getAssignment(first.id)).toMatchObject({
      status: "OnHold",
      assignment_restrictions: [{ kind: "tribal_land" }],
    });
  });
});
