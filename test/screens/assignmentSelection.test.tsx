import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { enterSearch } from "@/test/support/assignmentList";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";

async function renderUnassignedList() {
  const server = new FakeServer();
  const { manager, agent, otherAgent } = server.createCompany();
  const ids = [manager, manager, otherAgent].map(
    (owner, index) =>
      server.addAssignment(owner, { case_number: `C-${index + 1}` }).id,
  );
  await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments?actionRequired=unassigned",
  });
  return { server, manager, agent, otherAgent, ids };
}

async function selectAll() {
  await pressButton("Select");
  fireEvent.press(screen.getByRole("checkbox", { name: "Select all 2" }));
}

test("Select all assigns the filtered list and nothing else", async () => {
  const { server, agent, otherAgent, ids } = await renderUnassignedList();

  await selectAll();
  await pressButton("Assign");
  await selectOption(new RegExp(`^${agent.display_name},`));
  await pressButton(`Assign to ${agent.display_name}`);

  await waitFor(() =>
    expect(ids.map((id) => server.getAssignment(id).agent_id)).toEqual([
      agent.id,
      agent.id,
      otherAgent.id,
    ]),
  );
});

test("a long press starts a selection with that card", async () => {
  await renderUnassignedList();

  fireEvent(await screen.findByLabelText(/, C-1,/), "longPress");

  expect(screen.getByText("1 selected")).toBeOnTheScreen();
  expect(screen.getByLabelText(/, C-1,/)).toBeChecked();
});

test("a search keeps the selection and counts what it hides", async () => {
  await renderUnassignedList();
  await selectAll();

  await enterSearch("C-2");

  expect(screen.getByText("2 selected")).toBeOnTheScreen();
  expect(screen.getByText("1 selected outside this search")).toBeOnTheScreen();
});

test("an assignment that stops passing the filters leaves the selection", async () => {
  const { server, manager, agent, ids } = await renderUnassignedList();
  await selectAll();

  server.updateAssignment(manager, ids[0]!, { agent_id: agent.id });

  expect(await screen.findByText("1 selected")).toBeOnTheScreen();
});

test("a selection of held assignments is released together", async () => {
  const server = new FakeServer();
  const { manager } = server.createCompany();
  const ids = ["C-1", "C-2"].map(
    (case_number) =>
      server.addAssignment(manager, { case_number, status: "OnHold" }).id,
  );
  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  await selectAll();

  await pressButton("Release");
  await pressButton("Release holds");

  await waitFor(() =>
    expect(ids.map((id) => server.getAssignment(id).status)).toEqual([
      "Open",
      "Open",
    ]),
  );
});

test("an offline hold warns that the agent will not receive it yet", async () => {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  server.addAssignment(agent);
  server.addAssignment(manager);
  await renderApp({
    server,
    user: manager,
    initialUrl: "/assignments",
    isOffline: true,
  });
  await selectAll();

  await pressButton("Hold");

  expect(
    await screen.findByText(/^The agent won’t get this/),
  ).toBeOnTheScreen();
});
