import { screen, waitFor } from "@testing-library/react-native";
import { secondsInDay } from "date-fns/constants";

import {
  enterSearch,
  getListedCaseNumbers,
} from "@/test/support/assignmentList";
import {
  buildAssignmentCreation,
  buildAssignmentUpdate,
} from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { shiftTime } from "@/test/support/realServer/devClient";
import { signInUser } from "@/test/support/realServer/signInUser";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";

const ARCHIVE_URL = "/archive/assignments";
const ARCHIVE_PAGE_SIZE = 25;

/** C-1 belongs to the agent; the others have none. */
async function createArchive(assignmentCount = 2) {
  const company = await connectToRealServer();
  const { manager, agent } = company;
  const creations = Array.from({ length: assignmentCount }, (_, index) =>
    buildAssignmentCreation({
      case_number: `C-${index + 1}`,
      agent_id: index === 0 ? agent.id : null,
      debtor_name: "Juan Gonzalez Lopez",
    }),
  );
  await manager.pushOperations(creations);
  await manager.pushOperations(
    creations.map(({ record_id }) =>
      buildAssignmentUpdate(
        { id: record_id, version: 1 },
        { status: "Closed", close_reason: "paid" },
      ),
    ),
  );
  await shiftTime(manager.company_id, 31 * secondsInDay);
  // The time shift also expires the session.
  const signedInManager = await signInUser(company.server, manager);
  return {
    ...company,
    manager: signedInManager,
    archivedId: creations[0]!.record_id,
  };
}

test("a search finds an archived assignment, which opens", async () => {
  const { server, manager, archivedId } = await createArchive();
  await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments?search=c1",
  });
  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1"]));

  await pressButton(/, C-1,/);

  expect(screen).toHavePathname(`/assignments/${archivedId}`);
  expect(await screen.findByText("Example Auto Finance")).toBeOnTheScreen();
});

test("a misspelt name finds an archived assignment, labelled as similar", async () => {
  const { server, manager } = await createArchive(1);

  await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments?search=Gonzales",
  });

  await screen.findByText("Similar names");
  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1"]));
});

test("a status chip counts the rows that selecting it lists", async () => {
  const { server, manager } = await createArchive();
  await manager.pushOperations([
    buildAssignmentCreation({ case_number: "C-3" }),
  ]);
  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  await screen.findByText("All 1");

  await selectOption("Closed");

  expect(await screen.findByText("Closed 2")).toBeOnTheScreen();
  expect(screen.getByText("All 1")).toBeOnTheScreen();
});

test("the All chip counts the archive once the user requests it", async () => {
  const { server, manager } = await createArchive();
  await manager.pushOperations([
    buildAssignmentCreation({ case_number: "C-3" }),
  ]);
  await renderApp({ server, user: manager, initialUrl: "/assignments" });

  await pressButton("Show older closed ones");

  expect(await screen.findByText("All 3")).toBeOnTheScreen();
});

test("the Closed filter loads the archive page by page", async () => {
  const { server, manager } = await createArchive(ARCHIVE_PAGE_SIZE + 1);
  await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments?status=Closed",
  });
  await screen.findByText("Closed over 30 days ago");

  await pressButton("More");

  expect(
    await screen.findByText("26 assignments as an Excel file"),
  ).toBeOnTheScreen();
});

test("the agent filter also restricts the archive", async () => {
  const { server, manager, agent } = await createArchive();

  await renderApp({
    server,
    user: manager,
    initialUrl: `/assignments?status=Closed&agentId=${agent.id}`,
  });

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1"]));
});

test("the archive loads by itself when the signal returns", async () => {
  const { server, manager } = await createArchive(1);
  const phone = await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments?status=Closed",
    isOffline: true,
  });
  await screen.findByText("Older ones need a signal");

  await phone.goOnline();

  await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-1"]));
});

test("a search without a signal does not rule out the archive", async () => {
  const { server, manager } = await createArchive();
  const phone = await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments",
  });
  await phone.goOffline();

  await enterSearch("C-2");

  await screen.findByText("Older ones need a signal");
  expect(screen.getByText("No matches on this phone")).toBeOnTheScreen();
});

test.each([
  [503, "Couldn’t load older ones"],
  [200, "Older ones need a signal"],
])(
  "an HTML answer with status %i can be retried",
  async (status, expectedTitle) => {
    const { server, manager } = await createArchive();
    const phone = await renderApp({
      server,
      user: manager,
      initialUrl: "/assignments",
    });
    await screen.findByText("Closed over 30 days ago");
    const stopStubbing = phone.network.stubResponses(
      ARCHIVE_URL,
      status,
      "<html>",
    );
    await enterSearch("C-2");
    await screen.findByText(expectedTitle);
    stopStubbing();

    await pressButton("Try again");

    await waitFor(() => expect(getListedCaseNumbers()).toEqual(["C-2"]));
  },
);

test("an export requests the phone's matches and those of the archive", async () => {
  const { server, manager } = await createArchive();
  const { id } = await manager.createAssignment({ case_number: "C-100" });
  await manager.createAssignment({ case_number: "C-200" });
  const phone = await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments?search=C-1",
  });
  await screen.findByText("Closed over 30 days ago");

  await pressButton("More");
  await pressButton(/^Export this list/);

  await waitFor(() =>
    expect(phone.adapters.documents.sharedDocuments).toMatchObject([
      { name: expect.stringMatching(/\.xlsx$/) },
    ]),
  );
  const [request] = phone.network.getRequests("/exports/assignments");
  expect(JSON.parse(request!.data)).toEqual({
    assignment_ids: [id],
    archive_filter: { search: "C-1", agent_id: null, client_name: null },
    include_internal_notes: false,
  });
});
