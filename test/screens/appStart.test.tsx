import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeServer } from "@/test/fake-server/FakeServer";
import { connectToRealServer } from "@/test/support/realServer/connectToRealServer";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";

function createCompanyOnFakeServer() {
  const server = new FakeServer();
  return { server, ...server.createCompany() };
}

test("a first start opens Sign In", async () => {
  await renderApp({ server: new FakeServer() });

  expect(screen).toHavePathname("/sign-in");
});

test("a start from an unknown link shows Not found", async () => {
  const { server, agent } = createCompanyOnFakeServer();

  await renderApp({ server, user: agent, initialUrl: "/no-such-screen" });

  expect(screen.getAllByText("Not found")[0]).toBeVisible();
});

test("a restart without a connection keeps the user signed in", async () => {
  const { server, agent } = createCompanyOnFakeServer();
  const phone = await renderApp({ server, user: agent });
  await phone.goOffline();

  await phone.restartApp();

  expect(await screen.findByLabelText("Sync status: Offline")).toBeVisible();
});

test("an app resumed after 12 idle hours opens Sign In", async () => {
  const { server, agent } = createCompanyOnFakeServer();
  const phone = await renderApp({ server, user: agent });
  jest.setSystemTime(Date.now() + 12 * 60 * 60 * 1000);

  await act(async () => phone.adapters.emitAppState(true));

  await waitFor(() => expect(screen).toHavePathname("/sign-in"));
});

test("a photo left unsent by the last run reaches the real server", async () => {
  const { server, manager, agent } = await connectToRealServer();
  const { id } = await manager.createAssignment({ agent_id: agent.id });
  const photo = { assignment_id: id, taken_at: new Date().toISOString() };
  const phone = await renderApp({
    server,
    user: agent,
    isOffline: true,
    prepareSession: (session) => session.addPhoto("file:///shot.jpg", photo),
  });

  await phone.goOnline();
  await waitUntilSynced();

  const { photos } = await manager.getAssignment(id);
  expect(photos).toMatchObject([{ upload_state: "done" }]);
});
