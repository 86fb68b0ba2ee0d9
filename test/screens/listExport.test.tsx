import { screen, waitFor } from "@testing-library/react-native";

import type { Assignment } from "@/lib/api/types";
import { FakeApiError } from "@/test/fake-server/FakeApiError";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { getListedCaseNumbers } from "@/test/support/assignmentList";
import { createAssignmentFixture } from "@/test/support/fixtures";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";

/** The phone has C-1, and the archive answers any request with C-9 of Ana Delgado. */
async function renderList(query: string, overrides: Partial<Assignment> = {}) {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  const { id } = server.addAssignment(agent, {
    case_number: "C-1",
    client_name: "Copper State",
    debtor_name: "Ana Delgado",
    ...overrides,
  });
  const archivedAssignment = createAssignmentFixture({
    case_number: "C-9",
    debtor_name: "Ana Delgado",
    status: "Closed",
  });
  server.addRoute("GET /archive/assignments", () => ({
    assignments: [archivedAssignment],
    next_cursor: null,
  }));
  const { network } = await renderApp({
    server,
    user: manager,
    initialUrl: `/assignments${query}`,
  });

  function waitForExportRequest(index = 0) {
    return waitFor(() =>
      JSON.parse(network.getRequests("/exports/assignments")[index]!.data),
    );
  }

  return { server, storedId: id, waitForExportRequest };
}

async function exportList() {
  await pressButton("More");
  await pressButton(/^Export this list/);
}

test("a search under On hold lists no archived assignment, and counts it as hidden", async () => {
  await renderList("?status=OnHold&search=delgado", { status: "OnHold" });

  await screen.findByText("1 match is hidden by filters");

  expect(getListedCaseNumbers()).toEqual(["C-1"]);
  expect(screen.getByText("Closed 1")).toBeOnTheScreen();
});

test("a search under On hold exports no archived assignment", async () => {
  const { storedId, waitForExportRequest } = await renderList(
    "?status=OnHold&search=delgado",
    { status: "OnHold" },
  );

  await exportList();

  expect(await waitForExportRequest()).toMatchObject({
    assignment_ids: [storedId],
    archive_filter: null,
  });
});

test("All for one client lists and exports that client's archive", async () => {
  const { waitForExportRequest } = await renderList("");
  await pressButton("Filter and sort");
  await pressButton(/^Client:/);
  await selectOption(/^Copper State/);
  await pressButton("Show 2 assignments");

  await exportList();

  expect(await waitForExportRequest()).toMatchObject({
    archive_filter: { client_name: "Copper State" },
  });
});

test("the unfiltered list loads the archive on request", async () => {
  await renderList("");

  await pressButton("Show older closed ones");

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1", "C-9"]));
});

test("the unfiltered list exports the archive", async () => {
  const { waitForExportRequest } = await renderList("");

  await exportList();

  expect(await waitForExportRequest()).toMatchObject({
    archive_filter: { search: "" },
  });
});

test("an export that the archive makes too large is offered without it", async () => {
  const { server, storedId, waitForExportRequest } = await renderList("");
  server.addRoute("POST /exports/assignments", () => {
    throw new FakeApiError("export_too_large");
  });
  await exportList();

  await pressButton("Export 1 assignment");

  expect(await waitForExportRequest(1)).toMatchObject({
    assignment_ids: [storedId],
    archive_filter: null,
  });
});

test("the archive's exact matches precede the phone's similar names", async () => {
  await renderList("?search=delgado", { debtor_name: "Ana Delgardo" });

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-9", "C-1"]));
  expect(screen.getByText("Similar names")).toBeOnTheScreen();
});

test("similar names are not exported", async () => {
  const { waitForExportRequest } = await renderList("?search=delgado", {
    debtor_name: "Ana Delgardo",
  });

  await exportList();

  expect(await waitForExportRequest()).toMatchObject({
    assignment_ids: [],
    archive_filter: { search: "delgado" },
  });
});
