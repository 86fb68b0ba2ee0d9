import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SESSION_IDLE_TIMEOUT_MS } from "@/constants/sync";
import { FakeServer } from "@/test/fake-server/FakeServer";
import { fillFields } from "@/test/support/fillFields";
import { buildAttemptCreation } from "@/test/support/operationInputs";
import { pressButton } from "@/test/support/pressButton";
import { renderApp, waitUntilSynced } from "@/test/support/renderApp";
import { renderAssignmentScreen } from "@/test/support/renderAssignmentScreen";
import { submitSignIn } from "@/test/support/submitSignIn";

/** Opens Profile offline, with one attempt in the queue. */
async function renderWithUnsentAttempt() {
  const server = new FakeServer();
  const { agent } = server.createCompany();
  const { id } = server.addAssignment(agent);
  const phone = await renderApp({
    server,
    user: agent,
    initialUrl: "/profile",
    isOffline: true,
    prepareSession: (session) =>
      session.enqueueOperations([buildAttemptCreation(id)]),
  });
  return {
    server,
    agent,
    phone,
    getServerAttempts: () => server.getAssignment(id).attempts,
  };
}

async function renderWithOpenForm() {
  const server = new FakeServer();
  const company = server.createCompany();
  const assignmentPath = `/assignments/${server.addAssignment(company.agent).id}`;
  const phone = await renderApp({
    server,
    user: company.agent,
    initialUrl: assignmentPath,
  });
  await pressButton("Log Attempt");
  await fillFields({ Note: "Gate is locked" });
  return { server, phone, assignmentPath, ...company };
}

describe("after a 401", () => {
  test("Sign In opens, and the queue is sent after sign-in", async () => {
    const { server, agent, phone, getServerAttempts } =
      await renderWithUnsentAttempt();
    server.accounts.revokeSessions(agent.id);
    await phone.goOnline();
    await screen.findByText("Your session ended");

    await submitSignIn(agent);

    await waitFor(() => expect(getServerAttempts()).toHaveLength(1));
  });

  test("the same user returns to the form, with its input and back stack", async () => {
    const { server, agent, assignmentPath } = await renderWithOpenForm();
    server.accounts.revokeSessions(agent.id);

    await submitSignIn(agent);

    expect(await screen.findByDisplayValue("Gate is locked")).toBeVisible();
    await pressButton("Close");
    await pressButton("Discard");
    await waitFor(() => expect(screen).toHavePathname(assignmentPath));
  });

  test("a manager returns to a screen inside a route group", async () => {
    const server = new FakeServer();
    const { manager } = server.createCompany();
    const phone = await renderApp({ server, user: manager });
    await phone.openUrl("/company");
    await phone.openUrl("/assignments/new");
    server.accounts.revokeSessions(manager.id);

    await submitSignIn(manager);

    await waitFor(() => expect(screen).toHavePathname("/assignments/new"));
  });

  test("another user starts at home", async () => {
    const { server, agent, otherAgent } = await renderWithOpenForm();
    server.accounts.revokeSessions(agent.id);

    await submitSignIn(otherAgent);

    await waitUntilSynced();
    expect(screen).toHavePathname("/");
  });
});

test("after the idle timeout, the same user returns to the form", async () => {
  const { agent, phone } = await renderWithOpenForm();
  jest.setSystemTime(Date.now() + SESSION_IDLE_TIMEOUT_MS);
  await act(async () => phone.adapters.emitAppState(true));

  await submitSignIn(agent);

  expect(await screen.findByDisplayValue("Gate is locked")).toBeVisible();
});

describe("sign-out with an unsent item", () => {
  test("keeps the session and the item when the user declines the loss", async () => {
    const { phone, getServerAttempts } = await renderWithUnsentAttempt();
    await pressButton("Sign out");
    await screen.findByRole("heading", { name: "1 item not synced" });

    await pressButton("Stay signed in");

    await phone.goOnline();
    await waitFor(() => expect(getServerAttempts()).toHaveLength(1));
  });

  test("erases the item once the user confirms the loss", async () => {
    const { agent, phone, getServerAttempts } = await renderWithUnsentAttempt();
    await pressButton("Sign out");

    await pressButton("Erase and sign out");

    await waitFor(() => expect(screen).toHavePathname("/sign-in"));
    await phone.goOnline();
    await submitSignIn(agent);
    await waitUntilSynced();
    expect(getServerAttempts()).toEqual([]);
  });
});

test("sign-out warns of a report whose draft is only on the phone", async () => {
  const { phone } = await renderAssignmentScreen("/report");
  fireEvent.changeText(await screen.findByLabelText(/^Odometer/), "84210");
  await screen.findByText("Draft saved");
  await phone.restartApp("/profile");

  await pressButton("Sign out");

  expect(
    await screen.findByRole("heading", { name: "1 item not synced" }),
  ).toBeOnTheScreen();
});

describe("the secure store", () => {
  test("throwing after a restore opens Sign In and keeps the queue", async () => {
    const { agent, phone, getServerAttempts } = await renderWithUnsentAttempt();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest
      .spyOn(phone.adapters.tokenStore, "getToken")
      .mockRejectedValueOnce(new Error("decryption failed"));

    await phone.restartApp();

    expect(screen).toHavePathname("/sign-in");
    await phone.goOnline();
    await submitSignIn(agent);
    await waitFor(() => expect(getServerAttempts()).toHaveLength(1));
  });

  test("keeping a token after a reinstall opens an empty Sign In", async () => {
    const { phone } = await renderWithUnsentAttempt();
    phone.adapters.storage.values.clear();

    await phone.restartApp();

    expect(screen.getByLabelText("Username")).toHaveDisplayValue("");
  });
});
