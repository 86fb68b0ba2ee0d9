import { act, screen, waitFor } from "@testing-library/react-native";

import type { Assignment } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import { layOutMap } from "@/test/support/layOutMap";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { waitForStopOrder } from "@/test/support/runListScreen";

const { lat, lng } = DEFAULT_COORDINATES;
const ASSIGNMENTS: Partial<Assignment>[] = [
  { model: "Odyssey", address: "Behind the feed store" },
  { model: "Accord", lat: 33.5, lng },
  { model: "Civic", lat: lat + 0.02, lng },
  { model: "Pilot", lat: lat + 0.05, lng, status: "OnHold" },
];

async function renderNearby(
  options: Partial<Parameters<typeof renderApp>[0]> = {},
) {
  const server = new FakeServer();
  const { agent } = server.createCompany();
  for (const fields of ASSIGNMENTS) server.addAssignment(agent, fields);
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: "/nearby",
    isOffline: true,
    ...options,
  });
  await layOutMap();
  return phone;
}

/** FlashList recycles its cells, so their order in the tree is not the order on screen. */
function waitForModels(expectedModels: string[]) {
  return waitFor(() => {
    const list = screen.UNSAFE_root.find(
      (node) => "keyExtractor" in node.props,
    );
    expect(list.props.data.map(({ assignment }) => assignment.model)).toEqual(
      expectedModels,
    );
  });
}

test("the list is reordered as the agent drives, without signal", async () => {
  const { adapters } = await renderNearby();
  await waitForModels(["Civic", "Pilot", "Accord", "Odyssey"]);

  act(() => adapters.location.emitPosition({ lat: 33.5, lng }));

  await waitForModels(["Accord", "Pilot", "Civic", "Odyssey"]);
});

test("a pressed pin's row navigates to its position", async () => {
  await renderNearby();

  await pressButton("2003 Honda Accord, Open, on the map");
  await waitForModels(["Accord"]);
  await pressButton("Navigate to 2003 Honda Accord");
  await pressButton("Not now");

  await waitFor(() =>
    expect(fakeLinking.getOpenedUrls()).toEqual([
      expect.stringContaining("33.5"),
    ]),
  );
});

test("a held assignment says so and offers no navigation", async () => {
  await renderNearby();

  await screen.findByLabelText(/Pilot.*On hold · Do not recover · 3.5 mi/);

  expect(screen.queryByLabelText("Navigate to 2003 Honda Pilot")).toBeNull();
});

test("an assignment that cannot be placed is counted and listed", async () => {
  await renderNearby();

  await pressButton("1 not on the map");

  await waitForModels(["Odyssey"]);
  expect(
    screen.getByLabelText(/Not on the map.*Behind the feed store/),
  ).toBeOnTheScreen();
});

test("adding the nearest creates tonight's list when there is none", async () => {
  await renderNearby();

  await pressButton("Add the nearest 2 to tonight");
  await pressButton("Open tonight’s list");

  await waitForStopOrder(["Civic", "Accord"]);
});

test("without location permission, the assignments are still listed", async () => {
  await renderNearby({ locationResult: { status: "denied" } });

  expect(await screen.findByText("Location is off")).toBeOnTheScreen();
  expect(screen.getByText("4 assignments")).toBeOnTheScreen();
});
