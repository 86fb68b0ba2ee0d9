import { screen, waitFor } from "@testing-library/react-native";

import { AssignmentSummary } from "@/components/assignments/AssignmentSummary";
import { FakeServer } from "@/test/fake-server/FakeServer";
import {
  enterSearch,
  getListedCaseNumbers,
  pullToRefresh,
} from "@/test/support/assignmentList";
import { fakeCamera } from "@/test/support/mocks/camera";
import { pressButton } from "@/test/support/pressButton";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";

// Every render of a card renders its summary, so the calls count row renders.
jest.mock("@/components/assignments/AssignmentSummary", () => ({
  AssignmentSummary: jest.fn(
    jest.requireActual("@/components/assignments/AssignmentSummary")
      .AssignmentSummary,
  ),
}));

const VIN = "1FTEW1EP5KFC41877";

async function renderList(initialUrl = "/assignments") {
  const server = new FakeServer();
  server.addRoute("GET /archive/assignments", () => ({
    assignments: [],
    next_cursor: null,
  }));
  const { manager, agent, otherAgent } = server.createCompany();
  const assignment = server.addAssignment(agent, {
    case_number: "C-1",
    debtor_name: "Ana Delgado",
    vin: VIN,
    created_at: "2026-01-01T00:00:00Z",
  });
  server.addAssignment(otherAgent, {
    case_number: "C-2",
    status: "Located",
    created_at: "2026-01-02T00:00:00Z",
  });
  server.addAssignment(manager, {
    case_number: "C-3",
    client_name: "Copper State",
    created_at: "2026-01-03T00:00:00Z",
  });
  const phone = await renderApp({ server, user: manager, initialUrl });
  await waitUntilSynced();
  return { server, manager, agent, assignment, phone };
}

function getRenderedIds() {
  return jest
    .mocked(AssignmentSummary)
    .mock.calls.map(([{ assignment }]) => assignment.id);
}

test("a card opens its assignment", async () => {
  const { assignment } = await renderList();

  await pressButton(/, C-1,/);

  expect(screen).toHavePathname(`/assignments/${assignment.id}`);
});

test("a pulled top assignment gets a new card, which cancels a press on the old one", async () => {
  const { server, agent } = await renderList();
  const topCard = screen.getByRole("button", { name: /, C-3,/ });
  server.addAssignment(agent, { case_number: "C-4" });

  await pullToRefresh();

  expect(await screen.findByRole("button", { name: /, C-4,/ })).not.toBe(
    topCard,
  );
});

test("a search recycles the top card", async () => {
  await renderList();
  const topCard = screen.getByRole("button", { name: /, C-3,/ });

  await enterSearch("Delgado");

  expect(topCard).toHaveAccessibleName(/, C-1,/);
});

test("a status chip lists that status", async () => {
  await renderList();

  await selectOption("Open 2");

  expect(getListedCaseNumbers()).toEqual(["C-3", "C-1"]);
});

test("a scanned VIN searches the list", async () => {
  await renderList();

  await pressButton("Scan VIN");
  await screen.findByTestId("camera-view");
  await fakeCamera.scanBarcode(VIN);

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1"]));
});

test("a misspelt surname lists similar names, labelled as such", async () => {
  await renderList();

  await enterSearch("Delgardo");

  await screen.findByText("Similar names");
  expect(getListedCaseNumbers()).toEqual(["C-1"]);
});

test("a match that a filter hides is one tap away", async () => {
  await renderList("/assignments?status=Located&search=delgado");
  expect(screen.getByText("1 match is hidden by filters")).toBeOnTheScreen();

  await pressButton("Show all");

  expect(getListedCaseNumbers()).toEqual(["C-1"]);
});

test.each([
  [/^Client:/, /^Copper State/, ["C-3"]],
  [/^Sort:/, /^Oldest first/, ["C-1", "C-2", "C-3"]],
])("the sheet's %s applies %s", async (picker, option, expectedCaseNumbers) => {
  await renderList();

  await pressButton("Filter and sort");
  await pressButton(picker);
  await selectOption(option);
  await pressButton(/^Show \d/);

  expect(getListedCaseNumbers()).toEqual(expectedCaseNumbers);
});

test("a link with an agent lists that agent's assignments", async () => {
  const { phone, agent } = await renderList();

  await phone.restartApp(`/assignments?agentId=${agent.id}`);

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1"]));
});

test("the chip of an actionRequired link removes its filter", async () => {
  await renderList("/assignments?actionRequired=unassigned");
  expect(getListedCaseNumbers()).toEqual(["C-3"]);

  await pressButton("Remove Unassigned");

  expect(getListedCaseNumbers()).toEqual(["C-3", "C-2", "C-1"]);
});

test("an idle pull renders no row", async () => {
  const { phone } = await renderList();
  const pullCount = phone.network.getRequests("/sync").length;
  jest.mocked(AssignmentSummary).mockClear();

  await pullToRefresh();

  // Pulls never overlap, so the start of a second one proves that the first was applied.
  await waitFor(() =>
    expect(phone.network.getRequests("/sync").length).toBeGreaterThan(
      pullCount + 1,
    ),
  );
  expect(getRenderedIds()).toEqual([]);
});

test("one pulled change renders one row", async () => {
  const { server, manager, assignment } = await renderList();
  jest.mocked(AssignmentSummary).mockClear();

  server.updateAssignment(manager, assignment.id, { status: "OnHold" });

  await screen.findByText("On hold 1");
  expect(getRenderedIds()).toEqual([assignment.id]);
});
