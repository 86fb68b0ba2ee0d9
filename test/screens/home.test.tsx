import { screen, waitFor } from "@testing-library/react-native";

import { getLocalDate } from "@/lib/runLists/shifts";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { DEFAULT_COORDINATES } from "@/test/support/createInMemoryAdapters";
import {
  createRecoveryFixture,
  createTowEventFixture,
} from "@/test/support/fixtures";
import { logAttempt } from "@/test/support/logAttempt";
import { createLotFixture } from "@/test/support/lotFixtures";
import { fakeCamera } from "@/test/support/mocks/camera";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";
import { renderRunList } from "@/test/support/runListScreen";

const renderHome: typeof renderRunList = (stops, options) =>
  renderRunList(stops, { initialUrl: "/", ...options });

test("four taps log an attempt at the next stop", async () => {
  const { server, assignmentIds } = await renderHome([{}]);

  await pressButton(/^Next stop/);
  await logAttempt("No contact");

  await waitFor(() =>
    expect(server.getAssignment(assignmentIds[0]!).attempts).toMatchObject([
      { result: "no_contact" },
    ]),
  );
});

test("three taps confirm the next stop's assignment and record its tow event", async () => {
  const { server, assignmentIds } = await renderHome([{}]);

  await pressButton(/^Next stop/);
  await pressButton("Confirm order");
  await screen.findByText("Order is active");
  await pressButton("On hook");

  await waitFor(() =>
    expect(server.getAssignment(assignmentIds[0]!).tow_events).toMatchObject([
      { event_type: "hooked", confirmation_id: expect.any(String) },
    ]),
  );
});

test("an attempt logged offline advances the next stop", async () => {
  await renderHome([{}, { model: "Civic" }], { isOffline: true });
  await pressButton(/^Next stop/);
  await logAttempt("No contact");

  await pressButton("Go back");

  expect(await screen.findByLabelText(/^Next stop.*Civic/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/1 of 2 visited$/)).toBeOnTheScreen();
});

test("the distance to the next stop is shown without a permission prompt", async () => {
  const { phone } = await renderHome([
    { ...DEFAULT_COORDINATES, lat: DEFAULT_COORDINATES.lat + 0.02 },
  ]);

  expect(await screen.findByText("Next stop · 1.4 mi")).toBeOnTheScreen();
  expect(phone.adapters.location.requests).toEqual([{ canPrompt: false }]);
});

test("the navigate button opens the next stop's address in the map app", async () => {
  await renderHome([{ address: "418 Alder Court" }], {
    locationResult: { status: "denied" },
  });

  await pressButton("Navigate to next stop");
  await pressButton("Not now");

  expect(fakeLinking.getOpenedUrls()).toEqual([
    expect.stringContaining("418%20Alder%20Court"),
  ]);
});

test("the navigate button leaves the assignment open for the agent's return", async () => {
  const { assignmentIds } = await renderHome([{}]);

  await pressButton("Navigate to next stop");

  expect(screen).toHavePathname(`/assignments/${assignmentIds[0]}`);
});

test("one tap leads from an unsuccessful attempt to the next stop", async () => {
  const { assignmentIds } = await renderHome([{}, {}]);
  await pressButton(/^Next stop/);
  await logAttempt("No contact");

  await pressButton("Go to next stop");

  expect(screen).toHavePathname(`/assignments/${assignmentIds[1]}`);
});

test("one tap leads from a stop that was just reassigned to the next one", async () => {
  const { server, manager, assignmentIds } = await renderHome([{}, {}]);
  await pressButton(/^Next stop/);
  server.updateAssignment(manager, assignmentIds[0]!, { agent_id: null });
  await acknowledgeHoldAlert();

  await pressButton("Go to next stop");

  expect(screen).toHavePathname(`/assignments/${assignmentIds[1]}`);
});

test("a status count opens the filtered list", async () => {
  await renderHome([{}, { status: "Located" }, { status: "Located" }]);

  await pressButton("2 Located");

  expect(screen).toHavePathnameWithParams("/assignments?status=Located");
});

test("a scanned VIN opens the search", async () => {
  await renderHome([]);
  await pressButton("Scan VIN");
  await screen.findByTestId("camera-view");

  await fakeCamera.scanBarcode("1HGCM82633A004352");

  await waitFor(() =>
    expect(screen).toHavePathnameWithParams(
      "/assignments?search=1HGCM82633A004352",
    ),
  );
});

test.each([
  [/^On hook, not marked recovered/, ""],
  [/^Police not notified.*due in/, "/police"],
])("a vehicle on hook is listed as %s", async (label, subpath) => {
  const { assignmentIds } = await renderHome([
    { tow_events: [createTowEventFixture()] },
  ]);

  await pressButton(label);

  expect(screen).toHavePathname(`/assignments/${assignmentIds[0]}${subpath}`);
});

test("a stopped order on hook comes first, and the least urgent rows are collapsed", async () => {
  await renderHome([
    { tow_events: [createTowEventFixture()] },
    { tow_events: [createTowEventFixture()] },
    { status: "OnHold", tow_events: [createTowEventFixture()] },
  ]);

  const titles = await screen.findAllByText(
    /^(On hook,|Police not|\d more to do)/,
  );

  expect(titles.map((title) => title.props.children)).toEqual([
    "On hook, but the order is stopped",
    "Police not notified",
    "On hook, not marked recovered",
    "3 more to do",
  ]);
});

test.each([0, 1])(
  "a company with %i lots gets as many check-in rows for a recovery",
  async (lotCount) => {
    const server = new FakeServer();
    const { agent } = server.createCompany({
      lots: lotCount ? [createLotFixture()] : [],
    });
    server.addAssignment(agent, {
      status: "Recovered",
      recovery: createRecoveryFixture({ created_by: agent.id }),
    });

    await renderApp({ server, user: agent });

    await screen.findByText("Police not notified");
    expect(screen.queryAllByText("Check in at the lot")).toHaveLength(lotCount);
  },
);

test("a list with no stop left says how it ended", async () => {
  await renderHome([
    { status: "Recovered", recovery: createRecoveryFixture() },
    { status: "OnHold" },
  ]);

  expect(await screen.findByText("List finished")).toBeOnTheScreen();
  expect(screen.getByText("1 recovered, 1 on hold")).toBeOnTheScreen();
});

test("Use this list moves another list to Home, and its visits count there", async () => {
  const { server, agent, phone, assignmentIds } = await renderHome([{}, {}]);
  const { id } = server.addRunList(agent, assignmentIds, {
    name: "West side",
    date: getLocalDate(Date.now(), 1),
  });
  await phone.openUrl(`/run-lists/${id}`);

  await pressButton("Use this list");
  await pressButton("Go to next stop");
  await pressButton("Not now");
  await logAttempt("No contact");
  await phone.restartApp("/");

  expect(
    await screen.findByLabelText(/West side, 1 of 2 visited$/),
  ).toBeOnTheScreen();
});

test("a hook is a visit on the current list", async () => {
  await renderHome([{}, {}]);
  await pressButton(/^Next stop/);

  await pressButton("On hook");
  await screen.findByText("Hook recorded");
  await pressButton("Go back");

  expect(await screen.findByLabelText(/1 of 2 visited$/)).toBeOnTheScreen();
});
