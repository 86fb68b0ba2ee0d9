import { act, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { acknowledgeHoldAlert } from "@/test/support/acknowledgeHoldAlert";
import { fakeLinking } from "@/test/support/mocks/linking";
import { pressButton } from "@/test/support/pressButton";
import { renderApp } from "@/test/support/renderApp";

const ACTIVE_TEXT = "On shift · holds reach you in any app";

async function renderAgentApp(getUrl = (_assignmentId: string) => "/") {
  const server = new FakeServer();
  const { agent } = server.createCompany();
  const { id } = server.addAssignment(agent);
  server.addRoute<Schemas["ShiftReport"]>("PUT /shift", ({ body }) => ({
    is_active: !body.has_ended,
  }));
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: getUrl(id),
  });
  return { ...phone, server, agent };
}

async function startFirstShift() {
  await pressButton("Start shift");
  await screen.findByText("Your office sees where you are");
  await pressButton("Start shift");
}

test("only the first shift starts with the notice about the position", async () => {
  await renderAgentApp();
  await startFirstShift();
  await pressButton("End shift");
  await screen.findByText("End your shift?");
  await pressButton("End shift");

  await pressButton("Start shift");

  expect(await screen.findByText(ACTIVE_TEXT)).toBeOnTheScreen();
});

test("the strip says that holds cannot reach an offline phone", async () => {
  const { goOffline } = await renderAgentApp();
  await startFirstShift();
  await screen.findByText(ACTIVE_TEXT);

  await goOffline();

  expect(await screen.findByText(/holds can’t reach you/)).toBeOnTheScreen();
});

test("the map opens only after the offered shift has started", async () => {
  const { adapters } = await renderAgentApp((id) => `/assignments/${id}`);
  await pressButton("Open in maps");
  expect(fakeLinking.getOpenedUrls()).toEqual([]);

  await pressButton("Start shift");

  await waitFor(() => expect(fakeLinking.getOpenedUrls()).toHaveLength(1));
  expect(adapters.locationTask.isRunning).toBe(true);
  expect(adapters.deviceState.isScreenKeptAwake).toBe(false);
});

test("a denied permission is explained before the map opens, and the screen stays on", async () => {
  const { adapters } = await renderAgentApp((id) => `/assignments/${id}`);
  adapters.locationTask.limitation = "location_denied";
  await pressButton("Open in maps");

  await pressButton("Start shift");

  await screen.findByText("Hookline can’t use your location");
  expect(fakeLinking.getOpenedUrls()).toEqual([]);
  expect(adapters.deviceState.isScreenKeptAwake).toBe(true);
});

test("the alarm sounds in the foreground until the alert is acknowledged", async () => {
  const { adapters, server, agent } = await renderAgentApp();
  await act(async () => adapters.emitAppState(false));
  server.addHoldAlert(agent);
  await screen.findByLabelText("Hold alert");
  expect(adapters.deviceState.isAlarmOn).toBe(false);

  await act(async () => adapters.emitAppState(true));
  expect(adapters.deviceState.isAlarmOn).toBe(true);

  await acknowledgeHoldAlert();
  expect(adapters.deviceState.isAlarmOn).toBe(false);
});

test("Dispatch shows a silent phone as unreachable", async () => {
  const server = new FakeServer();
  const { manager, agent } = server.createCompany();
  server.addAssignment(agent);
  server.addRoute("GET /shifts", (): Schemas["ShiftsResponse"] => ({
    server_time: "2027-01-08T23:00:00Z",
    shifts: [
      {
        agent_id: agent.id,
        started_at: "2027-01-08T21:00:00Z",
        reported_at: "2027-01-08T22:53:00Z",
        is_reachable: false,
        can_alert: true,
        position: null,
      },
    ],
  }));

  await renderApp({ server, user: manager });

  expect(
    await screen.findByLabelText(
      /^Alex Agent.*Unreachable, Last heard 7 min ago/,
    ),
  ).toBeOnTheScreen();
});
