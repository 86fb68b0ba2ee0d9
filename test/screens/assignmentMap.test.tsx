import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { getListedCaseNumbers } from "@/test/support/assignmentList";
import { layOutMap } from "@/test/support/layOutMap";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { selectOption } from "@/test/support/selectOption";
import { GLENDALE, MESA } from "@/test/zones/zoneFixtures";

async function renderMap() {
  const server = new FakeServer();
  const { manager, agent, otherAgent } = server.createCompany();
  server.addRoute("GET /shifts", () => ({ shifts: [] }));
  const ids = [
    server.addAssignment(manager, { case_number: "C-1", ...MESA }),
    server.addAssignment(otherAgent, { case_number: "C-2", ...MESA }),
    server.addAssignment(manager, { case_number: "C-3", ...GLENDALE }),
    server.addAssignment(manager, { case_number: "C-4", lat: null, lng: null }),
  ].map(({ id }) => id);
  await renderApp({ server, user: manager, initialUrl: "/assignments" });
  await pressButton("Show map");
  await layOutMap();
  const getAgentIds = () => ids.map((id) => server.getAssignment(id).agent_id);
  return { agent, otherAgent, getAgentIds };
}

test("assigning an area takes nothing from another agent", async () => {
  const { agent, otherAgent, getAgentIds } = await renderMap();

  await pressButton(/and 1 more/);
  await pressButton("Assign 1 unassigned");
  await selectOption(new RegExp(`^${agent.display_name},`));
  await pressButton(`Assign to ${agent.display_name}`);

  await waitFor(() =>
    expect(getAgentIds()).toEqual([agent.id, otherAgent.id, null, null]),
  );
});

test("a division skips assignments that have an agent or no location", async () => {
  const { agent, otherAgent, getAgentIds } = await renderMap();
  await pressButton("Select");
  fireEvent.press(screen.getByRole("checkbox", { name: "Select all 4" }));

  await pressButton("Assign");
  await pressButton(/^Divide by area/);
  await pressButton("Assign 2 to 2 agents");

  await waitFor(() =>
    expect(getAgentIds()).toEqual([
      otherAgent.id,
      otherAgent.id,
      agent.id,
      null,
    ]),
  );
});

test("assignments without a location are listed as such", async () => {
  await renderMap();

  await pressButton("1 not on the map");

  expect(getListedCaseNumbers()).toEqual(["C-4"]);
});

describe("a rotation", () => {
  const portrait = Dimensions.get("window");
  const landscape = {
    ...portrait,
    width: portrait.height,
    height: portrait.width,
  };

  afterEach(() => act(() => Dimensions.set({ window: portrait })));

  test("keeps the map's sheet open", async () => {
    await renderMap();
    await pressButton("Zones");

    act(() => Dimensions.set({ window: landscape }));

    expect(screen.getByRole("heading", { name: "Zones" })).toBeOnTheScreen();
  });
});
